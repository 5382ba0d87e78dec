import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';
import { sql } from '../../backend/platform/database/sql.js';
import { connect } from '../support/connections.js';
import { eventually } from '../support/eventually.js';
import { hide, report, suspend } from '../support/moderation.js';
import { startTestServer } from '../support/testServer.js';
import { download, upload } from '../support/uploads.js';

const DAY_MS = 24 * 3_600_000;
const THREAD = { title: 'Cheap certificates', bodyHtml: '<p>Pay me first</p>', language: 'en' };

let server, moderator, lan, minh;
before(async () => {
  server = await startTestServer();
});
after(() => server.stop());

beforeEach(async () => {
  await server.db.run(sql`truncate reports, moderation_log`);
  moderator = await server.addMember({ role: 'moderator', displayName: 'Mai' });
  lan = await server.addMember({ displayName: 'Lan' });
  minh = await server.addMember({ displayName: 'Minh' });
});

const itemsAt = async (member, path) => (await member.get(path)).items;
const actionsToldTo = async (member) =>
  (await itemsAt(member, '/notifications')).map(({ subject }) => subject.action);

test('the queue groups reports by target, oldest first, and keeps what each reporter saw', async () => {
  const first = await minh.post('/threads', THREAD);
  const second = await minh.post('/threads', { ...THREAD, title: 'Another offer' });
  await report(lan, 'thread', first.id, 'Spam');
  await report(lan, 'thread', second.id);
  await report(lan, 'thread', first.id, 'A scam');
  await minh.patch(`/threads/${first.id}`, { bodyHtml: '<p>Pay me twice</p>' });
  await report(await server.addMember(), 'thread', first.id, 'Worse now');
  await minh.delete(`/threads/${second.id}`);

  const page = await moderator.get('/reports?limit=1');
  const [edited] = page.items;
  assert.deepEqual(
    [edited.targetId, edited.reportCount, edited.since, edited.content.bodyHtml],
    [first.id, 2, 'edited', THREAD.bodyHtml],
  );
  assert.deepEqual(
    edited.reports.map(({ reason, content }) => [reason, content?.bodyHtml]),
    [
      ['A scam', undefined],
      ['Worse now', '<p>Pay me twice</p>'],
    ],
  );
  const rest = await itemsAt(moderator, `/reports?cursor=${page.nextCursor}`);
  assert.deepEqual(
    rest.map(({ since, content }) => [since, content.title]),
    [['deleted', 'Another offer']],
  );
  assert.deepEqual(await moderator.get('/notifications/unread'), { unreadCount: 2 });

  await moderator.post(`/reports/${edited.reports[1].id}/dismiss`);
  await moderator.post(`/reports/${rest[0].id}/hide`);
  assert.equal(
    await moderator.refusal('POST', `/reports/${edited.id}/dismiss`),
    '409 report_settled',
  );
  assert.deepEqual(await itemsAt(moderator, '/reports'), []);
  assert.deepEqual(await moderator.get('/notifications/unread'), { unreadCount: 0 });
  assert.deepEqual(await server.db.rows(sql`select id from reports where copy is not null`), []);
  assert.deepEqual(await actionsToldTo(minh), []);
});

test('a wave of reports rings three times, and again once those are read', async () => {
  const reportAnother = async () => report(lan, 'thread', (await minh.post('/threads', THREAD)).id);
  for (let count = 0; count < 5; count += 1) await reportAnother();
  assert.deepEqual(await moderator.get('/notifications/unread'), { unreadCount: 3 });
  assert.equal((await itemsAt(moderator, '/reports')).length, 5);

  await moderator.post('/notifications/read');
  await reportAnother();
  assert.deepEqual(await moderator.get('/notifications/unread'), { unreadCount: 1 });
});

test('a member reports only what they can see, and only a moderator acts', async () => {
  const thread = await minh.post('/threads', THREAD);
  const { id } = await hide(moderator, 'thread', thread.id);
  for (const targetId of [thread.id, '999999', 'abc', '9'.repeat(30)]) {
    const input = { targetType: 'thread', targetId, reason: 'Spam' };
    assert.equal(await lan.refusal('POST', '/reports', input), '404 not_found');
  }
  assert.equal(await lan.refusal('GET', '/reports'), '403 forbidden');
  assert.equal(await lan.refusal('POST', `/reports/${id}/suspend`), '403 forbidden');
  assert.equal(await minh.refusal('DELETE', `/hidden/thread/${thread.id}`), '403 forbidden');
});

test('a hidden reply leaves excerpts, search, counts and notifications, until it is restored', async () => {
  const thread = await lan.post('/threads', THREAD);
  const replies = `/threads/${thread.id}/replies`;
  const reply = await minh.post(replies, { bodyHtml: '<p>zebra42</p>' });
  const seenByLan = async () => [
    (await itemsAt(lan, replies)).length,
    (await itemsAt(lan, '/threads?q=zebra42')).length,
    (await lan.get(`/threads/${thread.id}`)).replyCount,
    (await itemsAt(lan, '/notifications')).length,
    (await lan.get('/notifications/unread')).unreadCount,
  ];
  assert.deepEqual(await seenByLan(), [1, 1, 1, 1, 1]);

  const { id } = await report(lan, 'reply', reply.id);
  await Promise.all([1, 2, 3].map(() => moderator.post(`/reports/${id}/hide`)));
  const edited = await minh.patch(`/replies/${reply.id}`, { bodyHtml: '<p>zebra42 again</p>' });
  assert.equal(edited.hidden, true);
  assert.deepEqual(await seenByLan(), [0, 0, 0, 0, 0]);
  assert.doesNotMatch(
    JSON.stringify([await lan.get('/threads'), await lan.get('/feed')]),
    /zebra42/,
  );
  assert.equal((await lan.get(`/threads/${thread.id}`)).lastActivityAt, thread.createdAt);
  const [hidden] = await itemsAt(moderator, '/hidden');
  assert.deepEqual([hidden.content.bodyHtml, hidden.parentId], [edited.bodyHtml, thread.id]);

  await Promise.all([1, 2].map(() => moderator.delete(`/hidden/reply/${reply.id}`)));
  assert.deepEqual(await seenByLan(), [1, 1, 1, 1, 1]);
  assert.deepEqual(await itemsAt(moderator, '/hidden'), []);
  assert.deepEqual(await actionsToldTo(minh), ['restore', 'hide']);
  assert.deepEqual(
    (await itemsAt(moderator, '/moderation-log')).map(
      (entry) => `${entry.moderator.displayName} ${entry.action} ${entry.member.displayName}`,
    ),
    ['Mai restore Minh', 'Mai hide Minh'],
  );

  await hide(moderator, 'reply', reply.id);
  await minh.delete(`/replies/${reply.id}`);
  assert.deepEqual(await seenByLan(), [0, 0, 0, 0, 0]);
  assert.deepEqual(await itemsAt(moderator, '/hidden'), []);
});

