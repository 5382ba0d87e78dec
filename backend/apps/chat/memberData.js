import { sql } from '../../platform/database/sql.js';
import { deleteMessagesOf } from './messageQueries.js';

export const memberData = ({ db }, conversations) => ({
  chat: {
    async erase(userId) {
      // Locking waits for any message on its way in, which the deletion then sees.
      await conversations.closeAllOf(userId);
      await deleteMessagesOf(db, userId);
    },
    records: (userId) => [
      {
        name: 'messages',
        key: ['conversation_id', 'seq'],
        select: sql`
          select id, conversation_id, seq, recipient_id, text, attachment_key, card_kind, card_id,
            hidden, sent_at
          from messages where sender_id = ${userId}`,
      },
    ],
  },
});
