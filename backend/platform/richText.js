import {
  countCharacters,
  firstCharacters,
  isBlank,
  MAX_RICH_TEXT,
} from '@chalkbridge/rules/fields';
import { isSafeLink, LIST_TYPES, MAX_CELL_SPAN } from '@chalkbridge/rules/richText';
import { Parser } from 'htmlparser2';
import sanitizeHtml from 'sanitize-html';
import { EMBEDS, embedsIn, withoutMentionedNames, WORDS_ONLY } from './embeds.js';
import { markFor, withoutMarks } from './mentionMarks.js';
import { asParagraphs } from './paragraphs.js';
import { Refusal } from './refusal.js';

const MAX_DEPTH = 50;
const MAX_LIST_START = 9999;
const EXCERPT_LENGTH = 160;

const INLINE_TAGS = ['strong', 'em', 'u', 'a', 'ruby', 'rt'];
const TABLE_TAGS = ['table', 'thead', 'tbody', 'tr', 'th', 'td'];
const BLOCK_TAGS = ['p', 'br', 'ul', 'ol', 'li', 'blockquote', ...TABLE_TAGS];

/** The attributes that are whole numbers, kept from 2 to `max`; 1 is what their absence means. */
const countsIn = (attributes, max) =>
  Object.fromEntries(
    Object.entries(attributes)
      .filter(([, value]) => /^\s*\d+\s*$/.test(value) && Number(value) > 1)
      .map(([name, value]) => [name, String(Math.min(Number(value), max))]),
  );

const cell = (tagName, attributes) => ({ tagName, attribs: countsIn(attributes, MAX_CELL_SPAN) });

const orderedList = (tagName, { start, type }) => ({
  tagName,
  attribs: { ...countsIn({ start }, MAX_LIST_START), ...(LIST_TYPES.includes(type) && { type }) },
});

function linkOrWords(tagName, attributes) {
  const href = attributes.href?.trim();
  return isSafeLink(href) ? { tagName, attribs: { href } } : WORDS_ONLY;
}

const ALLOW_LIST = {
  allowedTags: [...INLINE_TAGS, ...BLOCK_TAGS],
  allowedAttributes: {
    a: ['href'],
    ol: ['start', 'type'],
    th: ['colspan', 'rowspan'],
    td: ['colspan', 'rowspan'],
  },
  // These go with their text. `rp` holds the brackets for a browser that cannot draw a reading.
  nonTextTags: ['script', 'style', 'textarea', 'option', 'xmp', 'rp'],
  allowedSchemes: ['http', 'https', 'mailto'],
  allowProtocolRelative: false,
  transformTags: {
    b: 'strong',
    i: 'em',
    a: linkOrWords,
    ol: orderedList,
    th: cell,
    td: cell,
  },
};

export const refuseBody = (problem) =>
  new Refusal('invalid_input', { fields: { bodyHtml: problem } });

function refuseDeepNesting(html) {
  let depth = 0;
  new Parser({
    onopentag() {
      depth += 1;
      if (depth > MAX_DEPTH) throw refuseBody({ code: 'too_deep', limit: MAX_DEPTH });
    },
    onclosetag: () => (depth -= 1),
  }).end(html);
}

/** Readings are left out, so that the characters under them stay one word. */
export function plainTextOf(html) {
  let text = '';
  let readingDepth = 0;
  function pass(tag, step) {
    if (tag === 'rt') readingDepth += step;
    else if (tag === 'img' || BLOCK_TAGS.includes(tag)) text += ' ';
  }
  new Parser({
    ontext: (part) => (text += readingDepth > 0 ? '' : withoutMarks(part)),
    onopentag(tag, { 'data-mention': userId }) {
      pass(tag, 1);
      if (userId) text += markFor(userId);
    },
    onclosetag: (tag) => pass(tag, -1),
  }).end(html);
  return text.replace(/\s+/g, ' ').trim();
}

/** Keeps what the allow-list names, with any further `tags`, `attributes` and `transforms`. */
export function sanitise(html, { tags = [], attributes, transforms } = {}) {
  const clean = sanitizeHtml(asParagraphs(html), {
    ...ALLOW_LIST,
    allowedTags: [...ALLOW_LIST.allowedTags, ...tags],
    allowedAttributes: { ...ALLOW_LIST.allowedAttributes, ...attributes },
    transformTags: { ...ALLOW_LIST.transformTags, ...transforms },
  });
  refuseDeepNesting(clean);
  // Entities can spell decomposed letters, so the text is normalised again. Between the tags only:
  // ">" and a combining slash would join into one sign, and leave the tag open.
  return clean.replace(/[^<>]+/g, (part) => part.normalize('NFC'));
}

function describeBody(bodyHtml) {
  // Cleaning can lengthen HTML, and what is stored must be accepted again when edited.
  if (countCharacters(bodyHtml) > MAX_RICH_TEXT)
    throw refuseBody({ code: 'too_long', limit: MAX_RICH_TEXT });
  const text = plainTextOf(bodyHtml);
  const opening = firstCharacters(text, EXCERPT_LENGTH);
  return { bodyHtml, text, excerpt: opening === text ? text : `${opening.trimEnd()}…` };
}

/** The way in for the HTML that a member writes, where it holds only text. */
export function cleanRichText(html) {
  refuseDeepNesting(html);
  const body = describeBody(sanitise(html));
  if (isBlank(body.text)) throw refuseBody({ code: 'required' });
  return body;
}

/** The way in for a post, which may hold pictures and mentions, and may be blank beside a clip. */
export function cleanPost(html) {
  refuseDeepNesting(html);
  const body = describeBody(sanitise(withoutMentionedNames(html), EMBEDS));
  const { problem, ...ids } = embedsIn(body.bodyHtml);
  if (problem) throw refuseBody(problem);
  return { ...body, ...ids, isBlank: isBlank(body.text) && ids.pictureKeys.length === 0 };
}
