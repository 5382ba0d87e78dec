import { fetchPage, ordering } from '../../platform/database/paging.js';
import { assignments, sql } from '../../platform/database/sql.js';
import { person } from '../profiles/index.js';
import { visibleTo } from '../visibility/index.js';
import { heldResource, sharedWith } from './queries.js';

const NEWEST = ordering('desc', ['c.id', 'id', 'bigint']);

const COMMENT = sql`
  c.id, c.resource_id, c.author_id, ${person('c.author_id')} as author, c.text, c.taught, c.hidden,
  c.created_at, c.edited_at`;

/** A comment is visible only under a visible resource. */
export const visibleComments = (viewer) => sql`
  comments c join resources r on r.id = c.resource_id
  where ${visibleTo(viewer, 'c.author_id')} and ${sharedWith(viewer)}`;

const selectComments = (viewer) => sql`select ${COMMENT} from ${visibleComments(viewer)}`;

export const pageComments = (db, viewer, resourceId, query) =>
  fetchPage(db, NEWEST, query, sql`${selectComments(viewer)} and c.resource_id = ${resourceId}`);

export const findComment = (db, viewer, commentId) =>
  db.row(sql`${selectComments(viewer)} and c.id = ${commentId}`);

export const insertComment = (db, author, resourceId, { text, taught }) =>
  db.row(sql`
    with resource as (${heldResource(author, resourceId)})
    insert into comments as c (resource_id, author_id, text, taught)
    select id, ${author.id}, ${text}, ${taught} from resource
    returning ${COMMENT}, (select owner_id from resource) as resource_owner_id`);

export const updateComment = (db, commentId, changes) =>
  db.row(sql`
    update comments c set ${assignments(changes)} where c.id = ${commentId} returning ${COMMENT}`);

export const deleteComment = (db, commentId) =>
  db.run(sql`delete from comments where id = ${commentId}`);

export const selectReportedComment = (id) => sql`
  select c.author_id, c.hidden, c.text, c.resource_id as parent_id
  from comments c where c.id = ${id}`;
