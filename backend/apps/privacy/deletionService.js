import { setTimeout as sleep } from 'node:timers/promises';
import { forgetAnswersTo } from '../../platform/http/idempotency.js';
import { lockErasure } from './queries.js';

// Well within the 15 seconds that the app waits for an answer.
const LONGEST_WAIT_MS = 8000;
const TAKE_OVER_AFTER_MS = 30_000;

export function createDeletionService({ db, log, identity, scheduler, rateLimits, declared }) {
  async function eraseFromPlatform(userId) {
    await forgetAnswersTo(db, userId);
    await rateLimits.forget(userId);
    // This includes the task that would take over, so it comes last.
    await scheduler.cancelAllFor(userId);
  }

  async function erase({ userId, erasePosts }) {
    const steps = Object.values(declared('memberData')).flatMap((domain) => domain.erase ?? []);
    for (const step of [...steps.toReversed(), eraseFromPlatform]) {
      await db.transaction(async (tx) => {
        await lockErasure(tx, userId);
        await step(userId, { erasePosts });
      });
    }
  }

  /** The account closes in one commit, with a task that finishes the erasing if this request cannot. */
  async function deleteAccount(member, { password, erasePosts }, ipAddress) {
    const order = { userId: member.id, erasePosts };
    await identity.closeAccount(member, { password, ipAddress }, () =>
      scheduler.enqueue('eraseMember', order, { runAt: new Date(Date.now() + TAKE_OVER_AFTER_MS) }),
    );
    await Promise.race([
      erase(order).catch((err) => log.error({ err }, 'erasing a member is left to its task')),
      sleep(LONGEST_WAIT_MS, undefined, { ref: false }),
    ]);
  }

  return { deleteAccount, erase };
}
