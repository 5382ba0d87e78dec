import { raw, sql } from '../../platform/database/sql.js';
import { clipOf } from '../files/index.js';
import { storedFiles } from './embeds.js';

/** SQL that threads and replies share. `post` is the table's alias. */

export const fileKeysOf = (post) =>
  raw(`array_remove(${post}.picture_keys || ${post}.voice_key, null)`);

export const bodyOf = (post) => sql`
  ${raw(`${post}.body_html, ${post}.edited_at, ${post}.voice_key`)},
  ${clipOf(`${post}.voice_key`)} as voice, ${storedFiles(fileKeysOf(post))} as stored_files`;
