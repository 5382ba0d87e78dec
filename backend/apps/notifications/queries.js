import { fetchPage, ordering } from '../../platform/database/paging.js';
import { empty, join, raw, sql } from '../../platform/database/sql.js';
import { person } from '../profiles/index.js';
import { blockedEitherWay, notBlockedBy } from '../visibility/index.js';

const NEWEST = ordering('desc', ['n.id', 'id', 'bigint']);
const COLUMNS = sql`n.id, n.user_id, n.type, n.ref_id, n.read, n.created_at, ${person('n.actor_id')} as actor`;

function visibleNotifications(kinds, viewer) {
  const cases = Object.entries(kinds).map(
    ([type, kind]) => sql`when ${raw(`'${type}'`)} then (${kind.subject(viewer)})`,
  );
  // "offset 0" keeps the planner from working each subject out twice.
  return sql`
    notifications n, lateral (select case n.type ${join(cases, ' ')} end as subject offset 0) about
    where n.user_id = ${viewer.id} and about.subject is not null and ${notBlockedBy(viewer, 'n.actor_id')}`;
}

export const pageNotifications = (db, kinds, viewer, query) =>
  fetchPage(
    db,
    NEWEST,
    query,
    sql`select ${COLUMNS}, about.subject from ${visibleNotifications(kinds, viewer)}`,
  );

export const countUnread = (db, kinds, viewer) =>
  db.row(sql`
    select count(*)::int as unread_count
    from (select from ${visibleNotifications(kinds, viewer)} and not n.read limit 100) unread`);

export const findNotification = (db, kind, viewer, id) =>
  db.row(
    sql`select ${COLUMNS}, (${kind.subject(viewer)}) as subject from notifications n where n.id = ${id}`,
  );

export const insertNotifications = (db, userIds, { type, refId, sourceId, actorId }) =>
  db.rows(sql`
    insert into notifications (user_id, type, ref_id, source_id, actor_id)
    select u.id, ${type}, ${refId}, ${sourceId}, ${actorId} from users u
    where u.id = any(${userIds}) and u.status <> 'deleted' and not ${blockedEitherWay(sql`u.id`, actorId)}
    returning id, user_id`);

export const markRead = (db, userId, ids) =>
  db.run(sql`
    update notifications set read = true
    where user_id = ${userId} and not read ${ids ? sql`and id = any(${ids})` : empty}`);
