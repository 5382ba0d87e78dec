const ruby = (base, reading) => `<ruby>${base}<rt>${reading}</rt></ruby>`;

const TIMELINE_BOARD = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="560">
  <rect width="960" height="560" fill="#a9793f"/><rect x="14" y="14" width="932" height="532" fill="#24483a"/>
  <g fill="none" stroke="#f4f1e6" stroke-width="5" stroke-linecap="round">
    <path d="M70 200H880l-22-14m22 14l-22 14M760 176v48M70 440H880l-22-14m22 14l-22 14M760 416v48"/>
    <path d="M200 200H460M200 440H760" stroke="#ffd966" stroke-width="18"/>
  </g>
  <g font-family="sans-serif" font-size="44" fill="#f4f1e6">
    <text x="70" y="120">I lived in Huế for three years.</text>
    <text x="70" y="360">I have lived in Huế since 2019.</text>
    <g font-size="32" text-anchor="middle">
      <text x="200" y="260">2019</text><text x="460" y="260">2022</text><text x="760" y="260">now</text>
      <text x="200" y="500">2019</text><text x="760" y="500">now</text>
    </g>
  </g></svg>`;

/** `@name` mentions a member. A reply's fourth part may give its `clip`, `upvotes` and `isBest`. */
export const THREADS_WITH_MEDIA = {
  pinyin: {
    by: 'linh',
    daysAgo: 3.4,
    title: 'Có đoạn mẫu nào để học sinh nghe rõ bốn thanh điệu không ạ?',
    language: 'zh',
    topic: 'materials',
    tags: ['thanh điệu', 'pinyin'],
    bodyHtml: `<p>Em đang dạy ${ruby('妈', 'mā')} ${ruby('麻', 'má')} ${ruby('马', 'mǎ')} ${ruby('骂', 'mà')}, nhưng học sinh cứ đọc theo dấu tiếng Việt. Cô @wei có mẹo nào không ạ?</p>`,
    followers: ['lan'],
    replies: [
      [
        'wei',
        3.2,
        '<p>Take the syllable away and let them hum the pitch first. Play this at 0.75× and have them draw each line in the air.</p>',
        { clip: 'tones', isBest: true, upvotes: ['linh', 'school', 'lan'] },
      ],
    ],
  },
  furigana: {
    by: 'thao',
    daysAgo: 2.1,
    title: '生 có quá nhiều cách đọc, nên dạy theo thứ tự nào?',
    language: 'ja',
    level: 'centre',
    topic: 'methods',
    tags: ['kanji', 'N5'],
    bodyHtml: `<p>Mới đến bài 12 mà học viên đã gặp ${ruby('先生', 'せんせい')}, ${ruby('誕生日', 'たんじょうび')} và ${ruby('生', 'う')}まれる. Có nên liệt kê hết các cách đọc ngay không?</p>`,
    followers: ['lan'],
    upvotes: ['lan', 'yuki'],
    replies: [
      ['lan', 2.5, '<p>Mình cũng vướng chỗ này. @yuki, what do you do?</p>'],
      [
        'yuki',
        6.1,
        `<p>Teach words, never lists. One sentence holds all three:</p><p>${ruby('先生', 'せんせい')}の${ruby('誕生日', 'たんじょうび')}に、${ruby('子猫', 'こねこ')}が${ruby('生', 'う')}まれました。</p>`,
        { isBest: true, upvotes: ['thao', 'lan'] },
      ],
    ],
  },
  timeline: {
    by: 'minh',
    daysAgo: 0.9,
    title: 'Is this board clear enough for the present perfect?',
    language: 'en',
    level: 'secondary',
    topic: 'classroom',
    tags: ['grammar', 'board work'],
    bodyHtml:
      '<p>Half of my class still reads both sentences as finished. What would you change?</p>',
    picture: {
      drawing: TIMELINE_BOARD,
      description: 'Two timelines: “I lived” stops in 2022, and “I have lived” runs up to now.',
    },
    replies: [
      [
        'lan',
        4.3,
        '<p>Ask one question under each line: <u>Where does she live now?</u> Mine only saw the difference once they had to answer.</p>',
        { isBest: true, upvotes: ['minh', 'sarah', 'huong'] },
      ],
    ],
  },
  endings: {
    by: 'huong',
    daysAgo: 0.4,
    title: 'Câu phát âm và đoạn ngữ điệu này có vừa sức lớp 5 không?',
    language: 'en',
    level: 'primary',
    topic: 'assessment',
    tags: ['phát âm'],
    bodyHtml:
      '<p>Chọn từ có phần gạch chân phát âm khác:</p><ol type="A"><li><u>th</u>ink /θɪŋk/</li><li><u>th</u>ree /θriː/</li><li>mo<u>th</u>er /ˈmʌðə/</li></ol><p>Sau đó các em nghe và cho biết giọng lên hay xuống.</p>',
    clip: 'intonation',
  },
};
