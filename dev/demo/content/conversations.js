/**
 * A line is its sender, its text, and perhaps a `clip` or a `card` (a kind and the thing's key).
 * The last `unread` lines have not been read.
 */
export const CONVERSATIONS = [
  {
    between: ['lan', 'camille'],
    daysAgo: 12,
    lines: [
      ['camille', 'Bonjour Lan ! Is it true that schools close for two weeks at Tết?'],
      [
        'lan',
        'About ten days in Hanoi. Plan nothing new for the week before, nobody is listening.',
      ],
      ['camille', 'Merci, I will move my test then.'],
    ],
  },
  {
    between: ['thao', 'yuki'],
    daysAgo: 5,
    lines: [
      ['thao', '森下先生、来週の模擬授業の教案を見ていただけませんか。'],
      ['yuki', 'もちろんです。木曜日までに送ってください。'],
    ],
  },
  {
    between: ['lan', 'sarah'],
    daysAgo: 3,
    lines: [
      ['lan', 'Would your class like to swap voice letters with my grade 10s next term?'],
      ['sarah', 'They would love that. I have 22, so two of yours to each of mine?'],
      ['lan', 'Perfect. I will draft three topics this weekend.'],
      [
        'sarah',
        'To warm up, hum two questions and let them guess which one is yes/no.',
        { clip: 'intonation' },
      ],
      ['lan', 'Lovely. This could be our first topic.', { card: ['resource', 'timedReading'] }],
    ],
  },
  {
    between: ['lan', 'yuki'],
    daysAgo: 1.1,
    lines: [
      ['lan', '森下先生、「は」と「が」の違いは、初級でどこまで教えますか。'],
      ['yuki', '最初は「だれが？」の答えには「が」、だけで十分ですよ。'],
      ['lan', 'ありがとうございます。明日やってみます。'],
    ],
  },
  {
    between: ['lan', 'minh'],
    daysAgo: 0.1,
    unread: 2,
    lines: [
      ['minh', 'Chị Lan ơi, trường chị đã ra đề giữa kỳ khối 10 chưa ạ?'],
      ['lan', 'Chị xong phần đọc rồi, còn phần nghe thì chưa tìm được bài vừa sức.'],
      ['lan', 'Phần nói thì chị định làm theo cách này.', { card: ['thread', 'oralTests'] }],
      ['minh', 'Em có mấy bài nghe A2 tự thu, mỗi bài khoảng 90 giây.'],
      ['minh', 'Tối nay em gửi, chị cho em tham khảo phần đọc với nhé!'],
    ],
  },
];
