import { fetchPage, ordering } from '../../platform/database/paging.js';
import { assignments, columnValues, empty, sql } from '../../platform/database/sql.js';
import { person } from '../profiles/index.js';
import { visibleTo } from '../visibility/index.js';
import { CARD, sharedWith } from './queries.js';

const NEWEST = ordering('desc', ['k.id', 'id', 'bigint']);

const COLLECTION = sql`
  k.id, k.owner_id, ${person('k.owner_id')} as owner, k.title, k.shared, k.hidden, k.created_at`;

/** A private collection is for its owner alone, and not for moderators. */
const openTo = (viewer) =>
  sql`(k.shared or k.owner_id = ${viewer.id}) and ${visibleTo(viewer, 'k.owner_id')}`;

const itemsOf = (viewer, collectionId) => sql`
  collection_items i join resources r on r.id = i.resource_id
  where i.collection_id = ${collectionId} and ${sharedWith(viewer)}`;

export const pageCollections = (db, viewer, { ownerId, resourceId, ...page }) =>
  fetchPage(
    db,
    NEWEST,
    page,
    sql`
    select ${COLLECTION}, items.* from collections k, lateral (
      select count(*)::integer as resource_count,
        coalesce((array_agg(r.title order by i.position))[1:3], '{}') as first_titles
        ${resourceId ? sql`, bool_or(r.id = ${resourceId}) is true as holds` : empty}
      from ${itemsOf(viewer, sql`k.id`)}) items
    where ${openTo(viewer)}
      and ${ownerId ? sql`k.owner_id = ${ownerId}` : sql`k.shared and items.resource_count > 0`}`,
  );

export const findCollection = (db, viewer, id) =>
  db.row(sql`
    select ${COLLECTION}, k.description, k.edited_at from collections k
    where k.id = ${id} and ${openTo(viewer)}`);

export const lockCollection = (db, viewer, id) =>
  db.row(sql`
    select k.owner_id from collections k where k.id = ${id} and ${openTo(viewer)} for update`);

export const listItems = (db, viewer, id) =>
  db.rows(sql`select ${CARD} from ${itemsOf(viewer, id)} order by i.position`);

export const insertCollection = (db, collection) =>
  db.row(sql`insert into collections ${columnValues(collection)} returning id`);

export const updateCollection = (db, id, changes) =>
  db.run(sql`update collections set ${assignments(changes)} where id = ${id}`);

export const deleteCollection = (db, id) => db.run(sql`delete from collections where id = ${id}`);

/** Gives how many of the resources the viewer may see, and the collection's new size. */
export const appendItems = (db, viewer, id, resourceIds) =>
  db.row(sql`
    with chosen as (
      select r.id from resources r
      where r.id = any(${resourceIds}) and ${sharedWith(viewer)} for key share
    ), held as (
      select count(*), coalesce(max(position), 0) as last from collection_items
      where collection_id = ${id}
    ), added as (
      insert into collection_items (collection_id, resource_id, position)
      select ${id}, id, last + array_position(${resourceIds}, id) from chosen, held
      on conflict do nothing returning resource_id)
    select (select count(*) from chosen)::integer as visible,
      (held.count + (select count(*) from added))::integer as size
    from held`);

export const deleteItem = (db, id, resourceId) =>
  db.run(sql`
    delete from collection_items where collection_id = ${id} and resource_id = ${resourceId}`);

/** Items left unnamed, such as one just added on another device, follow in the order they had. */
export const reorderItems = (db, id, resourceIds) =>
  db.run(sql`
    update collection_items i set position = placed.position from (
      select resource_id,
        row_number() over (order by array_position(${resourceIds}, resource_id), position) as position
      from collection_items where collection_id = ${id}) placed
    where i.collection_id = ${id} and i.resource_id = placed.resource_id`);

export const selectReportedCollection = (id) => sql`
  select k.owner_id as author_id, k.hidden, k.title, k.description as text
  from collections k where k.id = ${id}`;
