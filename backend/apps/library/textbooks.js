import { empty, matching, sql } from '../../platform/database/sql.js';
import { foldedWords } from '../search/index.js';

const MAX_KEY_LENGTH = 300;

/** The same for spellings that differ only in case, accents, spaces or punctuation. */
export const textbookKey = (name) =>
  (foldedWords(name).join('') || name).slice(0, MAX_KEY_LENGTH).toWellFormed();

/** Keeps the gaps between words, as unit 1.2 is not unit 12. */
export const unitKey = (name) => foldedWords(name).join(' ') || name;

/** The most used books whose names hold each typed word, each under its most used spelling. */
export const suggestTextbooks = (db, { q, language }) =>
  db.rows(sql`
    select (array_agg(name order by resource_count desc, name collate "C"))[1] as name,
      sum(resource_count)::integer as resource_count
    from textbooks where ${matching({ language })}
      ${q ? sql`and key like all(${foldedWords(q).map((word) => `%${word}%`)})` : empty}
    group by key order by 2 desc, key limit 8`);
