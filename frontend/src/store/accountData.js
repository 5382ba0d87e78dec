import { deviceStorage } from '../channels/deviceStorage';
import { drafts } from './drafts';
import { selectUser } from './session';
import { watch } from './watch';

const LAST_USER = 'lastUser';

/** State that is stored per account. It outlives an expired sign-in, but not signing out. */
export const accountSlices = { drafts };

const sliceNames = Object.keys(accountSlices);
const keyOf = (userId, name) => `account:${userId}:${name}`;

export const loadLastUser = () => deviceStorage.read(LAST_USER);

export async function loadAccountData(userId) {
  const read = async (name) => [name, await deviceStorage.read(keyOf(userId, name))];
  const { savedLists, ...kept } = Object.fromEntries(
    await Promise.all([...sliceNames, 'savedLists'].map(read)),
  );
  return { kept, savedLists };
}

export async function forgetAccount(userId, { keepUnsent }) {
  const keys = ['savedLists', ...(keepUnsent ? [] : sliceNames)].map((name) => keyOf(userId, name));
  // Another browser tab may have signed a different member in.
  if ((await loadLastUser())?.id === userId) keys.push(LAST_USER);
  await deviceStorage.remove(...keys);
}

export function keepAccountData(store) {
  function write(name, value) {
    const user = selectUser(store.getState());
    if (user) deviceStorage.write(keyOf(user.id, name), value);
  }

  const stops = [
    watch(store, selectUser, (user) => user && deviceStorage.write(LAST_USER, user)),
    ...[...sliceNames, 'savedLists'].map((name) =>
      watch(
        store,
        (state) => state[name],
        (value) => write(name, value),
      ),
    ),
  ];
  return () => stops.forEach((stop) => stop());
}
