import * as queries from './memberQueries.js';

const UNDECIDED = ['submitted', 'viewed', 'shortlisted'];

export function memberData({ db, search, notifications }) {
  // A job keeps its title, so that those who applied still know what they applied for.
  async function closeJobsOf(orgId) {
    const jobIds = await queries.retireJobs(db, orgId);
    for (const id of jobIds) await search.forget('job', id);
    for (const { id, applicantId, status } of await queries.eraseNotes(db, jobIds))
      if (UNDECIDED.includes(status))
        await notifications.notify([applicantId], { type: 'employerLeft', refId: id });
  }

  async function erase(userId) {
    await queries.deleteApplicationsAndAlerts(db, userId);
    await closeJobsOf(userId);
    await queries.deleteJobsWithoutApplicants(db, userId);
  }

  return { jobs: { erase, records: queries.recordsOf } };
}
