import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { REFUSALS } from '@chalkbridge/rules/refusals';
import { areas } from '../../frontend/src/locales/areas.js';

const FIELD_PROBLEMS = [
  'required',
  'invalid',
  'bad_characters',
  'bad_email',
  'too_short',
  'too_long',
  'too_few',
  'too_many',
  'too_small',
  'too_big',
];

const flatten = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

// Vietnamese has one plural form, so only the `_other` forms are compared.
const entriesIn = (locale) =>
  areas
    .flatMap((area) => flatten(area[locale]))
    .filter(([key]) => !key.endsWith('_one'))
    .map(([key, text]) => [key.replace(/_other$/, ''), text]);

const variablesIn = (locale) =>
  Object.fromEntries(
    entriesIn(locale).map(([key, text]) => [key, [...new Set(text.match(/{{\w+/g))].sort()]),
  );

const keys = entriesIn('en').map(([key]) => key);

test('English and Vietnamese have the same keys with the same variables', () => {
  assert.deepEqual(variablesIn('vi'), variablesIn('en'));
});

test('no two areas define one key', () => {
  assert.deepEqual(
    keys.filter((key, index) => keys.indexOf(key) !== index),
    [],
  );
});

test('every refusal and field problem has a sentence', () => {
  const codes = [...Object.keys(REFUSALS), ...FIELD_PROBLEMS];
  assert.deepEqual(
    codes.filter((code) => !keys.includes(`errors.${code}`)),
    [],
  );
});

test('every key that the app spells out exists', () => {
  const used = globSync('frontend/src/**/*.js').flatMap((file) =>
    [...readFileSync(file, 'utf8').matchAll(/\bt\(\s*'([\w.]+)'/g)].map((match) => match[1]),
  );
  assert.ok(used.length > 0);
  assert.deepEqual(
    used.filter((key) => !keys.some((known) => known === key || known.startsWith(`${key}.`))),
    [],
  );
});
