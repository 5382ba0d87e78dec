import { isOrganisation } from '@chalkbridge/rules/permissions';
import { mapPage } from '../../platform/database/paging.js';
import { found, Refusal } from '../../platform/refusal.js';
import * as queries from './memberQueries.js';

export function createMemberService({ db, identity }, presenter, log) {
  async function suspend(moderator, entry) {
    await identity.suspensions.impose(entry.memberId, entry);
    await log.recordAndTell(moderator, 'suspend', entry);
  }

  const lift = (moderator, memberId) =>
    db.transaction(async () => {
      if (await identity.suspensions.lift(memberId))
        await log.recordAndTell(moderator, 'lift', { memberId });
    });

  const setVerified = (moderator, memberId, verified) =>
    db.transaction(async (tx) => {
      const profile = found(await queries.lockProfile(tx, memberId));
      if (!isOrganisation(profile)) throw new Refusal('only_organisations_verified');
      if (profile.verified === verified) return;
      await queries.setVerified(tx, memberId, verified);
      const entry = { memberId, targetType: 'profile', targetId: memberId };
      await log.recordAndTell(moderator, verified ? 'verify' : 'unverify', entry);
    });

  const listSuspended = async (query) =>
    mapPage(await queries.pageSuspended(db, query), presenter.presentEntry);

  return { suspend, lift, setVerified, listSuspended };
}
