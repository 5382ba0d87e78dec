import { assignments, columnValues, matching, sql } from '../../platform/database/sql.js';
import { isSuspendedNow } from '../visibility/index.js';

const FILE = sql`
  id as file_key, purpose, status, file_name, mime_type, size_bytes, width, height, duration_ms, hidden`;

/** A column that describes a file, or is null when there is none. `fileKey` is SQL. */
export const fileFacts = (fileKey) => sql`(
  select json_build_object('fileKey', file.id::text, 'fileName', file.file_name,
    'mimeType', file.mime_type, 'sizeBytes', file.size_bytes, 'durationMs', file.duration_ms)
  from files file where file.id = ${fileKey})`;

export const measureStorage = (db, ownerId) =>
  db.row(sql`
    select coalesce(sum(size_bytes), 0)::float8 as used_bytes from files where owner_id = ${ownerId}`);

export const insertFile = (db, file) =>
  db.row(sql`insert into files ${columnValues(file)} returning ${FILE}`);

export const findFile = (db, fileKey) =>
  db.row(sql`select ${FILE} from files where id = ${fileKey}`);

export const isOwnerSuspended = (db, fileKey) =>
  db.row(sql`select from files f where f.id = ${fileKey} and ${isSuspendedNow('f.owner_id')}`);

export const lockOwnFile = (db, ownerId, id) =>
  db.row(sql`select ${FILE} from files where ${matching({ id, ownerId })} for update`);

/** Gives the changed file, or nothing when none matches `conditions`. */
export const updateFile = (db, conditions, changes) =>
  db.row(sql`
    update files set ${assignments(changes)} where ${matching(conditions)} returning ${FILE}`);

export const markUsed = (db, ownerId, id, purposes) =>
  db.row(sql`
    update files set status = 'used', sweep_at = null
    where ${matching({ id, ownerId, status: 'confirmed' })} and purpose = any(${purposes})
    returning ${FILE}`);

export const setFilesHidden = (db, fileKeys, hidden) =>
  db.send(sql`update files set hidden = ${hidden} where id = any(${fileKeys})`);

export const deleteFiles = (db, fileKeys) =>
  db.run(sql`delete from files where id = any(${fileKeys})`);

export const lockAbandonedFiles = (db) =>
  db.rows(sql`select id from files where sweep_at <= ${new Date()} for update skip locked`);

/** Gives 0 when the file is gone, and otherwise keeps it from going until the commit. */
export const upsertDerived = (db, fileKey, { name, mimeType, sizeBytes }) =>
  db.run(sql`
    insert into derived_files (file_id, name, mime_type, size_bytes)
    select id, ${name}, ${mimeType}, ${sizeBytes} from files where id = ${fileKey} for key share
    on conflict (file_id, name)
    do update set mime_type = excluded.mime_type, size_bytes = excluded.size_bytes`);

export const findDerived = (db, fileKey, name) =>
  db.row(sql`
    select d.name as file_name, d.mime_type, d.size_bytes, f.hidden
    from derived_files d join files f on f.id = d.file_id
    where d.file_id = ${fileKey} and d.name = ${name}`);

export const findKeysOwnedBy = (db, ownerId) =>
  db.rows(sql`select id from files where owner_id = ${ownerId}`);

export const findWholeFilesOwnedBy = (db, ownerId) =>
  db.rows(sql`
    select ${FILE} from files
    where owner_id = ${ownerId} and status in ('confirmed', 'used') order by id`);
