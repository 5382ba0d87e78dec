import { addColleagues, joinChat } from '../support/chat.js';
import { upload } from '../support/uploads.js';
import { button, expect, field, shown, test } from './fixtures.js';
import { playClip, recordClip } from './voice.js';

// The player's audio elements are never put in the page, so they are noted as they start.
function noteSounds() {
  const { play } = HTMLMediaElement.prototype;
  window.sounds = new Set();
  HTMLMediaElement.prototype.play = function () {
    window.sounds.add(this);
    return play.call(this);
  };
}

const soundsOf = (page) =>
  page.evaluate(() =>
    [...window.sounds]
      .filter((sound) => sound.src)
      .map(({ playbackRate, preservesPitch }) => ({ playbackRate, preservesPitch })),
  );

test('a voice message is recorded, kept as a draft, and heard slowly by a colleague', async ({
  server,
  open,
}) => {
  const { lan, minh, conversationId } = await addColleagues(server);
  const hers = await open(`conversations/${conversationId}`, lan);
  const his = await open(`conversations/${conversationId}`, minh);
  const fetched = [];
  his.on('request', (request) => /\/files\/\d/.test(request.url()) && fetched.push(request.url()));

  await recordClip(hers);
  await hers.reload();
  await playClip(hers);
  await field(hers, 'Write a message').fill('Like this');
  await button(hers, 'Send').click();
  const recorded = his.getByRole('article').filter({ hasText: 'Like this' });
  await expect(recorded).toBeVisible();

  const { fileKey } = await upload(lan, { purpose: 'voice', durationMs: 9000 });
  await (await joinChat(server, lan, conversationId)).say('No sound', { attachmentKey: fileKey });
  const unplayable = his.getByRole('article').filter({ hasText: 'No sound' });
  await expect(unplayable).toContainText('0:00 / 0:09');
  expect(fetched).toEqual([]);

  await his.evaluate(noteSounds);
  await recorded.getByRole('switch', { name: 'Play at 0.75× speed' }).click();
  await playClip(recorded);
  expect(await soundsOf(his)).toEqual([{ playbackRate: 0.75, preservesPitch: true }]);
  await expect(button(recorded, 'Play the voice clip')).toBeVisible();
  await recorded.getByRole('slider').press('ArrowRight');
  await expect.poll(() => his.evaluate(() => [...window.sounds][0].currentTime)).toBe(1);

  await button(unplayable, 'Play the voice clip').click();
  await expect(unplayable).toContainText('This device cannot play the clip');
  await expect.poll(() => soundsOf(his)).toEqual([]);
  const downloading = his.waitForEvent('download');
  await button(unplayable, 'Download').click();
  expect((await downloading).suggestedFilename()).toBe('clip.m4a');
});

test('a resource reaches a colleague as a card and as a link, and counts towards impact', async ({
  server,
  open,
}) => {
  const { lan, minh, conversationId } = await addColleagues(server);
  const { id, title } = await upload(lan);
  const hers = await open(`resources/${id}`, lan, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(hers, 'More actions').click();
  await button(hers, 'Copy link').click();
  await expect(shown(hers, 'Link copied.')).toBeVisible();
  const link = await hers.evaluate(() => navigator.clipboard.readText());

  await button(hers, 'More actions').click();
  await button(hers, 'Send to a colleague').click();
  await hers.getByRole('button', { name: 'Trần Quang Minh' }).click();
  await field(hers, 'Write a message').fill('For Monday');
  await button(hers, 'Send').click();
  await expect(hers.getByRole('article')).toContainText(title);

  const his = await open(link.replace(`${server.url}/app/`, ''));
  await field(his, 'E-mail').fill(minh.email);
  await field(his, 'Password').fill(minh.password);
  await button(his, 'Sign in').click();
  await expect(his.getByRole('heading', { name: title })).toBeVisible();

  await his.goto(`/app/conversations/${conversationId}`);
  await his.getByRole('article').getByRole('button', { name: title }).click();
  const counted = his.waitForResponse(/\/download$/);
  await button(his, 'Download').click();
  await counted;

  await hers.goto('/app/profile');
  await expect(hers.getByRole('img', { name: /\d{4}: 1 download$/ })).toBeVisible();
  await hers.getByRole('tab', { name: '0 ratings' }).click();
  await expect(hers.getByRole('img', { name: /\d{4}: 0 ratings$/ })).toHaveCount(6);

  await lan.delete(`/resources/${id}`);
  await button(his, 'Back').click();
  await expect(his.getByRole('article')).toContainText('This resource is no longer available.');
  await expect(his.getByRole('article')).toContainText('For Monday');
});
