import { api } from '../api';
import { forgetAccount, loadAccountData, loadLastUser } from './accountData';
import { selectUser, signedIn, signedOut } from './session';

const openAccount = (user) => async (dispatch) => {
  const { kept, savedLists } = await loadAccountData(user.id);
  dispatch(api.util.resetApiState());
  dispatch(signedIn({ user, kept, savedLists }));
};

const closeAccount =
  (options) =>
  async (dispatch, getState, { client }) => {
    const user = selectUser(getState());
    if (!user) return;
    dispatch(signedOut());
    dispatch(api.util.resetApiState());
    await Promise.all([client.keepTokens(null), forgetAccount(user.id, options)]);
  };

/** Opens the last account from the device alone, so that the app starts with no network. */
export const restoreAccount = () => async (dispatch) => {
  const user = await loadLastUser();
  if (user) await dispatch(openAccount(user));
};

/** Takes the server's answer to a sign-in or a sign-up. */
export const enterAccount =
  (answer) =>
  async (dispatch, getState, { client }) => {
    await client.keepTokens(answer);
    await dispatch(openAccount(answer.user));
  };

export const expireSession = () => closeAccount({ keepUnsent: true });

export const signOut =
  () =>
  async (dispatch, getState, { client }) => {
    // Leaving the device must work with no network too.
    await client.endSession().catch(() => {});
    await dispatch(closeAccount({ keepUnsent: false }));
  };
