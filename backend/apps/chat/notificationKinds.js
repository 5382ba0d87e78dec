import { sql } from '../../platform/database/sql.js';
import { unreadBy } from './fragments.js';

export const notificationKinds = {
  message: {
    toggle: 'messages',
    burst: true,
    subject: (viewer) => sql`
      select json_build_object('title', c.title) from conversations c
      where c.id = n.ref_id and exists (select from ${unreadBy(viewer.id)} and m.conversation_id = c.id)`,
    // A mailbox is less private than the conversation, so the words stay out of it.
    mail: {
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
  },
};
