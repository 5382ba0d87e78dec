export const en = {
  profile: {
    mine: 'My profile',
    edit: 'Edit profile',
    saved: 'Your profile is saved.',
    discard: 'Discard changes',
    accountType: 'Account type',
    organisationNote:
      'An organisation’s profile is visible to all members, and cannot become a personal one.',
    displayName: 'Your name',
    displayName_organisation: 'Organisation’s name',
    studyProgramme: 'Study programme',
    studyProgrammeHint: 'For example: English Language Teacher Education, year 3.',
    bio: 'About',
    bioHint: 'Up to 1,000 characters.',
    languages: 'Languages',
    languagesHint: 'Choose one or more.',
    levels: 'Levels',
    levelsHint: 'Optional.',
    expertise: 'Expertise',
    expertiseHint: 'Separate them with commas: IELTS, pronunciation, young learners.',
    visibility: 'Who sees your profile',
    visibilities: {
      public: {
        label: 'All members',
        detail: 'Colleagues can find you by what and where you teach.',
      },
      connections: {
        label: 'Only my connections',
        detail: 'Others see your name, photo, languages and what you post.',
      },
    },
  },
};

export const vi = {
  profile: {
    mine: 'Hồ sơ của tôi',
    edit: 'Sửa hồ sơ',
    saved: 'Đã lưu hồ sơ.',
    discard: 'Bỏ các thay đổi',
    accountType: 'Loại tài khoản',
    organisationNote:
      'Hồ sơ tổ chức luôn hiển thị với mọi thành viên và không thể chuyển thành hồ sơ cá nhân.',
    displayName: 'Họ và tên',
    displayName_organisation: 'Tên tổ chức',
    studyProgramme: 'Ngành học',
    studyProgrammeHint: 'Ví dụ: Sư phạm tiếng Anh, năm 3.',
    bio: 'Giới thiệu',
    bioHint: 'Tối đa 1.000 ký tự.',
    languages: 'Ngôn ngữ',
    languagesHint: 'Chọn một hoặc nhiều ngôn ngữ.',
    levels: 'Cấp học',
    levelsHint: 'Không bắt buộc.',
    expertise: 'Chuyên môn',
    expertiseHint: 'Ngăn cách bằng dấu phẩy: IELTS, phát âm, tiếng Anh trẻ em.',
    visibility: 'Ai xem được hồ sơ của bạn',
    visibilities: {
      public: {
        label: 'Mọi thành viên',
        detail: 'Đồng nghiệp có thể tìm thấy bạn theo môn dạy và nơi dạy.',
      },
      connections: {
        label: 'Chỉ người đã kết nối',
        detail: 'Người khác chỉ thấy tên, ảnh, ngôn ngữ và bài bạn đăng.',
      },
    },
  },
};
