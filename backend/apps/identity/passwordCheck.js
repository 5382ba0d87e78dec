import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { ACCOUNT_FAILURES, NETWORK_FAILURES } from './limits.js';
import { findUserByEmail } from './queries.js';

/** Every typed password is checked here, within the limits on failures. */
export function createPasswordCheck({ db, rateLimits, signer }) {
  // An unknown address is checked against this, and so takes as long as a known one.
  const decoyHash = hash(randomUUID());
  const turns = new Map();

  const keyOf = (email, ipAddress) => signer.sign('attempts', email, ipAddress);

  function inTurn(key, work) {
    const turn = (turns.get(key) ?? Promise.resolve()).then(work, work);
    turns.set(key, turn);
    return turn.finally(() => turns.get(key) === turn && turns.delete(key));
  }

  /**
   * Gives the user whose password this is, or nothing. An attempt counts as failed until it has
   * succeeded, so guesses sent together cannot outrun the count. They take turns, so that right
   * passwords sent together do not fill it.
   */
  async function ownerOf({ email, password }, ipAddress) {
    const key = keyOf(email, ipAddress);
    await rateLimits.spend(NETWORK_FAILURES, ipAddress);
    return inTurn(key, async () => {
      await rateLimits.spend(ACCOUNT_FAILURES, key);
      const user = await findUserByEmail(db, email);
      if (!(await verify(user?.passwordHash ?? (await decoyHash), password))) return undefined;
      await Promise.all([
        rateLimits.refund(ACCOUNT_FAILURES, key),
        rateLimits.refund(NETWORK_FAILURES, ipAddress),
      ]);
      return user;
    });
  }

  return {
    ownerOf,
    forgive: (email, ipAddress) => rateLimits.clear(ACCOUNT_FAILURES, keyOf(email, ipAddress)),
  };
}
