import { fetchPage, ordering } from '../../platform/database/paging.js';
import { assignments, columnValues, matching, sql } from '../../platform/database/sql.js';
import { newestInOwnLanguages } from '../feed/index.js';
import { person } from '../profiles/index.js';
import { visibleTo } from '../visibility/index.js';

const BY_ID = ['t.id', 'id', 'bigint'];
export const ORDERS = {
  newest: ordering('desc', BY_ID),
  active: ordering('desc', ['t.last_activity_at', 'lastActivityAt', 'timestamptz'], BY_ID),
};

const CARD = sql`
  t.id, t.author_id, ${person('t.author_id')} as author, t.title, t.excerpt, t.language, t.level,
  t.topic, t.tags, t.reply_count, t.upvotes, t.hidden, t.created_at, t.last_activity_at`;

const visibleThread = (viewer, threadId) =>
  sql`threads t where t.id = ${threadId} and ${visibleTo(viewer, 't.author_id')}`;

export function selectThreads(viewer, query) {
  const filters = matching({
    't.language': query.language,
    't.level': query.level,
    't.topic': query.topic,
    't.author_id': query.authorId,
  });
  return sql`
    select ${CARD} from threads t
    where ${filters} and not t.deleted and ${visibleTo(viewer, 't.author_id')}`;
}

export const pageThreads = (db, viewer, query) =>
  fetchPage(db, ORDERS[query.sort] ?? ORDERS.newest, query, selectThreads(viewer, query));

export const findThread = (db, viewer, threadId) =>
  db.row(sql`
    select ${CARD}, t.body_html, t.edited_at, t.deleted,
      exists (select from thread_votes where thread_id = t.id and user_id = ${viewer.id}) as upvoted
    from ${visibleThread(viewer, threadId)}`);

export const newestThreadsFor = (db, viewer) =>
  newestInOwnLanguages(db, viewer, {
    columns: CARD,
    from: 'threads t',
    where: sql`not t.deleted and ${visibleTo(viewer, 't.author_id')}`,
  });

export const canSeeThread = (db, viewer, threadId) =>
  db.row(sql`select from ${visibleThread(viewer, threadId)}`);

/** Everything that changes a thread or its counts takes this lock first. */
export const lockThread = (db, viewer, threadId) =>
  db.row(sql`
    select t.id, t.author_id, t.deleted, t.language, t.level, t.topic
    from ${visibleThread(viewer, threadId)} for no key update`);

export const insertThread = (db, thread) =>
  db.row(sql`insert into threads ${columnValues(thread)} returning id`);

export const updateThread = (db, threadId, changes) =>
  db.run(sql`update threads set ${assignments(changes)} where id = ${threadId}`);

const EMPTIED = { deleted: true, authorId: null, title: '', bodyHtml: '', excerpt: '', tags: [] };

/** Replies belong to those who wrote them, so an emptied thread stays to hold them. */
export const emptyThreads = (db, conditions) =>
  db.rows(
    sql`update threads set ${assignments(EMPTIED)} where ${matching(conditions)} returning id`,
  );

export const dropEmptiedThreads = (db, threadIds) =>
  db.run(sql`
    delete from threads t where t.id = any(${threadIds}) and t.deleted
      and not exists (select from replies where thread_id = t.id)`);

export const selectReportedThread = (id) => sql`
  select t.author_id, t.hidden, t.title, t.body_html, array_to_string(t.tags, ', ') as text
  from threads t where t.id = ${id} and not t.deleted`;

export function setThreadVote(db, threadId, userId, upvoted) {
  const change = upvoted
    ? sql`insert into thread_votes ${columnValues({ threadId, userId })} on conflict do nothing returning 1 as step`
    : sql`delete from thread_votes where ${matching({ threadId, userId })} returning -1 as step`;
  return db.row(sql`
    with change as (${change})
    update threads set upvotes = upvotes + coalesce((select step from change), 0)
    where id = ${threadId} returning upvotes`);
}
