import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { perform, personNamed, requestFor } from './requests.js';
import { COLUMNS, contractsOf, patternOf, rows, tables } from './rows.js';
import { restore, server } from './world.js';

async function differencesFrom(row) {
  const differences = [];
  const writes = row.method !== 'GET';
  for (const [name, expected] of Object.entries(row.expected)) {
    const person = personNamed(name);
    const { status, code = '' } = await perform(requestFor(row, person), person);
    // Another reason for a 403 would leave open whether suspension alone is one.
    const lacksReason = writes && name === 'suspended' && status === 403 && code !== 'suspended';
    if (status !== expected || lacksReason)
      differences.push(
        `${row.method} ${row.target} as ${name}: ${status} ${code}, not ${expected}`,
      );
    if (writes && status < 300) await restore();
  }
  return differences;
}

describe('the access table', () => {
  test('every route and socket event has a row in rows/, and every row a route', () => {
    const served = new Set(contractsOf(server).map(({ pattern }) => pattern));
    assert.deepEqual([...served.symmetricDifference(new Set(rows.map(patternOf)))], []);
  });

  test('every row is tried as the same seven people', () => {
    for (const { expected } of rows)
      assert.deepEqual(Object.keys(expected).with(COLUMNS.indexOf('owner'), 'owner'), COLUMNS);
  });

  for (const [area, table] of Object.entries(tables)) {
    test(area, async () => {
      const differences = [];
      for (const row of table) differences.push(...(await differencesFrom(row)));
      assert.deepEqual(differences, []);
    });
  }
});
