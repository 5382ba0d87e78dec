import { sql } from '../../backend/platform/database/sql.js';

/** Waits for the servers to finish, by themselves, every task that is due, held or being retried. */
export async function settle({ db, until }) {
  // Broken uploads are swept within a day, which is brought forward.
  await db.run(
    sql`update files set sweep_at = now() - interval '1 minute' where sweep_at is not null`,
  );
  await db.run(sql`select from graphile_worker.add_job('sweepFiles')`);
  const unfinished = sql`
    select from graphile_worker.jobs
    where locked_at is not null or (attempts < max_attempts and (run_at <= now() or attempts > 0))`;
  await until('the task queue to empty', async () => !(await db.row(unfinished)));
}
