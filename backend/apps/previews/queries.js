import { fetchPage, ordering } from '../../platform/database/paging.js';
import { assignments, raw, sql } from '../../platform/database/sql.js';

const IN_ORDER = ordering('asc', ['number', 'number', 'integer']);

export const hasThumbnail = (idColumn) =>
  sql`(select true from previews pv where pv.file_id = ${raw(idColumn)} and pv.has_thumbnail)`;

export const saveSearchFields = (db, fileKey, { format, kind, fields }, openingLength) =>
  db.row(sql`
    insert into previews (file_id, format, search_kind, search_fields)
    values (${fileKey}, ${format}, ${kind}, ${JSON.stringify(fields)})
    on conflict (file_id) do update set search_fields = excluded.search_fields
    returning status, substr(contents, 1, ${openingLength}) as opening`);

export const findSource = (db, fileKey) =>
  db.row(sql`
    select format, status, search_kind as kind, search_fields as fields, contents
    from previews where file_id = ${fileKey}`);

/** The file is held first, in the order in which its deletion takes these rows. */
export const lockPreview = (db, fileKey, fields) =>
  db.row(sql`
    select status, search_fields = ${JSON.stringify(fields)} as has_same_fields from previews
    where file_id = (select id from files where id = ${fileKey} for key share) for update`);

export const updatePreview = (db, fileKey, changes) =>
  db.run(sql`update previews set ${assignments(changes)} where file_id = ${fileKey}`);

export const insertPages = (db, fileKey, pages) =>
  db.run(sql`
    insert into preview_pages (file_id, number, drawing, html)
    select ${fileKey}, number, page -> 'drawing', page ->> 'html'
    from jsonb_array_elements(${JSON.stringify(pages)}) with ordinality given (page, number)`);

export const findPreview = (db, fileKey) =>
  db.row(sql`
    select format, status, problem, page_count, total_pages from previews where file_id = ${fileKey}`);

export const pagePages = (db, fileKey, query) =>
  fetchPage(
    db,
    IN_ORDER,
    query,
    sql`select number, drawing, html from preview_pages where file_id = ${fileKey}`,
  );
