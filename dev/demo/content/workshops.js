/** `inDays` is negative for a workshop that has taken place; all who registered for it attended. */
export const WORKSHOPS = [
  {
    by: 'centre',
    daysAgo: 30,
    inDays: -16,
    durationMin: 120,
    capacity: 40,
    languages: ['en'],
    title: 'Ra đề kiểm tra tiếng Anh theo định hướng năng lực',
    description:
      'Từ ma trận đến câu hỏi: cùng sửa một đề giữa kỳ lớp 10 và viết hướng dẫn chấm cho phần viết.',
    registered: ['lan', 'minh', 'huong', 'linh'],
  },
  {
    by: 'lan',
    daysAgo: 14,
    inDays: -3,
    durationMin: 60,
    capacity: 15,
    title: 'Giữ nhịp cho lớp 45 học sinh',
    description: 'Ba thói quen đầu giờ và cách chia nhóm trong một phút, không cần kê lại bàn ghế.',
    registered: ['linh', 'thao', 'duc'],
  },
  {
    by: 'sarah',
    daysAgo: 8,
    inDays: 3,
    durationMin: 90,
    capacity: 30,
    languages: ['en'],
    title: 'Final consonants: helping Vietnamese learners to be understood',
    description:
      'Why "rice", "ride" and "right" come out alike, and four short drills that fit the start of any lesson.\n\nBring three words that your own class finds hard.',
    registered: ['lan', 'minh', 'huong', 'tom', 'linh'],
  },
  {
    by: 'yuki',
    daysAgo: 6,
    inDays: 6,
    durationMin: 75,
    capacity: 3,
    languages: ['ja'],
    title: 'ロールプレイで教える敬語 (Teaching keigo through role play)',
    description:
      'A small practice group. Each of us teaches for ten minutes and hears what the others noticed.',
    registered: ['thao', 'wei', 'jiwoo'],
    waiting: ['tom'],
  },
  {
    by: 'school',
    daysAgo: 4,
    inDays: 10,
    durationMin: 60,
    capacity: 100,
    title: 'Feedback on writing that pupils actually use',
    description:
      'Mark less and get more rewriting: correction codes, whole-class feedback and five-minute redrafts.',
    registered: ['camille', 'duc', 'sarah'],
  },
  {
    by: 'centre',
    daysAgo: 1,
    inDays: 17,
    durationMin: 90,
    capacity: 25,
    title: 'Buổi dạy thử đầu tiên: chuẩn bị thế nào?',
    description:
      'Dành cho sinh viên và giáo viên mới: soạn 15 phút dạy thử và nghe người tuyển dụng góp ý.',
    registered: ['linh'],
  },
];
