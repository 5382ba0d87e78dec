import { sql } from '../../platform/database/sql.js';
import { findMessage, setMessageHidden } from './messageQueries.js';

export const contentKinds = ({ db, files }, conversations, messages) => ({
  message: {
    idType: 'uuid',
    select: (id) => sql`
      select m.sender_id as author_id, m.hidden, m.text, m.attachment_key as file_key
      from messages m where m.id = ${id}`,
    isVisible: (member, id) => findMessage(db, member, id),
    async setHidden(id, hidden) {
      const message = await setMessageHidden(db, id, hidden);
      if (!message) return;
      await files.setHidden(message.attachmentKey, hidden);
      await conversations.revise(message.conversationId);
      await messages.endBurstIfRead(message.recipientId, message.conversationId);
    },
  },
});
