import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { COMMUNITY_RULES } from '@chalkbridge/rules/communityRules';
import { sql } from '../../backend/platform/database/sql.js';
import { eventually } from '../support/eventually.js';
import { codeIn, mailedCode } from '../support/mailedCode.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.stop());

const { guest, inbox } = server;
const PASSWORD = 'a brand new password';
const signIn = ({ email, password }) => guest.post('/auth/signin', { email, password });
const refusedSignIn = ({ email, password }) =>
  guest.refusal('POST', '/auth/signin', { email, password });
const resetCode = ({ email }) =>
  mailedCode(server, email, () => guest.post('/auth/reset', { email }));
const tryReset = async ({ email }, code) =>
  (await guest.send('POST', '/auth/reset/confirm', { email, code, password: PASSWORD })).body
    .code ?? 'reset';
const changeCode = (member, email) =>
  mailedCode(server, email, () =>
    member.post('/auth/email/change', { email, password: member.password }),
  );
const otherThan = (code) => (code === '00000000' ? '00000001' : '00000000');
const suspend = (member) =>
  server.db.run(sql`update users set status = 'suspended' where id = ${member.id}`);
const admin = (...words) =>
  promisify(execFile)(process.execPath, ['backend/admin.js', ...words], {
    env: { ...process.env, DATABASE_URL: server.settings.databaseUrl },
  });

test('an address is one account whatever its case and spaces', async () => {
  const login = { email: 'lan@example.com', password: PASSWORD };
  await guest.post('/auth/signup', { ...login, email: 'Lan@Example.com ' });
  assert.match(await resetCode(login), /^\d{8}$/);
  assert.equal(await guest.refusal('POST', '/auth/signup', login), '409 email_taken');
});

test('a reset works once, and ends every sign-in and socket', async () => {
  const lan = await server.addMember();
  const socket = await server.connectSocket(lan);
  const code = await resetCode(lan);
  const outcomes = await Promise.all(
    [code, ` ${code.slice(0, 4)} ${code.slice(4)}`].map((typed) => tryReset(lan, typed)),
  );

  assert.deepEqual(outcomes.sort(), ['reset', 'wrong_code']);
  assert.equal(await lan.refusal('GET', '/me'), '401 unauthenticated');
  await eventually(() => socket.disconnected);
  assert.equal(await refusedSignIn(lan), '401 wrong_credentials');
  await signIn({ ...lan, password: PASSWORD });
});

test('a reset answers alike for a known and an unknown address, past the limit too', async () => {
  const lan = await server.addMember();
  for (const email of [lan.email, 'nobody@example.com']) {
    const statuses = [];
    while (statuses.length < 6)
      statuses.push((await guest.send('POST', '/auth/reset', { email })).status);
    assert.deepEqual(statuses, [204, 204, 204, 204, 204, 429]);
    assert.equal(await tryReset({ email }, '12345678'), 'wrong_code');
  }
  await server.finishTasks();
  assert.equal(inbox.to(lan.email).filter((mail) => /Reset/.test(mail.subject)).length, 5);
  assert.deepEqual(inbox.to('nobody@example.com'), []);
});

test('asking again leaves the first code alive, and using one cancels the rest', async () => {
  const lan = await server.addMember();
  const [first, second] = [await resetCode(lan), await resetCode(lan)];
  assert.equal(await tryReset(lan, first), 'reset');
  assert.equal(await tryReset(lan, second), 'wrong_code');
});

test('a code allows ten tries, however they are sent', async () => {
  for (const [wrongTries, outcome] of [
    [9, 'reset'],
    [10, 'wrong_code'],
  ]) {
    const lan = await server.addMember();
    const code = await resetCode(lan);
    await Promise.all(Array.from({ length: wrongTries }, () => tryReset(lan, otherThan(code))));
    assert.equal(await tryReset(lan, code), outcome);
  }
});

test('a code lasts 15 minutes, for its own account and purpose', async (t) => {
  const [lan, minh] = [await server.addMember({ emailConfirmed: false }), await server.addMember()];
  const [lanCode, minhCode] = [await resetCode(lan), await resetCode(minh)];
  assert.equal(await tryReset(lan, minhCode), 'wrong_code');
  assert.equal(
    await tryReset(lan, codeIn(await inbox.waitFor(lan.email, /Confirm/))),
    'wrong_code',
  );

  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 14 * 60_000 });
  assert.equal(await tryReset(lan, lanCode), 'reset');
  t.mock.timers.tick(60_000);
  assert.equal(await tryReset(minh, minhCode), 'wrong_code');
});

