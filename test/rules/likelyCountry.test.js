import assert from 'node:assert/strict';
import { test } from 'node:test';
import { likelyCountry } from '../../frontend/src/utils/likelyCountry.js';

const guess = (timeZone, ...regions) =>
  likelyCountry(
    timeZone,
    regions.map((regionCode) => ({ regionCode })),
  );

test('a country is guessed from the clock, then from the languages, and never at random', () => {
  assert.equal(guess('Asia/Saigon', 'JP'), 'VN');
  assert.equal(guess('Asia/Bangkok', 'US', null, 'VN'), 'VN');
  assert.equal(guess('Europe/Paris', 'FR'), 'FR');
  assert.equal(guess('America/Chicago', 'US'), 'US');
  assert.equal(guess('Asia/Bangkok', 'US'), null);
  assert.equal(guess(undefined, '419'), null);
});
