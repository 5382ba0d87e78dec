import { post } from '../api';
import { selectOnline } from './connection';
import { preferencesChanged } from './preferences';
import { selectUser } from './session';
import { watch } from './watch';

/** May show the system's permission prompt. The app works the same whatever the answer. */
export const registerForPush =
  () =>
  async (dispatch, getState, { pushChannel, client }) => {
    const device = await pushChannel.register().catch(() => null);
    dispatch(preferencesChanged({ allowsPush: Boolean(device) }));
    // A token that does not get through is sent again when the app next comes online.
    if (device && selectUser(getState()))
      await client.request(post('/devices', device)).catch(() => {});
  };

/** The server forgets a token with its sign-in, and tokens change, so a device that has one says so again. */
export const keepPushTokenKnown = (store) =>
  watch(
    store,
    (state) => selectOnline(state) && selectUser(state)?.id,
    (userId) =>
      userId && store.getState().preferences.allowsPush && store.dispatch(registerForPush()),
  );
