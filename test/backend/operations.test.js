import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from '../../backend/platform/database/sql.js';
import { readS3Settings, readSettings } from '../../backend/platform/settings.js';
import { createServer } from '../../backend/server.js';
import { createApiClient } from '../support/apiClient.js';
import { addColleagues, joinChat } from '../support/chat.js';
import { eventually } from '../support/eventually.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.stop());

test('the API description holds every route, with its limits', async () => {
  const { paths } = await server.guest.get('/openapi.json');
  assert.equal(Object.values(paths).flatMap(Object.keys).length, server.routes.length);
  const { title } =
    paths['/threads'].post.requestBody.content['application/json'].schema.properties;
  assert.deepEqual(title, { type: 'string', minLength: 5, maxLength: 150 });
});

test('a long answer is compressed only for a client that accepts it', async () => {
  const ask = async (accepted) => {
    const response = await fetch(`${server.url}/threads`, {
      headers: { 'accept-encoding': accepted, authorization: `Bearer ${member.accessToken}` },
    });
    return [response.headers.get('content-encoding'), (await response.json()).items[0].title];
  };
  const member = await server.addMember();
  const thread = { title: 'Giáo án mẫu', bodyHtml: '<p>Xin chào</p>', language: 'vi' };
  for (let count = 0; count < 4; count += 1) await member.post('/threads', thread);
  assert.deepEqual(await ask('br, gzip'), ['gzip', thread.title]);
  assert.deepEqual(await ask('gzip;q=0'), [null, thread.title]);
});

test('health needs no sign-in', async () => {
  assert.deepEqual(await server.guest.get('/health'), { status: 'ok' });
});

test('every missing or weak setting is named at once', () => {
  const start = () =>
    readSettings({ TOKEN_SECRET: 'a'.repeat(40), PUBLIC_URL: 'https://chalkbridge.example' });
  assert.throws(
    start,
    /DATABASE_URL is missing\nTOKEN_SECRET is weak.*\nSMTP_URL is missing\nMAIL_FROM is missing\nTRUST_PROXY is missing/,
  );
});

test('TRUST_PROXY is a count, "true" for one proxy, or addresses', () => {
  const trusted = (TRUST_PROXY) =>
    readSettings({
      DATABASE_URL: server.settings.databaseUrl,
      TOKEN_SECRET: server.settings.tokenSecret,
      PUBLIC_URL: 'https://chalkbridge.example',
      SMTP_URL: server.settings.smtpUrl,
      MAIL_FROM: server.settings.mailFrom,
      TRUST_PROXY,
    }).trustProxy;
  assert.deepEqual(['2 ', 'True', 'false'].map(trusted), [2, 1, 0]);
  assert.equal(trusted('loopback, 192.0.2.0/24'), 'loopback, 192.0.2.0/24');
  assert.throws(() => trusted('nginx'), /TRUST_PROXY must be the number of proxies/);
});

test('a development server refuses a production database', async (t) => {
  const development = createServer({ settings: server.settings, purpose: 'development' });
  t.after(() => development.stop());
  await assert.rejects(development.start(), /production database/);
});

test('an S3 store needs its own address and keys', () => {
  assert.throws(
    () => readS3Settings({ S3_BUCKET: 'files' }),
    /S3_ENDPOINT is missing\nS3_ACCESS_KEY_ID is missing\nS3_SECRET_ACCESS_KEY is missing/,
  );
});

test('a stopping server takes nothing new, answers what it has begun, and tells the others', async () => {
  const leaving = await server.startAnother();
  const { lan, minh, conversationId } = await addColleagues(server);
  const bodyHtml = '<p>Pair work</p>';
  const thread = await minh.post('/threads', { title: 'Large classes', bodyHtml, language: 'en' });
  const hers = await joinChat(leaving, lan, conversationId);
  const his = await joinChat(server, minh, conversationId);

  const begun = await server.db.transaction(async (tx) => {
    await tx.run(sql`select from conversations, threads for update`);
    const writes = [
      hers.say('Just in time'),
      createApiClient(leaving.url, lan.accessToken).post(`/threads/${thread.id}/replies`, {
        bodyHtml,
      }),
    ];
    const held = sql`
      select distinct pid from pg_locks
      where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
    await eventually(async () => (await tx.run(held)) === 2, 'both writes to be held');
    const stopped = leaving.stop();
    await assert.rejects(fetch(`${leaving.url}/health`));
    return [...writes, stopped];
  });
  const [message, reply] = await Promise.all(begun);
  assert.equal(reply.bodyHtml, bodyHtml);
  assert.equal((await his.hear('message:new')).id, message.id);
});

test('a rate limit counts a member’s requests on every server together', async (t) => {
  const other = await server.startAnother();
  t.after(() => other.stop());
  const attempt = { email: (await server.addMember()).email, password: 'not her password' };
  const guests = [server.guest, createApiClient(other.url)];
  for (let turn = 0; turn < 10; turn += 1)
    await guests[turn % 2].send('POST', '/auth/signin', attempt);
  for (const guest of guests)
    assert.equal(await guest.refusal('POST', '/auth/signin', attempt), '429 too_many_attempts');
});
