import { sql } from '../../platform/database/sql.js';

const ANY = '';

export const listAlerts = (db, userId) =>
  db.rows(
    sql`select id, filters, created_at from job_alerts where user_id = ${userId} order by id desc`,
  );

/** Saving the same filters again gives the alert that has them. */
export const upsertAlert = (db, userId, filters) =>
  db.row(sql`
    insert into job_alerts (user_id, filters) values (${userId}, ${JSON.stringify(filters)})
    on conflict (user_id, filters) do update set filters = excluded.filters returning *`);

export const deleteAlert = (db, userId, id) =>
  db.run(sql`delete from job_alerts where id = ${id} and user_id = ${userId}`);

/** The members whose alerts fit a job in all but their keywords, grouped by those keywords. */
export function findWatchers(db, { language, levels, country, remote, openToNewTeachers }) {
  const facts = JSON.stringify({ country, remote, openToNewTeachers });
  return db.rows(sql`
    select q, json_agg(user_id::text) as user_ids from job_alerts
    where language = any(${[language, ANY]}) and level = any(${[...levels, ANY]})
      and other_filters <@ ${facts}::jsonb
    group by q`);
}
