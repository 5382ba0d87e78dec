import { sql } from '../../platform/database/sql.js';

/** In the order of their ids, so that two members who leave together cannot deadlock. */
export async function lockThreadsTouchedBy(db, userId) {
  const threads = await db.rows(sql`
    select id from threads where id in (
      select id from threads where author_id = ${userId}
      union select thread_id from replies where author_id = ${userId}
      union select thread_id from thread_votes where user_id = ${userId})
    order by id for no key update`);
  return threads.map(({ id }) => id);
}

export const withdrawVotes = (db, userId) =>
  db.run(sql`
    with withdrawn as (delete from thread_votes where user_id = ${userId} returning thread_id)
    update threads set upvotes = upvotes - 1 where id in (select thread_id from withdrawn)`);

export const disownPosts = (db, userId) =>
  db.run(sql`
    with disowned as (update replies set author_id = null where author_id = ${userId})
    update threads set author_id = null where author_id = ${userId}`);

export const recordsOf = (userId) => [
  {
    name: 'threads',
    select: sql`
      select id, title, body_html, language, level, topic, tags, hidden, created_at, edited_at
      from threads where author_id = ${userId}`,
  },
  {
    name: 'replies',
    select: sql`
      select id, thread_id, body_html, hidden, created_at, edited_at
      from replies where author_id = ${userId}`,
  },
  {
    name: 'upvotes',
    select: sql`select thread_id, created_at from thread_votes where user_id = ${userId}`,
    key: ['thread_id'],
  },
];
