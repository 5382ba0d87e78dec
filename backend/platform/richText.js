import { firstCharacters } from '@chalkbridge/rules/fields';
import { Parser } from 'htmlparser2';
import sanitizeHtml from 'sanitize-html';
import { Refusal } from './refusal.js';

const MAX_DEPTH = 50;
const EXCERPT_LENGTH = 160;

const INLINE_TAGS = ['strong', 'em', 'a'];
const BLOCK_TAGS = [
  'p',
  'br',
  'ul',
  'ol',
  'li',
  'blockquote',
  'table',
  'thead',
  'tbody',
  'tr',
  'th',
  'td',
];

const ALLOW_LIST = {
  allowedTags: [...INLINE_TAGS, ...BLOCK_TAGS],
  allowedAttributes: {
    a: ['href'],
    ol: ['start'],
    th: ['colspan', 'rowspan'],
    td: ['colspan', 'rowspan'],
  },
  allowedSchemes: ['http', 'https', 'mailto'],
  allowProtocolRelative: false,
  transformTags: { b: 'strong', i: 'em', h1: 'p', h2: 'p', h3: 'p', h4: 'p', h5: 'p', h6: 'p' },
};

const refuseBody = (problem) => new Refusal('invalid_input', { fields: { bodyHtml: problem } });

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

export function plainTextOf(html) {
  let text = '';
  const separate = (tag) => (text += BLOCK_TAGS.includes(tag) ? ' ' : '');
  new Parser({ ontext: (part) => (text += part), onopentag: separate, onclosetag: separate }).end(
    html,
  );
  return text.replace(/\s+/g, ' ').trim();
}

/** The only way in for a member's HTML. */
export function cleanRichText(html) {
  refuseDeepNesting(html);
  // Entities can spell decomposed letters, so the result is normalised again.
  const bodyHtml = sanitizeHtml(html, ALLOW_LIST).normalize('NFC');
  const text = plainTextOf(bodyHtml);
  if (!text) throw refuseBody({ code: 'required' });
  return { bodyHtml, text, excerpt: firstCharacters(text, EXCERPT_LENGTH) };
}
