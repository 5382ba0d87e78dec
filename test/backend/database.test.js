import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { batched } from '../../backend/platform/database/batching.js';
import { createDatabase } from '../../backend/platform/database/database.js';
import { namedLock, sql } from '../../backend/platform/database/sql.js';
import { createLog } from '../../backend/platform/log.js';
import { databaseUrlFor } from '../../dev/localDatabase.js';

const settings = { databaseUrl: databaseUrlFor('postgres') };
const db = createDatabase({ settings, log: createLog('error') });
after(() => db.close());

test('times are read as ISO 8601 in UTC, whatever their precision or the zone', async () => {
  for (const zone of ['UTC', 'Asia/Ho_Chi_Minh']) {
    await db.transaction(async (tx) => {
      await tx.run(sql`select set_config('timezone', ${zone}, true)`);
      for (const fraction of ['', '.1', '.05', '.007', '.123456']) {
        const written = `2027-03-15T16:59:00${fraction}Z`;
        const { time } = await tx.row(sql`select ${written}::timestamptz as time`);
        assert.equal(time, new Date(written).toISOString());
      }
    });
  }
});

test('a statement that is sent without waiting fails its transaction with its own error', async (t) => {
  const effect = t.mock.fn();
  for (const goOn of [() => {}, () => db.run(sql`select`)]) {
    const work = async () => {
      await db.send(sql`select 1 / 0`);
      db.afterCommit(effect);
      await goOn();
    };
    await assert.rejects(db.transaction(work), /division by zero/);
  }
  assert.equal(effect.mock.callCount(), 0);
  await assert.rejects(db.send(sql`select 1 / 0`), /division by zero/);
});

test('the rows of a statement that was not waited for reach its effect after the commit', async () => {
  const heard = [];
  await db.transaction(async () => {
    await db.send(sql`select 1 as n`, (rows) => heard.push(rows));
    db.afterCommit(() => heard.push('later'));
    assert.deepEqual(heard, []);
  });
  assert.deepEqual(heard, [[{ n: 1 }], 'later']);
});

const findPositive = (keys) => db.rows(sql`select n from unnest(${keys}::integer[]) n where n > 0`);

test('look-ups made together share a statement, and each gets its own row', async (t) => {
  const findAll = t.mock.fn(findPositive);
  const rows = await Promise.all([1, 2, -3, 1].map(batched('n', findAll)));
  assert.deepEqual(rows, [{ n: 1 }, { n: 2 }, undefined, { n: 1 }]);
  assert.notEqual(rows[0], rows[3]);
  assert.equal(findAll.mock.callCount(), 1);
});

test('a look-up never takes its answer from a statement that had already started', async () => {
  const started = Promise.withResolvers();
  let statements = 0;
  const find = batched('n', () => {
    started.resolve();
    return db.rows(sql`select 1 as n, ${(statements += 1)}::integer as statement`);
  });
  const early = find(1);
  await started.promise;
  assert.equal((await find(1)).statement, 2);
  assert.equal((await early).statement, 1);
});

test('a failed statement fails its own look-ups and no later ones', async () => {
  const find = batched('n', findPositive);
  await assert.rejects(find('one'), /invalid input syntax/);
  assert.deepEqual(await find(1), { n: 1 });
});

test('two transactions that deadlock both succeed, and each has its effect once', async () => {
  const [one, other] = [randomUUID(), randomUUID()].map((name) => ({
    name,
    taken: Promise.withResolvers(),
  }));
  const effects = [];
  const lockBoth = (first, second) =>
    db.transaction(async (tx) => {
      db.afterCommit(() => effects.push(first.name));
      await tx.run(sql`select ${namedLock(first.name)}`);
      first.taken.resolve();
      await second.taken.promise;
      await tx.run(sql`select ${namedLock(second.name)}`);
    });
  await Promise.all([lockBoth(one, other), lockBoth(other, one)]);
  assert.deepEqual(effects.sort(), [one.name, other.name].sort());
});
