import { join, sql } from '../../platform/database/sql.js';
import { shownName } from '../profiles/index.js';

export function findCards(db, kinds, viewer, references) {
  const selects = Object.entries(kinds).map(([kind, select]) => {
    const ids = references.filter((one) => one.kind === kind).map(({ id }) => id);
    return sql`
      select ${kind}::text as kind, id, title, hidden, facts,
        (select ${shownName('author')} from profiles author where author.user_id = card.author_id) as author_name
      from (${select(viewer, ids)}) card`;
  });
  return db.rows(join(selects, ' union all '));
}
