import { UNIQUE_VIOLATION } from '../../platform/database/errors.js';
import { Refusal } from '../../platform/refusal.js';
import { CODE_MAILS } from './limits.js';
import { findUser } from './queries.js';

export function createAddressService({ db, mail, rateLimits }, { accounts, codes }) {
  async function redeem(purpose, member, code, act) {
    const { email } = await findUser(db, member.id);
    return codes.redeem(purpose, { email, code }, act);
  }

  async function askToConfirm(member) {
    const { email, emailConfirmed } = await findUser(db, member.id);
    if (emailConfirmed) return;
    await rateLimits.spend(CODE_MAILS, member.id);
    await codes.send('confirmAddress', email);
  }

  const confirm = (member, code) =>
    redeem('confirmAddress', member, code, (userId) =>
      accounts.changeAccount(userId, { emailConfirmed: true }),
    );

  const askToChange = (member, { email, password }, ipAddress) =>
    accounts.withPassword(member, { password, ipAddress }, async (user) => {
      if (email === user.email) throw Refusal.about('email', 'same_email');
      await rateLimits.spend(CODE_MAILS, member.id);
      await codes.send('changeAddress', user.email, email);
      await mail.queue('addressChangeAsked', member.id, { at: new Date() });
    });

  // Only someone who reads the new address's mail learns that it already has an account.
  const change = (member, code) =>
    redeem('changeAddress', member, code, async (userId, email) => {
      await codes.cancelAll(userId);
      return accounts.changeAccount(userId, { email, emailConfirmed: true });
    }).catch((error) => {
      throw error.code === UNIQUE_VIOLATION ? new Refusal('email_taken') : error;
    });

  return { askToConfirm, confirm, askToChange, change };
}
