import { assignments, columnValues, sql } from '../../platform/database/sql.js';

export const insertUser = (db, user) =>
  db.row(sql`insert into users ${columnValues(user)} on conflict (email) do nothing returning id`);

export const findUser = (db, userId) => db.row(sql`select * from users where id = ${userId}`);

export const findUserByEmail = (db, email) =>
  db.row(sql`select * from users where email = ${email}`);

export const updateUser = (db, userId, changes) =>
  db.row(
    sql`update users set ${assignments({ ...changes, editedAt: new Date() })}
    where id = ${userId} and status <> 'deleted' returning *`,
  );

/** Changes to one account's password, address, codes and sign-ins take turns on this lock. */
export const lockUserByEmail = (db, email) =>
  db.row(sql`select * from users where email = ${email} for no key update`);

export const lockUser = (db, userId) =>
  db.row(sql`select * from users where id = ${userId} and status <> 'deleted' for no key update`);

/** Waits for every write that has named this member, and holds back those that are about to. */
export const lockUserAgainstWrites = (db, userId) =>
  db.row(sql`select * from users where id = ${userId} for update`);

export const recordsOf = (userId) => [
  {
    name: 'account',
    select: sql`
      select id, email, email_confirmed, role, locale, time_zone, terms_accepted_at, created_at
      from users where id = ${userId}`,
  },
];
