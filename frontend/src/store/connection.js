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

/** Resolves to whether the server answers. Like any request, it also updates `online`. */
export const probeServer =
  () =>
  (dispatch, getState, { client }) =>
    client.request({ url: '/health', anonymous: true }).then(Boolean, () => false);

/** Online means that our server answers: a phone with one bar of signal often claims a network. */
export function watchConnection(store, { chat }) {
  let timer;
  let running;
  const probe = () => store.dispatch(probeServer());

  // On a stalled link probes would pile up, and in the background they would drain the battery.
  function probeInTurn() {
    if (AppState.currentState !== 'background')
      running ??= probe().then(() => (running = undefined));
  }

  // By default NetInfo would ask a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return setupListeners(
    store.dispatch,
    (dispatch, { onOnline, onOffline, onFocus, onFocusLost }) => {
      const foreground = AppState.addEventListener('change', (state) =>
        dispatch(state === 'active' ? onFocus() : onFocusLost()),
      );
      const stops = [
        () => foreground.remove(),
        () => clearInterval(timer),
        NetInfo.addEventListener(({ isConnected }) => {
          if (isConnected === false) dispatch(serverAnswered(false));
          else if (!selectOnline(store.getState())) probe();
        }),
        // While the member only reads, the socket is the first to notice a loss.
        chat.on('connect_error', probeInTurn),
        watch(store, selectOnline, (online) => {
          clearInterval(timer);
          if (!online) timer = setInterval(probeInTurn, PROBE_EVERY_MS);
          dispatch(online ? onOnline() : onOffline());
        }),
      ];
      return () => stops.forEach((stop) => stop());
    },
  );
}
