import { fetchPage, ordering } from '../../platform/database/paging.js';
import { sql } from '../../platform/database/sql.js';
import { personForModerators as person } from '../profiles/index.js';
import { isSuspendedNow } from '../visibility/index.js';

const NEWEST_MEMBERS = ordering('desc', ['u.id', 'userId', 'bigint']);

export const pageSuspended = (db, query) =>
  fetchPage(
    db,
    NEWEST_MEMBERS,
    query,
    sql`
    select u.id as user_id, ${person('u.id')} as member, u.suspension_reason as reason,
      u.suspended_until as until
    from users u where u.status = 'suspended' and ${isSuspendedNow('u.id')}`,
  );

export const lockProfile = (db, userId) =>
  db.row(
    sql`select account_type, verified from profiles where user_id = ${userId} for no key update`,
  );

export const setVerified = (db, userId, verified) =>
  db.send(sql`update profiles set verified = ${verified} where user_id = ${userId}`);

/** An open report still needs a verdict, so it only loses its sender. */
export const forgetReporter = (db, userId) =>
  db.run(sql`
    with settled as (delete from reports where reporter_id = ${userId} and status <> 'open')
    update reports set reporter_id = null where reporter_id = ${userId} and status = 'open'`);

/** A reason is free text, and may name the member or quote them. */
export const forgetReasonsAbout = (db, userId) =>
  db.run(sql`
    with settled as (delete from reports where author_id = ${userId} and status <> 'open')
    update moderation_log set reason = null where member_id = ${userId} and reason is not null`);

export const recordsOf = (userId) => [
  {
    name: 'reports',
    select: sql`
      select id, target_type, target_id, reason, status, created_at
      from reports where reporter_id = ${userId}`,
  },
  {
    name: 'moderation',
    select: sql`
      select id, action, target_type, target_id, reason, until, created_at
      from moderation_log where member_id = ${userId} and action <> 'dismiss'`,
  },
];
