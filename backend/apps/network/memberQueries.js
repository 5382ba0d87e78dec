import { sql } from '../../platform/database/sql.js';
import { involving } from './pairQueries.js';

/** Waits for every pair lock that names this member, and keeps new ones out. */
export const lockOutPairs = (db, userId) =>
  db.run(sql`select from profiles where user_id = ${userId} for update`);

export const deleteTiesOf = (db, userId) =>
  db.rows(sql`
    with unblocked as (delete from blocks where blocker_id = ${userId} or blocked_id = ${userId})
    delete from connections c where ${involving(userId)}
    returning case when requester_id = ${userId} then addressee_id else requester_id end as other_id`);

export const recordsOf = (userId) => [
  { name: 'connections', select: sql`select c.* from connections c where ${involving(userId)}` },
  {
    name: 'blocks',
    select: sql`select blocked_id, created_at from blocks where blocker_id = ${userId}`,
    key: ['blocked_id'],
  },
];
