import { APPLICATION_STATUSES } from '@chalkbridge/rules/applications';
import { canApplyForJobs } from '@chalkbridge/rules/permissions';
import { found, Refusal } from '../../platform/refusal.js';
import { lockMember } from '../identity/index.js';
import * as queries from './applicationQueries.js';
import { statusOf } from './deadline.js';
import { holdJob } from './jobQueries.js';

/** The applicant's side. Each runs in a transaction that locks the member, who shares resumes among applications. */
export function createApplicantService({ db, files, chat, notifications }) {
  async function apply(member, jobId, input) {
    if (!canApplyForJobs(member)) throw new Refusal('cannot_apply');
    const [applicant, job, hasApplied, isResumeInUse] = await Promise.all([
      lockMember(db, member),
      holdJob(db, member, jobId),
      queries.hasApplied(db, member.id, jobId),
      queries.isResumeInUse(db, member.id, input.resumeKey),
    ]);
    found(applicant && job);
    if (hasApplied) throw new Refusal('already_applied');
    if (statusOf(job) === 'closed') throw new Refusal('job_closed');
    if (job.unavailable) throw new Refusal('job_unavailable');

    if (!isResumeInUse) await files.take(member, input.resumeKey, 'resume');
    const { id } = await queries.insertApplication(db, { ...input, jobId, applicantId: member.id });
    const memberIds = [member.id, job.orgId];
    await Promise.all([
      chat.openForApplication({ applicationId: id, memberIds, title: job.title }),
      notifications.notify([job.orgId], { type: 'application', refId: id, actorId: member.id }),
    ]);
    return id;
  }

  async function replaceResume(member, { id, status, resumeKey: oldKey }, resumeKey) {
    if (resumeKey === oldKey) return;
    if (status === 'withdrawn') throw new Refusal('application_withdrawn');
    if (status !== 'submitted') throw new Refusal('resume_viewed');
    if (!(await queries.isResumeInUse(db, member.id, resumeKey)))
      await files.take(member, resumeKey, 'resume');
    await queries.updateApplication(db, id, { resumeKey, resumeSentAt: new Date() });
    if (!(await queries.isResumeInUse(db, member.id, oldKey))) await files.remove(oldKey);
  }

  async function withdraw(member, { id, jobId, orgId }) {
    const move = { jobId, ids: [id], from: APPLICATION_STATUSES, status: 'withdrawn' };
    const [moved] = await queries.moveApplications(db, move);
    if (!moved) return;
    await chat.lockForApplication(id);
    await notifications.settle({ type: ['application', 'applicationStatus'], refId: id });
    await notifications.notify([orgId], {
      type: 'applicationWithdrawn',
      refId: id,
      actorId: member.id,
    });
  }

  async function change(member, application, { status, resumeKey, note }) {
    if (note !== undefined || (status && status !== 'withdrawn')) throw new Refusal('forbidden');
    if (resumeKey) await replaceResume(member, application, resumeKey);
    if (status) await withdraw(member, application);
  }

  return { apply, change };
}
