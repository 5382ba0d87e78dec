import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { api } from '../api';
import { createClient } from '../api/client';
import { repeatJoinedFetches } from '../api/joinedFetches';
import { createLinkWait, deliverLiveEvents } from '../api/live';
import { createChatChannel } from '../channels/chat';
import { expireSession, finishSignOuts, restoreAccount } from './account';
import { accountSlices, keepAccountData } from './accountData';
import { sendChosenLocale } from './accountLocale';
import { keepMessenger } from './chat/keepMessenger';
import { chat } from './chat/slice';
import { connection, serverAnswered, watchConnection } from './connection';
import { keepChatOpen } from './live';
import { keepPreferences, loadPreferences, preferences } from './preferences';
import { keepPushTokenKnown } from './push';
import { keepSavedLists, savedLists } from './savedLists';
import { accountChanged, selectUser, session, signedIn, signedOut } from './session';

const combined = combineReducers({
  api: api.reducer,
  chat,
  connection,
  preferences,
  savedLists,
  session,
  ...accountSlices,
});

/** Only the device's own state outlives a change of account. */
function reducer(state, action) {
  if (!signedIn.match(action) && !signedOut.match(action)) return combined(state, action);
  return combined(
    {
      api: state.api,
      connection: state.connection,
      preferences: state.preferences,
      ...action.payload?.kept,
    },
    action,
  );
}

// Each is called with the store and the services, and gives a function that stops it.
const WATCHERS = [
  keepPreferences,
  keepAccountData,
  finishSignOuts,
  sendChosenLocale,
  keepSavedLists,
  watchConnection,
  deliverLiveEvents,
  keepMessenger,
  keepChatOpen,
  keepPushTokenKnown,
];

export async function openStore({ serverUrl, pushChannel }) {
  const client = createClient({
    serverUrl,
    onReachable: (reachable) => store.dispatch(serverAnswered(reachable)),
    onRenewed: (user) =>
      user.id === selectUser(store.getState())?.id && store.dispatch(accountChanged(user)),
    onExpired: () => store.dispatch(expireSession()),
  });
  const link = createChatChannel({ serverUrl, ...client });
  const services = {
    serverUrl,
    pushChannel,
    client,
    chat: link,
    linkWait: createLinkWait(link),
  };

  const store = configureStore({
    reducer,
    preloadedState: { preferences: await loadPreferences() },
    // These two checks walk every cached list at each action, which stalls a development build.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(repeatJoinedFetches(api), api.middleware),
  });
  await store.dispatch(restoreAccount());

  const stops = WATCHERS.map((start) => start(store, services));
  return { ...store, services, close: () => stops.forEach((stop) => stop()) };
}
