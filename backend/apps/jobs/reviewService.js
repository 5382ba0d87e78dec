import { REVIEW_STATUSES } from '@chalkbridge/rules/applications';
import { Refusal } from '../../platform/refusal.js';
import * as queries from './applicationQueries.js';

const STANDING = ['submitted', ...REVIEW_STATUSES];

/** The organisation's side. Each runs in a transaction that has checked whose job it is. */
export function createReviewService({ db, notifications }) {
  async function move({ from = STANDING, ...wanted }) {
    const moved = await queries.moveApplications(db, { ...wanted, from });
    const ids = moved.map(({ id }) => id);
    if (ids.length === 0) return ids;
    // Earlier news of these is out of date, and must not be mailed.
    await notifications.settle({ type: ['application', 'applicationStatus'], refId: ids });
    await notifications.notifyEach(
      'applicationStatus',
      moved.map(({ id, applicantId }) => ({
        userId: applicantId,
        refId: id,
        detail: wanted.status,
      })),
    );
    return ids;
  }

  async function change({ id, jobId, status: before }, { status, note, resumeKey }) {
    if (resumeKey || status === 'withdrawn') throw new Refusal('forbidden');
    if (status && before === 'withdrawn') throw new Refusal('application_withdrawn');
    if (note !== undefined) await queries.updateApplication(db, id, { note });
    if (status) await move({ jobId, ids: [id], status });
  }

  const markViewed = ({ id, jobId }) =>
    move({ jobId, ids: [id], from: ['submitted'], status: 'viewed' });

  return { move, change, markViewed };
}
