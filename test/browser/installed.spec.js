import { buffer } from 'node:stream/consumers';
import { serveWebExport } from '../../backend/platform/http/webApp.js';
import { makePdf } from '../support/sampleFiles.js';
import { startTestServer } from '../support/testServer.js';
import { upload } from '../support/uploads.js';
import { test as base, button, expect, field, shown } from './fixtures.js';
import { startNetworkSwitch } from './networkSwitch.js';
import { serveNextRelease } from './releases.js';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async server({}, use) {
    const server = await startTestServer({ webApp: (...call) => server.release(...call) });
    server.release = serveWebExport(server.settings);
    server.network = await startNetworkSwitch(server);
    await use(server);
    server.network.stop();
    await server.stop();
  },
});

const keptByWorker = (page) =>
  page.evaluate(async () => {
    const names = (await caches.keys()).filter((name) => !name.startsWith('keptFiles'));
    const kept = await Promise.all(names.map(async (name) => (await caches.open(name)).keys()));
    return kept.flat().map(({ url }) => new URL(url).pathname);
  });

const takeNextRelease = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        navigator.serviceWorker.oncontrollerchange = () => resolve();
        navigator.serviceWorker.ready.then((registration) => registration.update());
      }),
  );

test('the installed app opens with no network, and a new release spares an open tab', async ({
  server,
  open,
}) => {
  test.slow();
  const { network } = server;
  const [lan, bytes] = [await server.addMember(), await makePdf()];
  const { id, title } = await upload(lan, { bytes });
  const page = await open(`resources/${id}`, lan, {
    ...network.contextOptions,
    serviceWorkers: 'allow',
  });
  const devTools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  await button(page, 'Keep for offline use').click();
  await expect(shown(page, 'In Downloads')).toBeVisible();
  // Fetching the whole app takes longer than any one action may.
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 0 });
  await page.goto('/app/');
  await expect(shown(page, title)).toBeVisible();
  expect((await keptByWorker(page)).filter((file) => !file.startsWith('/app/'))).toEqual([]);

  await devTools.send('Network.clearBrowserCache');
  await network.turnOff(page);
  await page.reload();
  await expect(shown(page, 'Offline.')).toBeVisible();
  await page.goto('/app/downloads');
  const [copy] = await Promise.all([page.waitForEvent('download'), shown(page, title).click()]);
  expect(await buffer(await copy.createReadStream())).toEqual(bytes);

  await network.turnOn(page);
  await page.goto('/app/forum');
  server.release = await serveNextRelease(server.settings, test.info().outputPath('next'));
  await takeNextRelease(page);
  await button(page, 'New thread').first().click();
  await field(page, 'Title').fill('Typed during a release');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('during a release'));

  const nextDay = await page.context().newPage();
  await page.close();
  await network.turnOff(nextDay);
  await nextDay.goto('/app/threads/new');
  await expect(field(nextDay, 'Title')).toHaveValue('Typed during a release');
  await expect(nextDay.locator('script[src*="index-next-"]')).toBeAttached();
  const isOldScript = (file) => file.endsWith('.js') && !file.includes('-next-');
  await expect.poll(async () => (await keptByWorker(nextDay)).filter(isOldScript)).toEqual([]);

  await nextDay.goto('/app/settings');
  await button(nextDay, 'Sign out').click();
  await nextDay.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => nextDay.evaluate(() => caches.keys())).toHaveLength(1);
});
