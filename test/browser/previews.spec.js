import { readFile } from 'node:fs/promises';
import { mock } from 'node:test';
import { makePdf } from '../support/sampleFiles.js';
import { upload } from '../support/uploads.js';
import { button, expect, field, shown, test } from './fixtures.js';

const HOUR_MS = 3_600_000;

function expireLinks() {
  const { now } = Date;
  mock.method(Date, 'now', () => now() + HOUR_MS);
}
test.afterEach(() => mock.reset());

async function shareVideo(member, fileName) {
  const bytes = await readFile(new URL(`../support/videos/${fileName}`, import.meta.url));
  return upload(member, { fileName, bytes, type: 'video' });
}

test('words inside a PDF lead to its pages, which load as they are reached and outlive their links', async ({
  server,
  open,
}) => {
  const lan = await server.addMember();
  const texts = Array.from({ length: 12 }, (_, n) =>
    n === 8 ? 'Jigsaw reading' : `Step ${n + 1}`,
  );
  await upload(lan, { title: 'Unit 4', bytes: await makePdf(texts) });
  const page = await open('', lan, { viewport: { width: 360, height: 740 } });
  const fetched = new Set();
  page.on(
    'response',
    (answer) => answer.ok() && fetched.add(answer.url().match(/page-[^.]+/)?.[0]),
  );
  await server.finishPreviews();

  await button(page, 'Search').click();
  await field(page, 'Search Chalkbridge').fill('jigsaw');
  await page.getByRole('button', { name: /Unit 4.*Jigsaw reading/ }).click();
  await button(page, 'Read 12 pages').click();
  await expect(shown(page, 'Page 1 of 12')).toBeVisible();
  await expect.poll(() => [...fetched]).toContain('page-2');
  expect([...fetched].filter((name) => /page-5|zoom/.test(name))).toEqual([]);

  expireLinks();
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, 1850);
  await expect(shown(page, 'Page 5 of 12')).toBeVisible();
  await expect.poll(() => [...fetched]).toContain('page-5');
  await button(page, 'Zoom in').click();
  await expect.poll(() => [...fetched]).toContain('page-5-zoom');
  await expect(page.getByRole('img', { name: 'Page 5. Step 5' })).toBeInViewport({ ratio: 0.3 });
});

test('a video goes on when its link expires, and one that cannot be played says so', async ({
  server,
  open,
}) => {
  const lan = await server.addMember();
  const { id } = await shareVideo(lan, 'minute-vp9.mp4');
  const page = await open(`resources/${id}`, lan);

  // As with a long video, only the beginning has arrived when the link expires.
  const expired = Promise.withResolvers();
  await page.route('**/original?*', (route) => expired.promise.then(() => route.continue()));
  const beginning = { headers: { range: 'bytes=0-65535' } };
  await page.route(
    '**/original?*',
    async (route) => route.fulfill({ response: await route.fetch(beginning) }),
    { times: 1 },
  );

  await button(page, 'Play video').click();
  const video = page.locator('video');
  const position = () => video.evaluate(({ currentTime }) => currentTime);
  await expect.poll(position).toBeGreaterThan(0);
  const firstLink = await video.getAttribute('src');
  expireLinks();
  await video.evaluate((element) => (element.currentTime = 50));
  expired.resolve();
  await expect.poll(position).toBeGreaterThan(50.5);
  expect(await video.getAttribute('src')).not.toBe(firstLink);

  await page.unrouteAll();
  await page.goto(
    `/app/resources/${(await shareVideo(await server.addMember(), 'second-hevc.mp4')).id}`,
  );
  await button(page, 'Play video').click();
  if (await page.evaluate(() => MediaSource.isTypeSupported('video/mp4; codecs="hvc1.1.6.L93.B0"')))
    await expect(video).toHaveJSProperty('videoWidth', 96);
  else await expect(shown(page, 'This device cannot play this file')).toBeVisible();
  await expect(button(page, 'Download')).toBeEnabled();
});
