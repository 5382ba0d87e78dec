import { columnValues, matching, raw, sql } from '../../platform/database/sql.js';
import { visibleReplies } from './replyQueries.js';

/** `vote` is a row of the table `votes`, and names the post that has `id` in the table `posts`. */
function setVote(db, { posts, id, votes, vote }, upvoted) {
  const change = upvoted
    ? sql`insert into ${raw(votes)} ${columnValues(vote)} on conflict do nothing returning 1 as step`
    : sql`delete from ${raw(votes)} where ${matching(vote)} returning -1 as step`;
  return db.row(sql`
    with change as (${change})
    update ${raw(posts)} set upvotes = upvotes + coalesce((select step from change), 0)
    where id = ${id} returning upvotes`);
}

export const setThreadVote = (db, vote, upvoted) =>
  setVote(db, { posts: 'threads', id: vote.threadId, votes: 'thread_votes', vote }, upvoted);

export const setReplyVote = (db, vote, upvoted) =>
  setVote(db, { posts: 'replies', id: vote.replyId, votes: 'reply_votes', vote }, upvoted);

export const lockReply = (db, viewer, replyId) =>
  db.row(sql`
    select r.id, r.thread_id, r.author_id, r.hidden
    from ${visibleReplies(viewer)} and r.id = ${replyId} for no key update of r`);

export const setFollow = (db, follow, following) =>
  db.run(
    following
      ? sql`insert into thread_follows ${columnValues(follow)} on conflict do nothing`
      : sql`delete from thread_follows where ${matching(follow)}`,
  );

export const creditAnswer = (db, threadId) =>
  db.send(sql`
    update replies r set credited = not t.hidden and t.author_id is distinct from r.author_id
    from threads t where t.id = ${threadId} and r.thread_id = t.id and r.chosen_at is not null`);

/** With a null `replyId` the thread is unsolved again. */
export async function setAnswer(db, threadId, replyId) {
  await db.send(sql`
    update replies set chosen_at = null, credited = false
    where thread_id = ${threadId} and chosen_at is not null and id is distinct from ${replyId}`);
  await db.send(sql`
    with chosen as (
      update replies set chosen_at = coalesce(chosen_at, ${new Date()}) where id = ${replyId})
    update threads set answer_id = ${replyId} where id = ${threadId}`);
  await creditAnswer(db, threadId);
}
