import { deviceStorage } from '../channels/deviceStorage';
import { eraseLocalFiles } from '../channels/fileTransfer';
import { accountKey } from './accountKey';
import { dismissals } from './dismissals';
import { drafts } from './drafts';
import { selectUser } from './session';
import { watch } from './watch';

const LAST_USER = 'lastUser';

/** State that is stored per account. It outlives an expired sign-in, but not signing out. */
export const accountSlices = { dismissals, drafts };

const sliceNames = Object.keys(accountSlices);
const UNSENT = [...sliceNames, 'outbox'];

export const loadLastUser = () => deviceStorage.read(LAST_USER);

export async function loadAccountData(userId) {
  const read = async (name) => [name, await deviceStorage.read(accountKey(userId, name))];
  const { savedLists, ...kept } = Object.fromEntries(
    await Promise.all([...sliceNames, 'savedLists'].map(read)),
  );
  return { kept, savedLists };
}

export async function forgetAccount(userId, { keepUnsent }) {
  const isUnsent = (key) => UNSENT.some((name) => key.startsWith(accountKey(userId, name)));
  const stored = await deviceStorage.keysUnder(accountKey(userId));
  const keys = stored.filter((key) => !(keepUnsent && isUnsent(key)));
  // Another browser tab may have signed a different member in.
  if ((await loadLastUser())?.id === userId) keys.push(LAST_USER);
  await deviceStorage.remove(...keys);
  eraseLocalFiles(userId, { keepDownloads: keepUnsent });
}

export function keepAccountData(store) {
  function write(name, value) {
    const user = selectUser(store.getState());
    if (user) deviceStorage.write(accountKey(user.id, name), value).catch(console.error);
  }

  const stops = [
    watch(
      store,
      selectUser,
      (user) => user && deviceStorage.write(LAST_USER, user).catch(console.error),
    ),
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
