import { REVIEW_STATUSES } from '@chalkbridge/rules/applications';
import { Refusal } from '../../platform/refusal.js';
import * as queries from './applicationQueries.js';

const STANDING = ['submitted', ...REVIEW_STATUSES];

/** The organisation's side. Each runs in a transaction that has checked whose job it is. */
export function createReviewService({ db, notifications }) {
  async function move({ orgId, from = STANDING, ...wanted }) {
    const moved = await queries.moveApplications(db, { ...wanted, from });
    await notifications.notifyEach(
      'applicationStatus',
      moved.map(({ id, applicantId }) => ({
        userId: applicantId,
        refId: id,
        detail: wanted.status,
      })),
    );
    const ids = moved.map(({ id }) => id);
    if (ids.length > 0)
      await notifications.settle({ type: 'application', refId: ids, userIds: [orgId] });
    return ids;
  }

  async function change({ id, jobId, orgId, status: before }, { status, note, resumeKey }) {
    if (resumeKey || status === 'withdrawn') throw new Refusal('forbidden');
    if (status && before === 'withdrawn') throw new Refusal('application_withdrawn');
    if (note !== undefined) await queries.updateApplication(db, id, { note });
    if (status) await move({ jobId, orgId, ids: [id], status });
  }

  const markViewed = ({ id, jobId, orgId }) =>
    move({ jobId, orgId, ids: [id], from: ['submitted'], status: 'viewed' });

  return { move, change, markViewed };
}
