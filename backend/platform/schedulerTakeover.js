import { sql } from './database/sql.js';

const LOOK_EVERY_MS = 3000;

const lockOf = (workersId) => sql`hashtextextended(${workersId}, 0)`;

/** Workers hold a lock on one of their connections, which PostgreSQL frees when they die. */
export function showAlive(pool, workersId) {
  const { text, values } = sql`select pg_advisory_lock(${lockOf(workersId)})`;
  return pool.query(text, values);
}

/** Frees the tasks of dead workers, which the queue by itself leaves locked for four hours. */
export function watchForAbandonedTasks({ db, log }) {
  let missedBefore = [];
  let looking;

  async function look() {
    const { missed } = await db.row(sql`
      with busy as materialized (
        select distinct locked_by from graphile_worker.jobs where locked_by is not null)
      select array(
        select locked_by from busy where pg_try_advisory_xact_lock_shared(${lockOf(sql`locked_by`)})
      ) as missed`);
    // Workers that are only starting have their lock by the second look.
    const dead = missed.filter((id) => missedBefore.includes(id));
    missedBefore = missed;
    if (dead.length === 0) return;
    await db.run(sql`select from graphile_worker.force_unlock_workers(${dead})`);
    log.warn({ workers: dead }, 'abandoned tasks were taken over');
  }

  const timer = setInterval(() => {
    looking ??= look()
      .catch((err) => log.debug({ err }, 'abandoned tasks could not be looked for'))
      .finally(() => (looking = undefined));
  }, LOOK_EVERY_MS);

  return {
    close() {
      clearInterval(timer);
      return looking;
    },
  };
}
