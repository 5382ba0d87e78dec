import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chooseListsToSave } from '../../frontend/src/store/chooseListsToSave.js';

const DAY_MS = 24 * 3600 * 1000;
const answered = (data, more) => ({ data, fulfilledTimeStamp: Date.now(), ...more });
const manyAnswers = (count, text) =>
  Object.fromEntries(
    Array.from({ length: count }, (_, age) => [
      `answer ${age}`,
      answered({ text }, { fulfilledTimeStamp: Date.now() - age * 60_000 }),
    ]),
  );

test('the newest answers are saved, up to a count and a size', () => {
  assert.equal(Object.keys(chooseListsToSave(manyAnswers(1000, ''))).length, 150);
  assert.deepEqual(Object.keys(chooseListsToSave(manyAnswers(9, 'x'.repeat(200_000)))), [
    'answer 0',
    'answer 1',
  ]);
});

test('a saved answer outlives the cache, until it is withdrawn or a month old', () => {
  const before = {
    forgotten: answered({}),
    loading: answered({}),
    withdrawn: answered({}),
    old: answered({}, { fulfilledTimeStamp: Date.now() - 31 * DAY_MS }),
  };
  const cache = { loading: { status: 'pending' }, withdrawn: { error: { status: 403 } } };
  assert.deepEqual(Object.keys(chooseListsToSave(cache, before)).sort(), ['forgotten', 'loading']);
});

test('a list keeps its first page, and a search is not kept', () => {
  const data = { pages: ['first', 'second'], pageParams: ['', 'cursor'] };
  const saved = chooseListsToSave({
    list: answered(data),
    search: answered(data, { originalArgs: { q: 'keigo' } }),
  });
  assert.deepEqual(saved.list.data, { pages: ['first'], pageParams: [''] });
  assert.equal(saved.search, undefined);
});
