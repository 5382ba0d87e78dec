import { sql } from '../../platform/database/sql.js';

/** Gives no row when no account has the address `email`. */
export const insertCodeRequest = (db, { email, purpose, sentTo, expiresAt }) =>
  db.row(sql`
    insert into account_codes (user_id, purpose, sent_to, expires_at)
    select id, ${purpose}, ${sentTo}, ${expiresAt} from users where email = ${email}
    returning id, user_id`);

export const storeCode = (db, codeId, { hash, expiresAt }) =>
  db.row(sql`
    update account_codes set hash = ${hash}, expires_at = ${expiresAt}
    where id = ${codeId} returning sent_to`);

export const countTryOnLiveCodes = (db, { userId, purpose, maxTries }) =>
  db.rows(sql`
    update account_codes set tries = tries + 1
    where user_id = ${userId} and purpose = ${purpose}
      and hash is not null and tries < ${maxTries} and expires_at > ${new Date()}
    returning id, hash, sent_to`);

export const deleteCodes = (db, userId, purposes) =>
  db.run(sql`delete from account_codes where user_id = ${userId} and purpose = any(${purposes})`);

export const deleteCodesExpiredBefore = (db, moment) =>
  db.run(sql`delete from account_codes where expires_at < ${moment}`);
