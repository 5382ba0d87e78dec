import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, run } from 'graphile-worker';
import { createPool } from './database/pool.js';
import { showAlive } from './schedulerTakeover.js';

const REOPEN_MS = 1000;
// Unbatched, a task that ends while the database is away is an unhandled rejection.
// A `localQueue` would save statements, but giving its tasks back fails in that same way.
const BATCHED = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

async function startWorkers({ settings, log }, options) {
  const max = 1 + Math.ceil(options.concurrency / 2);
  const pool = createPool({ settings, log }, { max, idleTimeoutMillis: 0 });
  let loseTrack;
  const lostTrack = new Promise((resolve) => (loseTrack = resolve));
  pool.on('remove', loseTrack);
  const events = new EventEmitter()
    .on('pool:create', ({ workerPool }) => showAlive(pool, workerPool.id).catch(loseTrack))
    .on('worker:getJob:error', loseTrack);
  try {
    const runner = await run({
      pgPool: pool,
      events,
      preset: BATCHED,
      noHandleSignals: true,
      useNodeTime: true,
      logger: new Logger(() => (level, text) => log[level === 'error' ? 'warn' : 'debug'](text)),
      ...options,
    });
    return {
      failed: Promise.race([runner.promise, lostTrack]),
      async stop() {
        // A runner that has stopped by itself refuses to be stopped.
        await runner.stop().catch(() => {});
        await pool.end();
      },
    };
  } catch (error) {
    await pool.end();
    throw error;
  }
}

/**
 * Keeps workers running until it is closed. Workers that lose the database may have taken a task
 * without hearing of it, so they are replaced, and what they held is taken over like a dead server's.
 */
export async function openLane(platform, options) {
  let workers = await startWorkers(platform, options);
  const closing = new AbortController();
  const { signal } = closing;
  const closed = once(signal, 'abort');

  async function replaceWorkers() {
    while (!signal.aborted) {
      try {
        await sleep(REOPEN_MS, undefined, { signal });
        return await startWorkers(platform, options);
      } catch (err) {
        platform.log.debug({ err }, 'tasks are waiting for the database');
      }
    }
  }

  async function supervise() {
    while (workers) {
      await Promise.race([workers.failed, closed]);
      await workers.stop();
      workers = await replaceWorkers();
    }
  }

  const supervising = supervise();
  return {
    close() {
      closing.abort();
      return supervising;
    },
  };
}
