import { readFile } from 'node:fs/promises';
import { editor } from './editor.js';
import { button, expect, field, shown, test } from './fixtures.js';

const TITLE = 'Ngày hội giáo viên tiếng Nhật';

// The 15th, two months on by the reader's clock.
const READER_ZONE = 'America/Los_Angeles';
const today = new Date(new Date().toLocaleDateString('en-CA', { timeZone: READER_ZONE }));
const DAY = new Date(Date.UTC(today.getUTCFullYear(), today.getUTCMonth() + 2, 15))
  .toISOString()
  .slice(0, 10);

test('an event is submitted, published, followed and found in My calendar', async ({
  server,
  open,
}) => {
  const centre = await server.addMember({ accountType: 'organisation', displayName: 'Sakura' });
  const moderator = await server.addMember({ role: 'moderator' });

  const organiser = await open('news', centre, { timezoneId: 'Asia/Ho_Chi_Minh' });
  await button(organiser, 'Submit an event').click();
  await field(organiser, 'Title').fill(TITLE);
  await editor(organiser, 'Text').fill('Free for students.');
  await field(organiser, 'Starts').fill(`${DAY}T09:00`);
  await field(organiser, 'Place (optional)').fill('12 Kim Mã, Hà Nội');
  await button(organiser, 'Submit for review').click();
  await expect(shown(organiser, 'Awaiting review.')).toBeVisible();

  const reviewer = await open('notifications', moderator);
  await shown(reviewer, 'Sakura submitted an event for review').click();
  await button(reviewer, 'Publish').click();
  await expect(button(organiser, 'Follow')).toBeVisible();

  const reader = await open('', await server.addMember(), { timezoneId: READER_ZONE });
  await expect(shown(reader, TITLE)).toBeVisible();
  await button(reader, 'News & Events').click();
  await reader.getByRole('tab', { name: 'Events', exact: true }).click();
  await reader.getByRole('button', { name: TITLE }).click();
  await button(reader, 'Follow').click();
  await expect(button(reader, 'Following')).toBeVisible();
  const [file] = await Promise.all([
    reader.waitForEvent('download'),
    button(reader, 'Add to calendar').click(),
  ]);
  expect(await readFile(await file.path(), 'utf8')).toContain(
    `DTSTART:${DAY.replaceAll('-', '')}T020000Z`,
  );

  await button(reader, 'Back').click();
  await reader.getByRole('tab', { name: 'My events' }).click();
  await expect(reader.getByRole('button', { name: TITLE })).toContainText('Following');
  await button(reader, 'My calendar').click();
  await button(reader, 'Next month').click();
  await button(reader, 'Next month').click();
  // Morning in Hanoi is the evening before in Los Angeles.
  await reader.getByRole('checkbox', { name: / 14 \w+, 1 event$/ }).click();
  await expect(reader.getByRole('button', { name: TITLE })).toBeVisible();
  await reader.getByRole('checkbox', { name: / 15 \w+$/ }).click();
  await expect(shown(reader, 'You have nothing on this day.')).toBeVisible();
});

test('a toggle in Settings and the link in a mail both take effect', async ({ server, open }) => {
  const lan = await server.addMember();
  const moderator = await server.addMember({ role: 'moderator' });
  const post = { title: TITLE, bodyHtml: '<p>Hello</p>', language: 'en' };
  const event = await moderator.post('/news', {
    ...post,
    kind: 'event',
    eventStart: `${DAY}T02:00:00Z`,
  });
  const thread = await lan.post('/threads', post);
  await lan.put(`/news/${event.id}/follow`);

  const page = await open('settings', lan);
  const replies = page.getByRole('switch', { name: 'Replies to my threads' });
  await Promise.all([
    page.waitForResponse((answer) => answer.request().method() === 'PATCH'),
    replies.click(),
  ]);
  await moderator.post(`/threads/${thread.id}/replies`, post);
  await moderator.patch(`/news/${event.id}`, { location: 'Huế' });
  expect((await lan.get('/notifications')).items.map(({ type }) => type)).toEqual(['eventChanged']);

  const mail = await server.inbox.waitFor(lan.email, /Changed/);
  await page.goto(mail.text.match(/\S+\/unsubscribe\/\S+/)[0]);
  await button(page, 'Unsubscribe').click();
  await expect(shown(page, 'You are unsubscribed')).toBeVisible();
  await page.goto('/app/settings');
  await expect(page.getByRole('switch', { name: 'Also by e-mail' })).not.toBeChecked();
  await expect(replies).not.toBeChecked();
});
