import assert from 'node:assert/strict';
import { afterEach, before, describe, test } from 'node:test';
import { TARGET_TYPES } from '@chalkbridge/rules/moderation';
import { wrongCounts } from '../../../dev/storedCounts.js';
import { hide, suspend } from '../../support/moderation.js';
import { announceUpload, sendBytes } from '../../support/uploads.js';
import {
  labelled,
  labelsSeen,
  linksIn,
  listenIn,
  lookEverywhere,
  sightings,
  statusesOf,
} from './lookAround.js';
import { perform } from './requests.js';
import { files, people, restore, server, things, words } from './world.js';

const { owner, colleague, school, stranger, blocked, moderator } = people;

/** Each thing to hide, its type, and the less obvious places that must show it while it is visible. */
const HIDINGS = [
  ['thread', 'thread', ['/feed', '/search', '/cards', '/notifications']],
  ['reply', 'reply', ['/threads?q=', '/search']],
  [
    'resource',
    'resource',
    ['/preview', '/search', '/cards', '/saves', '/textbooks', '/collections'],
  ],
  ['comment', 'comment', []],
  ['collection', 'collection', []],
  ['profile', 'profile', ['/profiles?q=', '/connections']],
  ['message', 'message', ['/conversations', '/messages/']],
  ['job', 'job', ['/cards', '/conversations', 'applications.json', 'a socket event']],
  ['workshop', 'workshop', ['/cards', 'calendar.ics', 'mail', 'a socket event']],
  ['pastWorkshop', 'workshop', ['/certificates/', '/notifications']],
];

const PRIVATE = [
  'application',
  'otherApplication',
  'message',
  'otherMessage',
  'privateCollection',
  'alert',
  'device',
  'workshop.link',
];
const FOR_MODERATORS = [
  'hiddenThread',
  'submittedEvent',
  'declinedEvent',
  'report',
  'hiding',
  'suspension',
];

const addressesBut = (member) =>
  Object.values(people)
    .filter((other) => other !== member)
    .map(({ name, email }) => ({ label: `${name}.email`, word: email }));

const lookAndListen = async (member, wanted) => [
  ...(await lookEverywhere(member, wanted)),
  ...(await listenIn(member)),
];

describe('who sees what', () => {
  let whileVisible;
  before(async () => {
    whileVisible = await lookAndListen(
      colleague,
      labelled(words, ...HIDINGS.map(([name]) => name)),
    );
    await restore();
  });
  afterEach(restore);

  test('every kind of content that can be reported is hidden here', () => {
    assert.deepEqual(new Set(HIDINGS.map(([, type]) => type)), new Set(TARGET_TYPES));
  });

  for (const [name, type, places] of HIDINGS) {
    test(`no word or file of a hidden ${name} reaches another member`, async () => {
      const [planted, stored] = [labelled(words, name), labelled(files, name)];
      const links = linksIn(whileVisible, stored);
      // Only a resource's file is ever opened by the server.
      const shown = planted.filter(
        ({ label }) => !/(attachmentContents|(photo|picture)Name)$/.test(label),
      );
      assert.deepEqual(
        labelsSeen(whileVisible, shown),
        shown.map(({ label }) => label),
      );
      for (const place of places)
        assert.ok(
          sightings(whileVisible, planted).some((line) => line.includes(place)),
          place,
        );
      for (const file of stored) assert.notDeepEqual(linksIn(whileVisible, [file]), [], file.label);
      assert.deepEqual(
        await statusesOf(links),
        links.map(() => 200),
      );

      await hide(moderator, type, things[name], colleague);
      const after = await lookAndListen(colleague, planted);
      assert.deepEqual(sightings(after, planted), []);
      assert.deepEqual(
        after.filter(({ place, text }) => place.includes('=zq') && text.includes('[{')),
        [],
      );
      assert.deepEqual(linksIn(after, stored), []);
      assert.deepEqual(
        await statusesOf(links),
        links.map(() => 404),
      );
      assert.deepEqual(await wrongCounts(server.db), []);
    });
  }

  test('what is private reaches no stranger, and no moderator either', async () => {
    for (const [member, secrets] of [
      [stranger, labelled(words, ...PRIVATE, ...FOR_MODERATORS)],
      [moderator, labelled(words, ...PRIVATE)],
      [
        owner,
        labelled(words, 'application.note', 'otherApplication', 'report', 'awaitedWorkshop.link'),
      ],
    ]) {
      const sights = await lookEverywhere(member, []);
      assert.deepEqual(sightings(sights, [...secrets, ...addressesBut(member)]), []);
    }
  });

  test('a connections-only profile is for connections, and for an organisation until a withdrawal', async () => {
    await owner.patch('/profiles/me', { visibility: 'connections' });
    const details = labelled(words, 'profile');
    const seenBy = async (member) => labelsSeen(await lookEverywhere(member, details), details);
    assert.ok((await seenBy(school)).includes('profile.position'));
    const sheet = `/jobs/${things.job}/applications.csv`;
    assert.equal((await school.get(sheet)).match(/Vietnam/g).length, 2);

    await owner.patch(`/applications/${things.application}`, { status: 'withdrawn' });
    for (const member of [school, stranger]) assert.deepEqual(await seenBy(member), []);
    assert.equal((await school.get(sheet)).match(/Vietnam/g).length, 1);
  });

  test('a limited profile has no portfolio, although each post stays visible', async () => {
    await owner.patch('/profiles/me', { visibility: 'connections' });
    for (const [list, filter] of Object.entries({
      threads: 'authorId',
      resources: 'ownerId',
      collections: 'ownerId',
      workshops: 'hostId',
    })) {
      const portfolio = async (member) =>
        (await member.get(`/${list}?${filter}=${owner.id}`)).items;
      for (const member of [owner, colleague, school])
        assert.notDeepEqual(await portfolio(member), []);
      for (const member of [stranger, blocked]) assert.deepEqual(await portfolio(member), [], list);
      assert.ok((await stranger.get(`/${list}`)).items.some((item) => item[filter] === owner.id));
    }
  });

  test('a retry gets its first result, whatever else has been hidden or whoever has left', async () => {
    await hide(moderator, 'profile', stranger.id);
    await hide(moderator, 'comment', things.otherComment);
    await blocked.delete('/me', { password: blocked.password });
    for (const { request, id } of owner.creations) {
      const { status, text } = await perform(request, owner);
      assert.deepEqual([status, JSON.parse(text).id], [201, id], request.target);
    }
  });

  test('a suspension stops an upload that was announced before it', async () => {
    const ticket = await announceUpload(stranger);
    await suspend(moderator, stranger);
    assert.equal(await sendBytes(ticket), '403 suspended');
  });
});
