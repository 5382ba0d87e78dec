import { lockUserByEmail, updateUser } from './queries.js';
import { NOT_SUSPENDED } from './suspensions.js';

/** A refusal worded for the operator. */
export class RoleError extends Error {}

const changeRole = (db, email, decide) =>
  db.transaction(async (tx) => {
    const user = await lockUserByEmail(tx, email);
    if (!user) throw new RoleError(`No account has the address ${email}.`);
    await updateUser(tx, user.id, decide(user));
  });

export const grantModerator = (db, email, { unconfirmed }) =>
  changeRole(db, email, (user) => {
    if (!user.emailConfirmed && !unconfirmed) {
      throw new RoleError(
        `${email} is not confirmed, so anyone may have signed up with it. Add --unconfirmed to grant all the same.`,
      );
    }
    // A moderator cannot be suspended.
    return { role: 'moderator', ...NOT_SUSPENDED };
  });

export const revokeModerator = (db, email) => changeRole(db, email, () => ({ role: 'member' }));
