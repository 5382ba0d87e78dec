import { sql } from '../../backend/platform/database/sql.js';
import { button, expect, field, shown, test } from './fixtures.js';
import { bytesFetched } from './measures.js';

const tab = (page, name) => page.getByRole('tab', { name, exact: true });
const ask = (member, title, language = 'en') =>
  member.post('/threads', { title, language, bodyHtml: '<p>What works?</p>' });
const answer = (member, thread) =>
  member.post(`/threads/${thread.id}/replies`, { bodyHtml: '<p>Board race.</p>' });

async function signIn(page, { email, password }) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

async function onboard(page) {
  await page.getByRole('radio', { name: /^Teacher/ }).click();
  await button(page, 'Continue').click();
  await field(page, 'Your name').fill('Nguyễn Thị Lan');
  await field(page, 'Country').selectOption({ label: 'Vietnam' });
  await button(page, 'Continue').click();
  await page.getByRole('checkbox', { name: 'English' }).click();
  await button(page, 'Continue').click();
  await button(page, 'Finish').click();
}

test("Home offers to complete the profile, then shows what is new in the member's languages", async ({
  server,
  open,
}) => {
  const lan = await server.addMember({ languages: ['ja'] });
  const page = await open('', lan);
  await button(page, 'Complete your profile').click();
  await expect(page.getByRole('checkbox', { name: 'Japanese' })).toBeChecked();
  await page.getByRole('checkbox', { name: 'Korean' }).press('Space');
  await expect(page.getByRole('checkbox', { name: 'Korean' })).toBeChecked();
  await page.getByRole('checkbox', { name: 'Korean' }).press('Space');
  await page.goBack();

  await tab(page, 'Forum').click();
  await ask(lan, 'Teaching keigo', 'ja');
  await ask(lan, 'Teaching phrasal verbs', 'en');
  await tab(page, 'Home').click();
  await expect(page.getByRole('button', { name: 'Teaching' })).toHaveText([/Teaching keigo/]);
  await button(page, 'See all: Recent threads').click();
  await expect(page).toHaveURL(/\/app\/forum$/);
});

test('notifications arrive live, catch up after a gap, open their subject and get read', async ({
  server,
  open,
}) => {
  const [lan, minh] = [
    await server.addMember(),
    await server.addMember({ displayName: 'Trần Minh' }),
  ];
  const thread = await ask(lan, 'Warm-ups for 45 pupils');
  const page = await open('notifications', lan);
  const unread = page.getByRole('img', { name: 'Unread' });
  await expect(shown(page, 'When a colleague answers you')).toBeVisible();
  await answer(minh, thread);
  await expect(unread).toHaveCount(1);

  await page.context().setOffline(true);
  await expect(shown(page, 'Offline.')).toBeVisible();
  await answer(minh, thread);
  await answer(minh, thread);
  await page.context().setOffline(false);
  await expect(unread).toHaveCount(3);

  await shown(page, 'Trần Minh replied to your thread').first().click();
  await expect(shown(page, 'Board race.').first()).toBeVisible();
  await page.goBack();
  await expect(unread).toHaveCount(2);
  await button(page, 'Back').click();
  await button(page, 'Notifications, 2 unread').click();
  await page.route('**/notifications/read', (route) => route.fulfill({ status: 503 }), {
    times: 1,
  });
  await button(page, 'Mark all as read').click();
  await expect(shown(page, 'not available right now')).toBeVisible();
  await expect(unread).toHaveCount(2);
  const cards = page.getByRole('button', { name: 'replied to your thread' });
  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Unread' }).click();
  await expect(cards).toHaveCount(2);
  await page.context().setOffline(false);
  await button(page, 'Mark all as read').click();
  await button(page, 'Show all').click();
  await expect(cards).toHaveCount(3);
  await expect(unread).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(button(page, 'Notifications')).toBeVisible();
});

test('the page has an address, a title, a language and a theme, and says when an address is unknown', async ({
  server,
  open,
}) => {
  const page = await open('no/such/page', await server.addMember({ locale: 'vi' }), {
    locale: 'vi-VN',
    colorScheme: 'dark',
  });
  await expect(page).toHaveTitle('Không tìm thấy trang · Chalkbridge');
  await expect(page.locator('html')).toHaveAttribute('lang', 'vi');
  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(18, 18, 18)');

  await button(page, 'Về Chalkbridge').click();
  await expect(page).toHaveTitle('Trang chủ · Chalkbridge');
  await tab(page, 'Diễn đàn').click();
  await button(page, 'Thông báo').click();
  await expect(page).toHaveURL(/\/app\/notifications$/);
  await page.goBack();
  await expect(page).toHaveTitle('Diễn đàn · Chalkbridge');
  await page.reload();
  await expect(page).toHaveTitle('Diễn đàn · Chalkbridge');
  await page.goBack();
  await expect(page).toHaveTitle('Trang chủ · Chalkbridge');

  await page.goto('/app/welcome');
  await expect(page).toHaveTitle('Trang chủ · Chalkbridge');
});

test('a link waits for sign-in and onboarding, outlasts an expired sign-in, and the next member starts at Home', async ({
  server,
  open,
}) => {
  const [lan, minh] = [
    await server.addMember(),
    await server.addMember({ displayName: 'Trần Minh' }),
  ];
  await server.db.run(sql`delete from profiles where user_id = ${lan.id}`);
  const page = await open('settings');
  await signIn(page, lan);
  await expect(page).toHaveURL(/\/app\/onboarding$/);
  await onboard(page);
  await expect(page).toHaveTitle('Settings · Chalkbridge');
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await signIn(page, minh);
  await expect(page).toHaveTitle('Home · Chalkbridge');
  await expect(shown(page, 'Trần Minh')).toBeVisible();

  await page.goto('/health');
  await server.db.run(sql`delete from sessions`);
  await page.goto('/app/notifications');
  await signIn(page, minh);
  await expect(page).toHaveTitle('Notifications · Chalkbridge');
});

test('a screen that fails to download or to draw offers a retry', async ({ server, open }) => {
  const page = await open('forum', await server.addMember());
  await page.route('**/HomeScreen-*.js', (route) => route.abort());
  await page.goto('/app/');
  await expect(shown(page, 'cannot be reached')).toBeVisible();

  await page.unrouteAll();
  await page.route('**/feed', (route) => route.fulfill({ json: { threads: null } }));
  await button(page, 'Try again').click();
  await expect(shown(page, 'Something went wrong')).toBeVisible();

  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(button(page, 'Complete your profile')).toBeVisible();
});

test('Welcome is light, and once signed in a screen not yet visited opens with no signal', async ({
  server,
  open,
}) => {
  const page = await open('');
  await expect(field(page, 'E-mail')).toBeVisible();
  expect(await bytesFetched(page, '.js')).toBeLessThan(450_000);

  const preloaded = page.waitForResponse('**/QrCodeScreen-*.js');
  await signIn(page, await server.addMember());
  await preloaded;
  await page.context().setOffline(true);
  await tab(page, 'Forum').click();
  await expect(field(page, 'Topic')).toBeVisible();
});
