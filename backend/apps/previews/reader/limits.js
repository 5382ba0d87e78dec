import { Worker } from 'node:worker_threads';
import { timeSpentMs } from './timeSpent.js';

const [timeMs, memoryBytes] = process.argv.slice(2).map(Number);
const SAFE_SHARE_OF_MEMORY = 0.75;

/** A thread of its own, since a runaway file never lets this one's timers run. */
export const startWatchdog = () =>
  new Worker(new URL('watchdog.js', import.meta.url), {
    workerData: { timeMs, memoryBytes },
  }).unref();

/** Lets a long book end with the pages that it has, instead of being cut off with none. */
export const hasRoom = (shareOfTime = 0.6) =>
  timeSpentMs() < timeMs * shareOfTime &&
  process.memoryUsage.rss() < memoryBytes * SAFE_SHARE_OF_MEMORY;
