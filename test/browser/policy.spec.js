import { startTestServer } from '../support/testServer.js';
import { test as base, button, expect, field, shown } from './fixtures.js';

// A browser treats 127.0.0.1 as if it were https, so the test server goes by another name here.
const SCHOOL = 'http://school.test';

const test = base.extend({
  async school({ playwright, launchOptions }, use) {
    const server = await startTestServer({ extraOrigins: [SCHOOL] });
    const alias = `--host-resolver-rules=MAP school.test 127.0.0.1:${server.settings.port}`;
    const args = [...(launchOptions.args ?? []), '--no-proxy-server', alias];
    const browser = await playwright.chromium.launch({ ...launchOptions, args });
    await use({ server, page: await browser.newPage() });
    await browser.close();
    await server.stop();
  },
});

test('over plain http the app works, frames an https page, and runs no script but its own', async ({
  school: { server, page },
}) => {
  const [lan, minh] = [await server.addMember(), await server.addMember()];
  const isLive = page
    .waitForEvent('websocket')
    .then((socket) => socket.waitForEvent('framereceived'));
  await page.goto(`${SCHOOL}/app/report/profile/${minh.id}`);
  await page.getByRole('textbox').first().fill(lan.email);
  await field(page, 'Password').fill(lan.password);
  await field(page, 'Password').press('Enter');
  await field(page, 'Reason').fill('Not a teacher');
  await button(page, 'Send report').click();
  await expect(shown(page, 'The moderators have your report')).toBeVisible();
  await isLive;

  await page.route('https://meeting.test/', (route) =>
    route.fulfill({ contentType: 'text/html', body: 'The room' }),
  );
  const hasRun = await page.evaluate(() => {
    const add = (tag, fields) =>
      document.body.append(Object.assign(document.createElement(tag), fields));
    add('iframe', { src: 'https://meeting.test/' });
    add('script', { text: 'window.hasRun = true' });
    return 'hasRun' in window;
  });
  expect(hasRun).toBe(false);
  await expect(page.frameLocator('iframe').getByText('The room')).toBeAttached();
});
