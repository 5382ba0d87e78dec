import { hash } from '@node-rs/argon2';
import { CODE_MAILS, NETWORK_FAILURES, NETWORK_RESETS } from './limits.js';
import { updateUser } from './queries.js';

export function createPasswordService(context, { accounts, sessions, codes, passwordCheck }) {
  const { db, mail, rateLimits, signer } = context;

  async function replacePassword(userId, changes, keptSessionId) {
    await updateUser(db, userId, changes);
    await sessions.endAll(userId, keptSessionId);
    await codes.cancelAll(userId);
    await mail.queue('passwordChanged', userId, { at: new Date() });
  }

  async function askForReset(email, ipAddress) {
    await rateLimits.spend(NETWORK_RESETS, ipAddress);
    // Counted by address, so that one with no account meets the same limit.
    await rateLimits.spend(CODE_MAILS, signer.sign('resets', email));
    await codes.send('resetPassword', email);
  }

  async function reset({ password, ...proof }, ipAddress) {
    await rateLimits.spend(NETWORK_FAILURES, ipAddress);
    // A refusal waits for the hash too, which hides how long it took to count a try on a real code.
    const hashing = hash(password);
    const signIn = await codes
      .redeem('resetPassword', proof, async (userId) => {
        await replacePassword(userId, { passwordHash: await hashing, emailConfirmed: true });
        return accounts.enter(userId);
      })
      .finally(() => hashing);
    await rateLimits.refund(NETWORK_FAILURES, ipAddress);
    await passwordCheck.forgive(proof.email, ipAddress);
    return signIn;
  }

  async function change(member, { currentPassword, newPassword }, ipAddress) {
    const passwordHash = await hash(newPassword);
    const typed = { password: currentPassword, field: 'currentPassword', ipAddress };
    await accounts.withPassword(member, typed, () =>
      replacePassword(member.id, { passwordHash }, member.sessionId),
    );
  }

  return { askForReset, reset, change };
}
