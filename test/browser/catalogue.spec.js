import { makePdf } from '../support/sampleFiles.js';
import { upload } from '../support/uploads.js';
import { button, chooseFile, expect, field, shown, test } from './fixtures.js';

const SMALL_PHONE = { viewport: { width: 360, height: 640 } };
const choice = (page, name) => page.getByRole('checkbox', { name });

test('a resource is catalogued at upload, found by those filters, and edited', async ({
  server,
  open,
}) => {
  const yuki = await server.addMember({ displayName: 'Sato Yuki', languages: ['ja'] });
  const lan = await server.addMember({ languages: ['en', 'ja'] });
  await upload(yuki, {
    title: 'Self-introductions',
    language: 'ja',
    textbook: 'Minna no Nihongo I',
  });

  const page = await open('resources', lan, SMALL_PHONE);
  await expect(page.getByRole('button', { name: /Self-introductions/ })).toBeInViewport({
    ratio: 1,
  });
  await button(page, 'Share a resource').click();
  await chooseFile(button(page, 'Choose a file'), 'Te-form.pdf', await makePdf());
  await shown(page, 'Add more details').click();
  await choice(page, 'CEFR B1').click();
  await field(page, 'Language').selectOption({ label: 'Japanese' });
  await choice(page, 'JLPT N5').click();
  await choice(page, 'Grammar').click();
  await field(page, 'Textbook').fill('minna');
  await choice(page, 'Minna no Nihongo I').click();
  await field(page, 'Unit').fill('Bài 14');
  await field(page, 'Licence').selectOption({ label: 'CC BY 4.0' });
  await button(page, 'Upload').click();
  await expect(shown(page, 'Textbook: Minna no Nihongo I · Unit 14')).toBeVisible();
  await expect(shown(page, 'Licence: CC BY 4.0')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'More filters').click();
  await choice(page, 'JLPT N5').click();
  await choice(page, 'Minna no Nihongo I').click();
  await field(page, 'Unit').fill('14');
  await button(page, 'Done').click();
  await page.reload();
  await page.getByRole('tab', { name: 'Forum' }).click();
  await page.getByRole('tab', { name: 'Resources' }).click();
  await button(page, 'More filters').click();
  await expect(field(page, 'Unit')).toHaveValue('14');
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.goForward();
  await expect(shown(page, 'Te-form')).toBeInViewport();
  await expect(shown(page, 'Self-introductions')).toBeHidden();
  await button(page, 'Remove JLPT N5').click();
  await button(page, 'Remove Unit 14').click();
  await expect(shown(page, 'Self-introductions')).toBeVisible();

  await button(page, 'Remove Minna no Nihongo I').click();
  await button(page, 'My uploads').click();
  await button(page, 'Actions for Te-form').click();
  await button(page, 'Edit').click();
  await field(page, 'Title').fill('Te-form song');
  await button(page, 'Save changes').click();
  await expect(page.getByRole('button', { name: /Te-form song.*JLPT N5.*Unit\s14/ })).toBeVisible();
});

test('a colleague downloads, rates, saves and comments, and the owner is told', async ({
  server,
  open,
}) => {
  const lan = await server.addMember();
  const { id } = await upload(lan, { title: 'Household chores' });
  await (await server.addMember()).put(`/resources/${id}/rating`, { stars: 5 });

  const page = await open(`resources/${id}`, await server.addMember({ displayName: 'Trần Minh' }));
  await Promise.all([page.waitForEvent('download'), button(page, 'Download').click()]);
  await expect(page.getByRole('img', { name: '1 download' })).toBeVisible();
  await page.getByRole('radio', { name: '2 stars' }).click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await expect(page.getByRole('img', { name: 'Rated 4.5 out of 5' })).toBeVisible();
  await button(page, 'Save').click();

  await button(page, 'Write a comment').click();
  await field(page, 'Your comment').fill('It took my class two periods.');
  await button(page, 'Close').click();
  await button(page, 'Write a comment').click();
  await choice(page, 'I taught this').click();
  await button(page, 'Post comment').click();
  await expect(shown(page, '1 comment')).toBeVisible();

  await page.goto('/app/resources/saved');
  await button(page, 'Actions for Household chores').click();
  await button(page, 'Remove from Saved').click();
  await expect(shown(page, 'Tap Save on a resource')).toBeVisible();

  const owner = await open('notifications', lan);
  await shown(owner, 'Trần Minh commented on your resource').click();
  await expect(shown(owner, 'It took my class two periods.')).toBeVisible();
  await expect(shown(owner, 'I taught this')).toBeVisible();
  await shown(owner, 'Household chores').click();
  await expect(shown(owner, '2 ratings')).toBeVisible();
  await expect(owner.getByRole('radio', { name: '5 stars' })).toBeHidden();
});

test('a collection is gathered, put in order and shared', async ({ server, open }) => {
  const lan = await server.addMember();
  for (const title of ['Answer key', 'Unit plan']) await upload(lan, { title });
  const page = await open('resources', lan);
  await shown(page, 'Answer key').click();
  await button(page, 'Add to collection').click();
  await button(page, 'New collection').click();
  await field(page, 'Name').fill('Family life');
  await button(page, 'Create').click();
  await button(page, 'Back').click();
  await shown(page, 'Unit plan').click();
  await button(page, 'Add to collection').click();
  await choice(page, 'Family life').click();
  await expect(shown(page, '2 resources · Only you')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Back').click();

  await button(page, 'Collections').click();
  await shown(page, 'Family life', { exact: true }).click();
  await button(page, 'Reorder or remove').click();
  await button(page, 'Move Unit plan up').click();
  await button(page, 'More actions').click();
  await button(page, 'Edit').click();
  await page.getByRole('switch', { name: 'Share with all members' }).click();
  await button(page, 'Save changes').click();
  await expect(shown(page, '2 resources · Shared')).toBeVisible();

  const colleague = await open('collections', await server.addMember());
  await colleague.getByRole('tab', { name: 'Shared by members' }).click();
  await shown(colleague, 'Family life').click();
  await expect(colleague.getByRole('heading', { name: 'Family life' })).toBeVisible();
  await expect(shown(colleague, /^\d\. /)).toHaveText(['1. Unit plan', '2. Answer key']);
  await expect(button(colleague, 'Reorder or remove')).toBeHidden();
});
