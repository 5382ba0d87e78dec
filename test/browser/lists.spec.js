import { sql } from '../../backend/platform/database/sql.js';
import { button, expect, field, shown, test } from './fixtures.js';
import { mostThreadsMounted } from './measures.js';

const ask = (member, title, language = 'en') =>
  member.post('/threads', {
    title,
    language,
    bodyHtml: '<p>What works in your classes?</p>',
    tags: ['speaking'],
  });

const scrollTo = (page, text) =>
  expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(shown(page, text)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50] });

test('a list loads its next pages, keeps its place, filters, and says when nothing matches', async ({
  server,
  open,
}) => {
  const lan = await server.addMember();
  await ask(lan, 'The oldest question', 'ja');
  for (let number = 1; number <= 64; number += 1) await ask(lan, `Question ${number}`);
  const page = await open('forum', lan);

  await shown(page, 'Question 64').hover();
  await scrollTo(page, 'The oldest question');
  const oldest = page.getByRole('button', { name: /The oldest question/ });
  // Opened while the list is still moving, so that the scroll ends behind the thread.
  await oldest.evaluate((card) => {
    addEventListener('scroll', () => setTimeout(() => card.click()), { capture: true, once: true });
    let list = card;
    while (list.scrollTop === 0) list = list.parentElement;
    list.scrollBy(0, -1);
  });
  await expect(page.getByRole('article')).toBeVisible();
  await button(page, 'Back').click();
  await expect(oldest).toBeInViewport();

  await field(page, 'Language').selectOption({ label: 'Korean' });
  await expect(shown(page, 'Nothing matches')).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect(shown(page, 'Question 64')).toBeVisible();
});

test('with the server out of reach, a restart shows the saved list marked offline, then catches up', async ({
  server,
  open,
}) => {
  const lan = await server.addMember();
  await ask(lan, 'Saved for the bus');
  const page = await open('forum', lan);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Saved for the bus'));

  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(shown(page, 'Offline.')).toBeVisible();
  await expect(shown(page, 'Saved for the bus')).toBeVisible();

  await ask(lan, 'Asked meanwhile');
  await page.unrouteAll();
  await expect(shown(page, 'Asked meanwhile')).toBeVisible();
  await expect(shown(page, 'Offline.')).toBeHidden();

  await page.context().setOffline(true);
  await expect(shown(page, 'Offline.')).toBeVisible();
});

test('a failed list offers a retry', async ({ server, open }) => {
  const page = await open('forum', await server.addMember());
  await expect(shown(page, 'No threads yet')).toBeVisible();
  await page.route(
    '**/threads?*',
    (route) => route.fulfill({ status: 500, json: { code: 'server_error' } }),
    { times: 1 },
  );
  await field(page, 'Topic').selectOption({ label: 'Exams' });
  await expect(shown(page, 'The server had a problem')).toBeVisible();
  await button(page, 'Try again').click();
  await expect(shown(page, 'Nothing matches')).toBeVisible();
});

test('a link with a filter that does not exist offers to drop that one', async ({
  server,
  open,
}) => {
  const lan = await server.addMember();
  await ask(lan, 'Keigo games', 'ja');
  await ask(lan, 'Phonics games');
  const page = await open('forum?language=ja&level=wizard', lan);
  await expect(shown(page, 'This link has a filter that does not exist.')).toBeVisible();
  await button(page, 'Show without it').click();
  await expect(shown(page, 'Keigo games')).toBeVisible();
  await expect(shown(page, 'Phonics games')).toBeHidden();
});

test('reaching the end while a list is being renewed still brings the next page', async ({
  server,
  open,
}) => {
  const lan = await server.addMember();
  for (let number = 1; number <= 21; number += 1) await ask(lan, `Question ${number}.`);
  const page = await open('forum', lan);
  await expect(shown(page, 'Question 21.')).toBeVisible();

  const renewal = Promise.withResolvers();
  await page.route('**/threads', renewal.resolve, { times: 1 });
  await button(page, 'Refresh').click();
  await shown(page, 'Question 21.').hover();
  await scrollTo(page, 'Question 2.');
  await (await renewal.promise).continue();
  await expect(shown(page, 'Question 1.')).toBeVisible();
});

test('a list that went out of date off screen still has its saved copy', async ({
  server,
  open,
}) => {
  const [lan, minh] = [await server.addMember(), await server.addMember()];
  const { id } = await ask(lan, 'Saved for the bus');
  const reply = () => minh.post(`/threads/${id}/replies`, { bodyHtml: '<p>Board race.</p>' });
  await reply();
  const page = await open('notifications', lan);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('replyId'));
  await button(page, 'Back').click();
  await reply();
  await expect(button(page, 'Notifications, 2 unread')).toBeVisible();

  await page.context().setOffline(true);
  await button(page, 'Notifications, 2 unread').click();
  await expect(shown(page, 'replied to your thread').first()).toBeVisible();
});

test('the saved Home shows before any answer, and a long list keeps few rows mounted', async ({
  server,
  open,
}) => {
  const lan = await server.addMember();
  await ask(lan, 'Saved for the bus');
  const page = await open('', lan);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Saved for the bus'));
  const neverAnswer = () => {};
  await page.route((url) => !url.pathname.startsWith('/app'), neverAnswer);
  await page.reload();
  await expect(shown(page, 'Saved for the bus')).toBeVisible();
  await expect(button(page, 'Try again')).toBeHidden();

  await server.db.run(sql`
    insert into threads (author_id, title, excerpt, language, topic, tags, body_html)
    select author_id, title, excerpt, language, topic, tags, body_html
    from threads, generate_series(1, 200)`);
  await page.unrouteAll();
  await page.goto('/app/forum');
  expect(await mostThreadsMounted(page, 200)).toBeLessThan(100);
});
