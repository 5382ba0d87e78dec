import { makePicture } from '../support/sampleFiles.js';
import { editor, pasteInto } from './editor.js';
import { button, chooseFile, expect, field, shown, test } from './fixtures.js';
import { playClip, recordClip } from './voice.js';

const QUESTION = { title: 'Stress in long words', bodyHtml: '<p>How?</p>', language: 'en' };

const posts = (page) => page.getByRole('article').filter({ visible: true });

async function startReply(page) {
  await button(page, 'Write a reply…').click();
  await expect(editor(page, 'Your reply')).toBeFocused();
}

test('readings, underlining and a picture go from the editor, through a draft, to the thread', async ({
  server,
  open,
}) => {
  const lan = await server.addMember();
  await lan.post('/threads', { ...QUESTION, title: 'Kanji order for beginners' });
  const page = await open('threads/new', lan);
  await field(page, 'Title').fill('Which kanji do your beginners learn?');
  await expect(page.getByRole('group', { name: 'Similar threads' })).toContainText('Kanji order');

  const body = editor(page, 'Details');
  await body.fill('漢字');
  await body.press('ControlOrMeta+a');
  await button(page, 'Reading above text').click();
  await expect(field(page, 'Text')).toHaveValue('漢字');
  await field(page, 'Reading').fill('かんじ');
  await button(page, 'Done').click();
  await expect(body.locator('rt')).toHaveText('かんじ');
  await pasteInto(body, '<ruby>你<rp>(</rp><rt>nǐ</rt><rp>)</rp>好<rt>hǎo</rt></ruby><u>th</u>');

  await chooseFile(
    button(page, 'Picture'),
    'board.jpg',
    await makePicture({ width: 600, height: 400 }),
  );
  await field(page, 'Description').fill('Strokes');
  await button(page, 'Add picture').click();
  await body.locator('figure').click();
  await field(page, 'Description').fill('Stroke order');
  await button(page, 'Done').click();
  await expect(body.locator('figcaption')).toHaveText('Stroke order');
  await page.keyboard.type('From the top');
  await expect(body.locator('figure + p')).toHaveText('From the top');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Stroke order'));
  await page.reload();
  await expect(body.locator('figure img')).toHaveJSProperty('naturalWidth', 600);
  await button(page, 'Post').click();

  const post = posts(page);
  await expect(post.locator('ruby')).toHaveText(['漢字かんじ', '你nǐ', '好hǎo']);
  const [base, reading] = await Promise.all(
    ['漢字', 'かんじ'].map((text) => post.getByText(text, { exact: true }).boundingBox()),
  );
  expect(reading.y).toBeLessThan(base.y);
  await expect(post.getByText('th', { exact: true })).toHaveCSS(
    'text-decoration-line',
    'underline',
  );
  await button(page, 'Enlarge the picture').click();
  await expect(page.getByRole('dialog').getByAltText('Stroke order')).toHaveJSProperty(
    'naturalWidth',
    600,
  );
});

test('one member records a reply, and the asker plays it, upvotes it and marks it as best', async ({
  server,
  open,
}) => {
  const [asker, helper] = [await server.addMember(), await server.addMember()];
  const { id } = await asker.post('/threads', QUESTION);
  await asker.post(`/threads/${id}/replies`, { bodyHtml: 'Anyone?' });

  const minh = await open(`threads/${id}`, helper);
  await startReply(minh);
  await recordClip(minh);
  await button(minh, 'Reply').click();
  await expect(minh.getByRole('heading', { name: '2 replies' })).toBeVisible();

  const lan = await open(`threads/${id}`, asker);
  await playClip(lan);
  await button(lan, 'Upvote this reply, 0 upvotes').click();
  await button(posts(lan).last(), 'Mark as best').click();
  const first = posts(lan).nth(1);
  await expect(first).toContainText('Best answer');
  await expect(button(first, 'Upvote this reply, 1 upvote')).toHaveAttribute(
    'aria-pressed',
    'true',
  );
  await expect(shown(minh, 'Solved')).toBeVisible();
});

test('a follower and a mentioned member each hear of a reply', async ({ server, open }) => {
  const asker = await server.addMember();
  const mentioned = await server.addMember({ displayName: 'Vũ Anh Đức' });
  await asker.post('/threads', { ...QUESTION, title: 'Another question' });
  const { id } = await asker.post('/threads', QUESTION);

  const minh = await open('forum', await server.addMember());
  await shown(minh, QUESTION.title).click();
  await button(minh, 'Follow').click();
  await button(minh, 'Back').click();
  await minh.getByRole('tab', { name: 'Following' }).click();
  await expect(shown(minh, 'Another question')).toBeHidden();
  await expect(shown(minh, QUESTION.title)).toBeVisible();

  const lan = await open(`threads/${id}`, asker);
  await startReply(lan);
  await lan.keyboard.type('Ask @anh du');
  await button(lan, 'Vũ Anh Đức').click();
  await expect(editor(lan, 'Your reply')).toHaveText('Ask @Vũ Anh Đức');
  await button(lan, 'Reply').click();

  await button(minh, 'Notifications, 1 unread').click();
  await minh.getByRole('button', { name: /replied to a thread you follow/ }).click();
  await minh.getByRole('link', { name: '@Vũ Anh Đức' }).click();
  await expect(minh.getByRole('heading', { name: 'Vũ Anh Đức' })).toBeVisible();
  expect((await mentioned.get('/notifications')).items).toMatchObject([{ type: 'mention' }]);
});
