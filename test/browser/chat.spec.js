import { addColleagues, joinChat } from '../support/chat.js';
import { makePdf, makePicture } from '../support/sampleFiles.js';
import { button, chooseFile, expect, field, shown, test as base } from './fixtures.js';
import { startNetworkSwitch } from './networkSwitch.js';

const test = base.extend({
  async network({ server }, use) {
    const network = await startNetworkSwitch(server);
    await use(network);
    network.stop();
  },
});

const box = (page) => field(page, 'Write a message');
const bubbles = (page) => page.getByRole('article');
const bubble = (page, hasText) => bubbles(page).filter({ hasText });
const messagesTab = (page) => page.getByRole('tab', { name: /Messages/ });

async function write(page, text) {
  await box(page).fill(text);
  await button(page, 'Send').click();
}

test('acceptance 6: connected members message each other and read marks appear', async ({
  server,
  open,
}) => {
  const lan = await server.addMember();
  const minh = await server.addMember({ displayName: 'Trần Quang Minh' });
  const hers = await open(`people/${minh.id}`, lan);
  await hers.getByRole('button', { name: /^Connect/ }).click();
  const his = await open('notifications', minh);
  await shown(his, 'would like to connect').click();
  await his.getByRole('button', { name: /^Accept/ }).click();
  await expect(button(his, 'Message')).toBeEnabled();
  await button(his, 'Back').click();
  await expect(his.getByRole('heading', { name: 'Notifications' })).toBeVisible();
  await button(his, 'Back').click();

  await button(hers, 'Message').click();
  await write(hers, 'Chào anh Minh');
  await expect(bubble(hers, 'Chào anh Minh')).toContainText('Delivered');
  await expect(messagesTab(his)).toContainText('1');
  await messagesTab(his).click();
  const search = his.getByRole('searchbox', { name: 'Search by name' });
  await search.fill('hoa');
  await expect(shown(his, 'no conversation with anyone of that name')).toBeVisible();
  await search.fill('nguyen');
  await his.getByRole('button', { name: /Nguyễn Thị Lan.*1 unread/ }).click();
  await expect(bubble(hers, 'Chào anh Minh')).toContainText('Read');

  await box(his).fill('Chào');
  await expect(shown(hers, 'Trần Quang Minh is typing…')).toBeVisible();
  await write(his, 'Chào chị Lan');
  await expect(bubble(hers, 'Chào chị Lan')).toBeVisible();
  await expect(bubble(his, 'Chào chị Lan')).toContainText('Read');
  await button(his, 'Back').click();
  await expect(messagesTab(his)).not.toContainText('1');
});

test('acceptance 10: a message sent offline is pending, then delivered exactly once', async ({
  server,
  open,
  network,
}) => {
  const { lan, minh, conversationId } = await addColleagues(server);
  const path = `conversations/${conversationId}`;
  const hers = await open(path, lan, network.contextOptions);
  const herOtherTab = await hers.context().newPage();
  await herOtherTab.goto(`/app/${path}`);
  const his = await open(path, minh);
  await write(his, 'Are you there?');
  for (const tab of [hers, herOtherTab]) await expect(bubbles(tab)).toHaveCount(1);

  await network.turnOff(hers);
  await write(hers, 'On the bus');
  await expect(bubble(hers, 'On the bus')).toContainText('Pending');
  await write(herOtherTab, 'No signal');
  await expect(bubble(hers, 'No signal')).toContainText('Pending');
  await herOtherTab.close();
  for (const text of ['First', 'Second', 'Third']) await write(his, text);
  await expect(bubble(his, 'Third')).toContainText('Sent');
  await expect(bubbles(his)).toHaveCount(4);
  await expect(bubbles(hers)).toHaveCount(3);

  await network.turnOn(hers);
  const newestFirst = [/^No signal/, /^On the bus/, /^Third/, /^Second/, /^First/, /^Are you/];
  for (const page of [hers, his]) await expect(bubbles(page)).toHaveText(newestFirst);
  await expect(bubble(hers, 'No signal')).toContainText('Read');
  expect((await minh.get(`/${path}/messages`)).items).toHaveLength(6);
});

test('composing keeps drafts, waits for an input method, attaches, and scrolls back', async ({
  server,
  open,
}) => {
  const { lan, minh, conversationId } = await addColleagues(server);
  const his = await joinChat(server, minh, conversationId);
  for (let number = 1; number <= 60; number += 1) await his.say(`Note ${number}.`);
  const page = await open(`conversations/${conversationId}`, lan, {
    viewport: { width: 1200, height: 800 },
  });

  await box(page).click();
  const keyboard = await page.context().newCDPSession(page);
  await keyboard.send('Input.imeSetComposition', {
    text: 'にほん',
    selectionStart: 3,
    selectionEnd: 3,
  });
  await keyboard.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 13,
  });
  await keyboard.send('Input.insertText', { text: '日本' });
  await page.reload();
  await expect(box(page)).toHaveValue('日本');
  await expect(bubbles(page).first()).toContainText('Note 60.');
  await box(page).press('Enter');
  await expect(shown(page, 'You: 日本')).toBeVisible();
  await expect(box(page)).toHaveValue('');

  await chooseFile(button(page, 'Attach a picture'), 'board.jpg', await makePicture());
  await button(page, 'Send').click();
  await expect(page.getByAltText('board.jpg')).toHaveJSProperty('naturalWidth', 60);
  await chooseFile(button(page, 'Attach a file'), 'Giáo án.pdf', await makePdf());
  await button(page, 'Send').click();
  const [saved] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Download').click(),
  ]);
  expect(saved.suggestedFilename()).toBe('Giáo án.pdf');

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(bubble(page, 'Note 1.')).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('a refused message keeps its text, and signing out warns of it and clears it', async ({
  server,
  open,
  network,
}) => {
  const { lan, minh, connection, conversationId } = await addColleagues(server);
  const page = await open(`conversations/${conversationId}`, lan, network.contextOptions);
  await expect(shown(page, 'No messages yet')).toBeVisible();
  await network.turnOff(page);
  await write(page, 'Too late');
  await minh.delete(`/connections/${connection.id}`);
  await network.turnOn(page);
  await page.reload();
  await expect(bubble(page, 'Too late')).toContainText('Not sent');
  await expect(shown(page, 'You are no longer connected')).toBeVisible();
  await expect(box(page)).toHaveCount(0);

  await page.goto('/app/settings');
  await button(page, 'Sign out').click();
  await expect(shown(page, '1 message has not been sent')).toBeVisible();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .not.toContain('account:');
});
