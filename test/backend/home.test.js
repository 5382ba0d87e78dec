import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from '../../backend/platform/database/sql.js';
import { eventually } from '../support/eventually.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.stop());

const minh = await server.addMember({ displayName: 'Trần Minh' });
const ask = (member, language = 'en') =>
  member.post('/threads', { title: 'Warm-ups?', bodyHtml: '<p>What works?</p>', language });
const answer = (member, thread) =>
  member.post(`/threads/${thread.id}/replies`, { bodyHtml: '<p>Board race.</p>' });
const idsOf = (items) => items.map(({ id }) => id);
const unreadOf = async (member) => (await member.get('/notifications/unread')).unreadCount;

test('a feed with no matches still has its four sections', async () => {
  const member = await server.addMember({ languages: ['th'] });
  await ask(minh);
  assert.deepEqual(await member.get('/feed'), {
    threads: [],
    resources: [],
    workshops: [],
    news: [],
  });
});

test("the feed holds the newest threads across the member's languages", async () => {
  const member = await server.addMember({ languages: ['ja', 'ko'] });
  const asked = [];
  for (const language of ['ko', 'ja', 'ko', 'en', 'ja', 'ja'])
    asked.push(await ask(minh, language));

  const { threads } = await member.get('/feed');
  assert.deepEqual(
    idsOf(threads),
    [5, 4, 2, 1].map((index) => asked[index].id),
  );
  assert.deepEqual(threads[0], (await member.get('/threads?language=ja')).items[0]);
});

test("hidden, deleted and blocked members' threads are not in the feed", async () => {
  const [member, blocked] = [
    await server.addMember({ languages: ['de'] }),
    await server.addMember(),
  ];
  const [kept, hidden, deleted] = [
    await ask(minh, 'de'),
    await ask(minh, 'de'),
    await ask(minh, 'de'),
  ];
  await ask(blocked, 'de');
  await answer(member, deleted);
  await minh.delete(`/threads/${deleted.id}`);
  await server.db.run(sql`update threads set hidden = true where id = ${hidden.id}`);
  await server.db.run(sql`insert into blocks values (${member.id}, ${blocked.id})`);

  assert.deepEqual(idsOf((await member.get('/feed')).threads), [kept.id]);
});

test("the API description gives the feed's cards", async () => {
  const { paths } = await server.guest.get('/openapi.json');
  assert.match(JSON.stringify(paths['/feed']), /replyCount/);
});

test("marking as read touches only one's own, and reaches one's other devices", async () => {
  const lan = await server.addMember();
  const [first, second] = [await ask(lan), await ask(lan)];
  for (const thread of [first, first, second, second]) await answer(minh, thread);
  const [newest] = (await lan.get('/notifications')).items;
  const socket = await server.connectSocket(lan);

  await minh.post('/notifications/read', { ids: [newest.id] });
  assert.equal(await unreadOf(lan), 4);
  await lan.post('/notifications/read', { ids: [newest.id] });
  assert.equal(await unreadOf(lan), 3);
  await eventually(() => socket.heard('notification:read').length === 1);
  await lan.post('/notifications/read');
  assert.equal(await unreadOf(lan), 0);
});

test('a notification goes when its reply is deleted', async () => {
  const lan = await server.addMember();
  const reply = await answer(minh, await ask(lan));
  await minh.delete(`/replies/${reply.id}`);
  assert.deepEqual([(await lan.get('/notifications')).items, await unreadOf(lan)], [[], 0]);
});
