import { sql } from '../../backend/platform/database/sql.js';
import { mailedCode } from '../support/mailedCode.js';
import { button, expect, field, shown, test } from './fixtures.js';

test('a member edits her profile, secures her account and changes the language', async ({
  server,
  open,
}) => {
  const lan = await server.addMember({ emailConfirmed: false });
  const page = await open('profile', lan);
  await button(page, 'Edit profile').click();
  await field(page, 'About').fill('Twelve years with lớp 10.');
  await button(page, 'Back').click();
  await button(page, 'Edit profile').click();
  await expect(field(page, 'About')).toHaveValue('Twelve years with lớp 10.');
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
  await expect(shown(page, 'Twelve years with lớp 10.')).toBeVisible();

  await page.getByRole('button', { name: /^Settings/ }).click();
  await button(page, 'Confirm e-mail').click();
  await field(page, 'Code').fill(
    await mailedCode(server, lan.email, () => button(page, 'Send a new code').click()),
  );
  await button(page, 'Confirm').click();
  await expect(shown(page, 'Confirmed', { exact: true })).toBeVisible();

  const email = 'lan@school.example';
  await button(page, 'Change e-mail').click();
  await field(page, 'New e-mail').fill(email);
  await field(page, 'Password').fill(lan.password);
  await field(page, 'Code').fill(
    await mailedCode(server, email, () => button(page, 'Send code').click()),
  );
  await button(page, 'Confirm').click();

  const password = 'a brand new password';
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('a guess');
  await field(page, 'New password').fill(password);
  await button(page, 'Save').click();
  await expect(shown(page, 'This password is wrong')).toBeVisible();
  await field(page, 'Current password').fill(lan.password);
  await button(page, 'Save').click();

  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Tiếng Việt' }).click();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Tối' })).toBeChecked();
  await expect
    .poll(async () => (await server.guest.post('/auth/signin', { email, password })).user.locale)
    .toBe('vi');
});

test('signing out offline ends the sign-in, in every tab, once the network returns', async ({
  server,
  open,
}) => {
  const lan = await server.addMember();
  const signIns = async () => (await server.db.rows(sql`select id from sessions`)).length;
  const elsewhere = await signIns();
  const page = await open('settings', lan);
  const otherTab = await page.context().newPage();
  await Promise.all([page.reload(), otherTab.goto('/app/forum')]);
  await expect(shown(otherTab, 'No threads yet')).toBeVisible();
  await button(page, 'Sign out').click();

  await page.context().setOffline(true);
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await signIns()).toBe(elsewhere + 1);

  await page.context().setOffline(false);
  await expect.poll(signIns).toBe(elsewhere);
  await expect(button(otherTab, 'Sign in')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(lan.email);
});

test('only a refused refresh returns to Welcome, and drafts wait for the same member', async ({
  server,
  open,
}) => {
  const lan = await server.addMember();
  const page = await open('profile/edit', lan);
  await field(page, 'About').fill('Half a thought');

  const failures = {
    'reconnected too often': { status: 429, json: { code: 'too_many_refreshes' } },
    'not available right now': { status: 401, body: 'Sign in to the school network' },
  };
  for (const [message, answer] of Object.entries(failures)) {
    await page.route('**/auth/refresh', (route) => route.fulfill(answer));
    await page.reload();
    await button(page, 'Save').click();
    await expect(page.getByRole('alert').getByText(message)).toBeVisible();
  }

  const newPassword = 'changed on the laptop';
  await lan.post('/auth/password', { currentPassword: lan.password, newPassword });
  await page.unrouteAll();
  await page.goto('/app/profile/edit');
  await field(page, 'E-mail').fill(lan.email);
  await field(page, 'Password').fill(newPassword);
  await button(page, 'Sign in').click();
  await expect(field(page, 'About')).toHaveValue('Half a thought');
});
