import { fetchPage, ordering } from '../../platform/database/paging.js';
import {
  assignments,
  columnValues,
  empty,
  holds,
  matching,
  sql,
} from '../../platform/database/sql.js';
import { newestInOwnLanguages } from '../feed/index.js';
import { hasThumbnail } from '../previews/index.js';
import { person } from '../profiles/index.js';
import { visibleTo } from '../visibility/index.js';
import { textbookKey, unitKey } from './textbooks.js';

const BY_ID = ['r.id', 'id', 'bigint'];
const NEWEST = ordering('desc', BY_ID);
const BY_MERIT = {
  rating: ordering(
    'desc',
    ['r.rating_avg', 'ratingAvg', 'float8'],
    ['r.rating_count', 'ratingCount', 'integer'],
    BY_ID,
  ),
  downloads: ordering('desc', ['r.download_count', 'downloadCount', 'integer'], BY_ID),
};

export const CARD = sql`
  r.id, r.owner_id, ${person('r.owner_id')} as owner, r.title, r.type, r.language, r.levels, r.tags,
  r.proficiency, r.textbook, r.unit, r.rating_avg, r.rating_count, r.download_count,
  r.file_name, r.mime_type, r.size_bytes, r.ready, r.hidden, r.created_at,
  ${hasThumbnail('r.id')} as has_thumbnail`;

/** The condition on which the resource `r` is in the library for this viewer. */
export const sharedWith = (viewer) => sql`r.ready and ${visibleTo(viewer, 'r.owner_id')}`;

const facetsOf = ({ type, language, level, proficiency, skill, textbook, unit, ownerId }) => ({
  type,
  language,
  level,
  proficiency,
  skill,
  textbookKey: textbook ? textbookKey(textbook) : undefined,
  unitKey: unit ? unitKey(unit) : undefined,
  ownerId,
});

const selectCards = (viewer, { level, skill, ...columns }) => sql`
  select ${CARD} from resources r
  where ${matching(columns)}
    ${level ? sql`and ${holds('r.levels', level)}` : empty}
    ${skill ? sql`and ${holds('r.skills', skill)}` : empty}
    and ${sharedWith(viewer)}`;

export const pageResources = (db, viewer, query) =>
  fetchPage(db, BY_MERIT[query.sort] ?? NEWEST, query, selectCards(viewer, facetsOf(query)));

export const searchSource = (viewer, query) => ({
  kind: 'resource',
  idColumn: 'r.id',
  select: selectCards(viewer, facetsOf(query)),
  facets: facetsOf(query),
  order: BY_MERIT[query.sort] ?? query.sort,
  passages: true,
});

export const newestResourcesFor = (db, viewer) =>
  newestInOwnLanguages(db, viewer, {
    columns: CARD,
    from: 'resources r',
    where: sharedWith(viewer),
  });

const wholeFor = (viewer) => sql`
  ${CARD}, r.description, r.skills, r.licence, r.edited_at,
  (select stars from ratings where resource_id = r.id and user_id = ${viewer.id}) as my_stars,
  exists (select from saves where resource_id = r.id and user_id = ${viewer.id}) as saved,
  (select count(*)::integer from comments c where c.resource_id = r.id and not c.hidden)
    as comment_count`;

export const findResource = (db, viewer, resourceId) =>
  db.row(sql`
    select ${wholeFor(viewer)} from resources r
    where r.id = ${resourceId} and (r.ready or r.owner_id = ${viewer.id})
      and ${visibleTo(viewer, 'r.owner_id')}`);

/** Makes changes to the resource and its counts take turns. */
export const lockResource = (db, viewer, resourceId) =>
  db.row(sql`
    select r.owner_id from resources r
    where r.id = ${resourceId} and ${sharedWith(viewer)} for no key update`);

/** Selects the resource if the viewer may see it, and keeps it from being deleted meanwhile. */
export const heldResource = (viewer, resourceId) => sql`
  select r.id, r.owner_id from resources r
  where r.id = ${resourceId} and ${sharedWith(viewer)} for key share`;

export const canSeeResource = (db, viewer, resourceId) =>
  db.row(sql`select from resources r where r.id = ${resourceId} and ${sharedWith(viewer)}`);

export const insertResource = (db, resource) =>
  db.send(sql`insert into resources ${columnValues(resource)}`);

export const updateOwnResource = (db, owner, conditions, changes) =>
  db.row(sql`
    update resources r set ${assignments(changes)}
    where ${matching({ ...conditions, ownerId: owner.id })}
    returning ${wholeFor(owner)}, r.textbook_key, r.unit_key`);

export const setResourceHidden = (db, resourceId, hidden) =>
  db.send(sql`update resources set hidden = ${hidden} where id = ${resourceId}`);

export const selectReportedResource = (id) => sql`
  select r.owner_id as author_id, r.hidden, r.title, r.description as text, r.id as file_key
  from resources r where r.id = ${id} and r.ready`;
