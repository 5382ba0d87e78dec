import { fetchPage, ordering } from '../../platform/database/paging.js';
import { assignments, columnValues, matching, sql } from '../../platform/database/sql.js';
import { person } from '../profiles/index.js';
import { notBlockedBy, visibleTo } from '../visibility/index.js';
import { bodyOf, fileKeysOf, mentioned } from './postColumns.js';
import { STANDING } from './threadQueries.js';

const IS_ANSWER = sql`(r.chosen_at is not null and not r.hidden)`;

// The best answer has the place 0, and any other reply its id. Each half is read from its own index.
const PLACED = sql`(
  select id * 0 as place, true as leads, * from replies
  union all select id, false, * from replies)`;

const BY_PLACE = [
  ['r.thread_id', 'threadId', 'bigint'],
  ['r.place', 'id', 'bigint'],
];
const BACKWARDS = ordering('desc', ...BY_PLACE);
const BY_AGE = ordering('asc', ...BY_PLACE);
const AFTER_ANSWER = 'answer';
const ANSWER_FIRST = {
  ...BY_AGE,
  cursorAt: (reply) => (reply.isAnswer ? AFTER_ANSWER : BY_AGE.cursorAt(reply)),
  after: (cursor) => (cursor === AFTER_ANSWER ? sql`and not r.leads` : BY_AGE.after(cursor)),
};

// "offset 0" keeps the planner from hashing every vote that the viewer ever gave.
const replyFor = (viewer) => sql`
  r.id, r.thread_id, r.author_id, ${person('r.author_id')} as author, r.hidden, r.created_at,
  r.upvotes, ${IS_ANSWER} as is_answer, ${bodyOf('r')},
  ${mentioned(sql`r.mention_ids`, viewer)} as mentioned, r.upvotes > 0 and exists (
    select from reply_votes where reply_id = r.id and user_id = ${viewer.id} offset 0) as upvoted`;

/** A reply is visible only inside a visible thread. */
export const visibleReplies = (viewer) => sql`
  replies r join threads t on t.id = r.thread_id
  where ${visibleTo(viewer, 'r.author_id')} and ${visibleTo(viewer, 't.author_id')}`;

/** A hidden reply leads nobody to its thread, not even its author. */
export const isSearchableReply = (viewer, replyId) => sql`(
  select not r.hidden and ${notBlockedBy(viewer, 'r.author_id')} from replies r where r.id = ${replyId})`;

async function pageEndingAt(db, viewer, replies, { until, limit }) {
  const place = sql`coalesce(
    (select 0 from replies r where r.id = ${until} and ${IS_ANSWER}), ${until}::bigint)`;
  const { items, nextCursor } = await fetchPage(
    db,
    BACKWARDS,
    { limit },
    sql`
    select ${replyFor(viewer)}, exists (select from ${replies} and r.place > ${place}) as has_later
    from ${replies} and r.place <= ${place}`,
  );
  const [last] = items;
  return (
    last && {
      items: items.toReversed(),
      nextCursor: last.hasLater ? ANSWER_FIRST.cursorAt(last) : null,
      hasEarlier: nextCursor !== null,
    }
  );
}

export async function pageReplies(db, viewer, threadId, query) {
  // Given `=`, the planner expects few replies, and would sort all those of a long thread.
  const replies = sql`
    ${PLACED} r where r.thread_id between ${threadId} and ${threadId} and r.leads = ${IS_ANSWER}
      and ${visibleTo(viewer, 'r.author_id')} and exists (
        select from threads t where t.id = ${threadId} and ${visibleTo(viewer, 't.author_id')})`;
  const asked = query.until && !query.cursor && (await pageEndingAt(db, viewer, replies, query));
  return (
    asked || fetchPage(db, ANSWER_FIRST, query, sql`select ${replyFor(viewer)} from ${replies}`)
  );
}

export const findReply = (db, viewer, replyId) =>
  db.row(sql`select ${replyFor(viewer)} from ${visibleReplies(viewer)} and r.id = ${replyId}`);

export const findStoredReply = (db, viewer, replyId) =>
  db.row(sql`select r.* from ${visibleReplies(viewer)} and r.id = ${replyId}`);

export const findFilesOfReply = async (db, replyId) =>
  (await db.row(sql`select ${fileKeysOf('r')} as keys from replies r where r.id = ${replyId}`))
    ?.keys;

export const insertReply = (db, author, reply) =>
  db.row(sql`
    with counted as (
      update threads set reply_count = reply_count + 1, last_activity_at = now()
      where id = ${reply.threadId})
    insert into replies as r ${columnValues({ ...reply, authorId: author.id })}
    returning ${replyFor(author)},
      array(select user_id from thread_follows where thread_id = r.thread_id) as follower_ids`);

export const updateReply = (db, author, replyId, changes) =>
  db.row(sql`
    update replies r set ${assignments(changes)} where r.id = ${replyId}
    returning ${replyFor(author)}`);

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
      answer_id = (select r.id from replies r where r.thread_id = t.id and ${IS_ANSWER}),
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
  db.row(sql`
    select ${STANDING} from threads t where t.id = (select thread_id from replies where id = ${replyId})
    for no key update`);

export const selectReportedReply = (id) => sql`
  select r.author_id, r.hidden, r.body_html, r.picture_keys, r.mention_ids,
    r.voice_key as file_key, r.thread_id as parent_id
  from replies r where r.id = ${id}`;
