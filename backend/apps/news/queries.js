import { MAX_EVENT_MS } from '@chalkbridge/rules/news';
import { isModerator } from '@chalkbridge/rules/permissions';
import { fetchPage, ordering } from '../../platform/database/paging.js';
import { assignments, columnValues, empty, matching, sql } from '../../platform/database/sql.js';
import { SECTION_SIZE } from '../feed/index.js';
import { person } from '../profiles/index.js';
import { notBlockedBy } from '../visibility/index.js';

const BY_ID = ['i.id', 'id', 'bigint'];
const BY_START = ['i.event_start', 'eventStart', 'timestamptz'];
const LATEST = ordering('desc', ['i.published_at', 'publishedAt', 'timestamptz'], BY_ID);
export const NEAREST = {
  upcoming: ordering('asc', BY_START, BY_ID),
  past: ordering('desc', BY_START, BY_ID),
};
const FIRST_MADE = ordering('asc', BY_ID);
const LAST_MADE = ordering('desc', BY_ID);

export const cardFor = (viewer) => sql`
  i.id, i.kind, i.status, i.title, i.excerpt, i.languages, i.event_start, i.event_end, i.location,
  i.organiser_id, ${person('i.organiser_id')} as organiser, i.published_at, i.created_at,
  exists (select from follows where user_id = ${viewer.id} and news_item_id = i.id) as following`;

const detailFor = (viewer) =>
  sql`${cardFor(viewer)}, i.body_html, i.decline_reason, i.revision, i.edited_at`;

export const publishedFor = (viewer) =>
  sql`i.status = 'published' and ${notBlockedBy(viewer, 'i.organiser_id')}`;

export const visibleItem = (viewer, itemId) => sql`
  news_items i where i.id = ${itemId} and i.status <> 'removed'
  ${isModerator(viewer) ? empty : sql`and (i.organiser_id = ${viewer.id} or ${publishedFor(viewer)})`}`;

// The limit on an event's length lets the index on its start find those still under way.
export const notOverBy = (moment) => sql`
  and i.over_at > ${moment} and i.event_start > ${new Date(new Date(moment) - MAX_EVENT_MS)}`;

export function inPeriod(when) {
  const now = new Date();
  if (when === 'upcoming') return notOverBy(now);
  return when ? sql`and i.over_at <= ${now} and i.event_start < ${now}` : empty;
}

const inLanguages = (languages) => sql`and (i.languages = '{}' or i.languages && ${languages})`;

const selectPublished = (viewer, { kind, language, when }) => sql`
  select ${cardFor(viewer)} from news_items i
  where ${publishedFor(viewer)} and ${matching({ 'i.kind': kind })}
    ${language ? inLanguages([language]) : empty} ${inPeriod(when)}`;

export const pagePublished = (db, viewer, query) =>
  fetchPage(db, NEAREST[query.when] ?? LATEST, query, selectPublished(viewer, query));

export const searchSource = (viewer, query) => ({
  kind: 'news',
  idColumn: 'i.id',
  select: selectPublished(viewer, query),
  facets: { kind: [query.kind, query.when && 'event'].filter(Boolean) },
  passages: true,
});

export const latestFor = (db, viewer) =>
  db.rows(sql`
    ${selectPublished(viewer, {})}
      ${inLanguages(sql`(select languages from profiles where user_id = ${viewer.id})`)}
      and (i.over_at is null or i.over_at > ${new Date()})
    order by ${LATEST.clause} limit ${SECTION_SIZE}`);

export const pageAwaitingReview = (db, viewer, query) =>
  fetchPage(
    db,
    FIRST_MADE,
    query,
    sql`select ${cardFor(viewer)} from news_items i where i.status = 'submitted'`,
  );

export const pageOwnEvents = (db, viewer, query) =>
  fetchPage(
    db,
    LAST_MADE,
    query,
    sql`
    select ${cardFor(viewer)} from news_items i
    where i.organiser_id = ${viewer.id} and i.status <> 'removed'`,
  );

export const findItem = (db, viewer, itemId) =>
  db.row(sql`select ${detailFor(viewer)} from ${visibleItem(viewer, itemId)}`);

export const lockItem = (db, viewer, itemId) =>
  db.row(sql`select i.* from ${visibleItem(viewer, itemId)} for update`);

export const lockEventsOf = (db, organiserId) =>
  db.rows(sql`
    select * from news_items where organiser_id = ${organiserId} and status <> 'removed'
    order by id for update`);

export const insertItem = (db, viewer, item) =>
  db.row(sql`insert into news_items as i ${columnValues(item)} returning ${detailFor(viewer)}`);

export const updateItem = (db, viewer, itemId, changes) =>
  db.row(sql`
    update news_items i set ${assignments(changes)} where i.id = ${itemId}
    returning ${detailFor(viewer)}`);

export const deleteItem = (db, itemId) => db.run(sql`delete from news_items where id = ${itemId}`);

export const markRemoved = (db, itemId) =>
  db.run(sql`
    with unfollowed as (delete from follows where news_item_id = ${itemId})
    update news_items set status = 'removed', excerpt = '', body_html = '', location = null
    where id = ${itemId}`);

export const forgetOrganiser = (db, organiserId) =>
  db.run(
    sql`update news_items set organiser_id = null, title = '' where organiser_id = ${organiserId}`,
  );

/** Changes no row if the event has moved or gone, or its followers were already reminded. */
export const markReminded = (db, itemId, eventStart) =>
  db.run(sql`
    update news_items set reminded_of = event_start
    where id = ${itemId} and status = 'published' and event_start = ${eventStart}
      and event_start > ${new Date()} and reminded_of is distinct from event_start`);
