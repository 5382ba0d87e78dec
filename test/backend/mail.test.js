import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from '../../backend/platform/database/sql.js';
import { createLog } from '../../backend/platform/log.js';
import { codeIn } from '../support/mailedCode.js';
import { startTestServer } from '../support/testServer.js';

const logged = [];
const server = await startTestServer({
  log: createLog('debug', { write: (line) => logged.push(JSON.parse(line).msg) }),
});
after(() => server.stop());

const { guest, inbox } = server;
const waitingMail = () =>
  server.db.rows(
    sql`select payload, last_error from graphile_worker._private_jobs where payload::jsonb ? 'kind'`,
  );

async function askWhileRefusing(member, responseCode) {
  await server.finishTasks();
  inbox.refusals.set(member.email, responseCode);
  await guest.post('/auth/reset', { email: member.email });
  await server.finishTasks();
  inbox.refusals.clear();
}

test('mail is in the member’s language and time zone', async (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: new Date().setUTCHours(36, 0) });
  const lan = await server.addMember({ locale: 'vi', timeZone: 'Asia/Ho_Chi_Minh' });
  await lan.post('/auth/password', { currentPassword: lan.password, newPassword: 'mật khẩu mới' });
  assert.match((await inbox.waitFor(lan.email, /đã được đổi/)).text, /19:00/);
  await server.finishTasks();
});

test('deferred mail is retried with a live code, and no address or code is stored or logged', async (t) => {
  const lan = await server.addMember();
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  await askWhileRefusing(lan, 451);
  const waiting = await waitingMail();
  assert.match(waiting[0].lastError, /451/);

  t.mock.timers.tick(20 * 60_000);
  await server.finishTasks();
  const code = codeIn(await inbox.waitFor(lan.email, /Reset/));
  const hashes = await server.db.rows(sql`select hash from account_codes`);
  assert.doesNotMatch(
    JSON.stringify([waiting, hashes, logged]),
    new RegExp(`${code}|${lan.email}`),
  );
  await guest.post('/auth/reset/confirm', { email: lan.email, code, password: 'a new password' });
  await server.finishTasks();
});

test('a single letter passes a crowd of them', async () => {
  const lan = await server.addMember();
  await server.finishTasks();
  const ids = { at: new Date() };
  await server.db.transaction(async () => {
    const { mail } = server.services;
    await mail.queueEach('passwordChanged', Array(40).fill({ userId: lan.id, ids }));
    await mail.queue('addressChangeAsked', lan.id, ids);
  });
  await server.finishTasks();
  const newestFirst = inbox.to(lan.email).toReversed();
  assert.ok(newestFirst.findIndex(({ subject }) => subject !== newestFirst[0].subject) >= 10);
});

test('mail to a mailbox that does not exist is not retried', async () => {
  await askWhileRefusing(await server.addMember(), 550);
  assert.deepEqual(await waitingMail(), []);
});
