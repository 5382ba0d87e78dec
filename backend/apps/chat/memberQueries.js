import { sql } from '../../platform/database/sql.js';

export const recordsOf = (userId) => [
  {
    name: 'messages',
    key: ['conversation_id', 'seq'],
    select: sql`
      select id, conversation_id, seq, recipient_id, text, attachment_key, card_kind, card_id,
        hidden, sent_at
      from messages where sender_id = ${userId}`,
  },
];
