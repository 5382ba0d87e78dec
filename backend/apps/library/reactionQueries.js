import { fetchPage, ordering } from '../../platform/database/paging.js';
import { sql } from '../../platform/database/sql.js';
import { CARD, heldResource, sharedWith } from './queries.js';

const LAST_SAVED = ordering('desc', ['s.seq', 'seq', 'bigint']);

/** The resource must be locked, so that `earlier` is the rating that its totals hold. */
export function setRating(db, resourceId, userId, stars) {
  const own = sql`ratings where resource_id = ${resourceId} and user_id = ${userId}`;
  const change = stars
    ? sql`
      insert into ratings (resource_id, user_id, stars) values (${resourceId}, ${userId}, ${stars})
      on conflict (resource_id, user_id) do update set stars = excluded.stars`
    : sql`delete from ${own}`;
  return db.row(sql`
    with changed as (${change}),
      earlier as (select coalesce(sum(stars), 0) as stars, count(*) from ${own})
    update resources r set
      rating_sum = rating_sum - earlier.stars + ${stars ?? 0},
      rating_count = rating_count - earlier.count + ${stars ? 1 : 0}
    from earlier where r.id = ${resourceId} returning rating_avg, rating_count`);
}

export const insertSave = (db, member, resourceId) =>
  db.row(sql`
    with resource as (${heldResource(member, resourceId)}), added as (
      insert into saves (resource_id, user_id) select id, ${member.id} from resource
      on conflict do nothing)
    select from resource`);

export const deleteSave = (db, member, resourceId) =>
  db.run(sql`delete from saves where resource_id = ${resourceId} and user_id = ${member.id}`);

export const pageSaved = (db, member, query) =>
  fetchPage(
    db,
    LAST_SAVED,
    query,
    sql`
    select ${CARD}, s.seq from saves s join resources r on r.id = s.resource_id
    where s.user_id = ${member.id} and ${sharedWith(member)}`,
  );

export const insertDownload = (db, member, resourceId) =>
  db.row(sql`
    with resource as (${heldResource(member, resourceId)}), added as (
      insert into downloads (resource_id, user_id)
      select id, ${member.id} from resource where owner_id <> ${member.id}
      on conflict do nothing returning resource_id
    ), counted as (
      update resources set download_count = download_count + 1 from added where id = resource_id)
    select from resource`);
