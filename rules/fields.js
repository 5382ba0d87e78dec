import { z } from 'zod';
import { isTimeZone } from './timeZones.js';
import { COUNTRY_CODES, LANGUAGE_CODES, LEVELS } from './vocabulary.js';

const MAX_TAGS = 10;
export const MAX_RICH_TEXT = 100_000;
const SURROGATE_PAIR = /[\ud800-\udbff][\udc00-\udfff]/g;

/** Counts as a reader does: 𠮷 is one character, although it takes two UTF-16 units. */
export const countCharacters = (text) => text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);

export function firstCharacters(text, count) {
  let end = 0;
  for (let taken = 0; taken < count && end < text.length; taken += 1)
    end += text.codePointAt(end) > 0xffff ? 2 : 1;
  return text.slice(0, end);
}

export const oneLine = (text) => text.replace(/\s{2,}|[^\S ]/g, ' ').trim();

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

// No script needs such a pile, and normalising one takes time that grows with its square.
export const PILED_MARKS = /[\p{M}\uff9e\uff9f]{32}/gu;
const hasPiledMarks = (text) => text.search(PILED_MARKS) >= 0;

const VISIBLE = /[^\s\p{Cc}\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]/u;

/** Zero-width and filler characters alone leave a reader nothing to see or tap. */
export const isBlank = (text) => !VISIBLE.test(text);

/** A string in NFC with a length in characters. `tidy` runs before the length is counted. */
export function characters(
  { min = 0, max, isEmpty = (text) => text === '' },
  tidy = (text) => text,
) {
  return z
    .string()
    .overwrite((text) => tidy(hasPiledMarks(text) ? text : text.normalize('NFC')))
    .superRefine((text, context) => {
      const problem = (message, limit) =>
        context.addIssue({ code: 'custom', message, params: { limit } });
      const length = countCharacters(text);
      if (UNSTORABLE.test(text) || hasPiledMarks(text)) problem('bad_characters');
      else if (min > 0 && isEmpty(text)) problem('required');
      else if (length < min) problem('too_short', min);
      else if (length > max) problem('too_long', max);
    })
    .meta({ minLength: min, maxLength: max });
}

/** Plain text on one line, such as a title or a name. */
export const line = (bounds) => characters({ ...bounds, isEmpty: isBlank }, oneLine);

/** Plain text that keeps its line breaks. */
export const paragraphs = (bounds) =>
  characters({ ...bounds, isEmpty: isBlank }, (text) => text.replace(/\r\n?/g, '\n').trim());

/** HTML as the editor sends it. The server sanitises it before storing it. */
export const richText = paragraphs({ min: 1, max: MAX_RICH_TEXT });

export const searchText = line({ max: 200 });

/** One of a fixed list, however it is cased or padded. */
export function oneOf(values) {
  const spellings = new Map(values.map((value) => [value.toLowerCase(), value]));
  const respell = (input) =>
    (typeof input === 'string' && spellings.get(input.trim().toLowerCase())) || input;
  return z.preprocess(respell, z.enum(values));
}

/** A list of strings without repeats, whatever their case. The first spelling stays. */
export function setOf(item, { min = 0, max }) {
  const withoutRepeats = (items) => {
    const seen = new Set();
    return items.filter((entry) => {
      const key = String(entry).toLowerCase();
      return !seen.has(key) && seen.add(key);
    });
  };
  return z.array(item).overwrite(withoutRepeats).min(min).max(max);
}

export const id = z.string().regex(/^[1-9]\d{0,17}$/);
export const byId = z.object({ id });

const STORABLE_YEAR = /^(19|2\d)\d\d-/;
export const instant = z.iso
  .datetime({ offset: true })
  .regex(STORABLE_YEAR)
  .transform((text) => new Date(text).toISOString());
export const calendarDate = z.iso.date().regex(STORABLE_YEAR);

/** A boolean in a query string. */
export const flag = z.stringbool();

export const language = oneOf(LANGUAGE_CODES);
export const languages = setOf(language, { max: 20 });
export const country = oneOf(COUNTRY_CODES);
export const level = oneOf(LEVELS);
export const levels = setOf(level, { max: LEVELS.length });
export const tags = setOf(line({ min: 1, max: 40 }), { max: MAX_TAGS });

export const timeZone = line({ min: 1, max: 64 }).refine(isTimeZone, 'invalid');
