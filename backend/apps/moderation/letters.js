export const LETTERS = {
  report: {
    afterMinutes: 15,
    en: (report, { appLink }) => ({
      subject: 'A report is waiting on Chalkbridge',
      paragraphs: ['A member has reported something. Please take a look:', appLink('moderation')],
    }),
    vi: (report, { appLink }) => ({
      subject: 'Có báo cáo đang chờ xử lý trên Chalkbridge',
      paragraphs: ['Một thành viên vừa gửi báo cáo. Mời bạn xem tại:', appLink('moderation')],
    }),
  },
};
