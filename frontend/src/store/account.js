import { api, remove } from '../api';
import { forgetAccount, loadAccountData, loadLastUser } from './accountData';
import { adoptLocaleOf, dropUnsentLocale } from './accountLocale';
import { selectOnline } from './connection';
import { selectUser, signedIn, signedOut } from './session';
import { watch } from './watch';

const RETRY_SIGN_OUT_MS = 30_000;

const openAccount =
  (user) =>
  async (dispatch, getState, { linkWait }) => {
    const { kept, savedLists } = await loadAccountData(user.id);
    dispatch(api.util.resetApiState());
    linkWait.restart();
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
    dispatch(adoptLocaleOf(answer.user));
    await dispatch(openAccount(answer.user));
  };

export const expireSession = () => closeAccount({ keepUnsent: true });

/** Leaves the device at once, network or not. `finishSignOuts` then tells the server. */
export const signOut =
  () =>
  async (dispatch, getState, { client }) => {
    await client.abandonSession();
    dispatch(dropUnsentLocale());
    await dispatch(closeAccount({ keepUnsent: false }));
  };

export const deleteAccount =
  (request) =>
  async (dispatch, getState, { client }) => {
    const { id } = selectUser(getState());
    await client.request(remove('/me', request));
    await dispatch(signOut());
    // The socket may have ended first, which looks like an expired sign-in and keeps the drafts.
    await forgetAccount(id, { keepUnsent: false });
  };

export function finishSignOuts(store, { client }) {
  let retry;
  let isStopped = false;

  function finish() {
    clearTimeout(retry);
    client.endAbandonedSession().catch(() => {
      if (!isStopped) retry = setTimeout(finish, RETRY_SIGN_OUT_MS);
    });
  }

  const stop = watch(
    store,
    (state) => selectOnline(state) && (selectUser(state)?.id ?? 'nobody'),
    (onlineAs) => onlineAs && finish(),
  );
  return () => {
    isStopped = true;
    clearTimeout(retry);
    stop();
  };
}
