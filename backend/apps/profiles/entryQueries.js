import { assignments, columnValues, matching, raw, sql } from '../../platform/database/sql.js';

// Each `list` is a key of ENTRY_LISTS, which is also its table's name.

export const ENTRY_COLUMNS = {
  experiences: (viewer, member) => sql`array(
    select json_build_object('id', e.id::text, 'userId', e.user_id::text, 'position', e.position,
      'institution', e.institution, 'startDate', e.start_date, 'endDate', e.end_date)
    from experiences e where e.user_id = ${member}
    order by e.end_date desc nulls first, e.start_date desc, e.id desc)`,
  certifications: (viewer, member) => sql`array(
    select json_build_object('id', c.id::text, 'userId', c.user_id::text, 'name', c.name,
      'issuer', c.issuer, 'year', c.year)
    from certifications c where c.user_id = ${member} order by c.year desc, c.id desc)`,
};

export const countEntries = (db, list, userId) =>
  db.row(sql`select count(*)::int from ${raw(list)} where user_id = ${userId}`);

export const insertEntry = (db, list, entry) =>
  db.row(sql`insert into ${raw(list)} ${columnValues(entry)} returning *`);

export const updateEntry = (db, list, which, changes) =>
  db.row(sql`update ${raw(list)} set ${assignments(changes)} where ${matching(which)} returning *`);

export const deleteEntry = (db, list, which) =>
  db.run(sql`delete from ${raw(list)} where ${matching(which)}`);
