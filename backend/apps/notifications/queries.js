import { fetchPage, ordering } from '../../platform/database/paging.js';
import { empty, matching, raw, sql, tableOf } from '../../platform/database/sql.js';
import { person } from '../profiles/index.js';
import { blockedEitherWay } from '../visibility/index.js';

const NEWEST = ordering('desc', ['n.user_id', 'userId', 'bigint'], ['n.id', 'id', 'bigint']);
const FACTS = sql`n.type, n.ref_id, n.read, n.created_at`;
const ACTOR = sql`${person('n.actor_id')} as actor`;
const COLUMNS = sql`n.id, n.user_id, ${FACTS}, ${ACTOR}`;

// "offset 0" keeps the planner from working each subject out twice.
const visibleNotifications = (subject) => sql`
  notifications n, lateral (select ${subject} as subject offset 0) about
  where about.subject is not null`;

// Given `=`, the planner expects few rows, and works out the subject of all a busy member's
// notifications before sorting them. Given a range, it walks the index and stops at a full page.
export const pageNotifications = (db, subject, userId, query) =>
  fetchPage(
    db,
    NEWEST,
    query,
    sql`
      select ${COLUMNS}, about.subject from ${visibleNotifications(subject)}
        and n.user_id between ${userId} and ${userId} ${query.unread ? sql`and not n.read` : empty}`,
  );

export const countUnread = (db, subject, userId) =>
  db.row(sql`
    select count(*)::int as unread_count from (
      select from ${visibleNotifications(subject)} and n.user_id = ${userId} and not n.read
      limit 100) unread`);

export const findNotification = (db, subject, id) =>
  db.row(
    sql`select ${COLUMNS}, about.subject from ${visibleNotifications(subject)} and n.id = ${id}`,
  );

const SHARED_TYPES = { refId: 'bigint', sourceId: 'bigint', actorId: 'bigint', detail: 'text' };

export const wantedEach = (notifications) =>
  tableOf('recipient', { userId: 'bigint', ...SHARED_TYPES }, notifications);

// Without the limit the planner expects ten times the rows, and hashes every block that there is.
export const wantedByAll = (userIds, notification) => sql`
  unnest(${userIds}::bigint[]) recipient (user_id),
  (select * from ${tableOf('given', SHARED_TYPES, [notification])} limit 1) given`;

const hasRoom = (type, mostUnread) => sql`not exists (
  select from notifications where user_id = recipient.user_id and type = ${type} and not read
  offset ${raw(String(mostUnread - 1))})`;

/** Gives those that their recipients can see. Recipients who see the same share a row. */
export function insertion({ type, ...kind }, subject, wanted) {
  return sql`
    with n as (
      insert into notifications (user_id, ref_id, source_id, actor_id, detail, type, burst)
      select wanted.*, ${type}, ${Boolean(kind.burst)}
      from (
        select * from ${wanted}
        ${kind.mostUnread ? sql`where ${hasRoom(type, kind.mostUnread)} offset 0` : empty}) wanted
      where exists (
        select from users u where u.id = wanted.user_id and u.status <> 'deleted'
          ${kind.toggle ? sql`and ${kind.toggle} <> all(u.muted_toggles)` : empty}
          ${kind.despiteBlocks ? empty : sql`and not ${blockedEitherWay(sql`u.id`, sql`wanted.actor_id`)}`}
        offset 0)
      order by wanted.user_id, wanted.ref_id
      on conflict do nothing
      returning *)
    select ${FACTS}, ${ACTOR}, n.subject::json,
      json_agg(json_build_object('id', n.id::text, 'userId', n.user_id::text)) as copies
    from (select n.*, (${subject})::text as subject from n offset 0) n
    where n.subject is not null
    group by ${FACTS}, n.actor_id, n.subject`;
}

const concerning = ({ type, refId, sourceId, userIds }) => sql`
  type = any(${[type].flat()}) and ref_id = any(${[refId].flat()}) and ${matching({ sourceId })}
  ${userIds ? sql`and user_id = any(${userIds})` : empty}`;

export const findRecipients = async (db, which) =>
  (await db.rows(sql`select user_id from notifications where ${concerning(which)}`)).map(
    ({ userId }) => userId,
  );

export const markReadConcerning = (db, which, tell) =>
  db.send(
    sql`update notifications set read = true where ${concerning(which)} and not read returning id, user_id`,
    tell,
  );

export const deleteConcerning = (db, which, tell) =>
  db.send(sql`delete from notifications where ${concerning(which)} returning id, user_id`, tell);

/** Gives those that others had not yet read. */
export const deleteToAndFrom = (db, userId) =>
  db.rows(sql`
    with gone as (
      delete from notifications where user_id = ${userId} or actor_id = ${userId} returning *)
    select id, user_id from gone where not read and user_id <> ${userId}`);

export const markRead = (db, userId, ids) =>
  db.run(sql`
    update notifications set read = true
    where user_id = ${userId} and not read ${ids ? sql`and id = any(${ids})` : empty}`);

export const findUnread = (db, ids) =>
  db.rows(sql`select id, user_id from notifications where id = any(${ids}) and not read`);
