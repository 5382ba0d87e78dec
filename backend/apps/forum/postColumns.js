import { raw, sql } from '../../platform/database/sql.js';
import { fileFacts } from '../files/index.js';
import { shownName } from '../profiles/index.js';

/** A column with today's names of these members. Most posts mention nobody, and then it reads nothing. */
export const mentioned = (ids, viewer) => sql`case when cardinality(${ids}) > 0 then (
  select json_build_object('names', json_object_agg(named.user_id, ${shownName('named')}),
    'locale', (select locale from users where users.id = ${viewer?.id ?? null}))
  from profiles named where named.user_id = any(${ids})) end`;

/** A column with those of these files that are still stored, each under its key. */
export const storedFiles = (keys) => sql`case when cardinality(${keys}) > 0 then (
  select json_object_agg(stored.id, json_build_object(
    'width', stored.width, 'height', stored.height, 'hidden', stored.hidden))
  from files stored where stored.id = any(${keys})) end`;

/** Here and below, `post` is the alias of `threads` or of `replies`. */
export const fileKeysOf = (post) =>
  raw(`array_remove(${post}.picture_keys || ${post}.voice_key, null)`);

export const bodyOf = (post) => sql`
  ${raw(`${post}.body_html, ${post}.edited_at, ${post}.voice_key`)},
  ${fileFacts(raw(`${post}.voice_key`))} as voice, ${storedFiles(fileKeysOf(post))} as stored_files`;
