import { sql } from '../../platform/database/sql.js';
import { jobTitleFor, WITH_JOBS } from './applicationQueries.js';

export const deleteApplicationsAndAlerts = (db, userId) =>
  db.run(sql`
    with alerts as (delete from job_alerts where user_id = ${userId})
    delete from applications where applicant_id = ${userId}`);

/** Gives the ids of the jobs that it had not retired before. */
export const retireJobs = async (db, orgId) =>
  (
    await db.rows(sql`
    update jobs set status = 'closed', description = '', city = ''
    where org_id = ${orgId} and description <> '' returning id`)
  ).map(({ id }) => id);

export const deleteJobsWithoutApplicants = (db, orgId) =>
  db.run(sql`
    delete from jobs j
    where j.org_id = ${orgId} and not exists (select from applications where job_id = j.id)`);

export const eraseNotes = (db, jobIds) =>
  db.rows(sql`
    update applications set note = '' where job_id = any(${jobIds}) returning id, applicant_id, status`);

export const recordsOf = (userId) => [
  {
    name: 'jobs',
    select: sql`
      select id, title, description, language, levels, country, city, remote, open_to_new_teachers,
        pay_min, pay_max, pay_currency, pay_period, deadline, time_zone, status, hidden, created_at, edited_at
      from jobs where org_id = ${userId}`,
  },
  {
    name: 'applications',
    select: sql`
      select a.id, a.job_id, ${jobTitleFor({ id: userId })} as job_title, a.cover_note, a.resume_key,
        a.status, a.created_at
      from ${WITH_JOBS} where a.applicant_id = ${userId}`,
  },
  {
    name: 'applicant-notes',
    select: sql`select a.id, a.job_id, a.note from ${WITH_JOBS} where j.org_id = ${userId} and a.note <> ''`,
  },
  {
    name: 'job-alerts',
    select: sql`select id, filters, created_at from job_alerts where user_id = ${userId}`,
  },
];
