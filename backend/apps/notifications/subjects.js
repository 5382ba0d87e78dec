import { join, raw, sql } from '../../platform/database/sql.js';
import { notBlockedBy } from '../visibility/index.js';

// The viewer is a column, so one statement serves any number of recipients.
const RECIPIENT = { id: raw('n.user_id') };
const WHEN_BLOCKED = sql`when not ${notBlockedBy(RECIPIENT, 'n.actor_id')} then null`;

function subjectAmong(kinds) {
  const cases = (despiteBlocks) =>
    Object.entries(kinds)
      .filter(([, kind]) => Boolean(kind.despiteBlocks) === despiteBlocks)
      .map(
        ([type, kind]) =>
          sql`when n.type = ${raw(`'${type}'`)} then (${kind.subject(RECIPIENT)})::json`,
      );
  return sql`case ${join([...cases(true), WHEN_BLOCKED, ...cases(false)], ' ')} end`;
}

/** SQL for what the recipient of the notification `n` may see of it, or null. Each is built once. */
export function createSubjects({ declared }) {
  const byType = {};
  let ofAnyType;
  return {
    of: (type) => (byType[type] ??= subjectAmong({ [type]: declared('notificationKinds')[type] })),
    ofAny: () => (ofAnyType ??= subjectAmong(declared('notificationKinds'))),
  };
}
