import { Refusal } from '../../platform/refusal.js';
import { findUser, lockUserAgainstWrites, updateUser } from './queries.js';
import { NOT_SUSPENDED } from './suspensions.js';

const CLOSED = {
  ...NOT_SUSPENDED,
  status: 'deleted',
  role: 'member',
  email: null,
  emailConfirmed: false,
  passwordHash: null,
  locale: 'en',
  timeZone: 'UTC',
  termsAcceptedAt: null,
};

/** Gives `closeAccount`, which frees the address and ends every sign-in. `alongside` commits with it. */
export function createClosing({ db }, { sessions, codes, passwordCheck }) {
  return async function closeAccount(member, { password, ipAddress }, alongside) {
    const refusal = Refusal.about('password', 'wrong_password');
    const { email } = await findUser(db, member.id);
    const owner = await passwordCheck.ownerOf({ email, password }, ipAddress);
    if (!owner) throw refusal;

    await db.transaction(async (tx) => {
      const current = await lockUserAgainstWrites(tx, member.id);
      if (current.passwordHash !== owner.passwordHash) throw refusal;
      await updateUser(tx, member.id, CLOSED);
      await sessions.endAll(member.id);
      await codes.cancelAll(member.id);
      await alongside();
    });
  };
}
