import { setTimeout as sleep } from 'node:timers/promises';

/** Gives the first truthy result of `look`. It ignores `Date`, which tests move. */
export async function eventually(look, what = 'the condition', timeoutMs = 30_000) {
  const startedAt = performance.now();
  const waitedMs = () => performance.now() - startedAt;
  while (waitedMs() < timeoutMs) {
    const result = await look();
    if (result) return result;
    // In a long wait, looking often would take the processor from the work that is awaited.
    await sleep(Math.min(10 + waitedMs() / 10, 200));
  }
  throw new Error(`Gave up waiting for ${what}.`);
}
