import { setTimeout as sleep } from 'node:timers/promises';

/** Gives the first truthy result of `look`. It ignores `Date`, which tests move. */
export async function eventually(look, what = 'the condition', timeoutMs = 30_000) {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const result = await look();
    if (result) return result;
    await sleep(20);
  }
  throw new Error(`Gave up waiting for ${what}.`);
}
