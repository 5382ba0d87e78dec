import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { sql } from '../../backend/platform/database/sql.js';
import { createApiClient } from '../support/apiClient.js';
import { connect } from '../support/connections.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.stop());

const SETTINGS = '/notifications/settings';
const moderator = await server.addMember({ role: 'moderator' });
const event = await moderator.post('/news', {
  kind: 'event',
  title: 'Teachers’ day in Huế',
  bodyHtml: '<p>All welcome.</p>',
  eventStart: '2099-07-01T12:00:00Z',
});
const CHANGE = { type: 'eventChanged', refId: event.id };

/** Notifies the member of a kind that is mailed at once, and counts all that they have had. */
async function countsAfterTelling(member) {
  await server.services.notifications.notify([member.id], CHANGE);
  await server.finishTasks();
  return {
    listed: (await member.get('/notifications')).items.length,
    mailed: server.inbox.to(member.email).filter(({ subject }) => subject.includes('Huế')).length,
  };
}

test('a member is offered only the toggles that apply to them, all on', async () => {
  const { toggles, mail } = await (await server.addMember()).get(SETTINGS);
  assert.deepEqual([toggles.replies, toggles.moderation, mail], [true, undefined, true]);
  assert.equal((await moderator.get(SETTINGS)).toggles.moderation, true);
  assert.equal(
    await moderator.refusal('PATCH', SETTINGS, { toggles: { x: true } }),
    '400 invalid_input',
  );
});

test('a toggle stops its notifications and their mail, and leaves the others alone', async () => {
  const lan = await server.addMember();
  await Promise.all([
    lan.patch(SETTINGS, { toggles: { events: false } }),
    lan.patch(SETTINGS, { toggles: { replies: false } }),
  ]);
  assert.deepEqual(await countsAfterTelling(lan), { listed: 0, mailed: 0 });

  const { toggles } = await lan.patch(SETTINGS, { toggles: { events: true } });
  assert.equal(toggles.replies, false);
  assert.deepEqual(await countsAfterTelling(lan), { listed: 1, mailed: 1 });
});

test('an unconfirmed address gets no notification mail', async () => {
  const lan = await server.addMember({ emailConfirmed: false });
  assert.deepEqual(await countsAfterTelling(lan), { listed: 1, mailed: 0 });
});

test('opening the unsubscribe link only asks; posting to it stops mail, even while suspended', async () => {
  const lan = await server.addMember({ locale: 'vi' });
  await countsAfterTelling(lan);
  const { text, headerLines } = await server.inbox.waitFor(lan.email, /Huế/);
  const header = (name) => headerLines.find(({ key }) => key === name).line;
  const [link] = text.match(/\S+\/unsubscribe\/\S+/);
  assert.ok(header('list-unsubscribe').includes(`<${link}>`));
  assert.match(header('list-unsubscribe-post'), /List-Unsubscribe=One-Click/);

  assert.match(await server.guest.get(link), /<button>Ngừng nhận email<\/button>/);
  const othersLink = link.replace(`/${lan.id}/`, `/${moderator.id}/`);
  assert.equal(await server.guest.refusal('POST', othersLink), '404 not_found');
  assert.deepEqual(await countsAfterTelling(lan), { listed: 2, mailed: 2 });

  await server.db.run(sql`update users set status = 'suspended' where id = ${lan.id}`);
  const body = new URLSearchParams({ 'List-Unsubscribe': 'One-Click' });
  assert.equal((await fetch(link, { method: 'POST', body })).status, 200);
  assert.deepEqual(await countsAfterTelling(lan), { listed: 3, mailed: 2 });
});

test('three hundred members are notified, and their mail queued, in two statements', async (t) => {
  const members = await server.db.rows(
    sql`insert into users (locale) select 'en' from generate_series(1, 300) returning id`,
  );
  const statements = await server.db.transaction(async () => {
    const spies = ['row', 'rows', 'run', 'send'].map((name) => t.mock.method(server.db, name));
    await server.services.notifications.notify(
      members.map(({ id }) => id),
      CHANGE,
    );
    return spies.flatMap((spy) => spy.mock.calls).length;
  });
  const told = await server.db.run(
    sql`select from notifications where user_id >= ${members[0].id}`,
  );
  assert.deepEqual({ statements, told }, { statements: 2, told: 300 });
});

