import { sql } from '../../platform/database/sql.js';
import { findCollection, updateCollection } from './collectionQueries.js';
import { findComment, updateComment } from './commentQueries.js';
import { canSeeResource, updateResource } from './queries.js';

export const contentKinds = ({ db, files }) => ({
  resource: {
    select: (id) => sql`
      select r.owner_id as author_id, r.hidden, r.title, r.description as text, r.id as file_key
      from resources r where r.id = ${id} and r.ready`,
    isVisible: (member, id) => canSeeResource(db, member, id),
    // The file comes first here as it does in a deletion, so the two cannot deadlock.
    async setHidden(id, hidden) {
      await files.setHidden(id, hidden);
      await updateResource(db, id, { hidden });
    },
  },
  comment: {
    select: (id) => sql`
      select c.author_id, c.hidden, c.text, c.resource_id as parent_id
      from comments c where c.id = ${id}`,
    isVisible: (member, id) => findComment(db, member, id),
    setHidden: (id, hidden) => updateComment(db, id, { hidden }),
  },
  collection: {
    select: (id) => sql`
      select k.owner_id as author_id, k.hidden, k.title, k.description as text
      from collections k where k.id = ${id}`,
    isVisible: (member, id) => findCollection(db, member, id),
    setHidden: (id, hidden) => updateCollection(db, id, { hidden }),
  },
});
