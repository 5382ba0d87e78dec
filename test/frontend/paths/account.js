import { expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { keychain, launchAndSignIn, restartApp, see, server } from '../support/phone';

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
