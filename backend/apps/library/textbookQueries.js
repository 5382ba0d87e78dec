import { empty, matching, sql } from '../../platform/database/sql.js';
import { foldedWords } from '../search/index.js';

/** The most used books whose names hold each typed word, each under its most used spelling. */
export const suggestTextbooks = (db, { q, language }) =>
  db.rows(sql`
    select (array_agg(name order by resource_count desc, name collate "C"))[1] as name,
      sum(resource_count)::integer as resource_count
    from textbooks where ${matching({ language })}
      ${q ? sql`and key like all(${foldedWords(q).map((word) => `%${word}%`)})` : empty}
    group by key order by 2 desc, key limit 8`);
