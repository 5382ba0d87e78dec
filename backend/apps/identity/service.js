import { hash, verify } from '@node-rs/argon2';
import { Refusal } from '../../platform/refusal.js';
import { presentAccount } from './presenter.js';
import { findUser, findUserByEmail, insertUser, updateUser } from './queries.js';

// A whole school shares one address.
const SIGN_UPS = { code: 'too_many_signups', times: 300, seconds: 3600 };

export function createAccountService({ db, rateLimits, profiles }, sessions) {
  const present = async (user) => presentAccount(user, await profiles.findOwn(user.id));
  const readAccount = async (userId) => present(await findUser(db, userId));
  const changeAccount = async (userId, changes) => present(await updateUser(db, userId, changes));
  const withAccount = async (tokens) => ({ ...tokens, user: await readAccount(tokens.userId) });

  async function signUp({ password, ...account }, ipAddress) {
    await rateLimits.spend(SIGN_UPS, ipAddress);
    const passwordHash = await hash(password);
    return db.transaction(async (tx) => {
      const user = await insertUser(tx, { ...account, passwordHash, termsAcceptedAt: new Date() });
      if (!user) throw Refusal.about('email', 'email_taken');
      return withAccount(await sessions.open(user.id));
    });
  }

  async function signIn({ email, password, ...device }) {
    const user = await findUserByEmail(db, email);
    if (!user || !(await verify(user.passwordHash, password)))
      throw new Refusal('wrong_credentials');
    await updateUser(db, user.id, device);
    return withAccount(await sessions.open(user.id));
  }

  const refresh = async (refreshToken) => withAccount(await sessions.rotate(refreshToken));

  return { signUp, signIn, refresh, signOut: sessions.close, readAccount, changeAccount };
}
