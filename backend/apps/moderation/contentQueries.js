import { join, namedLock, raw, sql } from '../../platform/database/sql.js';
import { fileFacts } from '../files/index.js';
import { mentioned, storedFiles } from '../forum/index.js';

const rowOf = (kind, id) => sql`(
  select to_jsonb(content) from (${kind.select(sql`${id}::${raw(kind.idType ?? 'bigint')}`)}) content)`;

/** The present state of the target that a row of `table` names, or null when it is gone. */
export function contentNamedBy(kinds, table) {
  const cases = Object.entries(kinds).map(
    ([type, kind]) => sql`when ${raw(`'${type}'`)} then ${rowOf(kind, raw(`${table}.target_id`))}`,
  );
  return sql`case ${raw(table)}.target_type ${join(cases, ' ')} end`;
}

/** What a report keeps of content: the part that only its author can change. */
export const copyOf = (content) => sql`${content} - 'hidden' - 'author_id'`;

const idsIn = (list) => sql`array(select jsonb_array_elements_text(${list})::bigint)`;

/** A copy holds no bytes, so its files show only while they are still stored. */
export const withFile = (content) => sql`${content} || jsonb_build_object(
  'file', ${fileFacts(sql`(${content} ->> 'file_key')::bigint`)},
  'storedFiles', ${storedFiles(idsIn(sql`${content} -> 'picture_keys'`))},
  'mentioned', ${mentioned(idsIn(sql`${content} -> 'mention_ids'`))})`;

export const findContent = (db, kind, id) =>
  db.row(sql`
    select found ->> 'author_id' as author_id, (found -> 'hidden')::boolean as hidden,
      found ->> 'parent_id' as parent_id, ${copyOf(sql`found`)} as copy
    from ${rowOf(kind, id)} as one (found)`);

/** Moderators who act on one target take turns. */
export const lockTarget = (db, { targetType, targetId }) =>
  db.send(sql`select ${namedLock(`moderation ${targetType} ${targetId}`)}`);
