import { areas } from '../../frontend/src/locales/areas.js';
import { addDemoSubjects } from '../frontend/support/demoSubjects.mjs';
import { editor } from './editor.js';
import { button, expect, field, shown, test } from './fixtures.js';
import { faultsOn } from './tour/faults.js';
import { moveTo, settled } from './tour/moves.js';
import { stopsByVisitor } from './tour/stops.js';

const NEWCOMER = { email: 'newcomer@example.com', password: 'a long enough password' };
// The narrowest width at which WCAG asks for no sideways scrolling.
const VIEWPORT = { width: 320, height: 740 };

/** The strings on the buttons that open a screen's sheets. */
const SHEETS = {
  Resources: ['common.moreFilters'],
  Resource: ['collections.addTo'],
  ResourceComments: ['comments.write'],
  Collections: ['collections.create'],
  NewThread: ['editor.tools.link'],
  Workshop: ['common.more'],
};

test.use({ purpose: 'development' });

const wordsFor = (key, locale) =>
  areas
    .map((area) => key.split('.').reduce((strings, part) => strings?.[part], area[locale]))
    .find(Boolean);

async function checkSheet(page, name) {
  const opener = button(page, name).first();
  await opener.press('Enter');
  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  await settled(page);
  expect.soft(await faultsOn(page), name).toEqual([]);
  await page.keyboard.press('Escape');
  await expect(opener).toBeFocused();
}

test('every screen is accessible, translated and no wider than a small phone', async ({
  server,
  open,
}) => {
  test.slow();
  const subjects = { ...(await addDemoSubjects(server)), newcomer: NEWCOMER };
  await server.guest.post('/auth/signup', NEWCOMER);

  for (const [turn, stops] of stopsByVisitor(subjects).entries()) {
    const locale = turn % 2 ? 'en' : 'vi';
    const page = await open('', stops[0].visitor, { locale, viewport: VIEWPORT });
    await settled(page);

    for (const [index, { name, address }] of stops.entries()) {
      await page.emulateMedia({ colorScheme: index % 2 ? 'dark' : 'light' });
      await moveTo(page, address);
      expect.soft(page.url(), name).toContain(`/app/${address}`);
      expect.soft(await button(page, wordsFor('common.retry', locale)).count(), name).toBe(0);
      expect.soft(await faultsOn(page), name).toEqual([]);
      for (const key of SHEETS[name] ?? []) await checkSheet(page, wordsFor(key, locale));
    }
    await page.close();
  }
});

test('the keyboard opens a thread, and after Back goes on from its card', async ({
  server,
  open,
}) => {
  const lan = await server.addMember();
  await lan.post('/threads', {
    title: 'Warm-ups for 45 pupils',
    language: 'en',
    bodyHtml: '<p>What works?</p>',
  });
  const page = await open('forum', lan);
  const card = page.getByRole('button', { name: 'Warm-ups' });

  await card.press('Enter');
  await expect(card).toBeHidden();
  await page.keyboard.press('Tab');
  await expect(button(page, 'Back')).toBeFocused();
  await expect(button(page, 'Back')).toHaveCSS('outline-style', 'auto');
  await page.keyboard.press('Enter');
  await expect(card).toBeFocused();
});

test('bold shows in Japanese, and the form copes with Arabic lists, wide tables and long lines', async ({
  server,
  open,
}) => {
  const lan = await server.addMember();
  const { id } = await lan.post('/threads', {
    title: 'Formats in other scripts',
    language: 'ja',
    bodyHtml: `<p>敬語</p><p><strong>敬語</strong></p><ol><li><p>الدرس</p></li></ol><table><tr>${'<td>Cell</td>'.repeat(6)}</tr></table>`,
  });
  const page = await open(`threads/${id}`, lan);
  const word = shown(page, '敬語', { exact: true });
  await expect(word).toHaveCount(2);
  await settled(page);
  expect((await word.first().screenshot()).equals(await word.last().screenshot())).toBe(false);

  await moveTo(page, `threads/${id}/edit`);
  await expect(editor(page, 'Details').locator('li')).toHaveCSS('direction', 'rtl');
  await expect(button(page, 'Refresh')).toHaveCount(0);
  await button(page, 'Back').hover();
  await expect(button(page, 'Back')).toHaveCSS('background-color', 'rgb(240, 240, 240)');
  const save = page.getByRole('button', { name: /^Save/ });
  await save.hover();
  await expect(save).toHaveCSS('box-shadow', /0px 0px 0px 2px/);
  await expect(save).toHaveCSS('background-color', 'rgb(0, 106, 219)');
  expect(await faultsOn(page)).toEqual([]);

  await moveTo(page, 'threads/new');
  await field(page, 'Title').fill('How do you give thirty-six oral tests\nin only two periods?');
  await expect(field(page, 'Title')).toHaveValue(/tests in only/);
  const isCutOff = (box) =>
    box.scrollWidth > box.clientWidth || box.scrollHeight > box.clientHeight;
  for (const box of [field(page, 'Title'), editor(page, 'Details')])
    expect(await box.evaluate(isCutOff)).toBe(false);
});
