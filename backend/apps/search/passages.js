import { readRun, readWord, runsOf, stemOf } from './words.js';

export const PASSAGE_LENGTH = 160;
// A card shows two lines, so the first match has to come early.
const LEAD_IN = 30;
const LONGEST_CUT_WORD = 20;

const foldedInitials = new Map();

/** Rules most words out at little cost. */
function initialOf(written) {
  const code = written.codePointAt(0);
  if (!foldedInitials.has(code))
    foldedInitials.set(code, readWord(String.fromCodePoint(code)).folded[0]);
  return foldedInitials.get(code);
}

function isMatch(folded, { stem, prefix }) {
  if (prefix && folded.startsWith(prefix)) return true;
  // Stemming is the costly step, and changes no more than the end of a word.
  return folded.startsWith(stem.slice(0, -2)) && stemOf(folded) === stem;
}

// A character with its marks, half-width ones included, if normalising may change any of them.
const CHANGING = String.raw`\p{Changes_When_NFKC_Casefolded}`;
const MARK = String.raw`\p{Grapheme_Extend}`;
const CHANGING_CLUSTER = new RegExp(
  `(?:${CHANGING}|.${MARK}*[${MARK}&&${CHANGING}])${MARK}*`,
  'gv',
);

const changesIn = (written) =>
  Array.from(written.matchAll(CHANGING_CLUSTER), ({ 0: cluster, index }) => ({
    index,
    length: cluster.length,
    normalLength: readRun(cluster).length,
  }));

/** Turns an offset in a run's normal form into one in the run as written. */
function writtenOffset(changes, normalOffset) {
  let offset = normalOffset;
  for (const { index, length, normalLength } of changes) {
    if (offset < index + normalLength) return Math.min(offset, index);
    offset += length - normalLength;
  }
  return offset;
}

function* matchesInRun({ written, start }, keywords) {
  const normal = readRun(written);
  let changes = normal === written ? [] : undefined;
  const at = (offset) => start + writtenOffset((changes ??= changesIn(written)), offset);
  for (const { stem } of keywords)
    for (let from = normal.indexOf(stem); from >= 0; from = normal.indexOf(stem, from + 1))
      yield { start: at(from), end: at(from + stem.length), merits: [stem] };
}

function* matchesIn(text, keywords) {
  const initials = new Set(keywords.map(({ stem }) => stem[0]));
  for (const run of runsOf(text)) {
    const { written, start } = run;
    if (run.unspaced) yield* matchesInRun(run, keywords);
    if (run.unspaced || !initials.has(initialOf(written))) continue;
    const { spelling, folded } = readWord(written);
    const keyword = keywords.find((candidate) => isMatch(folded, candidate));
    if (!keyword) continue;
    const merits = spelling === keyword.spelling ? [keyword.stem, keyword] : [keyword.stem];
    yield { start, end: start + written.length, merits };
  }
}

/** Where the first match starts that is followed by most of the keywords, best in their spelling. */
function bestStart(matches) {
  let best = { start: 0, score: 0 };
  matches.forEach(({ start }, index) => {
    const merits = new Set();
    for (let next = index; matches[next]?.end <= start + PASSAGE_LENGTH - LEAD_IN; next += 1)
      for (const merit of matches[next].merits) merits.add(merit);
    if (merits.size > best.score) best = { start, score: merits.size };
  });
  return best.start;
}

const characterStart = (text, index) => (text.codePointAt(index - 1) > 0xffff ? index - 1 : index);

function boundsAround(text, anchor) {
  let from = Math.max(0, anchor - LEAD_IN);
  if (from > 0) from += text.slice(from, anchor).indexOf(' ') + 1;
  let to = Math.min(text.length, from + PASSAGE_LENGTH);
  const lastSpace = text.lastIndexOf(' ', to);
  if (to < text.length && lastSpace > to - LONGEST_CUT_WORD) to = lastSpace;
  return [characterStart(text, from), characterStart(text, to)];
}

/**
 * The passage of `text` that best matches, as written: `{ text, highlights: [[start, end], …] }`,
 * in UTF-16 offsets as `slice` takes them. Null if nothing matches.
 */
export function findPassage(text, keywords) {
  const matches = [...matchesIn(text, keywords)].sort((one, other) => one.start - other.start);
  if (matches.length === 0) return null;
  const [from, to] = boundsAround(text, bestStart(matches));
  const opening = from > 0 ? '…' : '';

  const highlights = [];
  for (const match of matches.filter(({ start }) => start >= from && start < to)) {
    const [start, end] = [match.start, Math.min(match.end, to)].map(
      (offset) => offset - from + opening.length,
    );
    const previous = highlights.at(-1);
    if (previous && start <= previous[1]) previous[1] = Math.max(previous[1], end);
    else highlights.push([start, end]);
  }
  return { text: `${opening}${text.slice(from, to)}${to < text.length ? '…' : ''}`, highlights };
}

/** Marks the ends at which a piece was cut out of a longer text, and drops the words cut in two. */
export function trimPiece({ piece, cutBefore, cutAfter }) {
  let text = piece.toString('utf16le');
  if (cutBefore) text = text.replace(/^(\S{0,20} |.)/u, '…');
  if (cutAfter) text = text.replace(/( \S{0,20}|.)$/u, '…');
  return text.trim();
}
