import { expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import i18n from '../../../frontend/src/locales';
import { screens } from '../../../frontend/src/navigation/screens';
import {
  launchApp,
  layOut,
  openLink,
  press,
  restartApp,
  screen,
  see,
  server,
  signIn,
  startServer,
  submitLogin,
} from '../support/phone';

const FAILURES = ['not_found', 'unexpected', 'unreachable', 'forbidden'].map((code) =>
  i18n.t(`errors.${code}`),
);
const KINDS = { ':targetType': 'thread', ':kind': 'thread' };

const screensAt = (...stages) => screens.filter(({ stage }) => stages.includes(stage));

async function open({ name, path, title, tabIcon }, { id } = {}) {
  await openLink(path.replace(/:\w+\??/g, (part) => (part === ':id' ? id : (KINDS[part] ?? ''))));
  await waitFor(() =>
    expect([name, screen.queryAllByLabelText('Loading').length]).toEqual([name, 0]),
  );
  await layOut();
  const isLost = name !== 'NotFound' && screen.queryByText(i18n.t('shell.notFound'));
  expect([name, Boolean(isLost), ...FAILURES.filter((text) => screen.queryByText(text))]).toEqual([
    name,
    false,
  ]);
  if (tabIcon) await screen.findByRole('tab', { name: new RegExp(i18n.t(title)), selected: true });
  else await press('Back');
}

test('every screen opens on the demo data', async () => {
  await startServer('development');
  const subjects = await server.addDemoSubjects();
  const subjectOf = ({ path }) => subjects[path.split('/')[0]] ?? subjects.threads;
  const [, ...beforeSignIn] = screensAt('signedOut', 'any');
  const [, ...duringOnboarding] = screensAt('onboarding');

  await launchApp();
  await screen.findByLabelText('E-mail');
  for (const entry of beforeSignIn) await open(entry);

  const newcomer = { email: 'newcomer@example.com', password: 'a long enough password' };
  await server.guest.post('/auth/signup', newcomer);
  await submitLogin(newcomer);
  await see('Step 1 of 4');
  for (const entry of duringOnboarding) await open(entry);

  for (const owned of Map.groupBy(
    screensAt('member'),
    (entry) => subjectOf(entry).email,
  ).values()) {
    await restartApp(AsyncStorage.clear);
    await signIn(subjectOf(owned[0]));
    for (const entry of owned) await open(entry, subjectOf(entry));
  }
});
