import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { settled } from '../test/browser/tour/moves.js';
import { launchOptions } from '../test/support/chromium.js';
import { startTestServer } from '../test/support/testServer.js';
import { addDemoData } from './demo/index.js';
import { loginOf } from './demo/members.js';

const FOLDER = path.join(import.meta.dirname, '../docs/screenshots');
const PHONE = { width: 380, height: 800 };
const WIDE = { width: 1200, height: 720 };
const SCALE = 1.5;
const GAP = 30;

const framed = (picture, { width, height }) => {
  const outline = (paint) =>
    Buffer.from(
      `<svg width="${width * SCALE}" height="${height * SCALE}"><rect width="100%" height="100%" rx="24" ${paint}/></svg>`,
    );
  return sharp(picture)
    .composite([
      { input: outline('fill="none" stroke="silver" stroke-width="4"') },
      { input: outline(''), blend: 'dest-in' },
    ])
    .toBuffer();
};

async function photograph({ address, locale = 'en', colorScheme = 'light' }, size) {
  await page.evaluate((chosen) => localStorage.setItem('preferences', JSON.stringify(chosen)), {
    locale,
  });
  await page.setViewportSize(size);
  await page.emulateMedia({ colorScheme });
  await page.goto(`${server.url}/app/${address}`, { waitUntil: 'networkidle' });
  await page.locator(`html[lang="${locale}"]`).waitFor();
  await settled(page);
  return framed(await page.screenshot(), size);
}

async function saveSideBySide(fileName, size, views) {
  const step = size.width * SCALE + GAP;
  const pictures = [];
  for (const view of views)
    pictures.push({ input: await photograph(view, size), left: pictures.length * step, top: 0 });
  const canvas = { width: views.length * step - GAP, height: size.height * SCALE };
  await sharp({ create: { ...canvas, channels: 4, background: 'transparent' } })
    .composite(pictures)
    .png({ palette: true, dither: 0 })
    .toFile(path.join(FOLDER, fileName));
  console.log(`Wrote docs/screenshots/${fileName}`);
}

async function signIn({ email, password }) {
  await page.goto(`${server.url}/app/`);
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('tab', { name: 'Home' }).waitFor();
}

const browser = await chromium.launch(launchOptions);
const page = await browser.newPage({
  deviceScaleFactor: SCALE,
  locale: 'en-GB',
  timezoneId: 'Asia/Ho_Chi_Minh',
  serviceWorkers: 'block',
});
const server = await startTestServer({ purpose: 'development' });
try {
  await mkdir(FOLDER, { recursive: true });
  await addDemoData(server);
  await server.finishPreviews();
  await signIn(loginOf('lan'));
  await saveSideBySide('phones.png', PHONE, [
    { address: '' },
    { address: 'forum', locale: 'vi' },
    { address: 'resources' },
    { address: 'workshops', locale: 'vi', colorScheme: 'dark' },
  ]);
  await saveSideBySide('wide.png', WIDE, [{ address: 'conversations/1' }]);
} finally {
  await browser.close();
  await server.stop();
}
