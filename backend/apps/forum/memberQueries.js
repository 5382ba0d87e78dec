import { sql } from '../../platform/database/sql.js';
import { STORED_PICTURE } from '../../platform/embeds.js';

/** In the order of their ids, so that two members who leave together cannot deadlock. */
export async function lockThreadsTouchedBy(db, userId) {
  const threads = await db.rows(sql`
    select id from threads where id in (
      select id from threads where author_id = ${userId}
      union select thread_id from replies where author_id = ${userId}
      union select thread_id from thread_votes where user_id = ${userId}
      union select thread_id from reply_votes join replies on id = reply_id where user_id = ${userId})
    order by id for no key update`);
  return threads.map(({ id }) => id);
}

export const withdrawReactions = (db, userId) =>
  db.run(sql`
    with unfollowed as (delete from thread_follows where user_id = ${userId}),
      of_threads as (delete from thread_votes where user_id = ${userId} returning thread_id),
      of_replies as (delete from reply_votes where user_id = ${userId} returning reply_id),
      recounted as (
        update replies set upvotes = upvotes - 1 where id in (select reply_id from of_replies))
    update threads set upvotes = upvotes - 1 where id in (select thread_id from of_threads)`);

const ONLY_ITS_TEXT = sql`author_id = null, voice_key = null, picture_keys = '{}',
  body_html = regexp_replace(body_html, ${STORED_PICTURE.source}, '', 'g')`;

export const disownPosts = (db, userId) =>
  db.run(sql`
    with disowned as (update replies set ${ONLY_ITS_TEXT} where author_id = ${userId})
    update threads set ${ONLY_ITS_TEXT} where author_id = ${userId}`);

export const recordsOf = (userId) => [
  {
    name: 'threads',
    select: sql`
      select id, title, body_html, voice_key, language, level, topic, tags, hidden, created_at, edited_at
      from threads where author_id = ${userId}`,
  },
  {
    name: 'replies',
    select: sql`
      select id, thread_id, body_html, voice_key, hidden, created_at, edited_at
      from replies where author_id = ${userId}`,
  },
  {
    name: 'upvotes',
    select: sql`select thread_id, created_at from thread_votes where user_id = ${userId}`,
    key: ['thread_id'],
  },
  {
    name: 'reply-upvotes',
    select: sql`select reply_id, created_at from reply_votes where user_id = ${userId}`,
    key: ['reply_id'],
  },
  {
    name: 'followed-threads',
    select: sql`select thread_id, created_at from thread_follows where user_id = ${userId}`,
    key: ['thread_id'],
  },
];

export const bestAnswersBy = (userId) => sql`
  select chosen_at as at, 1 as count from replies where author_id = ${userId} and credited and not hidden`;
