import { sql } from '../../platform/database/sql.js';
import { sharedWith } from './queries.js';

export const cardKinds = {
  resource: (viewer, ids) => sql`
    select r.id, r.title, r.owner_id as author_id, r.hidden,
      json_build_object('language', r.language, 'type', r.type) as facts
    from resources r where r.id = any(${ids}) and ${sharedWith(viewer)}`,
};
