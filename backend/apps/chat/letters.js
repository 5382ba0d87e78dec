export const LETTERS = {
  // A mailbox is less private than the conversation, so the words stay out of it.
  message: {
    afterMinutes: 15,
    en: ({ actorName, refId }, { appLink }) => ({
      subject: `${actorName} sent you a message`,
      paragraphs: [
        `A message from ${actorName} is waiting for you on Chalkbridge. Read it and reply here:`,
        appLink(`conversations/${refId}`),
      ],
    }),
    vi: ({ actorName, refId }, { appLink }) => ({
      subject: `${actorName} đã nhắn tin cho bạn`,
      paragraphs: [
        `Bạn có tin nhắn chưa đọc từ ${actorName} trên Chalkbridge. Đọc và trả lời tại đây:`,
        appLink(`conversations/${refId}`),
      ],
    }),
  },
};
