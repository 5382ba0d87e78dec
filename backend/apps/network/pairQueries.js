import { columnValues, matching, namedLock, sql } from '../../platform/database/sql.js';
import { blockedEitherWay } from '../visibility/index.js';

export const liveBetween = (one, other) => sql`c.status <> 'declined'
  and least(c.requester_id, c.addressee_id) = least(${one}::bigint, ${other}::bigint)
  and greatest(c.requester_id, c.addressee_id) = greatest(${one}::bigint, ${other}::bigint)`;

const directionFor = (viewer) =>
  sql`case when c.requester_id = ${viewer.id} then 'outgoing' else 'incoming' end`;

export const involving = (userId) =>
  sql`(c.requester_id = ${userId} or c.addressee_id = ${userId})`;

/** A column that `presentRelation` reads. `member` is an id or an SQL fragment. */
export const relation = (viewer, member) => sql`json_build_array(
  (select json_build_object('id', c.id::text, 'status', c.status, 'direction', ${directionFor(viewer)})
    from connections c where ${liveBetween(viewer.id, member)}),
  (select max(c.declined_at) from connections c
    where c.requester_id = ${viewer.id} and c.addressee_id = ${member} and c.status = 'declined'),
  exists (select from blocks where blocker_id = ${viewer.id} and blocked_id = ${member}))`;

/**
 * Whatever two members do to each other takes turns on this lock, as there may be no row yet to
 * lock. Neither account can be deleted while it is held. Says whether both are there.
 */
export async function lockPair(db, one, other) {
  const pair = `pair ${[one, other].sort().join(' ')}`;
  const count = await db.run(sql`
    select ${namedLock(pair)}
    from profiles where user_id in (${one}, ${other}) for key share`);
  return count === 2;
}

export const findStanding = (db, viewer, otherId) =>
  db.row(sql`
    select ${relation(viewer, otherId)} as relation,
      hidden or ${blockedEitherWay(viewer.id, otherId)} as barred,
      (select hidden from profiles where user_id = ${viewer.id}) as viewer_hidden
    from profiles where user_id = ${otherId}`);

export const findConnection = (db, viewer, id) =>
  db.row(sql`
    select c.*, ${directionFor(viewer)} as direction from connections c
    where c.id = ${id} and ${involving(viewer.id)}`);

export const insertRequest = (db, request) =>
  db.row(
    sql`insert into connections ${columnValues(request)} returning *, 'outgoing' as direction`,
  );

export const acceptRequest = (db, id) =>
  db.row(sql`
    with accepted as (
      update connections set status = 'accepted' where id = ${id} returning *
    ), both_sides as (
      insert into colleagues (user_id, other_id, connection_id)
      select requester_id, addressee_id, id from accepted
      union all select addressee_id, requester_id, id from accepted)
    select *, 'incoming' as direction from accepted`);

export const declineRequest = (db, id) =>
  db.row(sql`
    update connections set status = 'declined', declined_at = ${new Date()}
    where id = ${id} returning *, 'incoming' as direction`);

export const deleteLiveConnection = (db, one, other) =>
  db.row(sql`delete from connections c where ${liveBetween(one, other)} returning *`);

export const insertBlock = (db, block) =>
  db.run(sql`insert into blocks ${columnValues(block)} on conflict do nothing`);

export const deleteBlock = (db, block) => db.run(sql`delete from blocks where ${matching(block)}`);
