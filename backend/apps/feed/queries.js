import { raw, sql } from '../../platform/database/sql.js';

export const SECTION_SIZE = raw('4');

/**
 * The newest rows in the viewer's languages, in one statement. `from` is a table with its alias,
 * such as `threads t`, and needs an index on (language, id).
 */
export function newestInOwnLanguages(db, viewer, { columns, from, where }) {
  const row = raw(from.split(' ')[1]);
  // Given `language = …`, the planner may walk the whole primary key in search of a rare language.
  // With `any`, the language stays in the order, which only the index on both columns can give.
  return db.rows(sql`
    select ${columns} from ${raw(from)}
    where ${row}.id = any(array(
      select newest.id from profiles me, unnest(me.languages) own(language), lateral (
        select ${row}.id from ${raw(from)}
        where ${row}.language = any(array[own.language]) and ${where}
        order by ${row}.language desc, ${row}.id desc limit ${SECTION_SIZE}) newest
      where me.user_id = ${viewer.id} order by newest.id desc limit ${SECTION_SIZE}))
    order by ${row}.id desc`);
}
