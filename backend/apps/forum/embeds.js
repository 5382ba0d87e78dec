import { DELETED_MEMBER } from '@chalkbridge/rules/richText';
import { DomUtils } from 'htmlparser2';
import { STORED_MENTION, STORED_PICTURE } from '../../platform/embeds.js';
import { nameMarks } from '../../platform/mentionMarks.js';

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
