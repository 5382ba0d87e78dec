import { fetchPage, ordering } from '../../platform/database/paging.js';
import { assignments, columnValues, matching, sql } from '../../platform/database/sql.js';
import { person } from '../profiles/index.js';
import { notBlockedBy, visibleTo } from '../visibility/index.js';

const BY_ID = ['r.id', 'id', 'bigint'];
const OLDEST = ordering('asc', BY_ID);
const NEWEST = ordering('desc', BY_ID);

const REPLY = sql`
  r.id, r.thread_id, r.author_id, ${person('r.author_id')} as author, r.body_html, r.hidden,
  r.created_at, r.edited_at`;

/** A reply is visible only inside a visible thread. */
export const visibleReplies = (viewer) => sql`
  replies r join threads t on t.id = r.thread_id
  where ${visibleTo(viewer, 'r.author_id')} and ${visibleTo(viewer, 't.author_id')}`;

/** A hidden reply leads nobody to its thread, not even its author. */
export const isSearchableReply = (viewer, replyId) => sql`(
  select not r.hidden and ${notBlockedBy(viewer, 'r.author_id')} from replies r where r.id = ${replyId})`;

const repliesTo = (viewer, threadId) =>
  sql`${visibleReplies(viewer)} and r.thread_id = ${threadId}`;

async function pageEndingAt(db, replies, { until, limit }) {
  const { items, nextCursor } = await fetchPage(
    db,
    NEWEST,
    { limit },
    sql`
    select ${REPLY}, exists (select from ${replies} and r.id > ${until}) as has_later
    from ${replies} and r.id <= ${until}`,
  );
  const [last] = items;
  return (
    last && {
      items: items.toReversed(),
      nextCursor: last.hasLater ? OLDEST.cursorAt(last) : null,
      hasEarlier: nextCursor !== null,
    }
  );
}

export async function pageReplies(db, viewer, threadId, query) {
  const replies = repliesTo(viewer, threadId);
  const asked = query.until && !query.cursor && (await pageEndingAt(db, replies, query));
  return asked || fetchPage(db, OLDEST, query, sql`select ${REPLY} from ${replies}`);
}

export const findReply = (db, viewer, replyId) =>
  db.row(sql`select ${REPLY} from ${visibleReplies(viewer)} and r.id = ${replyId}`);

export const insertReply = (db, reply) =>
  db.row(sql`
    with counted as (
      update threads set reply_count = reply_count + 1, last_activity_at = now()
      where id = ${reply.threadId})
    insert into replies as r ${columnValues(reply)} returning ${REPLY}`);

export const updateReply = (db, replyId, changes) =>
  db.row(
    sql`update replies r set ${assignments(changes)} where r.id = ${replyId} returning ${REPLY}`,
  );

/**
 * `change` returns each reply's `thread_id` and its `step` in that thread's count. Counting by steps
 * costs the same however long the thread is.
 */
async function changeReplies(db, change) {
  const steps = await db.rows(sql`
    with changed as (${change})
    select thread_id, sum(step)::int as step from changed group by thread_id`);
  await db.run(sql`
    update threads t set reply_count = reply_count + steps.step,
      last_activity_at = coalesce((
        select r.created_at from replies r where r.thread_id = t.id and not r.hidden
        order by r.created_at desc limit 1), t.created_at)
    from unnest(${steps.map(({ threadId }) => threadId)}::bigint[],
      ${steps.map(({ step }) => step)}::int[]) steps (thread_id, step)
    where t.id = steps.thread_id`);
}

const deleteReplies = (db, conditions) =>
  changeReplies(
    db,
    sql`delete from replies where ${matching(conditions)}
      returning thread_id, case when hidden then 0 else -1 end as step`,
  );

export const deleteReply = (db, id) => deleteReplies(db, { id });

export const deleteRepliesOf = (db, authorId) => deleteReplies(db, { authorId });

export const setReplyHidden = (db, replyId, hidden) =>
  changeReplies(
    db,
    sql`update replies set hidden = ${hidden} where id = ${replyId} and hidden <> ${hidden}
      returning thread_id, case when hidden then -1 else 1 end as step`,
  );

export const lockThreadOfReply = (db, replyId) =>
  db.run(sql`
    select from threads where id = (select thread_id from replies where id = ${replyId})
    for no key update`);

export const selectReportedReply = (id) => sql`
  select r.author_id, r.hidden, r.body_html, r.thread_id as parent_id
  from replies r where r.id = ${id}`;
