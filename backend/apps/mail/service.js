import { presentLetter } from './presenter.js';
import { findRecipient } from './queries.js';

const isRefusedForGood = (error) => error.command === 'RCPT TO' && error.responseCode >= 500;

/**
 * Domains declare `letters`. Each kind has:
 * - `load(ids, recipient)`: the facts as they are at sending, or nothing if the letter is no longer
 *   due. The facts may hold `headers`, and `to` in place of the member's address.
 * - `en` and `vi`: `(facts, { localTime, appLink }) => ({ subject, paragraphs })`
 * - `evenIfUnconfirmed`, if it may go to an address that the member has not confirmed.
 */
export function createMailService({ db, log, mailer, scheduler, settings, declared }) {
  /** Only ids wait in the queue, so a deleted account leaves nothing there. `timing` is the scheduler's. */
  const queue = (kind, userId, ids = {}, timing) =>
    scheduler.enqueue('deliverMail', { kind, userId, ids }, timing);

  /** Each of `letters` is `{ userId, ids }`. */
  const queueEach = (kind, letters, timing) =>
    scheduler.enqueueEach(
      'deliverMail',
      letters.map((letter) => ({ kind, ...letter })),
      timing,
    );

  async function deliver({ kind, userId, ids }) {
    const letter = declared('letters')[kind];
    const recipient = await findRecipient(db, userId);
    if (!recipient || !(recipient.emailConfirmed || letter.evenIfUnconfirmed)) return;
    const facts = await letter.load(ids, recipient);
    if (!facts) return;

    const mail = presentLetter(letter, facts, recipient, settings);
    try {
      await mailer.send(mail);
    } catch (error) {
      // A mail server's own words quote the address, and a task's error is stored and logged.
      const outcome = `${kind} was not taken (${error.responseCode ?? error.code})`;
      if (!isRefusedForGood(error)) throw new Error(outcome);
      log.warn({ userId }, outcome);
    }
  }

  return { queue, queueEach, deliver };
}