test('a message can be reported after a block, and moderators see it alone', async (t) => {
  await connect(lan, minh);
  const [{ id: conversationId }] = await itemsAt(minh, '/conversations');
  const socket = await server.connectSocket(minh);
  t.after(() => socket.close());
  const send = (message) =>
    socket.emitWithAck('message:send', { uuid: randomUUID(), conversationId, ...message });
  await send({ text: 'A private word' });
  const { fileKey } = await upload(minh, { purpose: 'attachment' });
  const { message } = await send({ text: 'An insult', attachmentKey: fileKey });
  const input = { targetType: 'message', targetId: message.id, reason: 'Abuse' };
  assert.equal(await moderator.refusal('POST', '/reports', input), '404 not_found');

  await lan.put(`/blocks/${minh.id}`);
  await lan.post('/reports', input);
  const [queued] = await itemsAt(moderator, '/reports');
  assert.doesNotMatch(JSON.stringify(queued), /private word/);
  assert.equal((await download(queued.content.file.url)).status, 200);

  await minh.delete('/me', { password: minh.password });
  const [{ content, since }] = await itemsAt(moderator, '/reports');
  assert.deepEqual([content.text, content.isFileGone, since], ['An insult', true, 'deleted']);
});

test('a suspension binds at once, reaches an open app, and can be lifted', async (t) => {
  const socket = await server.connectSocket(minh);
  t.after(() => socket.close());
  const thread = await minh.post('/threads', THREAD);
  const { id } = await report(lan, 'thread', thread.id);
  await moderator.post(`/reports/${id}/suspend`, { reason: 'Selling certificates', hide: true });

  assert.equal(await minh.refusal('POST', '/threads', THREAD), '403 suspended');
  assert.equal(await lan.refusal('GET', `/threads/${thread.id}`), '404 not_found');
  assert.deepEqual((await minh.get('/me')).suspension, {
    reason: 'Selling certificates',
    until: null,
    contactEmail: 'hello@chalkbridge.example',
  });
  await eventually(() => socket.heard('account:changed').length === 1);
  assert.deepEqual(
    (await itemsAt(moderator, '/suspensions')).map(({ userId }) => userId),
    [minh.id],
  );

  await moderator.delete(`/suspensions/${minh.id}`);
  await minh.post('/threads', THREAD);
  assert.deepEqual(await actionsToldTo(minh), ['lift', 'hide', 'suspend']);
});

test('a moderator cannot be suspended, nor anyone until a time that has passed', async () => {
  const { id } = await report(lan, 'thread', (await moderator.post('/threads', THREAD)).id);
  const path = `/reports/${id}/suspend`;
  assert.equal(await moderator.refusal('POST', path), '403 moderator_not_suspendable');
  const { body } = await moderator.send('POST', path, { until: '2020-01-01T00:00:00Z' });
  assert.equal(body.fields.until.code, 'suspension_ends_in_past');
  assert.equal((await itemsAt(moderator, '/reports'))[0].authorStanding, 'moderator');
});

test('only an organisation is verified, and only a new name clears the mark', async () => {
  const school = await server.addMember({ accountType: 'organisation', displayName: 'Sao Mai' });
  const isVerified = async () => (await lan.get(`/profiles/${school.id}`)).verified;
  assert.equal(
    await moderator.refusal('PUT', `/verifications/${lan.id}`),
    '409 only_organisations_verified',
  );
  await school.patch('/profiles/me', { verified: true });
  assert.equal(await isVerified(), false);

  await moderator.put(`/verifications/${school.id}`);
  await school.patch('/profiles/me', { displayName: 'Sao Mai', bio: 'Since 1998' });
  assert.equal(await isVerified(), true);
  await school.patch('/profiles/me', { displayName: 'Ministry of Education' });
  assert.equal(await isVerified(), false);
});

test('a suspension ends by itself', async (t) => {
  await suspend(moderator, minh, { until: new Date(Date.now() + DAY_MS).toISOString() });
  assert.equal(await minh.refusal('POST', '/threads', THREAD), '403 suspended');

  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + DAY_MS - 60_000 });
  await Promise.all([minh.signInAgain(), moderator.signInAgain()]);
  const socket = await server.connectSocket(minh);
  t.after(() => socket.close());
  t.mock.timers.tick(120_000);
  await minh.post('/threads', THREAD);
  assert.deepEqual(await itemsAt(moderator, '/suspensions'), []);
  await server.finishTasks();
  await eventually(() => socket.heard('account:changed').length === 1);
});
