import { columnValues, sql } from '../../platform/database/sql.js';

// "offset 0" keeps the planner to indexes.
export const findSignedInMembers = (db, sessionIds) =>
  db.rows(sql`
    select s.id as session_id, member.* from sessions s, lateral (
      select u.id, u.role, u.status, u.suspended_until,
        (select account_type from profiles where user_id = u.id)
      from users u where u.id = s.user_id offset 0) member
    where s.id = any(${sessionIds})`);

export const insertSession = (db, userId) =>
  db.row(
    sql`insert into sessions ${columnValues({ userId, usedAt: new Date() })} returning id, user_id`,
  );

export const insertRefreshToken = (db, token) =>
  db.run(sql`insert into refresh_tokens ${columnValues(token)} on conflict do nothing`);

export const lockSessionOfToken = (db, hash) =>
  db.row(sql`
    select s.id, s.user_id, s.used_generation, s.used_at, t.generation
    from refresh_tokens t join sessions s on s.id = t.session_id
    where t.hash = ${hash} for update of s`);

export const markTokenUsed = (db, sessionId, generation) =>
  db.run(
    sql`update sessions set used_generation = ${generation}, used_at = ${new Date()} where id = ${sessionId}`,
  );

export const deleteSession = (db, sessionId) =>
  db.run(sql`delete from sessions where id = ${sessionId}`);

export const deleteSessionsOf = (db, userId, keptSessionId) =>
  db.rows(sql`
    delete from sessions where user_id = ${userId} and id is distinct from ${keptSessionId}
    returning id`);

export const deleteSessionsIdleSince = (db, moment) =>
  db.run(sql`delete from sessions where used_at < ${moment}`);

export const deleteTokensSpentBefore = (db, moment) =>
  db.run(sql`
    delete from refresh_tokens t using sessions s
    where s.id = t.session_id and t.generation < s.used_generation and t.created_at < ${moment}`);
