import { setImmediate as endOfTurn } from 'node:timers/promises';

/**
 * Turns `runAll(items)` into `run(item)`, which gives the outcome for all. The items of one turn of
 * the event loop share a call, which starts only after the last of them, so no answer is older than
 * its question. Not for use inside a transaction, which the others' work would join.
 */
export function gathered(runAll) {
  let waiting;

  async function run(items) {
    await endOfTurn();
    waiting = undefined;
    return runAll(items);
  }

  return function add(item) {
    if (!waiting) {
      const items = [];
      waiting = { items, outcome: run(items) };
    }
    waiting.items.push(item);
    return waiting.outcome;
  };
}

/** Turns `findAll(keys)` into a gathered `find(key)`. */
export function batched(keyField, findAll) {
  const findWithOthers = gathered(async (keys) => {
    const rows = await findAll([...new Set(keys)]);
    return new Map(rows.map((row) => [row[keyField], row]));
  });

  return async function find(key) {
    const row = (await findWithOthers(key)).get(key);
    // Two callers may share a key, and each is free to change its row.
    return row && { ...row };
  };
}
