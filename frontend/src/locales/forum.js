export const en = {
  forum: {
    title: 'Forum',
    topic: 'Topic',
    sort: 'Sort',
    newThread: 'New thread',
    empty: 'No threads yet. Ask the first question.',
    replies_one: '{{count}} reply',
    replies_other: '{{count}} replies',
    sorts: { newest: 'Newest', active: 'Most active' },
    topics: {
      methods: 'Methods',
      classroom: 'Classroom',
      assessment: 'Assessment',
      exams: 'Exams',
      materials: 'Materials',
      technology: 'Technology',
      career: 'Career',
      general: 'General',
    },
  },
  errors: {
    own_post: 'You cannot upvote your own post.',
    thread_deleted: 'The author has deleted this thread.',
  },
};

export const vi = {
  forum: {
    title: 'Diễn đàn',
    topic: 'Chủ đề',
    sort: 'Sắp xếp',
    newThread: 'Đăng bài mới',
    empty: 'Chưa có bài nào. Hãy đặt câu hỏi đầu tiên.',
    replies_other: '{{count}} trả lời',
    sorts: { newest: 'Mới nhất', active: 'Sôi nổi nhất' },
    topics: {
      methods: 'Phương pháp',
      classroom: 'Lớp học',
      assessment: 'Kiểm tra đánh giá',
      exams: 'Thi cử',
      materials: 'Học liệu',
      technology: 'Công nghệ',
      career: 'Nghề nghiệp',
      general: 'Chung',
    },
  },
  errors: {
    own_post: 'Bạn không thể bình chọn bài của chính mình.',
    thread_deleted: 'Tác giả đã xóa bài này.',
  },
};
