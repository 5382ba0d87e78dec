import { expect, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { pushChannel } from '../../../frontend/src/channels/push';
import {
  launchAndSignIn,
  launchApp,
  press,
  restartApp,
  screen,
  see,
  server,
  signal,
  signIn,
  systemSays,
} from '../support/phone';

const ask = (member, bodyHtml) =>
  member.post('/threads', { title: 'ビジネス敬語の教え方', language: 'ja', bodyHtml });

test('a link opened while signed out leads to its screen after signing in', async () => {
  await launchApp();
  await screen.findByLabelText('E-mail');
  await systemSays('url', { url: 'chalkbridge://notifications' });
  await signIn(await server.addMember());

  await see(/When a colleague answers you/);
});

test('Back from the link that started the app leads to that thing’s list', async () => {
  const lan = await server.addMember();
  const { id } = await ask(lan, '<p>Hãy thử đóng vai.</p>');
  await launchAndSignIn(lan);
  const url = `chalkbridge://threads/${id}`;
  // The navigator and the sign-in gate each ask.
  await restartApp(() =>
    Linking.getInitialURL.mockResolvedValueOnce(url).mockResolvedValueOnce(url),
  );
  await see('Hãy thử đóng vai.');

  await press('Back');
  await screen.findByRole('tab', { name: /Forum/, selected: true });
});

test("a post's link to Chalkbridge stays in the app, and any other goes to the system", async () => {
  const lan = await server.addMember();
  const earlier = await ask(lan, '<p>Hãy thử đóng vai.</p>');
  const inside = `<a href="${signal.url}/app/threads/${earlier.id}">that thread</a>`;
  const later = await ask(lan, `<p>${inside} or <a href="https://example.com/">this site</a></p>`);
  await launchAndSignIn(lan, `threads/${later.id}`);

  Linking.openURL.mockResolvedValueOnce(true);
  await press('this site', 'link');
  await press('that thread', 'link');

  await see('Hãy thử đóng vai.');
  expect(Linking.openURL.mock.calls).toEqual([['https://example.com/']]);
  await press('Back');
  await screen.findByRole('link', { name: 'that thread' });
});

test('a notification tapped while the app is closed opens its thread and is marked read', async () => {
  const [lan, minh] = await Promise.all([server.addMember(), server.addMember()]);
  const thread = await ask(lan, '<p>Help!</p>');
  await launchAndSignIn(lan);
  const latest = async () => (await lan.get('/notifications')).items[0];

  await restartApp(async () => {
    await minh.post(`/threads/${thread.id}/replies`, { bodyHtml: '<p>Try a role play.</p>' });
    await server.finishTasks();
    Notifications.tapNotification(await latest());
  });

  await see('Try a role play.');
  await waitFor(async () => expect((await latest()).read).toBe(true));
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
