import { canWriteNews } from '@chalkbridge/rules/news';
import { isModerator } from '@chalkbridge/rules/permissions';
import { mapPage } from '../../platform/database/paging.js';
import { found, Refusal } from '../../platform/refusal.js';
import * as queries from './queries.js';

export function createReviewService({ db }, { presentItem }, announcer) {
  async function list(member, query) {
    if (!canWriteNews(member)) throw new Refusal('forbidden');
    const page = isModerator(member) ? queries.pageAwaitingReview : queries.pageOwnEvents;
    return mapPage(await page(db, member, query), presentItem);
  }

  const decide = (member, itemId, revisionRead, decision) =>
    db.transaction(async (tx) => {
      const { status, revision } = found(await queries.lockItem(tx, member, itemId));
      if (status !== 'submitted') throw new Refusal('submission_settled');
      if (revision !== (revisionRead ?? revision)) throw new Refusal('submission_changed');
      const item = await queries.updateItem(tx, member, itemId, decision);
      await announcer.reviewed(item);
      return presentItem(item);
    });

  return {
    list,
    publish: (member, itemId, { revision }) =>
      decide(member, itemId, revision, { status: 'published', publishedAt: new Date() }),
    decline: (member, itemId, { revision, reason }) =>
      decide(member, itemId, revision, { status: 'declined', declineReason: reason }),
  };
}
