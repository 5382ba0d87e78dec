import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import mammoth from 'mammoth';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { addDemoData } from '../../dev/demo/index.js';
import { loginOf } from '../../dev/demo/members.js';
import { copyPublicFiles } from '../../dev/expo.js';
import { openMailbox } from '../../dev/mailbox.js';
import { createApiClient } from '../support/apiClient.js';
import { freePort } from '../support/freePort.js';
import { startTestServer } from '../support/testServer.js';

const WEEK_MS = 7 * 24 * 3600 * 1000;

const server = await startTestServer({ purpose: 'development' });
after(() => server.stop());

async function demoMember(name) {
  await addDemoData(server);
  const { accessToken } = await server.guest.post('/auth/signin', loginOf(name));
  return createApiClient(server.url, accessToken);
}

async function downloadFirstMatch(member, q) {
  const { items } = await member.get(`/resources?${new URLSearchParams({ q })}`);
  const { downloadUrl } = await member.get(`/resources/${items[0].id}`);
  return Buffer.from(await (await fetch(downloadUrl)).arrayBuffer());
}

const startDevelopment = (env) =>
  promisify(execFile)(process.execPath, ['dev/start.js'], {
    env: { ...process.env, HOST: '127.0.0.1', ...env },
  });

test('demo data is added whole or not at all, once, and mails nobody', async () => {
  const library = { beginUpload: () => Promise.reject(new Error('disk full')) };
  await assert.rejects(
    addDemoData({ ...server, services: { ...server.services, library } }),
    /disk full/,
  );
  assert.match(await server.guest.refusal('POST', '/auth/signin', loginOf('lan')), /wrong_cred/);

  assert.equal(await addDemoData(server), true);
  assert.equal(await addDemoData(server), false);
  await server.finishTasks();
  assert.deepEqual(server.inbox.to(loginOf('lan').email), []);
});

test('demo threads span recent weeks in order, with true counts and notifications', async () => {
  const lan = await demoMember('lan');
  const { items: threads } = await lan.get('/threads?limit=100');
  const dates = threads.map((thread) => thread.createdAt);
  assert.ok(threads.length >= 12);
  assert.deepEqual(dates, dates.toSorted().reverse());
  assert.ok(Date.parse(dates[0]) - Date.parse(dates.at(-1)) > 4 * WEEK_MS);

  for (const thread of threads) {
    const { items: replies } = await lan.get(`/threads/${thread.id}/replies`);
    assert.equal(thread.replyCount, replies.length);
    assert.equal(
      thread.lastActivityAt,
      [thread, ...replies]
        .map((post) => post.createdAt)
        .sort()
        .at(-1),
    );
    assert.ok(Date.parse(thread.lastActivityAt) < Date.now(), thread.title);
  }
  const { items: notifications } = await lan.get('/notifications');
  assert.ok(notifications.some(({ type }) => type === 'reply'));
});

test('demo lesson plans are found by search and open, with their accents and tables', async () => {
  const linh = await demoMember('linh');
  const loading = getDocument({ data: new Uint8Array(await downloadFirstMatch(linh, 'chores')) });
  const { items } = await (await (await loading.promise).getPage(1)).getTextContent();
  await loading.destroy();
  assert.match(items.map((item) => item.str).join(''), /Tiến trình dạy học/);

  const { value } = await mammoth.convertToHtml({ buffer: await downloadFirstMatch(linh, '敬語') });
  assert.match(value, /<table>.*ロールプレイ.*<\/table>/);
});

test('a production database gets no demo data and no development server', async (t) => {
  const production = await startTestServer();
  t.after(() => production.stop());
  assert.equal(await addDemoData(production), false);
  await assert.rejects(
    startDevelopment({ PORT: await freePort(), DATABASE_URL: production.settings.databaseUrl }),
    { code: 1, stderr: /names a production database/ },
  );
});

test('a busy port or a missing database server stops development with one line', async () => {
  await assert.rejects(startDevelopment({ PORT: server.settings.port }), {
    code: 1,
    stderr: /^.*Port \d+ is in use.*PORT=\d+ npm run dev\n$/,
  });
  const port = await freePort();
  await assert.rejects(
    startDevelopment({ PORT: port, DATABASE_URL: `postgres://lan@127.0.0.1:${port}/any` }),
    { code: 1, stderr: /^.*PostgreSQL at \S+ does not answer.*DATABASE_URL=.*\n$/ },
  );
});

test('the development page has no manifest, and so asks for no service worker', async () => {
  copyPublicFiles();
  const page = await readFile('dev/.expo/public/index.html', 'utf8');
  assert.match(page, /id="root"/);
  assert.doesNotMatch(page, /manifest/);
});

test('the mailbox shows a letter as text, in the terminal and on its page', async (t) => {
  const printed = [];
  const mailbox = await openMailbox(0, (text) => printed.push(text));
  t.after(() => mailbox.stop());
  await mailbox.send({ to: 'lan@example.com', subject: 'Mã của bạn', text: '<b>12345678</b>' });
  assert.match(printed[0], /lan@example.com: Mã của bạn\n.*12345678/);
  assert.match(await (await fetch(mailbox.url)).text(), /Mã của bạn[^]*&lt;b&gt;12345678/);
});
