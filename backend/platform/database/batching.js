import { setImmediate as endOfTurn } from 'node:timers/promises';

/**
 * Turns `findAll(keys)` into `find(key)`. The keys asked for in one turn of the event loop share a
 * statement, which starts only after the last of them, so no answer is older than its question.
 * Not for use inside a transaction, which the others' look-ups would join.
 */
export function batched(keyField, findAll) {
  let waiting;

  async function run(keys) {
    await endOfTurn();
    waiting = undefined;
    return new Map((await findAll([...keys])).map((row) => [row[keyField], row]));
  }

  return async function find(key) {
    if (!waiting) {
      const keys = new Set();
      waiting = { keys, rows: run(keys) };
    }
    waiting.keys.add(key);
    const row = (await waiting.rows).get(key);
    // Two callers may share a key, and each is free to change its row.
    return row && { ...row };
  };
}
