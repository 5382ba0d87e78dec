const REQUESTS_PATH = 'network/requests';

export const LETTERS = {
  request: {
    en: ({ actorName }, { appLink }) => ({
      subject: `${actorName} would like to connect`,
      paragraphs: [
        `${actorName} would like to connect with you on Chalkbridge. If you accept, you can message each other.`,
        appLink(REQUESTS_PATH),
      ],
    }),
    vi: ({ actorName }, { appLink }) => ({
      subject: `${actorName} muốn kết nối với bạn`,
      paragraphs: [
        `${actorName} muốn kết nối với bạn trên Chalkbridge. Khi bạn chấp nhận, hai bên có thể nhắn tin cho nhau.`,
        appLink(REQUESTS_PATH),
      ],
    }),
  },
};
