import { expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { identityApi } from '../../../frontend/src/api/identity';
import { openStore } from '../../../frontend/src/store';
import { enterAccount } from '../../../frontend/src/store/account';
import { pushChannel } from '../../../frontend/src/channels/push';
import { keychain, launchAndSignIn, restartApp, see, server, signal } from '../support/phone';

test('tokens live only in the secure store, and are renewed even while the phone is locked', async () => {
  const lan = await server.addMember();
  await launchAndSignIn(lan);
  const tokens = JSON.parse(keychain.get('tokens'));
  const plainStorage = String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(plainStorage).toContain(lan.email);
  expect(plainStorage).not.toContain(tokens.accessToken);
  expect(plainStorage).not.toContain(tokens.refreshToken);

  await restartApp(async () => {
    keychain.set('tokens', JSON.stringify({ ...tokens, accessToken: 'stale' }));
    keychain.isLocked = true;
    await server.upload(lan, { title: 'Shared while the app was closed', language: 'en' });
  });

  await see('Shared while the app was closed');
  await waitFor(() => expect(keychain.get('tokens')).not.toContain(tokens.refreshToken));
});

test('what events renew is fetched once, after the link is up, and again after a gap in it', async () => {
  const lan = await server.addMember({ locale: 'en' });
  const { email, password } = lan;
  const store = await openStore({ serverUrl: signal.url, pushChannel });
  const { initiate, select } = identityApi.endpoints.me;
  const known = () => select()(store.getState());
  const { chat } = store.services;
  try {
    await store.dispatch(
      enterAccount(await server.guest.post('/auth/signin', { email, password })),
    );
    const { requestId } = await store.dispatch(initiate());
    expect(chat.isOpen()).toBe(true);
    expect(known()).toMatchObject({ requestId, status: 'fulfilled' });

    chat.close();
    await lan.patch('/me', { timeZone: 'Asia/Tokyo' });
    chat.open();
    await waitFor(() => expect(known().data.timeZone).toBe('Asia/Tokyo'));
  } finally {
    store.close();
  }
});
