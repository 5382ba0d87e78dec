import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from '../../backend/platform/database/sql.js';
import { createApiClient } from '../support/apiClient.js';
import { addColleagues, joinChat } from '../support/chat.js';
import { eventually } from '../support/eventually.js';
import { postJob } from '../support/jobs.js';
import { startTestServer } from '../support/testServer.js';

const one = await startTestServer();
const other = await one.startAnother();
after(async () => {
  await other.stop();
  await one.stop();
});

async function talkAcross() {
  const { lan, minh, conversationId } = await addColleagues(one);
  const rejoin = async () => ({
    hers: await joinChat(one, lan, conversationId),
    his: await joinChat(other, minh, conversationId),
  });
  return { lan, minh, rejoin, ...(await rejoin()) };
}

test('messages sent at once through two servers are numbered without a gap, and all arrive', async () => {
  const { hers, his } = await talkAcross();
  const numbers = Array.from({ length: 100 }, (_, index) => index + 1);
  await Promise.all(numbers.map((number) => (number % 2 ? hers : his).say(`${number}`)));
  for (const socket of [hers, his]) {
    await eventually(() => socket.heard('message:new').length >= 100);
    const heard = socket.heard('message:new').map(({ seq }) => seq);
    assert.deepEqual(
      heard.sort((a, b) => a - b),
      numbers,
    );
    await socket.hear('message:delivered');
  }
});

test('events of every size around the limit of NOTIFY cross over', async () => {
  const { hers, his } = await talkAcross();
  const overhead = JSON.stringify(await hers.say('x')).length;
  // The adapter's envelope adds between 100 and 160 bytes.
  for (let bytes = 7840 - overhead; bytes <= 7900 - overhead; bytes += 1) {
    const { id } = await hers.say('語'.repeat(2000) + 'a'.repeat(bytes - 6000));
    await his.hear('message:new', (message) => message.id === id);
  }
  const { text } = await hers.say('𠮷'.repeat(4000));
  await his.hear('message:new', (message) => message.text === text);
});

test('members who are notified together each hear their own copy, on either server', async () => {
  const { lan, minh, hers, his } = await talkAcross();
  for (const member of [lan, minh]) await member.post('/job-alerts', { language: 'de' });
  await postJob(await one.addMember({ accountType: 'organisation' }), { language: 'de' });
  for (const [member, socket] of [
    [lan, hers],
    [minh, his],
  ]) {
    const heard = await socket.hear('notification:new', ({ type }) => type === 'jobAlert');
    assert.equal(heard.userId, member.id);
    assert.partialDeepStrictEqual(heard, (await member.get('/notifications')).items[0]);
  }
});

test('a suspension binds a socket on the other server at once', async () => {
  const { minh, his } = await talkAcross();
  const moderator = await one.addMember({ role: 'moderator' });
  const report = await moderator.post('/reports', {
    targetType: 'profile',
    targetId: minh.id,
    reason: 'Spam',
  });
  await moderator.post(`/reports/${report.id}/suspend`, {});
  assert.equal((await his.offer('hello')).code, 'suspended');
  assert.equal((await his.signal('typing')).code, 'suspended');
});

test('the limit on writes counts those made through both servers', async () => {
  const lan = await one.addMember();
  const clients = [lan, createApiClient(other.url, lan.accessToken)];
  await one.db.run(sql`delete from rate_limits`);
  const answers = await Promise.all(
    Array.from({ length: 125 }, (_, turn) =>
      clients[turn % 2].send('POST', '/notifications/read', {}),
    ),
  );
  assert.deepEqual(
    answers.filter(({ status }) => status !== 204).map(({ body }) => body.code),
    Array(5).fill('too_many_writes'),
  );
});

test('signing out closes that sign-in’s socket on the other server, and no other', async () => {
  const { minh, his } = await talkAcross();
  const second = await one.guest.post('/auth/signin', {
    email: minh.email,
    password: minh.password,
  });
  const socket = await joinChat(other, second);
  await one.guest.post('/auth/signout', { refreshToken: second.refreshToken });
  await eventually(() => socket.disconnected, 'the socket to close');
  assert.ok((await his.signal('typing')).ok);
});

test('each time a server loses its listening connection, its clients are made to catch up', async () => {
  const { rejoin, ...first } = await talkAcross();
  let { hers, his } = first;
  // As many losses as the pool has places, so that leaking one each time would stop it.
  for (let loss = 1; loss <= 3; loss += 1) {
    await one.db.run(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query ilike 'listen "socket.io%'`);
    await eventually(() => hers.disconnected && his.disconnected, 'both sockets to close');
    ({ hers, his } = await rejoin());
    await hers.say(`after loss ${loss}`);
    assert.equal((await his.hear('message:new')).text, `after loss ${loss}`);
  }
});
