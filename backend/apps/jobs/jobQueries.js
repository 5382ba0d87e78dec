import { fetchPage, ordering } from '../../platform/database/paging.js';
import {
  assignments,
  columnValues,
  empty,
  holds,
  matching,
  sql,
} from '../../platform/database/sql.js';
import { person } from '../profiles/index.js';
import { blockedEitherWay, isSuspendedNow, visibleTo } from '../visibility/index.js';

const NEWEST = ordering('desc', ['j.id', 'id', 'bigint']);

const cardFor = (viewer) => sql`
  j.id, j.org_id, ${person('j.org_id')} as organisation, j.title, j.language, j.levels, j.country,
  j.city, j.remote, j.open_to_new_teachers, j.pay_min, j.pay_max, j.pay_currency, j.pay_period,
  j.deadline, j.closes_at, j.status, j.hidden, j.created_at,
  coalesce((select verified from profiles where user_id = j.org_id), false) as verified,
  (select json_build_object('id', a.id::text, 'status', a.status) from applications a
    where a.applicant_id = ${viewer.id} and a.job_id = j.id) as my_application,
  case when j.org_id = ${viewer.id} then (
    select coalesce(json_object_agg(status, count), '{}')
    from (select status, count(*) from applications where job_id = j.id group by status) counts
  ) end as applicant_counts`;

export const isOpen = () => sql`(j.status = 'open' and j.closes_at > ${new Date()})`;
const STATUS_CONDITIONS = {
  open: isOpen,
  closed: () => sql`not ${isOpen()}`,
  any: () => sql`true`,
};

const selectCards = (viewer, { status, level, ...filters }) => sql`
  select ${cardFor(viewer)} from jobs j
  where ${STATUS_CONDITIONS[status]()} and ${visibleTo(viewer, 'j.org_id')}
    and ${matching({
      'j.org_id': filters.orgId,
      'j.language': filters.language,
      'j.country': filters.country,
      'j.remote': filters.remote,
      'j.open_to_new_teachers': filters.openToNewTeachers,
    })}
    ${level ? sql`and ${holds('j.levels', level)}` : empty}`;

export const pageJobs = (db, viewer, query) =>
  fetchPage(db, NEWEST, query, selectCards(viewer, query));

export const searchSource = (viewer, { q, cursor, limit, status = 'open', ...facets }) => ({
  kind: 'job',
  idColumn: 'j.id',
  select: selectCards(viewer, { ...facets, status }),
  facets: status === 'open' ? { ...facets, status } : facets,
});

const unavailableTo = (viewer) => sql`
  j.hidden or ${isSuspendedNow('j.org_id')}
    or ${blockedEitherWay(sql`j.org_id`, viewer.id)} as unavailable`;

const wholeFor = (viewer) => sql`
  ${cardFor(viewer)}, j.description, j.time_zone, j.edited_at, j.announced, ${unavailableTo(viewer)}`;

const visibleJob = (viewer, jobId) =>
  sql`jobs j where j.id = ${jobId} and ${visibleTo(viewer, 'j.org_id')}`;

export const findJob = (db, viewer, jobId) =>
  db.row(sql`select ${wholeFor(viewer)} from ${visibleJob(viewer, jobId)}`);

/** Keeps the job from closing or changing until the commit, while others apply too. */
export const holdJob = (db, viewer, jobId) =>
  db.row(sql`
    select j.org_id, j.title, j.status, j.closes_at, ${unavailableTo(viewer)}
    from ${visibleJob(viewer, jobId)} for share of j`);

export const lockVisibleJob = (db, viewer, jobId) =>
  db.row(sql`select * from ${visibleJob(viewer, jobId)} for no key update of j`);

export const findOwnJob = (db, viewer, jobId) =>
  db.row(sql`select title from jobs where id = ${jobId} and org_id = ${viewer.id}`);

export const insertJob = (db, organisation, job) =>
  db.row(sql`
    insert into jobs as j ${columnValues({ ...job, orgId: organisation.id })}
    returning ${wholeFor(organisation)}`);

export const updateJob = (db, organisation, jobId, changes) =>
  db.row(sql`
    update jobs j set ${assignments(changes)} where j.id = ${jobId}
    returning ${wholeFor(organisation)}`);

export const setJobHidden = (db, jobId, hidden) =>
  db.row(sql`update jobs set hidden = ${hidden} where id = ${jobId} returning id, title, hidden`);

export const closeIfDue = (db, jobId) =>
  db.row(sql`
    update jobs set status = 'closed'
    where id = ${jobId} and status = 'open' and closes_at <= ${new Date()} returning *`);

export const markAnnounced = (db, jobId) =>
  db.row(sql`
    update jobs j set announced = true
    where j.id = ${jobId} and not j.announced and not j.hidden and ${isOpen()} returning *`);

export const selectReportedJob = (id) => sql`
  select j.org_id as author_id, j.hidden, j.title, j.description as text from jobs j where j.id = ${id}`;
