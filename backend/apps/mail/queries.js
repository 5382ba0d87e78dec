import { sql } from '../../platform/database/sql.js';

export const findRecipient = (db, userId) =>
  db.row(sql`
    select id, email, email_confirmed, locale, time_zone
    from users where id = ${userId} and email is not null`);
