/** Posts are `[position, institution, start, end]`, and certificates `[name, issuer, year]`. */
export const CAREERS = {
  lan: {
    posts: [
      ['Head of English', 'Trường THPT Hoa Sữa Trắng', '2021-08-16'],
      ['English teacher', 'Trường THPT Bến Trúc', '2014-08-18', '2021-05-31'],
    ],
    certificates: [
      ['IELTS 8.0', 'British Council', 2023],
      ['JLPT N2', 'The Japan Foundation', 2020],
    ],
  },
  minh: {
    posts: [['Giáo viên IELTS', 'Trung tâm Ngoại ngữ Đèn Khuya', '2018-03-01']],
    certificates: [['CELTA', 'Cambridge English', 2019]],
  },
  huong: { posts: [['Giáo viên tiếng Anh', 'Trường Tiểu học Đồi Chè', '2016-08-15']] },
  sarah: {
    posts: [
      ['Pre-sessional tutor', 'Aireside Language Institute', '2023-06-01'],
      ['Senior teacher', 'Lantern Bay Bilingual School', '2017-01-09', '2023-01-13'],
    ],
    certificates: [['DELTA', 'Cambridge English', 2021]],
  },
  yuki: { posts: [['Instructor', 'こもれび日本語学院', '2015-04-01']] },
  camille: { posts: [['French teacher', 'École des Deux Rives', '2020-09-01']] },
  linh: { certificates: [['TKT Modules 1–3', 'Cambridge English', 2025]] },
};
