import { fetchPage, ordering } from '../../platform/database/paging.js';
import { assignments, columnValues, empty, matching, sql } from '../../platform/database/sql.js';
import { newestInOwnLanguages } from '../feed/index.js';
import { person } from '../profiles/index.js';
import { visibleTo } from '../visibility/index.js';

const NEWEST = ordering('desc', ['r.id', 'id', 'bigint']);

const CARD = sql`
  r.id, r.owner_id, ${person('r.owner_id')} as owner, r.title, r.type, r.language, r.levels, r.tags,
  r.file_name, r.mime_type, r.size_bytes, r.ready, r.hidden, r.created_at`;

const listedFor = (viewer, { type, language, level, ownerId }) => sql`
  ${matching({ 'r.type': type, 'r.language': language, 'r.owner_id': ownerId })}
  ${level ? sql`and r.levels @> ${[level]}` : empty}
  and r.ready and ${visibleTo(viewer, 'r.owner_id')}`;

const selectCards = (viewer, query) =>
  sql`select ${CARD} from resources r where ${listedFor(viewer, query)}`;

export const pageResources = (db, viewer, query) =>
  fetchPage(db, NEWEST, query, selectCards(viewer, query));

export const searchSource = (viewer, { q, cursor, limit, ...facets }) => ({
  kind: 'resource',
  idColumn: 'r.id',
  select: selectCards(viewer, facets),
  facets,
});

export const newestResourcesFor = (db, viewer) =>
  newestInOwnLanguages(db, viewer, {
    columns: CARD,
    from: 'resources r',
    where: listedFor(viewer, {}),
  });

export const findResource = (db, viewer, resourceId) =>
  db.row(sql`
    select ${CARD}, r.description from resources r
    where r.id = ${resourceId} and (r.ready or r.owner_id = ${viewer.id})
      and ${visibleTo(viewer, 'r.owner_id')}`);

export const insertResource = (db, resource) =>
  db.run(sql`insert into resources ${columnValues(resource)}`);

export const updateResource = (db, resourceId, changes) =>
  db.row(sql`update resources set ${assignments(changes)} where id = ${resourceId} returning *`);
