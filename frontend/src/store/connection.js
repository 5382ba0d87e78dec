import NetInfo from '@react-native-community/netinfo';
import { createSlice } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';
import { watch } from './watch';

const PROBE_EVERY_MS = 3000;

const slice = createSlice({
  name: 'connection',
  initialState: { online: true },
  reducers: {
    serverAnswered(state, { payload }) {
      state.online = payload;
    },
  },
});

export const connection = slice.reducer;
export const { serverAnswered } = slice.actions;
export const selectOnline = (state) => state.connection.online;

/** Online means that our server answers: a phone with one bar of signal often claims a network. */
export function watchConnection(store, { client }) {
  let probing;
  const probe = () => client.request({ url: '/health', anonymous: true }).catch(() => {});

  // By default NetInfo would ask a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return setupListeners(
    store.dispatch,
    (dispatch, { onOnline, onOffline, onFocus, onFocusLost }) => {
      const foreground = AppState.addEventListener('change', (state) =>
        dispatch(state === 'active' ? onFocus() : onFocusLost()),
      );
      const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected === false) dispatch(serverAnswered(false));
        else if (!selectOnline(store.getState())) probe();
      });
      const stopWatching = watch(store, selectOnline, (online) => {
        clearInterval(probing);
        if (!online) probing = setInterval(probe, PROBE_EVERY_MS);
        dispatch(online ? onOnline() : onOffline());
      });
      return () => {
        foreground.remove();
        stopNetInfo();
        stopWatching();
        clearInterval(probing);
      };
    },
  );
}