test("paging reaches each notification once, and another's cursor shows none of theirs", async () => {
  const [minh, lan] = [await server.addMember(), await server.addMember()];
  for (let count = 0; count < 3; count += 1)
    await server.services.notifications.notify([lan.id], CHANGE);
  const { items, nextCursor } = await lan.get('/notifications?limit=2');
  const rest = await lan.get(`/notifications?cursor=${nextCursor}`);
  assert.deepEqual([...items, ...rest.items], (await lan.get('/notifications')).items);
  assert.deepEqual((await minh.get(`/notifications?cursor=${nextCursor}`)).items, []);

  await lan.post('/notifications/read', { ids: [items[1].id] });
  const unread = await lan.get('/notifications?unread=true&limit=1');
  const older = await lan.get(`/notifications?unread=true&cursor=${unread.nextCursor}`);
  assert.deepEqual([...unread.items, ...older.items], [items[0], ...rest.items]);
});

test('a push token follows its latest sign-in, and goes when that one signs out', async () => {
  const owners = async () =>
    (await server.db.rows(sql`select push_token, user_id from devices`)).map(Object.values);
  const lan = await server.addMember();
  const { accessToken, refreshToken } = await server.guest.post('/auth/signin', lan);
  const phone = createApiClient(server.url, accessToken);

  await moderator.post('/devices', { pushToken: 'first', platform: 'android' });
  await phone.post('/devices', { pushToken: 'first', platform: 'android' });
  assert.deepEqual(await owners(), [['first', lan.id]]);
  await phone.post('/devices', { pushToken: 'renewed', platform: 'android' });
  assert.deepEqual(await owners(), [['renewed', lan.id]]);
  await phone.post('/auth/signout', { refreshToken });
  assert.deepEqual(await owners(), []);
});

async function writeTo(reader) {
  const writer = await server.addMember();
  await connect(writer, reader);
  const { conversationId } = await writer.get(`/profiles/${reader.id}`);
  const socket = await server.connectSocket(writer);
  await socket.emitWithAck('message:send', {
    uuid: randomUUID(),
    conversationId,
    text: 'Chào chị',
  });
  return { writer, notification: { type: 'message', refId: conversationId, actorId: writer.id } };
}

const unreadOf = async (member) => (await member.get('/notifications/unread')).unreadCount;

test('a burst makes one notification, and reading it ends the burst', async () => {
  const lan = await server.addMember();
  const { writer, notification } = await writeTo(lan);
  const repeat = () => server.services.notifications.notify([lan.id], notification);
  await repeat();
  assert.equal(await unreadOf(lan), 1);
  await lan.post('/notifications/read');
  await Promise.all([repeat(), repeat(), repeat()]);
  assert.equal(await unreadOf(lan), 1);

  await writer.delete('/me', { password: writer.password });
  await server.finishTasks();
  assert.deepEqual((await lan.get('/notifications')).items, []);
});

test('a block stops ordinary notifications, but not those that must arrive', async () => {
  const centre = await server.addMember({ accountType: 'organisation' });
  await centre.put(`/blocks/${moderator.id}`);
  await server.services.notifications.notify([moderator.id], { ...CHANGE, actorId: centre.id });
  await centre.post('/news', event);
  const { items } = await moderator.get('/notifications');
  assert.deepEqual(
    items.map(({ type }) => type),
    ['eventSubmitted'],
  );
});

test('a delayed mail leaves after 15 minutes, unless read or switched off by then', async (t) => {
  const readers = await Promise.all([1, 2, 3].map(() => server.addMember()));
  for (const reader of readers) await writeTo(reader);
  await readers[1].post('/notifications/read');
  await readers[2].patch(SETTINGS, { toggles: { messages: false } });

  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  async function mailsAfter(minutes) {
    t.mock.timers.tick(minutes * 60_000);
    await server.finishTasks();
    return readers.map(
      ({ email }) => server.inbox.to(email).filter(({ subject }) => /message/.test(subject)).length,
    );
  }
  assert.deepEqual(await mailsAfter(10), [0, 0, 0]);
  assert.deepEqual(await mailsAfter(6), [1, 0, 0]);
});
