import { isModerator } from '@chalkbridge/rules/permissions';
import { join, raw, sql } from '../../platform/database/sql.js';
import { areConnected, blockedEitherWay } from '../visibility/index.js';

/** Hidden profiles are few, so they are read once, not per row. */
export const notHidden = (memberColumn) =>
  raw(`${memberColumn} not in (select user_id from profiles where hidden)`);

/** The rest are conditions on the profile `p`. */

/** Filters and suggestions look past a name and languages only where this holds, for any viewer. */
export const IS_PUBLIC = sql`p.visibility = 'public'`;

export const profileShownTo = (viewer) =>
  isModerator(viewer) ? sql`true` : sql`(not p.hidden or p.user_id = ${viewer.id})`;

/** Each of the `openers` is another domain's reason to show a member's whole profile. */
export function seenInFullBy(viewer, openers) {
  const member = sql`p.user_id`;
  const reasons = [
    IS_PUBLIC,
    sql`${member} = ${viewer.id}`,
    areConnected(viewer.id, member),
    ...Object.values(openers).map((opens) => opens(viewer, member)),
  ];
  return sql`((${join(reasons, ' or ')})
    and ${profileShownTo(viewer)} and not ${blockedEitherWay(viewer.id, member)})`;
}
