import { firstCharacters, oneLine, PILED_MARKS } from '@chalkbridge/rules/fields';
import * as terms from './terms.js';
import { forEachGram, readRun, readWord, runsOf, stemOf } from './words.js';

// A tsvector holds under 1 MB of terms, with positions up to 16,383.
const MAX_TERM_BYTES = 1_000_000;
const BYTES_BESIDE_TERM = 7;
export const MAX_BODY_LENGTH = 1_000_000;

/** A term's position is the stretch of this many characters in which the body first has it. */
export const STRETCH = 64;

// In the order in which they are kept when a document has too many.
const SORTS = ['words', 'spellings', 'prefixes'];

const addNew = (starts, term, start) => !starts.has(term) && starts.set(term, start);
const withoutLast = (word) => word.slice(0, word.codePointAt(word.length - 2) > 0xffff ? -2 : -1);

/** For each sort of term, where the text first has each. */
function termsIn(text, { wordsOnly = false } = {}) {
  const [words, spellings, prefixes] = SORTS.map(() => new Map());
  const seen = new Map();
  for (const { written, start, unspaced } of runsOf(text)) {
    if (!addNew(seen, written, start)) continue;
    if (unspaced) {
      // A run's normal form can be longer than the run.
      const last = written.length - 1;
      forEachGram([...readRun(written)], (gram, offset) =>
        addNew(words, gram, start + Math.min(offset, last)),
      );
      continue;
    }
    const { spelling, folded } = readWord(written);
    addNew(words, stemOf(folded), start);
    if (wordsOnly) continue;
    if (spelling !== folded) addNew(spellings, terms.spellingTerm(spelling), start);
    // A prefix that is known came with all the shorter ones.
    let prefix = firstCharacters(withoutLast(folded), terms.MAX_PREFIX_LENGTH);
    while (prefix && addNew(prefixes, terms.prefixTerm(prefix), start))
      prefix = withoutLast(prefix);
  }
  return { words, spellings, prefixes };
}

/** `fileTerms` is given a `file(term, fields, start)`, which ignores what no longer fits. */
function toRow({ kind, id, partId, labels, body }, fileTerms) {
  let vector = [...terms.blockTerms(kind, id), ...labels].map(terms.quoted).join(' ');
  let bytes = 0;
  fileTerms((term, fields, start) => {
    bytes += (Buffer.byteLength(term) + BYTES_BESIDE_TERM) * fields.length;
    if (bytes > MAX_TERM_BYTES) return;
    const ending = start === undefined ? `${term}'` : `${term}':${Math.floor(start / STRETCH) + 1}`;
    for (const field of fields) vector += ` '${field}${ending}`;
  });
  return { kind, refId: id, partId, terms: vector, body: Buffer.from(body, 'utf16le') };
}

const tidy = (text) =>
  oneLine((text ?? '').slice(0, MAX_BODY_LENGTH).replace(PILED_MARKS, '').normalize('NFC'));

/**
 * A row of `search_documents`. A word is also filed under each field below its own, because GIN is
 * far slower with a choice of terms for every keyword. Prefixes are many, and are filed only once.
 */
export function documentRow(kind, id, { title, tags = [], description, contents, facets }) {
  const field = terms.fieldsOf(kind);
  const summary = tidy(description);
  const body = `${summary} ${tidy(contents)}`.trim();
  const [inHead, inBody] = [termsIn(`${title} ${tags.join(' ')}`), termsIn(body)];

  // Only titles are told apart by spellings without accents too: "hoa" from "hóa", "test" from "tests".
  const asTyped = runsOf(title)
    .filter(({ unspaced }) => !unspaced)
    .map(({ written }) => field.title + terms.spellingTerm(readWord(written).spelling));
  const labels = [terms.wholeTitleTerm(title), ...asTyped, ...terms.facetTerms(facets)];

  return toRow({ kind, id, partId: 0, labels, body }, (file) => {
    const ofContents = [field.contents];
    for (const sort of SORTS) {
      const ofSummary = [field.summary, ...(sort === 'prefixes' ? [] : ofContents)];
      const ofTitle = [field.title, ...(sort === 'prefixes' ? [] : ofSummary)];
      const fileFirst = (term, fields) => {
        file(term, fields, inBody[sort].get(term));
        inBody[sort].delete(term);
      };
      inHead[sort].forEach((at, term) => fileFirst(term, at < title.length ? ofTitle : ofSummary));
      inBody[sort].forEach((at, term) => at < summary.length && fileFirst(term, ofSummary));
    }
    for (const sort of SORTS) inBody[sort].forEach((at, term) => file(term, ofContents, at));
  });
}

/** Parts are written far more often than things, so they are indexed by whole words alone. */
export function partRow(kind, id, partId, { text, facets }) {
  const body = tidy(text);
  const fields = [terms.fieldsOf(kind).part];
  const { words } = termsIn(body, { wordsOnly: true });
  return toRow({ kind, id, partId, labels: terms.facetTerms(facets), body }, (file) =>
    words.forEach((at, term) => file(term, fields, at)),
  );
}
