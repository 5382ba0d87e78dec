import { sql } from '../../platform/database/sql.js';

export const findChoices = (db, userId) =>
  db.row(sql`select muted_toggles, wants_mail from users where id = ${userId}`);

export const updateChoices = (db, userId, { mute = [], unmute = [], wantsMail = null }) =>
  db.row(sql`
    update users set
      muted_toggles = array(
        select unnest(muted_toggles || ${mute}::text[]) except select unnest(${unmute}::text[])),
      wants_mail = coalesce(${wantsMail}, wants_mail)
    where id = ${userId} returning muted_toggles, wants_mail`);

export const forgetChoices = (db, userId) =>
  db.run(sql`
    with unregistered as (delete from devices where user_id = ${userId})
    update users set muted_toggles = default, wants_mail = default where id = ${userId}`);

/** A sign-in has one token, and a token that another sign-in held moves to this one. */
export const saveDevice = (db, sessionId, { pushToken, platform }) =>
  db.run(sql`
    with replaced as (delete from devices where session_id = ${sessionId} and push_token <> ${pushToken})
    insert into devices (push_token, platform, user_id, session_id)
    select ${pushToken}, ${platform}, user_id, id from sessions where id = ${sessionId} for key share
    on conflict (push_token) do update
    set platform = excluded.platform, user_id = excluded.user_id, session_id = excluded.session_id`);
