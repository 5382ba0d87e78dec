import { sql } from '../../platform/database/sql.js';

/** In one order, so that two members who leave together do not wait for each other. */
export const lockResourcesTouchedBy = (db, userId) =>
  db.run(sql`
    select from resources where id in (
      select id from resources where owner_id = ${userId}
      union select resource_id from ratings where user_id = ${userId}
      union select resource_id from downloads where user_id = ${userId}
      union select resource_id from saves where user_id = ${userId}
      union select resource_id from comments where author_id = ${userId})
    order by id for no key update`);

export const withdrawRatings = (db, userId) =>
  db.run(sql`
    with gone as (delete from ratings where user_id = ${userId} returning resource_id, stars)
    update resources set rating_sum = rating_sum - stars, rating_count = rating_count - 1
    from gone where id = resource_id`);

export const withdrawDownloads = (db, userId) =>
  db.run(sql`
    with gone as (delete from downloads where user_id = ${userId} returning resource_id)
    update resources set download_count = download_count - 1 from gone where id = resource_id`);

/** The member's resources are not here: they go with their files. */
export const deleteBelongings = (db, userId) =>
  db.run(sql`
    with unsaved as (delete from saves where user_id = ${userId}),
      unsaid as (delete from comments where author_id = ${userId})
    delete from collections where owner_id = ${userId}`);

const perResource = (name, select) => ({ name, select, key: ['resource_id'] });

export const recordsOf = (userId) => [
  {
    name: 'resources',
    select: sql`
      select id, title, description, type, language, levels, tags, proficiency, skills, textbook,
        unit, licence, file_name, rating_avg, rating_count, download_count, hidden, created_at,
        edited_at
      from resources where owner_id = ${userId} and ready`,
  },
  {
    name: 'comments',
    select: sql`
      select id, resource_id, text, taught, hidden, created_at, edited_at
      from comments where author_id = ${userId}`,
  },
  {
    name: 'collections',
    select: sql`
      select id, title, description, shared, hidden, created_at, edited_at, array(
        select resource_id::text from collection_items where collection_id = k.id order by position
      ) as resource_ids
      from collections k where owner_id = ${userId}`,
  },
  perResource(
    'ratings',
    sql`select resource_id, stars, created_at from ratings where user_id = ${userId}`,
  ),
  perResource('saves', sql`select resource_id, created_at from saves where user_id = ${userId}`),
  perResource(
    'downloads',
    sql`select resource_id, created_at from downloads where user_id = ${userId}`,
  ),
];
