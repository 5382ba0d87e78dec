import { firstCharacters, PILED_MARKS } from '@chalkbridge/rules/fields';
import * as terms from './terms.js';
import { gramsOf, readRun, readWord, runsOf, stemOf } from './words.js';

// A tsvector holds under 1 MB of terms, with positions up to 16,383.
const MAX_TERM_BYTES = 1_000_000;
const BYTES_BESIDE_TERM = 7;
export const MAX_BODY_LENGTH = 1_000_000;

/** A term's position is the stretch of this many characters in which the body first has it. */
export const STRETCH = 64;

/** Calls `add(sort, term, start)` for the terms of each word, the first time that it is met. */
function readTerms(text, add, { everySpelling = false } = {}) {
  const seen = new Set();
  for (const { written, start, unspaced } of runsOf(text)) {
    if (seen.has(written)) continue;
    seen.add(written);
    if (unspaced) {
      for (const { gram, offset } of gramsOf([...readRun(written)]))
        add('words', gram, start + offset);
      continue;
    }
    const { spelling, folded } = readWord(written);
    add('words', stemOf(folded), start);
    if (everySpelling || spelling !== folded) add('spellings', terms.spellingTerm(spelling), start);
    for (let size = 1; size <= terms.MAX_PREFIX_LENGTH; size += 1) {
      const prefix = firstCharacters(folded, size);
      if (prefix === folded) break;
      add('prefixes', terms.prefixTerm(prefix), start);
    }
  }
}

function vectorOf(groups) {
  let [vector, bytes] = ['', 0];
  for (const group of groups) {
    for (const [term, { fields, start }] of group) {
      bytes += (Buffer.byteLength(term) + BYTES_BESIDE_TERM) * fields.length;
      if (bytes > MAX_TERM_BYTES) return vector;
      const ending =
        start === undefined ? `${term}'` : `${term}':${Math.floor(start / STRETCH) + 1}`;
      for (const field of fields) vector += ` '${field}${ending}`;
    }
  }
  return vector;
}

const toRow = ({ kind, id, partId, labels, groups, body }) => ({
  kind,
  refId: id,
  partId,
  terms: [...terms.blockTerms(kind, id), ...labels].map(terms.quoted).join(' ') + vectorOf(groups),
  body: Buffer.from(body, 'utf16le'),
});

const tidy = (text) =>
  (text ?? '')
    .slice(0, MAX_BODY_LENGTH)
    .replace(PILED_MARKS, '')
    .normalize('NFC')
    .replace(/\s+/g, ' ');

/**
 * A row of `search_documents`. A word is also filed under each field below its own, because GIN is
 * far slower with a choice of terms for every keyword. Prefixes are many, and are filed only once.
 */
export function documentRow(kind, id, { title, tags = [], description, contents, facets }) {
  const field = terms.fieldsOf(kind);
  const summary = tidy(description);
  const body = `${summary} ${tidy(contents)}`.trim();
  // In the order in which they are kept when a document has too many.
  const found = { leading: new Map(), words: new Map(), spellings: new Map(), prefixes: new Map() };

  const addLeading = (fields) => (sort, term) => {
    if (!found.leading.has(term))
      found.leading.set(term, { fields: sort === 'prefixes' ? fields.slice(0, 1) : fields });
  };
  readTerms(title, addLeading([field.title, field.summary, field.contents]));
  readTerms(`${tags.join(' ')} ${summary}`, addLeading([field.summary, field.contents]));
  readTerms(body, (sort, term, start) => {
    const known = found.leading.get(term) ?? found[sort].get(term);
    if (known) known.start ??= start;
    else found[sort].set(term, { fields: [field.contents], start });
  });
  // Only titles are told apart by spellings without accents too: "hoa" from "hóa", "test" from "tests".
  readTerms(title, addLeading([field.title]), { everySpelling: true });

  const labels = [terms.wholeTitleTerm(title), ...terms.facetTerms(facets)];
  return toRow({ kind, id, partId: 0, labels, groups: Object.values(found), body });
}

/** Parts are written far more often than things, so they are indexed by whole words alone. */
export function partRow(kind, id, partId, { text, facets }) {
  const body = tidy(text);
  const fields = [terms.fieldsOf(kind).part];
  const entries = new Map();
  readTerms(body, (sort, term, start) => {
    if (sort === 'words' && !entries.has(term)) entries.set(term, { fields, start });
  });
  return toRow({ kind, id, partId, labels: terms.facetTerms(facets), groups: [entries], body });
}
