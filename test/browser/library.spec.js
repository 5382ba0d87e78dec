import { buffer } from 'node:stream/consumers';
import { MB } from '@chalkbridge/rules/files';
import { sql } from '../../backend/platform/database/sql.js';
import { makePdf } from '../support/sampleFiles.js';
import { button, chooseFile, expect, field, shown, test } from './fixtures.js';

const countFiles = async (server) => (await server.db.rows(sql`select from files`)).length;

test('acceptance 2: an empty library offers Upload', async ({ server, open }) => {
  const page = await open('', await server.addMember());
  await page.getByRole('tab', { name: 'Resources' }).click();
  await expect(shown(page, 'No resources yet')).toBeVisible();
  await button(page, 'Upload').click();
  await expect(button(page, 'Choose a file')).toBeVisible();
});

test('acceptance 3: a 2 MB lesson plan becomes ready, and a colleague finds and downloads it', async ({
  server,
  open,
}) => {
  const pdf = await makePdf(['Past simple'], { paddingBytes: 2 * MB });
  const lan = await open('resources', await server.addMember());
  await button(lan, 'Share a resource').click();
  await chooseFile(button(lan, 'Choose a file'), 'Giáo án 第1課.pdf', pdf);
  await expect(field(lan, 'Title')).toHaveValue('Giáo án 第1課');
  await button(lan, 'Upload').click();
  await expect(shown(lan, 'Ready', { exact: true })).toBeVisible();
  await button(lan, 'Back').click();
  await expect(
    lan.getByRole('button', { name: /Giáo án 第1課.*English · Secondary/ }),
  ).toBeVisible();

  const minh = await open('resources', await server.addMember({ displayName: 'Trần Minh' }));
  await field(minh, 'Search resources').fill('phonics');
  await expect(shown(minh, 'Nothing matches')).toBeVisible();
  await field(minh, 'Search resources').fill('giao an');
  await shown(minh, 'Giáo án 第1課').click();
  const [download] = await Promise.all([
    minh.waitForEvent('download'),
    button(minh, 'Download').click(),
  ]);
  expect(download.suggestedFilename()).toBe('Giáo án 第1課.pdf');
  expect(pdf.equals(await buffer(await download.createReadStream()))).toBe(true);

  await shown(lan, 'Giáo án 第1課').click();
  await button(lan, 'More actions').click();
  await button(lan, 'Delete').click();
  await expect(shown(lan, 'Delete this resource?')).toBeVisible();
  await button(lan, 'Delete').click();
  await expect(shown(lan, 'No resources yet')).toBeVisible();
  await button(minh, 'Download').click();
  await expect(shown(minh, 'It may have been removed')).toBeVisible();
});

test('acceptance 4: a 30 MB PDF is refused with its limit, and leaves no record', async ({
  server,
  open,
}) => {
  const page = await open('resources/new', await server.addMember());
  const pdf = await makePdf(['Workbook'], { paddingBytes: 30 * MB });
  await chooseFile(button(page, 'Choose a file'), 'Workbook.pdf', pdf);
  await button(page, 'Upload').click();
  await expect(shown(page, 'This file is too large. The limit is 25 MB')).toBeVisible();
  expect(await countFiles(server)).toBe(0);
});

test('a cancelled upload keeps the draft, and a lost confirmation shares nothing twice', async ({
  server,
  open,
}) => {
  const lan = await server.addMember();
  const page = await open('resources/new', lan);
  const choose = async (name) => chooseFile(button(page, 'Choose a file'), name, await makePdf());
  await choose('first.pdf');
  await field(page, 'Description').fill('For 45 pupils');
  await page.route('**/files/*', () => {}, { times: 1 });
  await Promise.all([page.waitForRequest('**/files/*'), button(page, 'Upload').click()]);
  await expect(page.getByRole('progressbar', { name: 'Uploading' })).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(shown(page, 'The upload was cancelled')).toBeVisible();
  await expect.poll(() => countFiles(server)).toBe(0);

  await page.waitForFunction(() => JSON.stringify(localStorage).includes('For 45 pupils'));
  await page.unrouteAll();
  await page.reload();
  await choose('second_try.pdf');
  await page.route('**/confirm', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url().endsWith('/confirm')),
    button(page, 'Upload').click(),
  ]);
  await button(page, 'Upload').click();
  await expect(shown(page, 'Ready', { exact: true })).toBeVisible();
  await expect(shown(page, 'For 45 pupils')).toBeVisible();
  expect((await lan.get('/resources')).items).toMatchObject([{ title: 'second try' }]);
});
