import { join, sql } from '../../platform/database/sql.js';

/** A row's `period` is its place among `starts`, and -1 for everything before the first. */
export function countByPeriod(db, measures, memberId, starts) {
  const selects = Object.entries(measures).map(
    ([measure, select]) => sql`
      select ${measure}::text as measure, width_bucket(at, ${starts}::timestamptz[]) - 1 as period,
        sum(count)::int as count
      from (${select(memberId)}) event group by 2`,
  );
  return db.rows(join(selects, ' union all '));
}
