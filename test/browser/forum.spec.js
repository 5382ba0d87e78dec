import { sql } from '../../backend/platform/database/sql.js';
import { editor } from './editor.js';
import { button, expect, field, shown, test } from './fixtures.js';

const QUESTION = {
  title: 'Warm-ups for 45 pupils?',
  bodyHtml: '<p>What works?</p>',
  language: 'en',
};

async function reply(page, text) {
  await button(page, 'Write a reply…').click();
  await expect(editor(page, 'Your reply')).toBeFocused();
  await page.keyboard.type(text);
  await button(page, 'Reply').click();
}

async function choose(page, menu, action) {
  await button(page, menu).click();
  await button(page, action).click();
}

async function confirm(page, question, answer) {
  await button(page.getByRole('dialog', { name: question }), answer).click();
}

const isStored = (page, text) =>
  page.waitForFunction((part) => JSON.stringify(localStorage).includes(part), text);

test('acceptance 5: a reply is counted on the thread, and its author is notified', async ({
  server,
  open,
}) => {
  const lan = await open('forum', await server.addMember());
  await button(lan, 'New thread').last().click();
  await field(lan, 'Title').fill(QUESTION.title);
  await editor(lan, 'Details').fill('The back rows never speak.');
  await button(lan, 'Post').click();
  await expect(shown(lan, 'No replies yet.')).toBeVisible();
  await button(lan, 'Back').click();

  const minh = await open('forum', await server.addMember({ displayName: 'Trần Minh' }));
  await shown(minh, QUESTION.title).click();
  await reply(minh, 'Try a board race.');
  await expect(shown(minh, 'Try a board race.')).toBeVisible();

  await button(lan, 'Notifications, 1 unread').click();
  await lan.getByRole('button', { name: /Trần Minh replied/ }).click();
  await expect(lan.getByRole('heading', { name: '1 reply' })).toBeVisible();
  await expect(shown(lan, 'Try a board race.')).toBeInViewport();
  await button(lan, 'Back').click();
  await button(lan, 'Back').click();
  await expect(lan.getByRole('img', { name: '1 reply' })).toBeVisible();
});

test('a draft survives a restart, and its thread can be edited and deleted', async ({
  server,
  open,
}) => {
  const page = await open('threads/new', await server.addMember());
  await field(page, 'Title').fill('Hi');
  await button(page, 'Post').click();
  await expect(page.getByRole('alert')).toHaveText(['Use at least 5 characters.', 'Fill this in.']);
  await field(page, 'Title').fill('Dạy phát âm');
  await editor(page, 'Details').fill('Âm cuối khó quá');
  await isStored(page, 'Âm cuối khó quá');

  await page.reload();
  await expect(field(page, 'Title')).toHaveValue('Dạy phát âm');
  await expect(editor(page, 'Details')).toHaveText('Âm cuối khó quá');
  await button(page, 'Post').click();

  await choose(page, 'Thread actions', 'Edit');
  await expect(editor(page, 'Details')).toHaveText('Âm cuối khó quá');
  await field(page, 'Title').fill('Dạy âm cuối');
  await button(page, 'Save').click();
  await expect(page.getByRole('article')).toContainText(/edited.*Dạy âm cuối.*Âm cuối khó quá/);

  await choose(page, 'Thread actions', 'Delete');
  await confirm(page, 'Delete this thread?', 'Delete');
  await expect(shown(page, 'Thread deleted.')).toBeVisible();
  await page.goto('/app/forum');
  await expect(shown(page, 'No threads yet')).toBeVisible();
  await button(page, 'New thread').last().click();
  await expect(field(page, 'Title')).toHaveValue('');
});

test('an upvote shows at once, and a reply outlives a restart and its thread', async ({
  server,
  open,
}) => {
  const lan = await server.addMember();
  const { id } = await lan.post('/threads', QUESTION);
  const page = await open(`threads/${id}`, await server.addMember());

  const held = Promise.withResolvers();
  await page.route('**/upvote', held.resolve, { times: 1 });
  await button(page, 'Upvote').click();
  await expect(shown(page, '1 upvote')).toBeVisible();
  await (await held.promise).fulfill({ status: 500, json: { code: 'server_error' } });
  await expect(shown(page, 'The server had a problem')).toBeVisible();
  await button(page, 'Upvote').click();
  await expect.poll(async () => (await lan.get(`/threads/${id}`)).upvotes).toBe(1);

  await button(page, 'Write a reply…').click();
  await editor(page, 'Your reply').fill('Board race');
  await isStored(page, 'Board race');
  await page.reload();
  await button(page, 'Continue your reply…').click();
  await expect(editor(page, 'Your reply')).toHaveText('Board race');
  await button(page, 'Reply').click();

  await choose(page, 'Reply actions', 'Edit');
  await expect(editor(page, 'Edit your reply')).toBeFocused();
  await page.keyboard.type(' in teams');
  await lan.delete(`/threads/${id}`);
  await button(page, 'Save').click();
  await expect(shown(page, 'The author deleted this thread.')).toBeVisible();
  await expect(page.getByRole('article')).toContainText(/edited.*Board race in teams/);
  await expect(button(page, 'Write a reply…')).toBeHidden();

  await choose(page, 'Reply actions', 'Delete');
  await confirm(page, 'Delete this reply?', 'Delete');
  await expect(shown(page, 'We could not find this.')).toBeVisible();
});

test('in a thread of 200 replies, a link lands on its reply and a new reply is seen', async ({
  server,
  open,
}) => {
  const lan = await server.addMember();
  const { id } = await lan.post('/threads', QUESTION);
  const replies = await server.db.rows(sql`
    insert into replies (thread_id, author_id, body_html)
    select ${id}, ${lan.id}, '<p>Idea ' || n || '.</p>' from generate_series(1, 200) n returning id`);
  const page = await open(`threads/${id}?replyId=${replies[119].id}`, lan);

  await expect(shown(page, 'Idea 120.')).toBeInViewport();
  await expect(page.locator('iframe')).toHaveCount(0);
  await button(page, 'Show earlier replies').click();
  await expect(shown(page, 'Idea 100.')).toBeVisible();

  await reply(page, 'Thank you all.');
  await expect(shown(page, 'Thank you all.')).toBeInViewport();
});
