import { fetchPage, ordering } from '../../platform/database/paging.js';
import { assignments, columnValues, matching, sql } from '../../platform/database/sql.js';
import { fileFacts } from '../files/index.js';
import { notHidden, person, PERSON_KIND } from '../profiles/index.js';

const NEWEST = ordering('desc', ['a.id', 'id', 'bigint']);

export const WITH_JOBS = sql`applications a join jobs j on j.id = a.job_id`;

/** An application outlasts a block and the hiding of its job, but a hidden title is not shown. */
export const jobTitleFor = (viewer) =>
  sql`case when not j.hidden or j.org_id = ${viewer.id} then j.title end`;

const RESUME = sql`${fileFacts(sql`a.resume_key`)} as resume`;

const isParty = (viewer) => sql`${viewer.id} in (a.applicant_id, j.org_id)`;

export function createApplicationReader({ db, profiles, search }) {
  const cardFor = (viewer) => sql`
    a.*, j.org_id, ${jobTitleFor(viewer)} as job_title, ${person('j.org_id')} as organisation,
    ${profiles.cardOf(viewer, 'a.applicant_id')} as applicant`;

  const selectCards = (viewer, { jobId, applicantId, orgId, status }) => sql`
    select ${cardFor(viewer)} from ${WITH_JOBS}
    where ${isParty(viewer)} and ${matching({
      'a.job_id': jobId,
      'a.applicant_id': applicantId,
      'j.org_id': orgId,
      'a.status': status,
    })}`;

  // A hidden profile goes by its number, and a match would give its name away.
  const searchSource = (viewer, query) => ({
    kind: PERSON_KIND,
    idColumn: 'a.applicant_id',
    select: sql`${selectCards(viewer, query)} and ${notHidden('a.applicant_id')}`,
    order: NEWEST,
    fewRows: true,
  });

  return {
    page: (viewer, query) =>
      query.q
        ? search.page(query, searchSource(viewer, query))
        : fetchPage(db, NEWEST, query, selectCards(viewer, query)),
    all: (viewer, filters) => db.rows(sql`${selectCards(viewer, filters)} order by a.id`),
    one: (viewer, id) =>
      db.row(sql`
        select ${cardFor(viewer)}, ${RESUME},
          (select id from conversations where application_id = a.id) as conversation_id
        from ${WITH_JOBS} where a.id = ${id} and ${isParty(viewer)}`),
  };
}

export const lockApplication = (db, viewer, id) =>
  db.row(sql`
    select a.*, j.org_id from ${WITH_JOBS}
    where a.id = ${id} and ${isParty(viewer)} for no key update of a`);

export const hasApplied = (db, applicantId, jobId) =>
  db.row(sql`select from applications where ${matching({ applicantId, jobId })}`);

export const insertApplication = (db, application) =>
  db.row(sql`insert into applications ${columnValues(application)} returning id`);

export const updateApplication = (db, id, changes) =>
  db.send(sql`update applications set ${assignments(changes)} where id = ${id}`);

/** Moves those of a job's applications whose status is among `from`, and gives them. */
export const moveApplications = (db, { jobId, ids, from, status }) =>
  db.rows(sql`
    update applications set status = ${status} where id in (
      select id from applications
      where job_id = ${jobId} and id = any(${ids}) and status = any(${from}) and status <> ${status}
      order by id for no key update)
    returning id, applicant_id`);

export const applicationIdsOf = async (db, jobId) =>
  (await db.rows(sql`select id from applications where job_id = ${jobId}`)).map(({ id }) => id);

export const isResumeInUse = (db, applicantId, resumeKey) =>
  db.row(sql`select from applications where ${matching({ resumeKey, applicantId })} limit 1`);

export const findLastResume = (db, applicantId) =>
  db.row(sql`
    select ${RESUME} from applications a where a.applicant_id = ${applicantId}
    order by a.resume_sent_at desc, a.id desc limit 1`);

export const isResumeShared = (db, id, resumeKey) =>
  db.row(
    sql`select from applications where ${matching({ id, resumeKey })} and status <> 'withdrawn'`,
  );

export const hasAppliedTo = (viewer, member) => sql`exists (
  select from applications sent join jobs wanted on wanted.id = sent.job_id
  where sent.applicant_id = ${member} and wanted.org_id = ${viewer.id} and sent.status <> 'withdrawn')`;
