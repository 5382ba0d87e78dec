import { sql } from '../../platform/database/sql.js';
import { visibleReplies } from './replyQueries.js';

export const notificationKinds = {
  reply: {
    toggle: 'replies',
    subject: (viewer) => sql`
      select json_build_object('title', t.title, 'replyId', r.id::text)
      from ${visibleReplies(viewer)} and r.id = n.source_id`,
  },
};
