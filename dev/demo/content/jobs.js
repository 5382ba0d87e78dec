export const JOBS = {
  ielts: {
    by: 'centre',
    daysAgo: 12,
    openDays: 18,
    title: 'Giáo viên IELTS lớp buổi tối',
    description:
      'Dạy 3 buổi mỗi tuần, 18:30–20:30, lớp tối đa 12 học viên, mục tiêu 5.5–6.5.\n\nYêu cầu: IELTS 7.5 trở lên và ít nhất một năm đứng lớp.\n\nQuyền lợi: có sẵn giáo trình, giờ chấm bài được tính lương, dự giờ góp ý mỗi tháng.',
    language: 'en',
    levels: ['centre', 'adult'],
    city: 'Hà Nội',
    payMin: 350_000,
    payMax: 500_000,
    payPeriod: 'hour',
  },
  primary: {
    by: 'school',
    daysAgo: 9,
    openDays: 30,
    title: 'Primary English teacher, Grades 3 to 5',
    description:
      'Twenty periods a week with classes of 24, planned together with a homeroom teacher.\n\nWe ask for a teaching degree or CELTA and two years with young learners. We offer insurance, lunch and a training budget.',
    language: 'en',
    levels: ['primary'],
    city: 'Đà Nẵng',
    payMin: 22_000_000,
    payMax: 30_000_000,
  },
  japanese: {
    by: 'centre',
    daysAgo: 6,
    openDays: 24,
    title: 'Giáo viên tiếng Nhật N5–N4, dạy trực tuyến',
    description:
      'Lớp 6–8 học viên đi làm, học tối thứ Ba và thứ Năm.\n\nYêu cầu: JLPT N2 trở lên. Giáo viên mới được kèm cặp trong tháng đầu.',
    language: 'ja',
    levels: ['adult'],
    remote: true,
    openToNewTeachers: true,
    payMin: 250_000,
    payPeriod: 'hour',
  },
  french: {
    by: 'school',
    daysAgo: 4,
    openDays: 40,
    title: 'Part-time French teacher for DELF junior',
    description:
      'Eight periods a week on two mornings, taking Grades 7 and 8 to A2. We ask for DALF C1 or a degree in French.',
    language: 'fr',
    levels: ['secondary'],
    city: 'Đà Nẵng',
  },
  assistant: {
    by: 'centre',
    daysAgo: 3,
    openDays: 14,
    title: 'Trợ giảng tiếng Anh thiếu nhi cuối tuần',
    description:
      'Hỗ trợ giáo viên chính sáng thứ Bảy và Chủ nhật, dẫn trò chơi và trao đổi với phụ huynh. Phù hợp với sinh viên sư phạm năm ba, năm tư. Có xác nhận thực tập.',
    language: 'en',
    levels: ['primary', 'centre'],
    city: 'Hà Nội',
    openToNewTeachers: true,
    payMin: 60_000,
    payMax: 80_000,
    payPeriod: 'hour',
  },
};

export const APPLICATIONS = [
  {
    by: 'lan',
    job: 'ielts',
    daysAgo: 10,
    status: 'shortlisted',
    note: 'Giáo án rất kỹ. Mời dạy thử tuần sau.',
    coverNote:
      'Tôi đang dạy trung học và kèm một nhóm IELTS nhỏ. Tôi có thể nhận lớp tối thứ Hai, Tư, Sáu từ tháng sau.',
  },
  {
    by: 'minh',
    job: 'ielts',
    daysAgo: 8,
    status: 'viewed',
    coverNote: 'Thế mạnh của tôi là Writing Task 2. Rất mong được dạy thử một buổi.',
  },
  {
    by: 'huong',
    job: 'primary',
    daysAgo: 7,
    status: 'shortlisted',
    note: 'Strong on phonics. Ask about moving to Đà Nẵng.',
    coverNote: 'I teach through songs and stories, and would be glad to share a recorded lesson.',
  },
  {
    by: 'thao',
    job: 'japanese',
    daysAgo: 4,
    coverNote: 'Tôi quen dạy trực tuyến và rảnh cả hai buổi tối.',
  },
  {
    by: 'sarah',
    job: 'ielts',
    daysAgo: 2,
    coverNote: 'I would most like the speaking classes, and can start straight away.',
  },
  {
    by: 'linh',
    job: 'assistant',
    daysAgo: 1,
    coverNote: 'Em là sinh viên sư phạm, muốn có thêm kinh nghiệm đứng lớp trước kỳ thực tập ạ.',
  },
];
