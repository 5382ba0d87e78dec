/** An event's `inDays` counts from today, and its `hours` are on the clock in Vietnam. */
export const NEWS_ITEMS = [
  {
    daysAgo: 21,
    by: 'moderator',
    title: 'Ba việc nên làm trước khi chia sẻ giáo án',
    bodyHtml:
      '<p>Một giáo án dễ tìm và dùng được ngay sẽ giúp đồng nghiệp tiết kiệm cả buổi tối soạn bài.</p><ol><li><p><strong>Ghi rõ lớp và thời lượng</strong> ngay trong tiêu đề.</p></li><li><p><strong>Xóa tên và ảnh học sinh</strong> khỏi tệp.</p></li><li><p><strong>Chỉ đăng phần mình tự soạn</strong>, không đăng bản chụp sách giáo khoa.</p></li></ol>',
  },
  {
    daysAgo: 12,
    by: 'centre',
    title: 'Ngày hội giáo viên ngoại ngữ Hà Nội',
    event: { inDays: 16, hours: [8, 16], location: 'Cánh Diều Giấy, cơ sở Cầu Giấy, Hà Nội' },
    followers: ['lan', 'minh', 'yuki', 'linh'],
    bodyHtml:
      '<p>Một ngày dự giờ mẫu, đổi học liệu và gặp gỡ đồng nghiệp. Vào cửa miễn phí.</p><ul><li><p>Buổi sáng: bốn tiết dạy mẫu tiếng Anh, Nhật, Hàn, Đức</p></li><li><p>Buổi chiều: chợ học liệu và bàn tròn về lớp đông học sinh</p></li></ul>',
  },
  {
    daysAgo: 8,
    by: 'school',
    title: 'Young learners conference: reading in two languages',
    languages: ['en', 'fr'],
    event: { inDays: 33, hours: [9, 36], location: 'Lantern Bay Bilingual School, Hội An' },
    followers: ['lan', 'sarah', 'camille'],
    bodyHtml:
      '<p>A day and a half of short talks and open classrooms for primary teachers. We look at what carries over when a child who reads Vietnamese starts on English or French spelling.</p><p>Free for pedagogy students. Lunch is provided.</p>',
  },
  {
    daysAgo: 5,
    by: 'moderator',
    title: 'Tọa đàm trực tuyến: dạy chữ Hán qua âm Hán Việt',
    languages: ['ja', 'zh', 'ko'],
    event: { inDays: 6, hours: [19, 21], location: 'Trực tuyến' },
    followers: ['yuki', 'thao', 'wei'],
    bodyHtml:
      '<p>Người học Việt Nam đã biết sẵn rất nhiều từ gốc Hán. Ba giáo viên sẽ chia sẻ cách tận dụng vốn từ ấy, và những cặp từ dễ gây hiểu lầm.</p>',
  },
  {
    daysAgo: 1.4,
    by: 'moderator',
    title: 'Call for speakers: ten minutes on something that worked',
    bodyHtml:
      '<p>Our next online staff room needs six teachers with one classroom idea each. You need no slides and no experience of speaking.</p><p>Start a thread with the tag <strong>staff room</strong>, in English or Vietnamese, and say who your learners are and what changed.</p>',
  },
  {
    daysAgo: 0.3,
    by: 'centre',
    awaitsReview: true,
    title: 'Cuộc thi hùng biện tiếng Hàn cho học sinh THPT',
    languages: ['ko'],
    event: { inDays: 45, hours: [14, 17], location: 'Cánh Diều Giấy, cơ sở Hà Đông, Hà Nội' },
    bodyHtml:
      '<p>Mỗi giáo viên được giới thiệu hai học sinh. Bài nói dài ba phút, chủ đề “Khu phố của em”.</p>',
  },
];
