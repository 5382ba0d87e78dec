import { button, expect, field, shown, test } from './fixtures.js';

const ask = (member, title, language = 'en') =>
  member.post('/threads', {
    title,
    language,
    bodyHtml: '<p>What works in your classes?</p>',
    tags: ['speaking'],
  });

test('a list loads its next page, filters, and says when nothing matches', async ({
  server,
  open,
}) => {
  const lan = await server.addMember();
  await ask(lan, 'The oldest question', 'ja');
  for (let number = 1; number <= 24; number += 1) await ask(lan, `Question ${number}`);
  const page = await open('forum', lan);

  await shown(page, 'Question 24').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(shown(page, 'The oldest question')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [50] });

  await field(page, 'Language').selectOption({ label: 'Korean' });
  await expect(shown(page, 'Nothing matches')).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect(shown(page, 'Question 24')).toBeVisible();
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
