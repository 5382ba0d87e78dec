import {
  countCharacters,
  firstCharacters,
  isBlank,
  MAX_RICH_TEXT,
  oneLine,
} from '@chalkbridge/rules/fields';
import { isSafeLink, LIST_TYPES, MAX_CELL_SPAN } from '@chalkbridge/rules/richText';
import { DomHandler, Parser } from 'htmlparser2';
import sanitizeHtml from 'sanitize-html';
import { EMBEDS, embedsIn, WORDS_ONLY } from './embeds.js';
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
  nonTextTags: ['script', 'style', 'iframe', 'textarea', 'option', 'xmp', 'rp'],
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

/** Refuses while it reads, since deep nesting slows the parser itself. */
class ShallowPage extends DomHandler {
  onopentag(name, attributes) {
    if (this.tagStack.length > MAX_DEPTH) throw refuseBody({ code: 'too_deep', limit: MAX_DEPTH });
    super.onopentag(name, attributes);
  }
}

function nodesOf(html) {
  const page = new ShallowPage();
  new Parser(page).end(html);
  return page.dom;
}

function wordsOf({ type, name, data, attribs, children = [] }) {
  if (type === 'text') return withoutMarks(data);
  // Readings are left out, so that the characters under them stay one word.
  if (name === 'rt') return '';
  const words = children.map(wordsOf).join('');
  if (attribs?.['data-mention']) return markFor(attribs['data-mention']) + words;
  return name === 'img' || BLOCK_TAGS.includes(name) ? ` ${words} ` : words;
}

const textOf = (nodes) => oneLine(nodes.map(wordsOf).join(''));

export const plainTextOf = (html) => textOf(nodesOf(html));

/**
 * Keeps what the allow-list names, with any further `tags`, `attributes` and `transforms`.
 * `prepare(nodes)` may change the page first.
 */
export function sanitise(html, { tags = [], attributes, transforms, prepare } = {}) {
  const nodes = nodesOf(html);
  prepare?.(nodes);
  const clean = sanitizeHtml(asParagraphs(nodes), {
    ...ALLOW_LIST,
    allowedTags: [...ALLOW_LIST.allowedTags, ...tags],
    allowedAttributes: { ...ALLOW_LIST.allowedAttributes, ...attributes },
    transformTags: { ...ALLOW_LIST.transformTags, ...transforms },
  });
  // Entities can spell decomposed letters, so the text is normalised again. Between the tags only:
  // ">" and a combining slash would join into one sign, and leave the tag open.
  return clean.replace(/[^<>]+/g, (part) => part.normalize('NFC'));
}

function describeBody(bodyHtml, nodes = nodesOf(bodyHtml)) {
  // Cleaning can lengthen HTML, and what is stored must be accepted again when edited.
  if (countCharacters(bodyHtml) > MAX_RICH_TEXT)
    throw refuseBody({ code: 'too_long', limit: MAX_RICH_TEXT });
  const text = textOf(nodes);
  const opening = firstCharacters(text, EXCERPT_LENGTH);
  return { bodyHtml, text, excerpt: opening === text ? text : `${opening.trimEnd()}…` };
}

/** The way in for the HTML that a member writes, where it holds only text. */
export function cleanRichText(html) {
  const body = describeBody(sanitise(html));
  if (isBlank(body.text)) throw refuseBody({ code: 'required' });
  return body;
}

/** The way in for a post, which may hold pictures and mentions, and may be blank beside a clip. */
export function cleanPost(html) {
  const bodyHtml = sanitise(html, EMBEDS);
  const nodes = nodesOf(bodyHtml);
  const body = describeBody(bodyHtml, nodes);
  const { problem, ...ids } = embedsIn(nodes);
  if (problem) throw refuseBody(problem);
  return { ...body, ...ids, isBlank: isBlank(body.text) && ids.pictureKeys.length === 0 };
}
