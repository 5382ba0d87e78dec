import { isDeepStrictEqual } from 'node:util';
import { payProblem } from '@chalkbridge/rules/pay';
import { isOrganisation } from '@chalkbridge/rules/permissions';
import { mapPage } from '../../platform/database/paging.js';
import { endOfDay } from '../../platform/days.js';
import { found, ownedBy, Refusal } from '../../platform/refusal.js';
import { findPreferences } from '../identity/index.js';
import { applicationIdsOf } from './applicationQueries.js';
import { hasPassed, statusOf } from './deadline.js';
import * as queries from './jobQueries.js';

function closingTime({ deadline, timeZone }) {
  const closesAt = endOfDay(deadline, timeZone);
  if (hasPassed(closesAt)) throw Refusal.about('deadline', 'deadline_passed');
  return closesAt;
}

const wordsOf = ({ title, description, city }) => ({ title, description, tags: [city] });

function facetsOf({ language, levels, country, remote, openToNewTeachers, orgId, status }) {
  return { language, level: levels, country, remote, openToNewTeachers, orgId, status };
}

export function createJobService({ db, search, scheduler, notifications, chat }, { presentJob }) {
  const index = (job) => search.index('job', job.id, { ...wordsOf(job), facets: facetsOf(job) });
  const indexFacets = (job) => search.setFacets('job', job.id, facetsOf(job));

  const planClosing = ({ id, closesAt }) =>
    scheduler.enqueue('closeJob', { jobId: id }, { runAt: closesAt, key: `closeJob:${id}` });

  // Each alerts a crowd, and several at once would hold every task worker.
  const planAlerts = ({ id }) => scheduler.enqueue('announceJob', { jobId: id }, { inTurn: true });

  const retitleConversations = async ({ id, title, hidden }) =>
    chat.retitleForApplications(await applicationIdsOf(db, id), hidden ? null : title);

  async function list(member, query) {
    const page = query.q
      ? search.page(query, queries.searchSource(member, query))
      : queries.pageJobs(db, member, query);
    return mapPage(await page, presentJob);
  }

  const read = async (member, id) => presentJob(found(await queries.findJob(db, member, id)));

  function post(member, input) {
    if (!isOrganisation(member)) throw new Refusal('organisations_only');
    return db.transaction(async (tx) => {
      const timeZone = input.timeZone ?? (await findPreferences(tx, member)).timeZone;
      const closesAt = closingTime({ ...input, timeZone });
      const job = await queries.insertJob(tx, member, { ...input, timeZone, closesAt });
      await index(job);
      await planClosing(job);
      await planAlerts(job);
      return presentJob(job);
    });
  }

  const change = (member, id, changesTo) =>
    db.transaction(async (tx) => {
      const before = ownedBy(member, await queries.lockVisibleJob(tx, member, id), 'orgId');
      const job = await queries.updateJob(tx, member, id, changesTo(before));
      await (isDeepStrictEqual(wordsOf(job), wordsOf(before)) ? indexFacets(job) : index(job));
      if (job.closesAt !== before.closesAt) await planClosing(job);
      if (job.title !== before.title) await retitleConversations(job);
      if (!job.announced) await planAlerts(job);
      return presentJob(job);
    });

  const edit = (member, id, changes) =>
    change(member, id, (job) => {
      const edited = { ...job, ...changes };
      const problem = payProblem(edited);
      if (problem) throw Refusal.about(...problem);
      const hasMoved = edited.deadline !== job.deadline || edited.timeZone !== job.timeZone;
      return {
        ...changes,
        closesAt: hasMoved ? closingTime(edited) : job.closesAt,
        // A later deadline alone does not reopen a job whose closing task is still to run.
        status: statusOf(job),
        editedAt: new Date(),
      };
    });

  const close = (member, id) => change(member, id, () => ({ status: 'closed' }));

  const reopen = (member, id, changes) =>
    change(member, id, (job) => ({
      ...changes,
      closesAt: closingTime({ ...job, ...changes }),
      status: 'open',
      announced: false,
    }));

  const closeAtDeadline = ({ jobId }) =>
    db.transaction(async (tx) => {
      const job = await queries.closeIfDue(tx, jobId);
      if (!job) return;
      await indexFacets(job);
      await notifications.notify([job.orgId], { type: 'jobClosed', refId: jobId });
    });

  const setHidden = async (id, hidden) =>
    retitleConversations(await queries.setJobHidden(db, id, hidden));

  return { list, read, post, edit, close, reopen, closeAtDeadline, setHidden };
}
