import { parseCronItems } from 'graphile-worker';
import { sql } from './database/sql.js';
import { openLane } from './schedulerLane.js';
import { watchForAbandonedTasks } from './schedulerTakeover.js';

// A task whose payload names a `userId` is flagged with it, since tasks cannot be found by payload.
const memberFlag = (userId) => sql`('member:' || (${userId})::text)`;
const flagsFor = (userId) => sql`array_remove(array[${memberFlag(userId)}], null)`;

// Tasks that are added by the crowd let others pass, so a reset code never waits behind job alerts.
const CROWD = 10;

/** Slow tasks take turns in a lane of their own, so mail never waits for one. A stop aborts them. */
export const slowTask = (task) => Object.assign(task, { isSlow: true });

/**
 * Timed and retried work, queued in PostgreSQL. A task joins the transaction that adds it and may
 * run again after a failure, so each one checks that its work is still due.
 */
export function createScheduler({ settings, log, db }) {
  const running = [];

  const addLane = async (tasks, options) =>
    running.push(
      await openLane({ settings, log }, { taskList: Object.fromEntries(tasks), ...options }),
    );

  return {
    /**
     * A later task with the same `key` replaces this one, unless it says `keepEarlier`.
     * Tasks of one name that go `inTurn` run one at a time, on all servers together.
     */
    enqueue: (task, payload, { runAt = new Date(), key = null, keepEarlier, inTurn } = {}) =>
      db.send(sql`
        select from graphile_worker.add_job(${task}, ${JSON.stringify(payload)}::json,
          queue_name => ${inTurn ? task : null}, run_at => ${runAt}, job_key => ${key},
          flags => ${flagsFor(payload?.userId ?? null)},
          job_key_mode => ${keepEarlier ? 'preserve_run_at' : 'replace'})`),

    /** One task for each payload, in one statement. */
    enqueueEach: (task, payloads, { runAt = new Date() } = {}) =>
      db.send(sql`
        select from graphile_worker.add_jobs(array(
          select (${task}::text, given.payload, null, ${runAt}::timestamptz, null, null,
            ${payloads.length < CROWD ? 0 : 1}::integer,
            ${flagsFor(sql`given.payload ->> 'userId'`)})::graphile_worker.job_spec
          from json_array_elements(${JSON.stringify(payloads)}::json) as given (payload)))`),

    cancel: (key) => db.send(sql`select from graphile_worker.remove_job(${key})`),

    /** Drops every task that is waiting to be done for this member. */
    cancelAllFor: (userId) =>
      db.run(sql`
        select from graphile_worker.complete_jobs(
          array(select id from graphile_worker.jobs where flags ? ${memberFlag(userId)}))`),

    /** `recurring` gives a cron pattern for a task's name. */
    async start({ tasks, recurring }) {
      const quick = Object.entries(tasks).filter(([, task]) => !task.isSlow);
      const slow = Object.entries(tasks).filter(([, task]) => task.isSlow);
      await addLane(quick, {
        concurrency: 4,
        parsedCronItems: parseCronItems(
          Object.entries(recurring).map(([task, match]) => ({ task, match })),
        ),
      });
      await addLane(slow, {
        concurrency: 1,
        parsedCronItems: [],
        gracefulShutdownAbortTimeout: 0,
      });
      running.push(watchForAbandonedTasks({ db, log }));
    },

    close: () => Promise.all(running.map((part) => part.close())),
  };
}
