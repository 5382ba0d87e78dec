/** Who downloaded which material, and what they made of it. */
export const REVIEWS = [
  { of: 'chores', by: 'huong', daysAgo: 0.5, stars: 5 },
  {
    of: 'chores',
    by: 'minh',
    daysAgo: 0.2,
    stars: 4,
    taught: true,
    text: 'Tôi dạy thử với lớp 38 em. Phần nói 45 giây rất vừa sức, nhưng nên cho thêm hai phút ghi ý trước khi nói.',
  },
  {
    of: 'finalSounds',
    by: 'lan',
    daysAgo: 24,
    stars: 5,
    saves: true,
    taught: true,
    text: 'Used it with grade 10 as a ten-minute warm-up. They finally heard the difference when their partner ticked the wrong word.',
  },
  { of: 'finalSounds', by: 'minh', daysAgo: 22, stars: 5 },
  {
    of: 'finalSounds',
    by: 'linh',
    daysAgo: 9,
    stars: 4,
    text: 'Would this work with grade 6? I start my teaching practice next month.',
  },
  { of: 'finalSounds', by: 'tom', daysAgo: 6 },
  { of: 'correctionCodes', by: 'lan', daysAgo: 28, stars: 4, saves: true },
  { of: 'correctionCodes', by: 'sarah', daysAgo: 18, stars: 5 },
  { of: 'pets', by: 'linh', daysAgo: 12 },
  { of: 'timedReading', by: 'minh', daysAgo: 5, stars: 4 },
  {
    of: 'keigo',
    by: 'thao',
    daysAgo: 16,
    stars: 5,
    taught: true,
    text: 'Tôi cho sinh viên ngồi quay lưng vào nhau khi đóng vai, giống nghe điện thoại thật hơn hẳn.',
  },
  { of: 'kanji', by: 'yuki', daysAgo: 11, stars: 5 },
  { of: 'kanji', by: 'wei', daysAgo: 10, stars: 4 },
];

export const COLLECTIONS = [
  {
    by: 'lan',
    daysAgo: 0.7,
    title: 'Dạy nói cho lớp đông',
    description: 'Hướng dẫn thật ngắn, luyện âm cuối theo cặp, rồi mới vào tiết nói.',
    shared: true,
    holds: ['instructions', 'finalSounds', 'chores'],
  },
  { by: 'lan', daysAgo: 6, title: 'Ôn thi lớp 12', holds: ['timedReading', 'correctionCodes'] },
  {
    by: 'thao',
    daysAgo: 10,
    title: 'Tiếng Nhật trước kỳ thực tập',
    shared: true,
    holds: ['kanji', 'keigo'],
  },
];
