import { countCharacters, id, oneLine } from '@chalkbridge/rules/fields';
import { MAX_DESCRIPTION, MAX_MENTIONS, MAX_PICTURES } from '@chalkbridge/rules/richText';
import { DomUtils } from 'htmlparser2';

/**
 * A post stores a picture as `<img data-picture="FILE_KEY" alt="…" />` and a mention as
 * `<span data-mention="USER_ID"></span>`. Addresses and names are added when it is read.
 */

export const STORED_PICTURE = /<img data-picture="(\d+)" (alt="[^"]*") \/>/g;
export const STORED_MENTION = /<span data-mention="(\d+)"><\/span>/g;

/** No allow-list has this tag, so an element that is turned into it leaves only its words. */
export const WORDS_ONLY = { tagName: 'font', attribs: {} };

const isId = (value) => id.safeParse(value).success;
const isMention = ({ name, attribs }) => name === 'span' && isId(attribs['data-mention']);

export const EMBEDS = {
  tags: ['img', 'span'],
  attributes: { img: ['data-picture', 'alt'], span: ['data-mention'] },
  transforms: {
    img: (tagName, { 'data-picture': key, alt = '' }) =>
      isId(key) ? { tagName, attribs: { 'data-picture': key, alt: oneLine(alt) } } : WORDS_ONLY,
    span: (name, attribs) =>
      isMention({ name, attribs }) ? { tagName: name, attribs } : WORDS_ONLY,
  },
  prepare(nodes) {
    for (const mention of DomUtils.findAll(isMention, nodes)) mention.children = [];
  },
};

function problemWith(pictures, mentions) {
  if (pictures.length > MAX_PICTURES) return { code: 'too_many_pictures', limit: MAX_PICTURES };
  if (mentions.length > MAX_MENTIONS) return { code: 'too_many_mentions', limit: MAX_MENTIONS };
  const isWordy = pictures.some(({ attribs }) => countCharacters(attribs.alt) > MAX_DESCRIPTION);
  return isWordy && { code: 'description_too_long', limit: MAX_DESCRIPTION };
}

/** The ids in a sanitised post, and the `problem` with them if they pass a limit. */
export function embedsIn(nodes) {
  const [pictures, mentions] = EMBEDS.tags.map((tag) => DomUtils.getElementsByTagName(tag, nodes));
  const idsOf = (elements, name) => [...new Set(elements.map(({ attribs }) => attribs[name]))];
  return {
    pictureKeys: idsOf(pictures, 'data-picture'),
    mentionIds: idsOf(mentions, 'data-mention'),
    problem: problemWith(pictures, mentions),
  };
}
