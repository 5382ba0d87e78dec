import { isOrganisation } from '@chalkbridge/rules/permissions';
import { mapPage } from '../../platform/database/paging.js';
import { found, ownedBy } from '../../platform/refusal.js';
import { findPreferences, lockMember } from '../identity/index.js';
import { createApplicantService } from './applicantService.js';
import { writeApplicantSheet } from './applicantSheet.js';
import * as queries from './applicationQueries.js';
import { findOwnJob } from './jobQueries.js';
import { createReviewService } from './reviewService.js';

/** An application is for its applicant and the job's organisation. To anyone else it does not exist. */
export function createApplicationService(context, { presentApplication }) {
  const { db, settings } = context;
  const reader = queries.createApplicationReader(context);
  const applicant = createApplicantService(context);
  const review = createReviewService(context);

  const read = async (member, id) =>
    presentApplication(found(await reader.one(member, id)), member);

  const list = async (member, query) =>
    mapPage(await reader.page(member, query), (row) => presentApplication(row, member));

  const listMine = (member, query) =>
    list(member, { ...query, [isOrganisation(member) ? 'orgId' : 'applicantId']: member.id });

  async function listForJob(member, jobId, query) {
    const page = await list(member, { ...query, jobId, orgId: member.id });
    if (page.items.length === 0) found(await findOwnJob(db, member, jobId));
    return page;
  }

  async function exportForJob(member, jobId) {
    const { title } = found(await findOwnJob(db, member, jobId));
    const rows = await reader.all(member, { jobId });
    const cards = rows.map((row) => presentApplication(row, member));
    const preferences = await findPreferences(db, member);
    return {
      title,
      csv: writeApplicantSheet(cards, { ...preferences, publicUrl: settings.publicUrl }),
    };
  }

  const lastResume = async (member) =>
    (await queries.findLastResume(db, member.id)) ?? { resume: null };

  const apply = (member, jobId, input) =>
    db.transaction(async () => read(member, await applicant.apply(member, jobId, input)));

  const change = (member, id, changes) =>
    db.transaction(async (tx) => {
      if (changes.resumeKey) found(await lockMember(tx, member));
      const application = found(await queries.lockApplication(tx, member, id));
      if (application.orgId === member.id) await review.change(application, changes);
      else await applicant.change(member, application, changes);
      return read(member, id);
    });

  const markViewed = (member, id) =>
    db.transaction(async (tx) => {
      const application = ownedBy(member, await queries.lockApplication(tx, member, id), 'orgId');
      await review.markViewed(application);
      return read(member, id);
    });

  const changeSeveral = (member, jobId, input) =>
    db.transaction(async (tx) => {
      found(await findOwnJob(tx, member, jobId));
      return { changedIds: await review.move({ ...input, jobId }) };
    });

  return {
    read,
    listMine,
    listForJob,
    exportForJob,
    lastResume,
    apply,
    change,
    markViewed,
    changeSeveral,
  };
}
