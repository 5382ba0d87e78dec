import { fetchPage, ordering } from '../../platform/database/paging.js';
import { assignments, columnValues, empty, matching, sql } from '../../platform/database/sql.js';
import { newestInOwnLanguages } from '../feed/index.js';
import { person } from '../profiles/index.js';
import { visibleTo } from '../visibility/index.js';
import { bodyOf, fileKeysOf, mentioned } from './postColumns.js';

const BY_ID = ['t.id', 'id', 'bigint'];
export const ORDERS = {
  newest: ordering('desc', BY_ID),
  active: ordering('desc', ['t.last_activity_at', 'lastActivityAt', 'timestamptz'], BY_ID),
};

/** A thread with no reply was last active when it was started, so there one order serves for both. */
export const orderFor = ({ sort, show }) =>
  sort === 'active' && show !== 'unanswered' ? ORDERS.active : ORDERS.newest;

const cardFor = (viewer) => sql`
  t.id, t.author_id, ${person('t.author_id')} as author, t.title, t.excerpt, t.language, t.level,
  t.topic, t.tags, t.reply_count, t.upvotes, t.hidden, t.created_at, t.last_activity_at, t.answer_id,
  cardinality(t.picture_keys) > 0 as has_pictures, t.voice_key is not null as has_voice,
  ${mentioned(sql`t.mention_ids`, viewer)} as mentioned`;

const followedBy = (viewer) =>
  sql`exists (select from thread_follows where thread_id = t.id and user_id = ${viewer.id})`;

const wholeFor = (viewer) => sql`
  ${cardFor(viewer)}, ${bodyOf('t')}, t.deleted, ${followedBy(viewer)} as following,
  exists (select from thread_votes where thread_id = t.id and user_id = ${viewer.id}) as upvoted`;

export const STANDING = sql`t.id, t.author_id, t.deleted, t.hidden, t.language, t.level, t.topic`;

const SELECTIONS = {
  unanswered: () => sql`t.reply_count = 0`,
  following: followedBy,
  mine: (viewer) => sql`t.author_id = ${viewer.id}`,
};

export const visibleThread = (viewer, threadId) =>
  sql`threads t where t.id = ${threadId} and ${visibleTo(viewer, 't.author_id')}`;

export function selectThreads(viewer, query) {
  const filters = matching({
    't.language': query.language,
    't.level': query.level,
    't.topic': query.topic,
    't.author_id': query.authorId,
  });
  return sql`
    select ${cardFor(viewer)} from threads t
    where ${filters} and not t.deleted and ${visibleTo(viewer, 't.author_id')}
      ${query.show ? sql`and ${SELECTIONS[query.show](viewer)}` : empty}`;
}

export const pageThreads = (db, viewer, query) =>
  fetchPage(db, orderFor(query), query, selectThreads(viewer, query));

export const findThread = (db, viewer, threadId) =>
  db.row(sql`select ${wholeFor(viewer)} from ${visibleThread(viewer, threadId)}`);

export const findMentioned = async (db, viewer, ids) =>
  (await db.row(sql`select ${mentioned(sql`${ids}::bigint[]`, viewer)} as people`)).people;

export const newestThreadsFor = (db, viewer) =>
  newestInOwnLanguages(db, viewer, {
    columns: cardFor(viewer),
    from: 'threads t',
    where: sql`not t.deleted and ${visibleTo(viewer, 't.author_id')}`,
  });

export const canSeeThread = (db, viewer, threadId) =>
  db.row(sql`select from ${visibleThread(viewer, threadId)}`);

/** Everything that changes a thread or its counts takes this lock first. */
export const lockThread = (db, viewer, threadId) =>
  db.row(sql`select ${STANDING} from ${visibleThread(viewer, threadId)} for no key update`);

export const lockStoredThread = (db, viewer, threadId) =>
  db.row(sql`select t.* from ${visibleThread(viewer, threadId)} for no key update`);

export const insertThread = (db, author, thread) =>
  db.row(sql`
    insert into threads as t ${columnValues({ ...thread, authorId: author.id })}
    returning ${wholeFor(author)}`);

export const updateThread = (db, author, threadId, changes) =>
  db.row(sql`
    update threads t set ${assignments(changes)} where t.id = ${threadId}
    returning ${wholeFor(author)}`);

export const setThreadHidden = (db, threadId, hidden) =>
  db.send(sql`update threads set hidden = ${hidden} where id = ${threadId}`);

/** The files that show and hide with a thread: its own, and those of its unhidden replies. */
export async function findFilesShownIn(db, threadId) {
  const posts = await db.rows(sql`
    select ${fileKeysOf('t')} as file_keys from threads t where t.id = ${threadId}
    union select ${fileKeysOf('r')} from replies r where r.thread_id = ${threadId} and not r.hidden`);
  return posts.flatMap(({ fileKeys }) => fileKeys);
}

const EMPTIED = {
  deleted: true,
  authorId: null,
  title: '',
  bodyHtml: '',
  excerpt: '',
  tags: [],
  voiceKey: null,
  pictureKeys: [],
  mentionIds: [],
};

/** Replies belong to those who wrote them, so an emptied thread stays to hold them. */
export const emptyThreads = (db, conditions) =>
  db.rows(
    sql`update threads set ${assignments(EMPTIED)} where ${matching(conditions)} returning id`,
  );

export const dropEmptiedThreads = (db, threadIds) =>
  db.send(sql`
    delete from threads t where t.id = any(${threadIds}) and t.deleted
      and not exists (select from replies where thread_id = t.id)`);

export const selectReportedThread = (id) => sql`
  select t.author_id, t.hidden, t.title, t.body_html, t.picture_keys, t.mention_ids,
    t.voice_key as file_key, array_to_string(t.tags, ', ') as text
  from threads t where t.id = ${id} and not t.deleted`;
