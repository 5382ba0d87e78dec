import { expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { pushChannel } from '../../frontend/src/channels/push';
import { keychain, launchAndSignIn, launchApp, press, screen, server } from './support/phone';

test('a teacher signs in, finds a thread in the forum and reads its replies', async () => {
  const [lan, minh] = await Promise.all([server.addMember(), server.addMember()]);
  const title = 'ビジネス敬語の教え方';
  const thread = await minh.post('/threads', { title, language: 'ja', bodyHtml: '<p>Help!</p>' });
  await minh.post(`/threads/${thread.id}/replies`, { bodyHtml: '<p>Hãy thử đóng vai.</p>' });

  await launchAndSignIn(lan);
  await press(/Forum/, 'tab');
  await press(new RegExp(title), /button|link/);

  expect(await screen.findByText('Hãy thử đóng vai.')).toBeOnTheScreen();
});

test('tokens live only in the secure store, and a restart renews a stale one', async () => {
  const lan = await server.addMember();
  await launchAndSignIn(lan);
  const tokens = JSON.parse(keychain.get('tokens'));
  const plainStorage = String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(plainStorage).toContain(lan.email);
  expect(plainStorage).not.toContain(tokens.accessToken);
  expect(plainStorage).not.toContain(tokens.refreshToken);

  await screen.unmount();
  keychain.set('tokens', JSON.stringify({ ...tokens, accessToken: 'stale' }));
  await server.upload(lan, { title: 'Shared while the app was closed', language: 'en' });
  await launchApp();

  expect(await screen.findByText('Shared while the app was closed')).toBeOnTheScreen();
  expect(JSON.parse(keychain.get('tokens')).refreshToken).not.toBe(tokens.refreshToken);
});

test('push gives a token only with both permission and a push service', async () => {
  expect(await pushChannel.register()).toBeNull();

  Notifications.requestPermissionsAsync
    .mockResolvedValueOnce({ granted: true })
    .mockResolvedValueOnce({ granted: true });
  Notifications.getDevicePushTokenAsync
    .mockRejectedValueOnce(new Error('No push service'))
    .mockResolvedValueOnce({ type: 'ios', data: 'c0ffee' });
  expect(await pushChannel.register()).toBeNull();
  expect(await pushChannel.register()).toEqual({ pushToken: 'c0ffee', platform: 'ios' });
});
