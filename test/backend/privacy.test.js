import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { after, before, beforeEach, test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import { sql } from '../../backend/platform/database/sql.js';
import { createLog } from '../../backend/platform/log.js';
import { eventually } from '../support/eventually.js';
import { report, suspend } from '../support/moderation.js';
import { makePdf } from '../support/sampleFiles.js';
import { startTestServer } from '../support/testServer.js';
import { announceUpload, download, sendBytes, upload } from '../support/uploads.js';

const THREAD = { title: 'Large classes', bodyHtml: '<p>What works?</p>', language: 'en' };
const REPLY = { bodyHtml: '<p>Pair work</p>' };
const MB = 1024 * 1024;
// Nothing but the zip reads such a file, so a replaced reader reaches nothing else.
const UNPREVIEWED = { purpose: 'resume' };

const logged = [];
let server, moderator, lan, minh;
before(async () => {
  server = await startTestServer({
    log: createLog('info', { write: (line) => logged.push(line) }),
  });
  moderator = await server.addMember({ role: 'moderator' });
});
after(() => server.stop());

beforeEach(async () => {
  lan = await server.addMember({ displayName: 'Lan' });
  minh = await server.addMember({ displayName: 'Minh' });
});

const leave = (member, choices) => member.delete('/me', { password: member.password, ...choices });
const archiveLink = async (member) => (await member.get('/me/archive')).downloadUrl;

test('deleting needs the password, ends every sign-in, keeps posts and frees the address', async () => {
  const socket = await server.connectSocket(lan);
  const own = await lan.post('/threads', THREAD, { 'idempotency-key': 'one' });
  const other = await minh.post('/threads', THREAD);
  await lan.put(`/threads/${other.id}/upvote`);
  const resource = await upload(lan);
  const unsent = await announceUpload(lan);
  const link = await archiveLink(lan);
  await suspend(moderator, lan, { reason: 'Lan was rude', until: '2999-01-01T00:00:00Z' });

  assert.match(await lan.refusal('DELETE', '/me', { password: 'a guess' }), /wrong_password/);
  await leave(lan);

  assert.equal(await lan.refusal('GET', '/me'), '401 unauthenticated');
  await eventually(() => socket.disconnected);
  const kept = await minh.get(`/threads/${own.id}`);
  assert.deepEqual([kept.author, kept.authorId, kept.bodyHtml], [null, null, THREAD.bodyHtml]);
  assert.equal((await minh.get(`/threads/${other.id}`)).upvotes, 0);
  assert.equal((await download(resource.downloadUrl)).status, 404);
  assert.equal((await download(link)).status, 404);
  assert.equal(await sendBytes(unsent), '404 not_found');
  const [entry] = (await moderator.get('/moderation-log')).items;
  assert.deepEqual([entry.action, entry.member, entry.reason], ['suspend', null, null]);

  await server.finishTasks();
  assert.ok(!(await readdir(server.settings.filesDir)).includes(resource.id));
  const traces = await server.db.rows(sql`
    select key from idempotency_keys where user_id = ${lan.id}
    union all select key from rate_limits where key like ${`%:${lan.id}`}
    union all select task_identifier from graphile_worker.jobs
      where task_identifier in ('eraseMember', 'endSuspension')`);
  assert.deepEqual(traces, []);
  const again = await server.guest.post('/auth/signup', {
    email: lan.email,
    password: lan.password,
  });
  assert.deepEqual([again.user.id === lan.id, again.user.profile], [false, null]);
});

test("erasing posts keeps others' replies and an open report's copy", async () => {
  const [answered, alone] = [
    await lan.post('/threads', THREAD),
    await lan.post('/threads', THREAD),
  ];
  const other = await minh.post('/threads', THREAD);
  await minh.post(`/threads/${answered.id}/replies`, REPLY);
  for (const { id } of [alone, other, other])
    await lan.post(`/threads/${id}/replies`, { bodyHtml: '<p>okapi7</p>' });
  await report(minh, 'thread', alone.id);
  await leave(lan, { erasePosts: true });

  const emptied = await minh.get(`/threads/${answered.id}`);
  assert.deepEqual([emptied.title, emptied.bodyHtml, emptied.replyCount], ['', '', 1]);
  assert.equal(await minh.refusal('GET', `/threads/${alone.id}`), '404 not_found');
  assert.equal((await minh.get(`/threads/${other.id}`)).replyCount, 0);
  assert.deepEqual((await minh.get('/threads?q=okapi7')).items, []);

  const [open] = (await moderator.get('/reports')).items;
  assert.deepEqual([open.author, open.content.title], [null, THREAD.title]);
  assert.equal(await moderator.refusal('POST', `/reports/${open.id}/suspend`), '409 author_gone');
  await moderator.post(`/reports/${open.id}/dismiss`);
  assert.deepEqual(
    await server.db.rows(sql`select id from reports where author_id = ${lan.id}`),
    [],
  );
});

test('a write in flight is erased if it came first, and refused if it came second', async () => {
  const start = () =>
    server.services.forum.threads.start(lan, { ...THREAD, topic: 'general', tags: [] });
  const [written, release] = [Promise.withResolvers(), Promise.withResolvers()];
  const inFlight = server.db.transaction(async () => {
    written.resolve(await start());
    await release.promise;
  });
  const { id } = await written.promise;
  const leaving = leave(lan, { erasePosts: true });
  await eventually(() =>
    server.db.row(sql`
      select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`),
  );
  release.resolve();
  await Promise.all([inFlight, leaving]);

  assert.equal(await minh.refusal('GET', `/threads/${id}`), '404 not_found');
  await assert.rejects(start, /deleted their account/);
});

test('no table has gained a reference to members without its guard', async () => {
  const guards = () =>
    server.db.rows(
      sql`select oid from pg_trigger where tgfoid = 'refuse_deleted_member'::regproc order by oid`,
    );
  const migrated = await guards();
  await server.db.run(sql`call guard_references_to_members()`);
  assert.deepEqual(await guards(), migrated);
});

test("the zip holds all of a member's own records and files, even while suspended", async () => {
  const bytes = await makePdf();
  const resource = await upload(lan, { bytes, fileName: 'Giáo án 第1課.pdf' });
  const thread = await lan.post('/threads', THREAD);
  await minh.post(`/threads/${thread.id}/replies`, REPLY);
  await server.db.run(sql`
    insert into replies (thread_id, author_id, body_html)
    select ${thread.id}, ${lan.id}, n from generate_series(1, 450) n`);
  await suspend(moderator, lan);

  const link = await archiveLink(lan);
  const zip = unzipSync((await download(link)).bytes);
  const read = (name) => JSON.parse(strFromU8(zip[`${name}.json`]));
  assert.equal(read('account')[0].email, lan.email);
  assert.equal(read('threads')[0].title, THREAD.title);
  assert.deepEqual(
    read('replies').map(({ bodyHtml }) => Number(bodyHtml)),
    Array.from({ length: 450 }, (_, index) => index + 1),
  );
  assert.ok(Buffer.from(zip[`files/${resource.id}/Giáo án 第1課.pdf`]).equals(bytes));
  assert.doesNotMatch(
    Object.values(zip)
      .map((file) => strFromU8(file))
      .join(),
    /Pair work|argon2/,
  );
  assert.equal((await download(link.replace('expires=', 'expires=9'))).status, 404);
});

test('a zip of any size is read only as fast as it is taken, and no further once dropped', async (t) => {
  await upload(lan, UNPREVIEWED);
  let megabytesRead = 0;
  const endless = new Readable({
    read: () => endless.push(Buffer.alloc(MB, (megabytesRead += 1))),
  });
  t.mock.method(server.services.files, 'read', async () => endless);

  let received = 0;
  for await (const chunk of (await fetch(await archiveLink(lan))).body)
    if ((received += chunk.length) > 50 * MB) break;
  await eventually(() => endless.destroyed);
  assert.ok(megabytesRead < 150, `${megabytesRead} MB were read`);
});

test('a zip whose file cannot be read fails instead of looking whole', async (t) => {
  await upload(lan, UNPREVIEWED);
  t.mock.method(server.services.files, 'read', () => Promise.reject(new Error('The disk failed.')));
  await assert.rejects(download(await archiveLink(lan)));
  await eventually(() => logged.join().includes('The disk failed.'));
});

test('the privacy notice is public, in both languages, with the contact address', async () => {
  assert.match(await server.guest.get('/privacy'), /Privacy notice[^]*hello@chalkbridge\.example/);
  assert.match(await server.guest.get('/privacy?locale=vi'), /quyền riêng tư[^]*hello@/);
});

test('pages forbid scripts and framing, and plain http is never sent to https', async () => {
  const { headers } = await server.guest.send('GET', '/privacy');
  assert.match(
    headers.get('content-security-policy'),
    /default-src 'none'.*frame-ancestors 'none'/,
  );
  assert.equal(headers.get('x-content-type-options'), 'nosniff');
  assert.equal(headers.get('referrer-policy'), 'no-referrer');

  const app = (await server.guest.send('GET', '/app/forum')).headers;
  assert.match(app.get('content-security-policy'), /script-src 'self'( 'sha256-[^']+')* ?;/);
  assert.doesNotMatch(app.get('content-security-policy'), /upgrade-insecure/);
  assert.equal(app.get('strict-transport-security'), null);
});

test('the log names each route, and holds no password, token, code, link or text', async () => {
  logged.length = 0;
  const { email, password } = lan;
  const tokens = await server.guest.post('/auth/signin', { email, password });
  await server.guest.send('POST', '/auth/reset/confirm', { email, password, code: '13572468' });
  await lan.post('/threads', { ...THREAD, title: 'About zebra42' });
  await lan.get('/threads?q=zebra42');
  await lan.send('GET', '/zebra42');
  const { downloadUrl } = await upload(lan, { fileName: 'zebra42.pdf' });
  await download(downloadUrl);

  const line = await eventually(() => logged.find((text) => text.includes('/files/:id/:part')));
  assert.partialDeepStrictEqual(JSON.parse(line), { method: 'GET', status: 200 });
  const proof = new URL(downloadUrl).searchParams.get('proof');
  const secrets = [
    email,
    password,
    tokens.accessToken,
    lan.accessToken,
    tokens.refreshToken,
    proof,
  ];
  for (const secret of [...secrets, '13572468', 'zebra42', '127.0.0.1'])
    assert.ok(!logged.join().includes(secret), `The log holds ${secret}`);
});

test('a deletion that is interrupted finishes by itself', async (t) => {
  const resource = await upload(lan);
  const thread = await lan.post('/threads', THREAD);
  await server.db.run(sql`alter table thread_votes rename to out_of_reach`);
  await leave(lan, { erasePosts: true });
  await server.db.run(sql`alter table out_of_reach rename to thread_votes`);
  assert.equal(await lan.refusal('GET', '/me'), '401 unauthenticated');
  assert.equal((await minh.get(`/threads/${thread.id}`)).title, THREAD.title);

  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 60_000 });
  await server.finishTasks();
  assert.equal(await minh.refusal('GET', `/threads/${thread.id}`), '404 not_found');
  assert.ok(!(await readdir(server.settings.filesDir)).includes(resource.id));
});
