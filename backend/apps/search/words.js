import { stemmer } from 'stemmer';

const MAX_WORD_LENGTH = 64;

const CJK = String.raw`\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{scx=Hangul}`;
const SOUTH_EAST_ASIAN = String.raw`\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}`;
// Han takes in the radicals, which PDFs give in place of the characters that they look like.
const LETTER = String.raw`[\p{Alphabetic}\p{N}\p{sc=Han}]`;
const MARK = String.raw`\p{M}\p{Join_Control}\u00ad\u2060`;
const UNSPACED = `[[${LETTER}&&[${CJK}${SOUTH_EAST_ASIAN}]]--\\p{sc=Inherited}]`;
const SPACED = `[${LETTER}--${UNSPACED}]`;
const RUN = new RegExp(`(${UNSPACED}[${UNSPACED}${MARK}]*)|${SPACED}[${SPACED}${MARK}]*`, 'gv');
const SMALL_ALPHABET = new RegExp(`[${SOUTH_EAST_ASIAN}]`, 'v');

const PLAIN = /^[a-z\d]+$/i;
// Kana, Han and Hangul that are their own normal form.
const PLAIN_RUN = /^[\u3041-\u3096\u30a1-\u30fa\u30fc\u4e00-\u9fff\uac00-\ud7a3]+$/;
const UNWRITTEN = /[^\p{L}\p{N}\p{M}\p{sc=Han}]|\p{Default_Ignorable_Code_Point}|\u0640/gu;
// Marks that writers leave out at will. Those of Indic scripts are vowels, and stay.
const ACCENT = /[\p{M}&&[\p{sc=Inherited}\p{sc=Hebrew}\p{sc=Arabic}]]/gv;
const TONE_BEFORE_VOWELS =
  /(\u0300|\u0301|\u0303|\u0309|\u0323)((?:[aeiouy]|\u0302|\u0306|\u031b)+)/g;
const BASE_LETTERS = { đ: 'd', ð: 'd', ø: 'o', ł: 'l', ħ: 'h', æ: 'ae', œ: 'oe' };
const WITH_BASE_LETTER = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Each word of a text as written. In a script without spaces, each unbroken run of characters. */
export function runsOf(text) {
  const runs = [];
  for (let match = RUN.exec(text); match; match = RUN.exec(text))
    runs.push({ written: match[0], start: match.index, unspaced: match[1] !== undefined });
  return runs;
}

/** `spelling` keeps accents, but not where a tone mark sits (hoá, hóa). `folded` has none. */
export function readWord(written) {
  if (PLAIN.test(written)) {
    const folded = written.slice(0, MAX_WORD_LENGTH).toLowerCase();
    return { spelling: folded, folded };
  }
  // Going through upper case also joins ß with ss, and ı with i.
  const caseless = written.normalize('NFKD').toLowerCase().toUpperCase().toLowerCase();
  const spelling = caseless
    .replace(UNWRITTEN, '')
    .replaceAll('ς', 'σ')
    .replace(TONE_BEFORE_VOWELS, '$2$1');
  const folded = spelling
    .replace(ACCENT, '')
    .replace(WITH_BASE_LETTER, (letter) => BASE_LETTERS[letter]);
  return { spelling: spelling.slice(0, MAX_WORD_LENGTH), folded: folded.slice(0, MAX_WORD_LENGTH) };
}

export function stemOf(folded) {
  if (!/[a-z]$/.test(folded)) return folded;
  const stem = stemmer(folded);
  // Porter's rules turn "day" into "dai", which in Vietnamese is another word.
  const unchanged = folded.slice(0, stem.length);
  if (/[aeou]y$/.test(unchanged)) return unchanged;
  // They keep "quiz" from "quizzes" and "try" from "tries". Mending that also joins "kỳ" with "kì".
  return stem.replace(/zz$/, 'z').replace(/(?<=.)y$/, 'i');
}

export const readRun = (written) =>
  PLAIN_RUN.test(written) ? written : written.normalize('NFKC').replace(UNWRITTEN, '');

/** A text's words without case, accents or punctuation. */
export const foldedWords = (text) =>
  runsOf(text).map(({ written, unspaced }) =>
    unspaced ? readRun(written) : readWord(written).folded,
  );

/** Pairs tell Chinese words apart, but any long Thai text holds most pairs of Thai letters. */
const gramSizeOf = (character) => (SMALL_ALPHABET.test(character) ? 3 : 2);

/** Calls `visit(gram, offset, size)` for each group of neighbours that the index holds, single ones too. */
export function forEachGram(characters, visit) {
  for (let offset = 0; offset < characters.length; offset += 1) {
    const longest = Math.min(gramSizeOf(characters[offset]), characters.length - offset);
    let gram = '';
    for (let size = 1; size <= longest; size += 1) {
      gram += characters[offset + size - 1];
      visit(gram, offset, size);
    }
  }
}
