import { isModerator } from '@chalkbridge/rules/permissions';
import { found, Refusal } from '../../platform/refusal.js';
import { isSuspended } from './presenter.js';
import { lockUser, updateUser } from './queries.js';

export const NOT_SUSPENDED = { status: 'active', suspensionReason: null, suspendedUntil: null };

/** `impose` and `lift` need the caller's transaction. An open app hears of each change at once. */
export function createSuspensions({ db, realtime, scheduler }) {
  async function change(userId, standing) {
    await updateUser(db, userId, standing);
    realtime.tell([userId], 'account:changed', {});
  }

  async function impose(userId, { reason, until }) {
    const user = await lockUser(db, userId);
    if (!user) throw new Refusal('author_gone');
    if (isModerator(user)) throw new Refusal('moderator_not_suspendable');
    await change(userId, {
      status: 'suspended',
      suspensionReason: reason || null,
      suspendedUntil: until ?? null,
    });
    if (until)
      await scheduler.enqueue(
        'endSuspension',
        { userId },
        { runAt: until, key: `suspension:${userId}` },
      );
  }

  /** Says whether there was one to lift. */
  async function lift(userId) {
    const wasSuspended = isSuspended(found(await lockUser(db, userId)));
    if (wasSuspended) await change(userId, NOT_SUSPENDED);
    return wasSuspended;
  }

  /** The member may write from the moment that it ends. This tidies up and tells their app. */
  const endIfOver = ({ userId }) =>
    db.transaction(async (tx) => {
      const user = await lockUser(tx, userId);
      if (user?.status === 'suspended' && !isSuspended(user)) await change(userId, NOT_SUSPENDED);
    });

  return { impose, lift, endIfOver };
}
