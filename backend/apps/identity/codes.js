import { randomInt } from 'node:crypto';
import { CODE_DIGITS, CODE_MINUTES } from '@chalkbridge/rules/identity';
import { Refusal } from '../../platform/refusal.js';
import * as queries from './codeQueries.js';
import { lockUserByEmail } from './queries.js';

const PURPOSES = ['confirmAddress', 'changeAddress', 'resetPassword'];
const MAX_TRIES = 10;
// After a longer outage of the mail server nobody is still waiting for the code.
const WORTH_SENDING_MS = 3_600_000;

const expiry = () => new Date(Date.now() + CODE_MINUTES * 60_000);

/** Mailed one-time codes. A purpose is also the kind of letter that carries its code. */
export function createCodes({ db, mail, signer }) {
  /** Runs the same statements whether or not `email` has an account, so its timing tells nothing. */
  const send = (purpose, email, sentTo = email) =>
    db.transaction(async (tx) => {
      const wanted = { email, purpose, sentTo, expiresAt: expiry() };
      const request = await queries.insertCodeRequest(tx, wanted);
      await mail.queue(purpose, request?.userId, { codeId: request?.id, askedAt: Date.now() });
    });

  /** Makes the code as its letter leaves. The hash is keyed, since eight digits are soon guessed. */
  async function mint({ codeId, askedAt }) {
    if (Date.now() - askedAt > WORTH_SENDING_MS) return undefined;
    const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
    const hash = signer.sign('code', codeId, code);
    const stored = await queries.storeCode(db, codeId, { hash, expiresAt: expiry() });
    return stored && { code, to: stored.sentTo };
  }

  /** Uses a code up, and gives the result of `act(userId, sentTo)` from the same transaction. */
  async function redeem(purpose, { email, code }, act) {
    const outcome = await db.transaction(async (tx) => {
      const userId = (await lockUserByEmail(tx, email))?.id;
      const live = await queries.countTryOnLiveCodes(tx, { userId, purpose, maxTries: MAX_TRIES });
      const match = live.find(({ id, hash }) => signer.verify(hash, 'code', id, code));
      if (!match) return undefined;
      await queries.deleteCodes(tx, userId, [purpose]);
      return { result: await act(userId, match.sentTo) };
    });
    // Refused only after the commit, or the try would be rolled back uncounted.
    if (!outcome) throw Refusal.about('code', 'wrong_code');
    return outcome.result;
  }

  return {
    send,
    mint,
    redeem,
    cancelAll: (userId) => queries.deleteCodes(db, userId, PURPOSES),
    sweep: () => queries.deleteCodesExpiredBefore(db, new Date(Date.now() - WORTH_SENDING_MS)),
  };
}
