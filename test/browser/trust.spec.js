import { readFile } from 'node:fs/promises';
import { strFromU8, unzipSync } from 'fflate';
import { report } from '../support/moderation.js';
import { button, expect, field, shown, test } from './fixtures.js';

const THREAD = { title: 'Cheap certificates', bodyHtml: '<p>Pay me first</p>', language: 'en' };

const tab = (page, name) => page.getByRole('tab', { name, exact: true });

test('acceptance 11: a reported thread is hidden from others, and labelled for its author', async ({
  server,
  open,
}) => {
  const moderator = await server.addMember({ role: 'moderator', displayName: 'Mai' });
  const [lan, minh] = [await server.addMember(), await server.addMember({ displayName: 'Minh' })];
  const thread = await minh.post('/threads', THREAD);

  const reader = await open(`threads/${thread.id}`, lan);
  await reader.getByRole('article').getByRole('button').first().click();
  await button(reader, 'Report').click();
  await button(reader, 'Send report').click();
  await expect(shown(reader, 'Fill this in.')).toBeVisible();
  await reader.getByRole('checkbox', { name: 'Scam' }).click();
  await field(reader, 'Reason').fill('He asks for <b>money</b>');
  await button(reader, 'Send report').click();
  await expect(shown(reader, 'The moderators have your report')).toBeVisible();

  const desk = await open('', moderator);
  await button(desk, 'Moderation Reports are waiting').click();
  await expect(desk.getByRole('article')).toContainText(/Pay me first.*Scam\sHe asks for <b>money/);
  await button(desk, 'Hide').click();
  await expect(shown(desk, 'No reports are waiting')).toBeVisible();

  await reader.reload();
  await expect(shown(reader, 'We could not find this')).toBeVisible();
  const author = await open('notifications', minh);
  await shown(author, 'A moderator hid something of yours').click();
  await expect(author.getByRole('article')).toContainText(/Hidden.*Cheap certificates/);

  await tab(desk, 'Hidden').click();
  await button(desk, 'Restore').click();
  await expect(author.getByRole('article')).not.toContainText('Hidden');
  await tab(desk, 'Log').click();
  await expect(desk).toHaveURL(/list=log/);
  await expect(desk.getByRole('article')).toContainText(['Restored by Mai', 'Hidden by Mai']);
});

test('a member sees a suspension at once, and can still take their data and leave', async ({
  server,
  open,
}) => {
  const moderator = await server.addMember({ role: 'moderator' });
  const minh = await server.addMember({ displayName: 'Minh' });
  const thread = await minh.post('/threads', THREAD);
  await report(moderator, 'thread', thread.id);
  const page = await open('settings', minh);
  await expect(button(page, 'Download my data')).toBeVisible();

  const desk = await open('moderation', moderator);
  await button(desk, 'Suspend').click();
  await field(desk, 'Reason').fill('Selling certificates');
  await button(desk.getByRole('dialog'), 'Suspend').click();
  await expect(page.getByRole('status')).toContainText(
    /Suspended.*until \d+ \w+ \d{4}.*Selling certificates.*hello@chalkbridge\.example/,
  );

  await button(page, 'Delete account').click();
  await button(page, 'Download my data first').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Download').click(),
  ]);
  const zip = unzipSync(await readFile(await download.path()));
  expect(strFromU8(zip['threads.json'])).toContain(THREAD.title);

  await button(page, 'Back').click();
  await page.getByRole('checkbox', { name: 'Also erase my posts' }).click();
  await field(page, 'Password').fill(minh.password);
  await button(page, 'Delete my account').click();
  await button(page, 'Delete for good').click();
  await expect(shown(page, 'Your account has been deleted')).toBeVisible();
  await expect(page).toHaveURL(/welcome/);
  const kept = await page.evaluate(() => Object.keys(localStorage));
  expect(kept.filter((key) => /^account:|lastUser/.test(key))).toEqual([]);
  expect(await moderator.refusal('GET', `/threads/${thread.id}`)).toBe('404 not_found');
});
