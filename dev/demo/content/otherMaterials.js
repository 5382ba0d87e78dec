export const OTHER_MATERIALS = {
  keigo: {
    by: 'yuki',
    daysAgo: 21.2,
    fileName: 'ビジネス敬語 第1課.docx',
    title: 'ビジネス敬語の教案: answering the office phone',
    description: 'A 60-minute N3 lesson on inside and outside, with a model call and a role play.',
    type: 'lessonPlan',
    language: 'ja',
    levels: ['adult', 'centre'],
    tags: ['敬語', 'JLPT N3', 'role play'],
    sections: [
      { heading: '目標', lines: ['社外からの電話を受け、担当者の不在を伝えることができる。'] },
      {
        heading: '授業の流れ',
        table: [
          ['時間', '活動', '留意点'],
          ['10分', 'モデル会話を聞く', 'だれの動作かを確認する'],
          ['15分', 'ウチとソトに分ける', '床にテープで二つの会社を作る'],
          ['25分', 'ロールプレイ', '背中合わせに座る'],
          ['10分', '振り返り', '伝言メモを見せ合う'],
        ],
      },
      {
        heading: 'モデル会話',
        lines: [
          'A：田中部長はいらっしゃいますか。',
          'B：申し訳ございません。田中はただいま席を外しております。',
          'A：では、後ほどこちらからお電話いたします。',
        ],
      },
    ],
  },
  kanji: {
    by: 'thao',
    daysAgo: 15.1,
    fileName: 'Kanji và âm Hán Việt.pptx',
    title: 'Kanji và âm Hán Việt: từ quen, từ bẫy',
    description: 'Bài giảng 20 phút: khi nào âm Hán Việt giúp đoán nghĩa và khi nào thì không.',
    type: 'lecture',
    language: 'ja',
    levels: ['centre', 'secondary'],
    tags: ['kanji', 'Hán Việt'],
    sections: [
      { heading: 'Nghe và đoán nghĩa', lines: ['ちゅうい', 'いけん', 'けっこん'] },
      { heading: 'Từ quen', lines: ['注意: chú ý', '意見: ý kiến', '結婚: kết hôn'] },
      {
        heading: 'Từ bẫy',
        lines: [
          '勉強 (miễn cưỡng): học',
          '大丈夫 (đại trượng phu): không sao',
          '手紙 (thủ chỉ): lá thư',
        ],
      },
    ],
  },
  tones: {
    by: 'wei',
    daysAgo: 12.6,
    fileName: '第一声和第四声.pptx',
    title: '声调练习: tones 1 and 4 for Vietnamese speakers',
    description: 'A ten-minute warm-up that goes from single syllables to whole sentences.',
    type: 'lecture',
    language: 'zh',
    levels: ['university', 'adult'],
    tags: ['tones', 'HSK 1'],
    sections: [
      {
        heading: 'Both start high',
        lines: ['Tone 1: stay there, with a flat hand.', 'Tone 4: drop fast, and chop down.'],
      },
      {
        heading: 'Which do you hear?',
        lines: ['书 shū / 树 shù', '八 bā / 爸 bà', '杯子 bēizi / 被子 bèizi'],
      },
      {
        heading: 'Put them together',
        lines: ['工作 gōngzuò', '唱歌 chànggē', '他在书店工作。Tā zài shūdiàn gōngzuò.'],
      },
    ],
  },
  particles: {
    by: 'jiwoo',
    daysAgo: 5.4,
    fileName: '초급 문법 연습.docx',
    title: '초급 문법을 연습해요: 은/는 and 이/가',
    description:
      'A first-term worksheet with two habits in place of two pages of rules. Key included.',
    type: 'reference',
    language: 'ko',
    levels: ['university'],
    tags: ['문법', 'worksheet', 'TOPIK I'],
    sections: [
      {
        heading: 'Two habits',
        table: [
          ['When you…', 'After a consonant', 'After a vowel'],
          ['talk about someone', '동생은 학생이에요.', '저는 학생이에요.'],
          ['answer 누가', '동생이 왔어요.', '친구가 왔어요.'],
        ],
      },
      {
        heading: '빈칸을 채우세요',
        lines: [
          '1. 안녕하세요? 저___ 마이예요.',
          '2. 누가 가르쳐요? 김 선생님___ 가르쳐요.',
          '3. 누가 요리해요? 언니___ 요리해요.',
        ],
      },
      { heading: '정답', lines: ['1. 는   2. 이   3. 가'] },
    ],
  },
  roleCards: {
    by: 'camille',
    daysAgo: 4.4,
    fileName: 'Jeux de rôle A2.pdf',
    title: 'Jeux de rôle A2 : l’oral en binômes',
    description: 'Role cards and a three-line rubric for testing a whole class in two periods.',
    type: 'reference',
    language: 'fr',
    levels: ['secondary'],
    tags: ['DELF A2', 'speaking', 'rubric'],
    sections: [
      {
        heading: 'Tirez un sujet (4 minutes)',
        table: [
          ['Situation', 'Élève A', 'Élève B'],
          ['Une sortie', 'Tu proposes un film samedi.', 'Tu n’es libre que dimanche.'],
          ['Un cadeau', 'Tu veux offrir un livre à Léa.', 'Tu sais qu’elle n’aime pas lire.'],
          ['Au marché', 'Tu cherches des mangues.', 'Tu n’en as plus. Propose autre chose.'],
        ],
      },
      {
        heading: 'Grille',
        table: [
          ['Critère', 'Points'],
          ['Arrive à un accord', '0   1   2   3'],
          ['Réagit à son partenaire', '0   1   2   3'],
          ['Se fait comprendre', '0   1   2   3'],
        ],
      },
    ],
  },
  appointments: {
    by: 'duc',
    daysAgo: 3.2,
    fileName: 'Einen Termin vereinbaren.pdf',
    title: 'Giáo án tiếng Đức B1: Einen Termin vereinbaren',
    description: 'Buổi 60 phút luyện đặt, dời và huỷ lịch hẹn. Mạo từ được học theo cả cụm.',
    type: 'lessonPlan',
    language: 'de',
    levels: ['adult', 'centre'],
    tags: ['B1', 'Sprechen'],
    sections: [
      {
        heading: 'Redemittel',
        lines: [
          'Ich möchte einen Termin vereinbaren. (Tôi muốn đặt lịch hẹn.)',
          'Könnten wir den Termin verschieben? (Chúng ta dời lịch được không?)',
          'Ich muss den Termin leider absagen. (Rất tiếc, tôi phải huỷ hẹn.)',
        ],
      },
      {
        heading: 'Tiến trình',
        table: [
          ['Bước', 'Hoạt động'],
          ['Einstieg (10 phút)', 'Nghe cuộc gọi mẫu, ghi lại ngày và giờ'],
          ['Übung (15 phút)', 'Đọc cả cụm, xoá dần từng từ trên bảng'],
          ['Rollenspiel (25 phút)', 'Mỗi người một lịch tuần, tìm giờ rảnh chung'],
          ['Abschluss (10 phút)', 'Viết tin nhắn xác nhận lịch hẹn'],
        ],
      },
    ],
  },
};
