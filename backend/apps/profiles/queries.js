import { assignments, columnValues, raw, sql } from '../../platform/database/sql.js';

/** A column for any select, which `presentPerson` reads. It is null for a deleted member. */
export const person = (memberColumn) => sql`(
  select json_build_array(person.user_id::text, person.display_name, person.photo_key::text)
  from profiles person where person.user_id = ${raw(memberColumn)})`;

export const findProfile = (db, userId) =>
  db.row(sql`select * from profiles where user_id = ${userId}`);

export const insertProfile = (db, profile) =>
  db.run(sql`insert into profiles ${columnValues(profile)} on conflict do nothing`);

export const updateProfile = (db, userId, changes) =>
  db.row(sql`
    update profiles set ${assignments({ ...changes, editedAt: new Date() })}
    where user_id = ${userId} returning *`);
