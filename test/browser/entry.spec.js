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
