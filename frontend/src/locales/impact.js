export const en = {
  impact: {
    title: 'My impact',
    empty:
      'Share a resource or answer a question, and your downloads, ratings and best answers will show here.',
    note: 'Totals since you joined, and the last six months. Only you see this.',
    measures: { downloads: 'Downloads', ratings: 'Ratings', bestAnswers: 'Best answers' },
    counts: {
      downloads_one: '{{count}} download',
      downloads_other: '{{count}} downloads',
      ratings_one: '{{count}} rating',
      ratings_other: '{{count}} ratings',
      bestAnswers_one: '{{count}} best answer',
      bestAnswers_other: '{{count}} best answers',
    },
  },
};

export const vi = {
  impact: {
    title: 'Đóng góp của tôi',
    empty:
      'Hãy chia sẻ tài liệu hoặc trả lời một câu hỏi. Lượt tải, lượt đánh giá và câu trả lời hay nhất của bạn sẽ hiện ở đây.',
    note: 'Tổng số từ khi tham gia và biểu đồ sáu tháng gần nhất. Chỉ mình bạn thấy mục này.',
    measures: { downloads: 'Lượt tải', ratings: 'Lượt đánh giá', bestAnswers: 'Trả lời hay nhất' },
    counts: {
      downloads_other: '{{count}} lượt tải',
      ratings_other: '{{count}} lượt đánh giá',
      bestAnswers_other: '{{count}} câu trả lời hay nhất',
    },
  },
};
