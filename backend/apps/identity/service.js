import { hash } from '@node-rs/argon2';
import { found, Refusal } from '../../platform/refusal.js';
import { SIGN_UPS } from './limits.js';
import { presentAccount } from './presenter.js';
import { findUser, insertUser, lockUserByEmail, updateUser, wasMadeWithKey } from './queries.js';

export function createAccountService(context, { sessions, codes, passwordCheck }) {
  const { db, rateLimits, profiles, settings } = context;
  const present = async (user) => presentAccount(user, await profiles.findOwn(user.id), settings);
  const readAccount = async (userId) => present(await findUser(db, userId));
  const changeAccount = async (userId, changes) =>
    present(found(await updateUser(db, userId, changes)));
  const withAccount = async (tokens) => ({ ...tokens, user: await readAccount(tokens.userId) });
  const enter = async (userId) => withAccount(await sessions.open(userId));

  async function signUp(input, ipAddress, idempotencyKey) {
    const { password, ...account } = input;
    await rateLimits.spend(SIGN_UPS, ipAddress);
    const columns = { ...account, passwordHash: await hash(password), termsAcceptedAt: new Date() };
    const entered = await db.transaction(async (tx) => {
      const user = await insertUser(tx, columns, idempotencyKey);
      if (!user) return undefined;
      await codes.send('confirmAddress', account.email);
      return enter(user.id);
    });
    if (entered) return entered;
    // Tokens are never stored, so the repeat of a sign-up whose answer was lost gets new ones.
    if (idempotencyKey && (await wasMadeWithKey(db, account.email, idempotencyKey)))
      return signIn(input, ipAddress);
    throw Refusal.about('email', 'email_taken');
  }

  async function asOwnerOf(login, { ipAddress, refusal, lock = lockUserByEmail }, act) {
    const user = await passwordCheck.ownerOf(login, ipAddress);
    if (!user) throw refusal;
    return db.transaction(async (tx) => {
      // The password may have been replaced while it was being checked.
      const current = await lock(tx, login.email);
      if (current?.passwordHash !== user.passwordHash) throw refusal;
      return act(current);
    });
  }

  function signIn({ email, password, ...device }, ipAddress) {
    const refusal = new Refusal('wrong_credentials');
    return asOwnerOf({ email, password }, { ipAddress, refusal }, async (user) => {
      await updateUser(db, user.id, device);
      return enter(user.id);
    });
  }

  /** Runs `act(user)` in a transaction if a signed-in member typed their password into `field`. */
  async function withPassword(member, { password, field = 'password', ...check }, act) {
    const { email } = await findUser(db, member.id);
    const refusal = Refusal.about(field, 'wrong_password');
    return asOwnerOf({ email, password }, { ...check, refusal }, act);
  }

  return {
    signUp,
    signIn,
    enter,
    withPassword,
    refresh: async (refreshToken) => withAccount(await sessions.rotate(refreshToken)),
    signOut: sessions.signOut,
    readAccount,
    changeAccount,
  };
}
