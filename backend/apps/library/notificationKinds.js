import { sql } from '../../platform/database/sql.js';
import { visibleComments } from './commentQueries.js';

export const notificationKinds = {
  comment: {
    toggle: 'resourceComments',
    subject: (viewer) => sql`
      select json_build_object('title', r.title)
      from ${visibleComments(viewer)} and c.id = n.source_id`,
  },
};
