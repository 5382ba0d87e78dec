import { fetchPage } from '../../platform/database/paging.js';
import { empty, sql } from '../../platform/database/sql.js';
import { cardFor, inPeriod, NEAREST, notOverBy, publishedFor, visibleItem } from './queries.js';

export const pageFollowed = (db, viewer, { when, from, to, ...paging }) =>
  fetchPage(
    db,
    NEAREST[when ?? 'upcoming'],
    paging,
    sql`
    select ${cardFor(viewer)}, f.news_item_id, f.user_id
    from follows f join news_items i on i.id = f.news_item_id
    where f.user_id = ${viewer.id} and ${publishedFor(viewer)} ${inPeriod(when)}
      ${from ? notOverBy(from) : empty} ${to ? sql`and i.event_start < ${to}` : empty}`,
  );

/** Follows the item if it is a published event, and gives it either way. */
export const addFollow = (db, viewer, itemId) =>
  db.row(sql`
    with item as (select i.id, i.kind, i.status from ${visibleItem(viewer, itemId)} for key share),
    added as (
      insert into follows (news_item_id, user_id)
      select id, ${viewer.id} from item where kind = 'event' and status = 'published'
      on conflict do nothing)
    select * from item`);

export const deleteFollow = (db, userId, itemId) =>
  db.run(sql`delete from follows where user_id = ${userId} and news_item_id = ${itemId}`);

export const deleteFollowsOf = (db, userId) =>
  db.run(sql`delete from follows where user_id = ${userId}`);

export async function findFollowerIds(db, itemId) {
  const follows = await db.rows(sql`select user_id from follows where news_item_id = ${itemId}`);
  return follows.map((follow) => follow.userId);
}
