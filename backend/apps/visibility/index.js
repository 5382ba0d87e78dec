import { isModerator } from '@chalkbridge/rules/permissions';
import { raw, sql } from '../../platform/database/sql.js';

/** Who can see a thing, as SQL conditions. Every read of members' content goes through these. */

export const notBlockedBy = (viewer, memberColumn) => sql`not exists (
  select from blocks where blocker_id = ${viewer.id} and blocked_id = ${raw(memberColumn)})`;

const hasBlocked = (one, other) =>
  sql`exists (select from blocks where blocker_id = ${one} and blocked_id = ${other})`;

/** Each side is an id or an SQL fragment. */
export const blockedEitherWay = (one, other) =>
  sql`(${hasBlocked(one, other)} or ${hasBlocked(other, one)})`;

/** Each side is an id or an SQL fragment. "offset 0" keeps the planner from hashing a whole circle. */
export const areConnected = (one, other) =>
  sql`exists (select from colleagues pair where pair.user_id = ${one} and pair.other_id = ${other} offset 0)`;

/**
 * Hidden content is for its author and moderators, and a blocked member's is not for the blocker.
 * `authorColumn` is qualified, such as `t.author_id`, and its table has a `hidden` column.
 */
export function visibleTo(viewer, authorColumn) {
  const unblocked = notBlockedBy(viewer, authorColumn);
  if (isModerator(viewer)) return unblocked;
  const table = raw(authorColumn.split('.')[0]);
  return sql`((not ${table}.hidden or ${raw(authorColumn)} = ${viewer.id}) and ${unblocked})`;
}

/** A suspension with an end lifts by itself. */
export const isSuspendedNow = (memberColumn) => sql`exists (
  select from users account where account.id = ${raw(memberColumn)} and account.status = 'suspended'
    and coalesce(account.suspended_until > ${new Date()}, true))`;
