export const ENGLISH_MATERIALS = {
  chores: {
    by: 'lan',
    daysAgo: 0.9,
    fileName: 'Giáo án Speaking lớp 10.pdf',
    title: 'Giáo án Speaking lớp 10: Household chores',
    description:
      'Tiết nói 45 phút cho lớp đông, bàn ghế cố định. Không cần máy chiếu hay phiếu in.',
    type: 'lessonPlan',
    levels: ['secondary'],
    tags: ['speaking', 'lớp 10', 'lớp đông'],
    proficiency: 'A2',
    skills: ['speaking'],
    textbook: 'Global Success 10',
    unit: '1',
    sections: [
      {
        heading: 'I. Mục tiêu',
        lines: [
          'Học sinh nói được trong 45 giây về cách chia việc nhà trong gia đình và nêu một lý do vì sao cách chia đó công bằng hoặc chưa công bằng.',
        ],
      },
      {
        heading: 'II. Ngữ liệu',
        lines: [
          'do the laundry, take out the rubbish, do the washing-up, shop for groceries',
          'We take turns to… / It’s my job to… / I think it’s fair because…',
        ],
      },
      {
        heading: 'III. Tiến trình dạy học',
        table: [
          ['Hoạt động', 'Giáo viên', 'Học sinh'],
          ['Khởi động (5 phút)', 'Diễn tả bốn việc nhà bằng động tác', 'Đoán theo cặp'],
          ['Bài mẫu (10 phút)', 'Kể về gia đình mình hai lần', 'Ghi lại ai làm việc gì'],
          ['Luyện tập (20 phút)', 'Bấm giờ 90, 60 rồi 45 giây', 'Nói cùng một bài với ba bạn'],
          ['Vận dụng (10 phút)', 'Chữa năm lỗi chung trên bảng', 'Chọn cách chia công bằng nhất'],
        ],
      },
      {
        heading: 'IV. Về nhà',
        lines: ['Hỏi ông bà về việc nhà ngày xưa và viết năm câu so sánh.'],
      },
    ],
  },
  finalSounds: {
    by: 'sarah',
    daysAgo: 29.7,
    fileName: 'Final consonants.pdf',
    title: 'Final consonants: a pair-work sheet',
    description:
      'Five minutes a lesson. The listener can answer only if the speaker finishes the word.',
    type: 'reference',
    levels: ['adult', 'secondary'],
    tags: ['pronunciation', 'worksheet'],
    proficiency: 'A2',
    skills: ['pronunciation', 'listening'],
    licence: 'ccBy',
    sections: [
      {
        heading: 'How to play',
        lines: [
          'A reads any sentence on the left, without pointing. B gives the matching answer. Is it the wrong one? Say your sentence again. Change roles after six.',
        ],
      },
      {
        heading: 'Say it and answer',
        table: [
          ['A says', 'B answers'],
          ['Where’s my car?', 'In the street.'],
          ['Where’s my card?', 'In your wallet.'],
          ['I like the price.', 'Yes, it’s cheap.'],
          ['I like the prize.', 'Well done for winning!'],
          ['Is that your bag?', 'No, mine is blue.'],
          ['Is that your bat?', 'No, I play football.'],
        ],
      },
      {
        heading: 'Your turn',
        lines: ['Write two more pairs with: tea / team, play / plate, why / wife.'],
      },
    ],
  },
  correctionCodes: {
    by: 'minh',
    daysAgo: 32.8,
    fileName: 'Ký hiệu chữa bài.docx',
    title: 'Bảng ký hiệu chữa bài IELTS Writing',
    description: 'Phát vào buổi đầu để học viên tự sửa bài. Thầy cô cứ chỉnh lại cho hợp lớp mình.',
    type: 'reference',
    levels: ['centre', 'adult'],
    tags: ['IELTS', 'chữa bài'],
    proficiency: 'B2',
    skills: ['writing'],
    sections: [
      {
        heading: 'Ký hiệu',
        table: [
          ['Ký hiệu', 'Câu sai', 'Câu đúng'],
          ['T (thì)', 'In 2010, sales rise.', 'In 2010, sales rose.'],
          ['WF (dạng từ)', 'It grew rapid.', 'It grew rapidly.'],
          ['Art (mạo từ)', 'It is serious problem.', 'It is a serious problem.'],
          [
            'X (thừa từ)',
            'Although it is cheap, but it is slow.',
            'Although it is cheap, it is slow.',
          ],
        ],
      },
      {
        heading: 'Khi nhận lại bài',
        lines: [
          'Tự sửa bằng bút khác màu, rồi tìm lỗi cùng loại ở các đoạn chưa được đánh dấu.',
          'Nộp bản sửa để nhận điểm.',
        ],
      },
    ],
  },
  pets: {
    by: 'huong',
    daysAgo: 20.5,
    fileName: 'Giáo án lớp 3 - Pets.docx',
    title: 'Giáo án lớp 3: Do you have any pets?',
    description: 'Tiết 35 phút chỉ dùng bảng, phấn và bảng con, có ba trò chơi.',
    type: 'lessonPlan',
    levels: ['primary'],
    tags: ['lớp 3', 'trò chơi', 'từ vựng'],
    proficiency: 'Pre-A1',
    skills: ['vocabulary', 'speaking'],
    textbook: 'Global Success 3',
    unit: '16',
    sections: [
      {
        heading: 'Yêu cầu cần đạt',
        lines: [
          'Gọi tên năm con vật: cat, dog, rabbit, parrot, goldfish.',
          'Hỏi và đáp: Do you have any cats? Yes, I do. / No, I don’t.',
        ],
      },
      {
        heading: 'Các hoạt động',
        table: [
          ['Thời gian', 'Hoạt động', 'Cách làm'],
          ['8 phút', 'Vẽ thật chậm', 'Cô vẽ từng nét, các tổ đoán con vật'],
          ['7 phút', 'Đọc khẩu hình', 'Cô nói không thành tiếng, cả lớp đọc to'],
          ['15 phút', 'Con vật bí mật', 'Vẽ vào bảng con, úp xuống cho bạn hỏi'],
          ['5 phút', 'Củng cố', 'Mỗi em nói một câu về con vật của mình'],
        ],
      },
    ],
  },
  timedReading: {
    by: 'lan',
    daysAgo: 7.3,
    fileName: 'Luyện đọc bấm giờ.pdf',
    title: 'Luyện đọc bấm giờ trước khi làm đề thi lớp 12',
    description: 'Bài đọc ngắn, dễ, kèm đáp án, giúp học sinh bỏ thói quen dịch từng câu.',
    type: 'reference',
    levels: ['secondary'],
    tags: ['đề thi', 'đọc hiểu', 'lớp 12'],
    proficiency: 'B1',
    skills: ['reading'],
    textbook: 'Global Success 12',
    sections: [
      {
        heading: 'Đọc trong 45 giây, không tra từ',
        lines: [
          'Every morning, Mr Ba takes thirty children across the river to school. Last year he noticed that they had nothing to do on the boat, so he put a box of old books under the seat. At first nobody opened it. Then one rainy day the engine stopped, and a girl began to read aloud.',
          'Now the box holds two hundred books, most of them gifts from parents. A bridge will open next spring, but the children say that they will still take the boat.',
        ],
      },
      {
        heading: 'Che bài đọc và trả lời',
        table: [
          ['Statement', 'True or false?'],
          ['1. The books were popular at once.', ''],
          ['2. Parents gave most of the books.', ''],
          ['3. The bridge is already open.', ''],
        ],
      },
      { heading: 'Đáp án (gấp lại trước khi phát)', lines: ['1. False   2. True   3. False'] },
    ],
  },
  exitTickets: {
    by: 'lan',
    daysAgo: 84,
    fileName: 'Phiếu cuối tiết.pdf',
    title: 'Bốn mẫu phiếu cuối tiết cho lớp đông',
    description: 'Mỗi phiếu mất hai phút, đọc xong là biết tiết sau cần ôn gì.',
    type: 'reference',
    levels: ['secondary'],
    tags: ['kiểm tra nhanh'],
    sections: [
      {
        heading: 'Chọn một câu, viết lên bảng trước khi hết giờ',
        lines: [
          'Use one new word from today in a true sentence about your family.',
          'Write the question that you did not dare to ask.',
          'Correct this: “She go to school by bike yesterday.”',
          'Explain today’s rule to a friend who was absent.',
        ],
      },
    ],
  },
  instructions: {
    by: 'moderator',
    daysAgo: 2.1,
    fileName: 'Giving instructions.pptx',
    title: 'Instructions that pupils can follow',
    description:
      'Slides for a 30-minute session with trainees before their first teaching practice.',
    type: 'lecture',
    levels: ['university'],
    tags: ['teacher training', 'classroom language'],
    sections: [
      {
        heading: 'What went wrong?',
        lines: [
          '“So what I’d like you to do now, if you don’t mind, is maybe have a look at…”',
          'Count the words before the first useful verb.',
        ],
      },
      {
        heading: 'Four steps',
        lines: [
          'Wait for silence.',
          'Say one action in each sentence.',
          'Show it with a pupil.',
          'Hand out the paper last.',
        ],
      },
      {
        heading: 'Check without “Do you understand?”',
        lines: ['Are you writing or speaking?', 'Who starts?', 'How many minutes?'],
      },
      {
        heading: 'Try it',
        lines: [
          'Choose one task from your plan.',
          'Script it in 25 words.',
          'Your group does exactly what you say.',
        ],
      },
    ],
  },
};
