/**
 * In stored plain text, such as an excerpt, a mention is its member's id spelled in Unicode's
 * noncharacters. Search takes those for punctuation, and no name is left to go out of date.
 */

const ZERO = 0xfdd0;
const [START, END] = ['\ufdda', '\ufddb'];
const WHOLE_MARK = /\ufdda([\ufdd0-\ufdd9]{1,18})\ufddb/g;
const PART_OF_MARK = /[\ufdd0-\ufddb]/g;

const idOf = (digits) => Array.from(digits, (digit) => digit.charCodeAt(0) - ZERO).join('');

export const markFor = (id) =>
  START + String.fromCharCode(...Array.from(id, (digit) => ZERO + Number(digit))) + END;

export const hasMarks = (text) => text.search(PART_OF_MARK) >= 0;

export const withoutMarks = (text) => text.replace(PART_OF_MARK, '');

export const markedIds = (text) =>
  Array.from(text.matchAll(WHOLE_MARK), ([, digits]) => idOf(digits));

/** A mark that the end of an excerpt cut through is left out. */
export const nameMarks = (text, nameOf) =>
  withoutMarks(text.replace(WHOLE_MARK, (mark, digits) => `@${nameOf(idOf(digits))}`));
