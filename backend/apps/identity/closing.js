import { lockUserAgainstWrites, updateUser } from './queries.js';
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
export function createClosing({ db }, { accounts, sessions, codes }) {
  return (member, typed, alongside) =>
    accounts.withPassword(member, { ...typed, lock: lockUserAgainstWrites }, async () => {
      await updateUser(db, member.id, CLOSED);
      await sessions.endAll(member.id);
      await codes.cancelAll(member.id);
      await alongside();
    });
}
