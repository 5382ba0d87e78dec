import { CHECKS } from './checks.js';
import { gatherCrowd } from './crowd.js';
import { createDice } from './dice.js';
import { MISHAPS } from './mishaps.js';
import { settle } from './settling.js';
import { openStage } from './stage.js';

// Only a run that has gone wrong comes near this.
const ROUND_LIMIT_MS = 5 * 60_000;

/** Strikes two busy servers with every mishap in turn, then looks at what is left. */
export async function runFaults({ seed, rounds, pairs, signal, announce }) {
  await using parts = new AsyncDisposableStack();
  const limit = AbortSignal.timeout(rounds * ROUND_LIMIT_MS);
  const stage = await openStage(parts, AbortSignal.any([signal, limit]));
  const crowd = await gatherCrowd(stage, { seed, pairs });
  const dice = createDice(seed);

  const mishaps = [];
  for (let round = 0; round < rounds; round += 1) {
    for (const [name, strike] of dice.shuffle(Object.entries(MISHAPS))) {
      announce?.(`Round ${round + 1}: ${name}`);
      const [startedAt, earlierSetbacks] = [performance.now(), crowd.ledger.setbacks];
      await strike({ stage, crowd, victim: dice.pick(stage.servers) });
      await crowd.progress();
      mishaps.push({
        name,
        seconds: (performance.now() - startedAt) / 1000,
        setbacks: crowd.ledger.setbacks - earlierSetbacks,
      });
    }
  }
  await crowd.finish();
  await settle(stage);

  const checks = [];
  for (const [name, check] of Object.entries(CHECKS))
    checks.push({ name, ...(await check({ ...stage, ...crowd })) });
  return { mishaps, checks };
}