test('the code from signing up confirms the address, typed in full-width digits too', async () => {
  const lan = await server.addMember({ emailConfirmed: false, locale: 'vi' });
  const code = codeIn(await inbox.waitFor(lan.email, /Xác nhận email/));
  const wide = code.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit]);
  assert.equal(
    await lan.refusal('POST', '/auth/email/confirm', { code: otherThan(code) }),
    '400 wrong_code',
  );
  assert.equal((await lan.post('/auth/email/confirm', { code: wide })).emailConfirmed, true);
});

test('an address changes with the password and a code, and the old one loses its hold', async () => {
  const lan = await server.addMember();
  const email = 'lan@school.example';
  assert.equal(
    await lan.refusal('POST', '/auth/email/change', { email, password: 'a guess' }),
    '403 wrong_password',
  );

  const oldReset = await resetCode(lan);
  const code = await changeCode(lan, email);
  await inbox.waitFor(lan.email, /request to change/);
  assert.equal((await lan.get('/me')).email, lan.email);

  assert.equal((await lan.post('/auth/email/change/confirm', { code })).email, email);
  assert.equal(await refusedSignIn(lan), '401 wrong_credentials');
  assert.equal(await tryReset({ email }, oldReset), 'wrong_code');
  await signIn({ ...lan, email });
});

test('only the reader of a taken address learns that it is taken', async () => {
  const [lan, minh] = [await server.addMember(), await server.addMember()];
  const code = await changeCode(lan, minh.email);
  assert.equal(
    await lan.refusal('POST', '/auth/email/change/confirm', { code }),
    '409 email_taken',
  );
});

test('a new password keeps this sign-in, and ends the others and a change of address', async () => {
  const lan = await server.addMember();
  await suspend(lan);
  const laptop = await signIn(lan);
  const [here, there] = [await server.connectSocket(lan), await server.connectSocket(laptop)];
  const code = await changeCode(lan, 'intruder@example.com');

  const { body } = await lan.send('POST', '/auth/password', {
    currentPassword: 'a guess',
    newPassword: PASSWORD,
  });
  assert.deepEqual(body.fields, { currentPassword: { code: 'wrong_password' } });
  await lan.post('/auth/password', { currentPassword: lan.password, newPassword: PASSWORD });

  await eventually(() => there.disconnected);
  assert.ok(here.connected);
  assert.equal(
    await guest.refusal('POST', '/auth/refresh', { refreshToken: laptop.refreshToken }),
    '401 unauthenticated',
  );
  assert.equal(await lan.refusal('POST', '/auth/email/change/confirm', { code }), '400 wrong_code');
  await signIn({ ...lan, password: PASSWORD });
});

test('a person changes type freely, and an organisation stays one and public', async () => {
  const lan = await server.addMember();
  const school = await server.addMember({ accountType: 'organisation', visibility: 'connections' });
  assert.equal(school.profile.visibility, 'public');
  assert.equal(
    (await lan.patch('/profiles/me', { accountType: 'student' })).accountType,
    'student',
  );
  assert.equal(
    await lan.refusal('PATCH', '/profiles/me', { accountType: 'organisation' }),
    '403 account_type_fixed',
  );
  assert.equal(await school.refusal('PUT', '/profiles/me', lan.profile), '403 account_type_fixed');
});

test('a name needs something that can be seen', async () => {
  const lan = await server.addMember();
  const { body } = await lan.send('PATCH', '/profiles/me', { displayName: '\u200b \u3164' });
  assert.deepEqual(body.fields, { displayName: { code: 'required' } });
});

test('the operator makes a moderator, which lifts a suspension, and unmakes one', async () => {
  const lan = await server.addMember({ emailConfirmed: false });
  await suspend(lan);
  await Promise.all([
    assert.rejects(admin('grant-moderator', lan.email), /is not confirmed/),
    assert.rejects(admin('revoke-moderator', 'nobody@example.com'), /No account/),
  ]);

  await admin('grant-moderator', lan.email.toUpperCase(), '--unconfirmed');
  assert.partialDeepStrictEqual(await lan.get('/me'), { role: 'moderator', status: 'active' });
  await admin('revoke-moderator', lan.email);
  assert.equal((await lan.get('/me')).role, 'member');
});

test('anyone can read the community rules, in their language', async () => {
  const vietnamese = { 'accept-language': 'vi-VN' };
  assert.ok(
    (await guest.get('/terms', undefined, vietnamese)).includes(COMMUNITY_RULES.vi.rules[0].text),
  );
  assert.ok(
    (await guest.get('/terms?locale=en', undefined, vietnamese)).includes(
      COMMUNITY_RULES.en.rules[0].text,
    ),
  );
});
