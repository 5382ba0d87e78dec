const CREATIVE_COMMONS = {
  ccBy: 'CC BY 4.0',
  ccBySa: 'CC BY-SA 4.0',
  ccByNc: 'CC BY-NC 4.0',
  ccByNcSa: 'CC BY-NC-SA 4.0',
  cc0: 'CC0 1.0',
};

export const en = {
  catalogue: {
    add: 'Add more details',
    addHint: 'Optional: proficiency, skill, textbook, licence',
    proficiency: 'Proficiency',
    skill: 'Skill',
    skills: {
      listening: 'Listening',
      speaking: 'Speaking',
      reading: 'Reading',
      writing: 'Writing',
      grammar: 'Grammar',
      vocabulary: 'Vocabulary',
      pronunciation: 'Pronunciation',
      culture: 'Culture',
    },
    textbook: 'Textbook',
    textbookPrompt: 'Type the book’s name',
    suggestedTextbooks: 'Books that colleagues use',
    noTextbook: 'No resource uses that textbook yet.',
    unit: 'Unit',
    unitPrompt: 'For example 3, or Review 1',
    numberedUnit: 'Unit\u00a0{{unit}}',
    licence: 'Licence',
    licences: { classroom: 'Classroom use only', ...CREATIVE_COMMONS },
    licenceTerms: {
      classroom:
        'Teachers may use and adapt it in their own classes, but not republish or sell it.',
      ccBy: 'Anyone may share and adapt it, with credit to the author.',
      ccBySa: 'Anyone may share and adapt it, with credit and under the same licence.',
      ccByNc: 'Anyone may share and adapt it, with credit, but not commercially.',
      ccByNcSa:
        'Anyone may share and adapt it, with credit and under the same licence, but not commercially.',
      cc0: 'Anyone may use it in any way, with no need to give credit.',
    },
  },
  errors: { wrong_scale: 'Choose a proficiency on the scale of this language.' },
};

export const vi = {
  catalogue: {
    add: 'Thêm thông tin',
    addHint: 'Không bắt buộc: trình độ, kỹ năng, sách, giấy phép',
    proficiency: 'Trình độ',
    skill: 'Kỹ năng',
    skills: {
      listening: 'Nghe',
      speaking: 'Nói',
      reading: 'Đọc',
      writing: 'Viết',
      grammar: 'Ngữ pháp',
      vocabulary: 'Từ vựng',
      pronunciation: 'Phát âm',
      culture: 'Văn hóa',
    },
    textbook: 'Sách, giáo trình',
    textbookPrompt: 'Gõ tên sách',
    suggestedTextbooks: 'Sách đồng nghiệp đang dùng',
    noTextbook: 'Chưa có tài liệu nào ghi tên sách này.',
    unit: 'Bài',
    unitPrompt: 'Ví dụ: 3 hoặc Review 1',
    numberedUnit: 'Bài\u00a0{{unit}}',
    licence: 'Giấy phép',
    licences: { classroom: 'Chỉ dùng để dạy học', ...CREATIVE_COMMONS },
    licenceTerms: {
      classroom: 'Giáo viên được dùng và chỉnh sửa cho lớp mình, không được đăng lại hay bán.',
      ccBy: 'Được chia sẻ và chỉnh sửa nếu ghi tên tác giả.',
      ccBySa: 'Được chia sẻ và chỉnh sửa nếu ghi tên tác giả và giữ nguyên giấy phép.',
      ccByNc: 'Được chia sẻ và chỉnh sửa nếu ghi tên tác giả, không dùng cho mục đích thương mại.',
      ccByNcSa:
        'Được chia sẻ và chỉnh sửa nếu ghi tên tác giả và giữ nguyên giấy phép, không dùng cho mục đích thương mại.',
      cc0: 'Ai cũng được dùng tùy ý, không cần ghi tên tác giả.',
    },
  },
  errors: { wrong_scale: 'Hãy chọn trình độ theo thang của ngôn ngữ này.' },
};
