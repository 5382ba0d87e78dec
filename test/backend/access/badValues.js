import * as fc from 'fast-check';
import { encodeCursor } from '../../../backend/platform/database/paging.js';

const word = fc.stringMatching(/^zz[a-z]{3,8}$/);
const inAWord = (character) => fc.tuple(word, character, word).map((parts) => parts.join(''));
const loneSurrogate = fc
  .integer({ min: 0xd800, max: 0xdfff })
  .map((unit) => String.fromCharCode(unit));
const filling = (length) =>
  fc.constantFrom('a', 'ệ', '𠮷', 'ﷺ', '%', "'").map((letter) => letter.repeat(length));

const OF_TYPE = {
  string: word,
  number: fc.integer({ min: 2 }),
  boolean: fc.constant(true),
  array: fc.array(word, { minLength: 2 }),
  object: fc.dictionary(fc.constantFrom('length', 'toString', 'valueOf', 'id'), word, {
    minKeys: 1,
  }),
  null: fc.constant(null),
};
const BROKEN_IDS = fc.constantFrom('0', '-1', '1.5', '1e3', '01', '1 or 1=1', '９', '9'.repeat(20));
const CURSOR_KEY = fc.constantFrom(
  '1',
  '9'.repeat(19),
  2 ** 31,
  -1,
  1e308,
  '\0',
  null,
  '2026-02-30T00:00:00Z',
  '0000-01-01T00:00:00Z',
);

/** A JSON schema's alternatives, each with one type. */
export const formsOf = (schema) =>
  (schema.anyOf ?? schema.oneOf)?.flatMap(formsOf) ??
  [schema.type].flat().map((type) => ({ ...schema, type }));

const PAST_LIMITS = {
  string: ({ minLength, maxLength, pattern, enum: choices }) => [
    inAWord(fc.constant('\0')),
    inAWord(loneSurrogate),
    minLength > 0 && filling(minLength - 1),
    maxLength && filling(maxLength + 1),
    pattern && BROKEN_IDS,
    (pattern || choices) && word,
  ],
  number: ({ minimum, maximum }) => [
    word,
    ...[minimum - 1, maximum + 1].filter(Number.isFinite).map((value) => fc.constant(value)),
  ],
  integer: (form) => [...PAST_LIMITS.number(form), fc.constant(1.5)],
  array: ({ items, maxItems }) => [
    maxItems &&
      fc.constant(Array.from({ length: maxItems + 1 }, (_, at) => items.enum?.[at] ?? `${at + 1}`)),
    ...wrongValues(items).map((item) => item.map((value) => [value])),
  ],
  object: ({ properties = {} }) =>
    Object.entries(properties).flatMap(([name, field]) =>
      wrongValues(field).map((value) => fc.record({ [name]: value })),
    ),
};

/** An arbitrary for each way to break a JSON schema. */
export function wrongValues(schema) {
  const forms = formsOf(schema);
  const types = forms.map(({ type }) => (type === 'integer' ? 'number' : type));
  const otherTypes = Object.keys(OF_TYPE).filter((type) => !types.includes(type));
  return [
    fc.oneof(...otherTypes.map((type) => OF_TYPE[type])),
    ...forms.flatMap((form) => PAST_LIMITS[form.type]?.(form) ?? []).filter(Boolean),
  ];
}

const AT_LIMITS = {
  string: ({ maxLength, format, pattern }) => [
    maxLength && filling(maxLength),
    maxLength && fc.string({ unit: 'binary', minLength: 5 }),
    maxLength && fc.string({ unit: fc.constantFrom(...`\\'"%_:*&|!()<>{}$ a`), minLength: 8 }),
    format === 'date' && fc.constantFrom('1900-01-01', '2999-12-31'),
    format === 'date-time' &&
      fc.constantFrom('1900-01-01T00:00:00+14:00', '2999-12-31T23:59:59-12:00'),
    pattern && !format && fc.constant('9'.repeat(18)),
  ],
  integer: ({ maximum }) => [maximum && fc.constant(maximum)],
  array: ({ items }) => oddValues(items).map((item) => item.map((value) => [value])),
};

/** Arbitraries for what a schema only just allows, which may be taken or refused. */
export const oddValues = (schema) =>
  formsOf(schema)
    .flatMap((form) => AT_LIMITS[form.type]?.(form) ?? [])
    .filter(Boolean);

export const BROKEN_CURSORS = [
  word,
  OF_TYPE.object.map(encodeCursor),
  OF_TYPE.array.map(encodeCursor),
];
export const FORGED_CURSORS = [1, 2, 3].map((length) =>
  fc.array(CURSOR_KEY, { minLength: length, maxLength: length }).map(encodeCursor),
);
