import { mailedCode } from '../support/mailedCode.js';
import { button, expect, field, shown, test } from './fixtures.js';

test('signing in names each mistake, keeps the typing, and lands on the link that was opened', async ({
  server,
  open,
}) => {
  const lan = await server.addMember();
  const page = await open('forum');
  await field(page, 'E-mail').fill('lan');
  await button(page, 'Sign in').click();
  await expect(shown(page, 'Enter an address such as')).toBeVisible();

  await field(page, 'E-mail').fill(lan.email.toUpperCase());
  await field(page, 'Password').fill('not the password');
  await button(page, 'Sign in').click();
  await expect(shown(page, 'the password is wrong')).toBeVisible();

  await field(page, 'Password').fill(lan.password);
  await button(page, 'Sign in').click();
  await expect(shown(page, 'No threads yet')).toBeVisible();
});

test('acceptance 1: a teacher signs up, reaches Home, and her profile shows her language', async ({
  open,
}) => {
  const page = await open('');
  await page.getByRole('tab', { name: 'Sign up' }).click();
  await field(page, 'E-mail').fill('lan@example.com');
  await field(page, 'Password').fill('phấn trắng bảng đen');
  await button(page, 'Create account').click();
  await expect(shown(page, 'Accept the rules to create an account')).toBeVisible();
  await button(page, 'Read the community rules').click();
  await expect(shown(page, 'Protect your learners')).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('checkbox', { name: 'I accept the community rules' }).click();
  await button(page, 'Create account').click();

  await page.getByRole('radio', { name: /^Teacher/ }).click();
  await button(page, 'Continue').click();
  await field(page, 'Your name').fill('Nguyễn Thị Lan');
  await expect(field(page, 'Country')).toHaveValue('VN');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(/step=teaching/);
  await expect(shown(page, 'Step 3 of 4')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(shown(page, 'Choose at least 1')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Japanese' }).click();
  await expect(shown(page, 'Choose at least 1')).toBeHidden();
  await button(page, 'Continue').click();
  await expect(page.getByRole('radio', { name: /^All members/ })).toBeChecked();
  await button(page, 'Finish').click();

  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
  await button(page, 'My profile').click();
  await expect(shown(page, 'Teacher · Vietnam')).toBeVisible();
  await expect(shown(page, 'Japanese', { exact: true })).toBeVisible();
});

test('a mailed code resets the password, and the new device takes the member’s language', async ({
  server,
  open,
}) => {
  const lan = await server.addMember({ locale: 'vi' });
  const page = await open('');
  await field(page, 'E-mail').fill(lan.email);
  await button(page, 'Forgot your password?').click();
  const code = await mailedCode(server, lan.email, () => button(page, 'Send code').click());
  await field(page, 'Code').fill(code);
  await field(page, 'New password').fill('a brand new password');
  await button(page, 'Save and sign in').click();
  await expect(page.getByRole('heading', { name: 'Trang chủ' })).toBeVisible();
});
