import { foldedWords } from '../search/index.js';

const MAX_KEY_LENGTH = 300;

/** The same for spellings that differ only in case, accents, spaces or punctuation. */
export const textbookKey = (name) =>
  (foldedWords(name).join('') || name).slice(0, MAX_KEY_LENGTH).toWellFormed();

/** Keeps the gaps between words, as unit 1.2 is not unit 12. */
export const unitKey = (name) => foldedWords(name).join(' ') || name;
