import { DELETED_MEMBER } from '@chalkbridge/rules/richText';
import { DomUtils } from 'htmlparser2';
import { sql } from '../../platform/database/sql.js';
import { STORED_MENTION, STORED_PICTURE } from '../../platform/embeds.js';
import { nameMarks } from '../../platform/mentionMarks.js';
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

const nameAmong = (people, id) => people?.names?.[id] ?? DELETED_MEMBER[people?.locale ?? 'en'];

const asHtml = (data) => DomUtils.getOuterHTML({ type: 'text', data }, { encodeEntities: 'utf8' });

export const withNames = (text, people) => nameMarks(text, (id) => nameAmong(people, id));

/** Whoever is shown a post whose files are hidden is its author or a moderator. */
export const linkOptions = (file) => ({ evenHidden: file?.hidden });

/** Stored HTML as it is shown, from a row's `mentioned` and `storedFiles` columns. */
export function presentBody(files, { bodyHtml, mentioned: people, storedFiles: stored }) {
  function picture(tag, key, alt) {
    const file = stored?.[key];
    if (!file) return '';
    const src = asHtml(files.linkTo(key, linkOptions(file)));
    return `<img data-picture="${key}" ${alt} src="${src}" width="${file.width}" height="${file.height}" />`;
  }
  function mention(tag, id) {
    const left = people?.names?.[id] ? '' : ' data-left="true"';
    return `<span data-mention="${id}"${left}>@${asHtml(nameAmong(people, id))}</span>`;
  }
  return bodyHtml.replace(STORED_PICTURE, picture).replace(STORED_MENTION, mention);
}
