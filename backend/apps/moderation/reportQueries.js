import { fetchPage, ordering } from '../../platform/database/paging.js';
import { columnValues, isoTime, matching, sql } from '../../platform/database/sql.js';
import { personForModerators as person } from '../profiles/index.js';
import { isSuspendedNow } from '../visibility/index.js';
import { contentNamedBy, copyOf, withFile } from './contentQueries.js';

const OLDEST = ordering('asc', ['report.id', 'id', 'bigint']);

const REPORT = sql`
  report.id, report.reporter_id, report.author_id, report.target_type, report.target_id,
  report.reason, report.status, report.created_at`;

const SIBLINGS = sql`
  reports sibling where sibling.status = 'open'
    and sibling.target_type = report.target_type and sibling.target_id = report.target_id`;

/** A member has one open report of a target. Sending another changes its reason and keeps its copy. */
export const saveReport = (db, report) =>
  db.row(sql`
    insert into reports as report ${columnValues(report)}
    on conflict (target_type, target_id, reporter_id) where status = 'open'
    do update set reason = excluded.reason
    returning ${REPORT}, coalesce((select min(sibling.id) from ${SIBLINGS}), report.id) as first_id`);

export const findReport = (db, reportId) =>
  db.row(sql`
    select ${REPORT}, report.copy ->> 'parent_id' as parent_id
    from reports report where report.id = ${reportId}`);

/** Settles this report and the target's open ones. What was actioned stays so. */
export const settleReports = (db, { id, targetType, targetId }, status) =>
  db.rows(sql`
    update reports set status = ${status}, copy = null
    where (status = 'open' and ${matching({ targetType, targetId })})
      or (id = ${id} and status not in ('actioned', ${status}))
    returning id`);

/** Only its being open kept a report from going with its sender or its author. */
export const dropReportsOfDeletedMembers = (db, reportIds) =>
  db.send(sql`
    delete from reports where id = any(${reportIds}) and (reporter_id is null
      or exists (select from users where users.id = author_id and users.status = 'deleted'))`);

const FIRST_REPORTS = sql`(
  select json_agg(listed) from (
    select sibling.id::text, ${person('sibling.reporter_id')} as reporter, sibling.reason,
      ${isoTime('sibling.created_at')} as "createdAt",
      case when sibling.copy <> lag(sibling.copy) over (order by sibling.id)
        then ${withFile(sql`sibling.copy`)} end as content
    from ${SIBLINGS} order by sibling.id limit 10) listed)`;

const authorStanding = () => sql`coalesce((
  select case when role = 'moderator' then 'moderator'
    when ${isSuspendedNow('report.author_id')} then 'suspended' else 'active' end
  from users where id = report.author_id and status <> 'deleted'), 'deleted')`;

// "offset 0" keeps the planner from looking the content up once for each use.
export const pageQueue = (db, kinds, query) =>
  fetchPage(
    db,
    OLDEST,
    query,
    sql`
    select ${REPORT}, ${person('report.author_id')} as author, ${authorStanding()} as author_standing,
      ${withFile(sql`report.copy`)} as content, ${FIRST_REPORTS} as reports,
      (select count(*)::int from ${SIBLINGS}) as report_count,
      (select case when present is null then 'deleted' when (present -> 'hidden')::boolean then 'hidden'
          when ${copyOf(sql`present`)} <> report.copy then 'edited' else 'unchanged' end
        from (select ${contentNamedBy(kinds, 'report')} as present offset 0) state) as since
    from reports report
    where report.status = 'open' and not exists (select from ${SIBLINGS} and sibling.id < report.id)`,
  );
