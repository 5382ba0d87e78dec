import { ask, connect } from '../support/connections.js';
import { makePicture } from '../support/sampleFiles.js';
import { button, chooseFile, expect, field, shown, test } from './fixtures.js';

const link = (page, name) => page.getByRole('link', { name });

async function chooseFromMenu(page, action) {
  await button(page, 'More actions').click();
  await button(page, action).click();
  await button(page.getByRole('dialog', { name: '?' }), action).click();
}

test('acceptance 7: without a connection, Message on a profile is disabled', async ({
  server,
  open,
}) => {
  const lan = await server.addMember();
  const camille = await server.addMember({
    displayName: 'Camille Roussel',
    bio: 'Drama in class',
    visibility: 'connections',
  });
  const page = await open('network', lan);
  await expect(shown(page, 'Also teaches English')).toBeVisible();
  await field(page, 'Search by name or expertise').fill('roussel cam');
  await expect(shown(page, 'Also teaches English')).toBeHidden();
  await link(page, 'Camille Roussel').click();
  await expect(button(page, 'Message')).toBeDisabled();
  await expect(shown(page, 'The rest of this profile is for connections only.')).toBeVisible();

  await button(page, 'Connect: Camille Roussel').click();
  await expect(button(page, 'Withdraw: Camille Roussel')).toBeVisible();
  await expect(button(page, 'Message')).toBeDisabled();

  await ask(camille, lan);
  await expect(shown(page, 'Drama in class')).toBeVisible();
  await expect(button(page, 'Message')).toBeEnabled();
  await chooseFromMenu(page, 'Remove connection');
  await expect(button(page, 'Message')).toBeDisabled();
  await expect(shown(page, 'Drama in class')).toBeHidden();
});

test('a member asks, withdraws, answers requests, blocks from a byline and unblocks', async ({
  server,
  open,
}) => {
  const lan = await server.addMember();
  await server.addMember({ displayName: 'Sarah' });
  const minh = await server.addMember({ displayName: 'Minh', languages: ['de'] });
  const yuki = await server.addMember({ displayName: 'Yuki', languages: ['ja'] });
  await connect(minh, yuki);
  const page = await open('network', lan);
  await button(page, 'Connect: Sarah').click();
  await expect(shown(page, 'Request sent')).toBeVisible();

  await Promise.all([ask(minh, lan), ask(yuki, lan)]);
  await expect(page.getByRole('tab', { name: 'Network 2' })).toBeVisible();
  await button(page, 'Requests 2').click();
  await button(page, 'Accept: Minh').click();
  await button(page, 'Decline: Yuki').click();
  await expect(shown(page, 'No requests are waiting for you.')).toBeVisible();
  await page.getByRole('tab', { name: 'Sent' }).click();
  await button(page, 'Withdraw: Sarah').click();
  await button(page, 'Find colleagues').click();
  await button(page, 'My connections 1').click();
  await expect(link(page, 'Minh')).toBeVisible();

  const thread = await yuki.post('/threads', {
    title: 'Keigo drills',
    bodyHtml: '<p>Any ideas?</p>',
    language: 'ja',
  });
  await page.goto(`/app/threads/${thread.id}`);
  await link(page, 'Yuki').click();
  await expect(shown(page, '1 mutual connection')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Keigo drills' })).toBeVisible();
  await chooseFromMenu(page, 'Block');
  await expect(button(page, 'Unblock')).toBeVisible();

  await page.goto('/app/settings');
  await button(page, 'Blocked members').click();
  await button(page, 'Unblock: Yuki').click();
  await expect(shown(page, 'You have not blocked anyone.')).toBeVisible();
});

test('a request that is sent from a search shows there', async ({ server, open }) => {
  const lan = await server.addMember();
  await server.addMember({ displayName: 'Sarah' });
  const page = await open('search?q=sarah', lan);
  await button(page, 'Connect: Sarah').click();
  await expect(shown(page, 'Request sent')).toBeVisible();
});

test('a save that ends after the member has moved on leaves them where they are', async ({
  server,
  open,
}) => {
  const page = await open('profile', await server.addMember());
  const { promise: released, resolve: release } = Promise.withResolvers();
  await page.route('**/profiles/me', (route) => released.then(() => route.continue()));
  await button(page, 'Edit profile').click();
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(button(page, 'Sign out')).toBeVisible();

  release();
  await expect(shown(page, 'Profile saved.')).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toBeVisible();
});

test('a teacher adds a photo, experience and a certification, and shows her QR code', async ({
  server,
  open,
}) => {
  const lan = await server.addMember();
  const page = await open('profile', lan);
  await button(page, 'Edit profile').click();
  await chooseFile(button(page, 'Add a photo'), 'me.jpg', await makePicture());
  await expect(button(page, 'Remove photo')).toBeVisible();
  await button(page, 'Save').click();

  await button(page, 'Add experience').click();
  await field(page, 'Position').fill('Head of English');
  await field(page, 'School or centre').fill('THPT Sông Hồng');
  await field(page, 'Start date').fill('2015-08-01');
  await field(page, 'End date').fill('2014-05-31');
  await button(page, 'Save').click();
  await expect(shown(page, 'The end cannot be before the start.')).toBeVisible();
  await field(page, 'End date').fill('');
  await button(page, 'Save').click();
  await expect(shown(page, 'Aug 2015 – now')).toBeVisible();

  await button(page, 'Add a certification').click();
  await field(page, 'Name').fill('CELTA');
  await field(page, 'Issued by').fill('Cambridge');
  await field(page, 'Year').fill('2019');
  await button(page, 'Save').click();
  await button(page, 'Edit: CELTA').click();
  await field(page, 'Name').fill('DELTA');
  await button(page, 'Save').click();
  await button(page, 'Edit: DELTA').click();
  await button(page, 'Remove from profile').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'List your degrees')).toBeVisible();
  expect((await lan.get('/profiles/me')).photoUrl).toBeTruthy();

  await button(page, 'My QR code').click();
  await expect(page.getByRole('img', { name: 'My QR code' })).toBeVisible();
  await expect(shown(page, `${server.url}/app/people/${lan.id}`)).toBeVisible();
});
