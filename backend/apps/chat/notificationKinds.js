import { sql } from '../../platform/database/sql.js';
import { unreadBy } from './fragments.js';
import { LETTERS } from './letters.js';

export const notificationKinds = {
  message: {
    toggle: 'messages',
    burst: true,
    subject: (viewer) => sql`
      select json_build_object('title', c.title) from conversations c
      where c.id = n.ref_id and exists (select from ${unreadBy(viewer.id)} and m.conversation_id = c.id)`,
    mail: LETTERS.message,
  },
};
