import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runFaults } from '../../dev/faults/run.js';

test('two busy servers come through one of each fault', async (t) => {
  const { checks } = await runFaults({ seed: 1, rounds: 1, pairs: 3, signal: t.signal });
  for (const { name, examined, problems } of checks) {
    await t.test(name, () => {
      assert.deepEqual(problems, []);
      assert.ok(examined);
    });
  }
});
