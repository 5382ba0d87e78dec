import assert from 'node:assert/strict';
import { afterEach, describe, test } from 'node:test';
import { wrongCounts } from '../../../dev/storedCounts.js';
import { suspend } from '../../support/moderation.js';
import { hoursFromNow } from '../../support/workshops.js';
import {
  labelled,
  labelsSeen,
  linksIn,
  lookEverywhere,
  openArchive,
  sightings,
  statusesOf,
} from './lookAround.js';
import { columnsNaming, foldersWithoutRecords, readAllThatIsStored, tasksFor } from './remains.js';
import { files, people, restore, server, things, words } from './world.js';

const { owner, colleague, school, moderator } = people;

const POST_TEXT = ['thread', 'hiddenThread']
  .flatMap((name) => [`${name}.title`, `${name}.body`, `${name}.tag`])
  .concat('thread.reading', 'reply.body', 'reply.reading');
// An open report's copy, and the titles that others' notices and certificates name.
const KEPT_FOR_OTHERS = ['workshop.title', 'pastWorkshop.title', 'reportedComment.text'];
const PASSING_TABLES = ['rate_limits', 'socket_io_attachments'];

const madeBy = (member, list) => list.filter(({ author }) => author === member);
const labelsOf = (list) => list.map(({ label }) => label);
const noticesOf = async (member) =>
  (await member.get('/notifications')).items.map(({ type }) => type);

/** Deletes the account, and checks all that is stored against what must be `kept` and `lost`. */
async function leave(member, { erasePosts, kept, lostToOthers, idsIn }) {
  const links = linksIn(await lookEverywhere(member, []), madeBy(member, files));
  await member.delete('/me', { password: member.password, erasePosts });
  await server.finishTasks();

  const stored = await readAllThatIsStored();
  const isLost = ({ label, author }) =>
    author === member ? !kept.includes(label) : lostToOthers.includes(label);
  const staying = words.filter((word) => !isLost(word) && word.author !== people.deleted);
  assert.deepEqual(
    sightings(stored, [...words.filter(isLost), { label: 'email', word: member.email }]),
    [],
  );
  assert.deepEqual(labelsSeen(stored), labelsOf(staying));
  assert.deepEqual(await columnsNaming(member), idsIn);
  assert.deepEqual(await tasksFor(member), []);
  assert.deepEqual(await foldersWithoutRecords(), []);
  assert.deepEqual(
    await statusesOf(links),
    links.map(() => 404),
  );
  assert.deepEqual(await wrongCounts(server.db), []);
  for (const other of [colleague, moderator])
    assert.deepEqual(
      (await lookEverywhere(other, [])).filter(({ status }) => status >= 500),
      [],
    );
}

const TEACHERS_LEAVING = {
  lostToOthers: ['otherComment.text', 'application.note', 'settledReport.reason', 'hiding.reason'],
  idsIn: ['conversations.first_id', 'moderation_log.member_id', 'reports.author_id'],
};

describe('leaving', () => {
  afterEach(restore);

  test('the world has used every feature, so that no table is empty', async () => {
    const empty = (await readAllThatIsStored()).filter(
      ({ place, text }) => !text && !PASSING_TABLES.includes(place),
    );
    assert.deepEqual(empty, []);
  });

  test("a member's zip holds all that they wrote, sent and chose, and nothing private of others", async () => {
    const filled = new Set();
    for (const [member, quoted] of [
      [owner, ['job.title', 'hiding.reason']],
      [school, []],
    ]) {
      const zip = await openArchive(member);
      const expected = [...madeBy(member, words), ...labelled(words, ...quoted)];
      assert.deepEqual(labelsSeen(zip).sort(), labelsOf(expected).sort());
      assert.deepEqual(
        zip.flatMap(({ text }) => text.match(/[\w-]+@example\.com/g) ?? []),
        [member.email],
      );
      for (const { place, text } of zip)
        if (text.startsWith('[\n{')) filled.add(place.replace('.json', ''));
    }
    const wordless =
      `connections blocks upvotes reply-upvotes followed-threads ratings saves downloads registrations waitlist followed-events
      notifications notification-settings`.split(/\s+/);
    assert.deepEqual(
      wordless.filter((name) => !filled.has(name)),
      [],
    );
  });

  test('a teacher leaves only the text of their posts, and what others need', async () => {
    await suspend(moderator, owner, { until: hoursFromNow(24) });
    assert.notDeepEqual(await tasksFor(owner), []);
    await leave(owner, { ...TEACHERS_LEAVING, kept: [...POST_TEXT, ...KEPT_FOR_OTHERS] });
    assert.partialDeepStrictEqual(await colleague.get(`/threads/${things.thread}`), {
      author: null,
      replyCount: 1,
    });
    assert.partialDeepStrictEqual(await colleague.get(`/resources/${things.otherResource}`), {
      ratingAvg: 1,
      ratingCount: 1,
      downloadCount: 0,
      commentCount: 0,
    });
    assert.partialDeepStrictEqual(await colleague.get(`/conversations/${things.conversation}`), {
      locked: true,
      unreadCount: 0,
    });
    assert.equal((await colleague.get(`/workshops/${things.fullWorkshop}`)).registered, true);
    assert.partialDeepStrictEqual(
      new Set(await noticesOf(colleague)),
      new Set(['workshopCancelled', 'workshopSeat']),
    );
  });

  test('with "also erase my posts" their text goes too', async () => {
    await leave(owner, { ...TEACHERS_LEAVING, erasePosts: true, kept: KEPT_FOR_OTHERS });
    assert.partialDeepStrictEqual(await colleague.get(`/threads/${things.otherThread}`), {
      replyCount: 0,
      upvotes: 0,
    });
  });

  test('an organisation leaves only the titles of what others took part in', async () => {
    await leave(school, {
      kept: ['fullWorkshop.title', 'attendedWorkshop.title', 'job.title'],
      lostToOthers: ['declinedEvent.reason'],
      idsIn: ['conversations.second_id', 'jobs.org_id', 'moderation_log.member_id'],
    });
    assert.equal((await owner.get(`/jobs/${things.job}`)).status, 'closed');
    assert.partialDeepStrictEqual(
      new Set(await noticesOf(owner)),
      new Set(['workshopCancelled', 'employerLeft', 'eventRemoved']),
    );
  });
});
