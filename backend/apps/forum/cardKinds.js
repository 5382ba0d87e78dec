import { sql } from '../../platform/database/sql.js';
import { visibleTo } from '../visibility/index.js';

export const cardKinds = {
  thread: (viewer, ids) => sql`
    select t.id, t.title, t.author_id, t.hidden,
      json_build_object('language', t.language, 'replyCount', t.reply_count) as facts
    from threads t where t.id = any(${ids}) and not t.deleted and ${visibleTo(viewer, 't.author_id')}`,
};
