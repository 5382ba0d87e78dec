import { assignments, columnValues, sql } from '../../platform/database/sql.js';

const SIGN_UP = '/auth/signup';

/** Gives no row when the address is taken. */
export const insertUser = (db, user, idempotencyKey = null) =>
  db.row(sql`
    with made as (insert into users ${columnValues(user)} on conflict (email) do nothing returning id),
    noted as (
      insert into idempotency_keys (user_id, key, path)
      select id, ${idempotencyKey}, ${SIGN_UP} from made where ${idempotencyKey}::text <> '')
    select id from made`);

export const wasMadeWithKey = (db, email, idempotencyKey) =>
  db.row(sql`
    select from users u join idempotency_keys k on k.user_id = u.id
    where u.email = ${email} and k.key = ${idempotencyKey} and k.path = ${SIGN_UP}`);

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
export const lockUserAgainstWrites = (db, email) =>
  db.row(sql`select * from users where email = ${email} for update`);

/** Makes one member's writes take turns. Gives nothing once the account is deleted. */
export const lockMember = (db, member) =>
  db.row(sql`
    select email_confirmed from users where id = ${member.id} and status <> 'deleted' for no key update`);

export const findPreferences = (db, member) =>
  db.row(sql`select locale, time_zone from users where id = ${member.id}`);

export const moderatorsBut = (userId) =>
  sql`array(select id from users where role = 'moderator' and id <> ${userId})`;

export const recordsOf = (userId) => [
  {
    name: 'account',
    select: sql`
      select id, email, email_confirmed, role, locale, time_zone, terms_accepted_at, created_at
      from users where id = ${userId}`,
  },
];
