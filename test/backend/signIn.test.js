import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from '../../backend/platform/database/sql.js';
import { createApiClient } from '../support/apiClient.js';
import { eventually } from '../support/eventually.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer({ env: { TRUST_PROXY: '1' } });
after(() => server.stop());

const { guest } = server;
const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const WEB = { 'x-client': 'web', origin: server.url };
const from = (ipAddress) => ({ 'x-forwarded-for': ipAddress });
const loginOf = ({ email, password }) => ({ email, password });
const signIn = (member, headers) => guest.post('/auth/signin', loginOf(member), headers);
const refusedSignIn = (login, headers) => guest.refusal('POST', '/auth/signin', login, headers);
const refresh = ({ refreshToken }) => guest.post('/auth/refresh', { refreshToken });
const refusedRefresh = ({ refreshToken }) =>
  guest.refusal('POST', '/auth/refresh', { refreshToken });
const together = (times, call) => Promise.all(Array.from({ length: times }, call));
const tally = (answers) =>
  Object.fromEntries(
    [...Map.groupBy(answers, String)].map(([answer, all]) => [answer, all.length]),
  );

test('thirty guesses at once get ten tries, whether or not the account exists', async () => {
  const lan = await server.addMember();
  for (const email of [lan.email, 'nobody@example.com']) {
    const answers = await together(30, () => refusedSignIn({ email, password: 'a guess' }));
    assert.deepEqual(tally(answers), { '401 wrong_credentials': 10, '429 too_many_attempts': 20 });
  }
});

test('failures lock one network out of an account for 15 minutes, and no other', async (t) => {
  const lan = await server.addMember();
  await together(10, () =>
    refusedSignIn({ email: lan.email, password: 'a guess' }, from('192.0.2.1')),
  );
  assert.equal(await refusedSignIn(loginOf(lan), from('192.0.2.1')), '429 too_many_attempts');
  await signIn(lan, from('192.0.2.2'));

  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 15 * MINUTE });
  await signIn(lan, from('192.0.2.1'));
});

test('right passwords are never counted, even when sent together', async () => {
  const lan = await server.addMember();
  const answers = await together(15, () => signIn(lan));
  assert.equal(new Set(answers.map((answer) => answer.refreshToken)).size, 15);
});

test('a network gets 300 failures across all accounts', async () => {
  const school = from('192.0.2.3');
  const guess = (email) => refusedSignIn({ email, password: 'a guess' }, school);
  await together(299, () => guess('one@example.com'));
  assert.equal(await guess('two@example.com'), '401 wrong_credentials');
  assert.equal(await guess('three@example.com'), '429 too_many_network_attempts');
});

test('a password is the same in either Unicode form, and signing in keeps the language', async () => {
  const login = { email: 'mai@example.com', password: 'mật khẩu của Mai' };
  await guest.post('/auth/signup', { ...login, locale: 'vi' });
  const { user } = await signIn({ ...login, password: login.password.normalize('NFD') });
  assert.equal(user.locale, 'vi');
});

test('two tabs that refresh one token together both stay signed in', async () => {
  const first = await signIn(await server.addMember());
  for (const tab of await together(2, () => refresh(first))) {
    assert.equal((await createApiClient(server.url, tab.accessToken).get('/me')).id, first.user.id);
    assert.notEqual((await refresh(tab)).refreshToken, first.refreshToken);
  }
});

test('a token used again after its successor ends the sign-in and its socket', async () => {
  const first = await signIn(await server.addMember());
  const third = await refresh(await refresh(first));
  const socket = await server.connectSocket(third);

  assert.equal(await refusedRefresh(first), '401 unauthenticated');
  assert.equal(await refusedRefresh(third), '401 unauthenticated');
  await eventually(() => socket.disconnected);
});

test('an access token lasts 15 minutes', async (t) => {
  const lan = await server.addMember();
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 14 * MINUTE });
  await lan.get('/me');
  t.mock.timers.tick(2 * MINUTE);
  assert.equal(await lan.refusal('GET', '/me'), '401 unauthenticated');
});

test('a sign-in outlives being told to refresh less often', async (t) => {
  const tokens = await signIn(await server.addMember());
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  await together(120, () => refresh(tokens));
  assert.equal(await refusedRefresh(tokens), '429 too_many_refreshes');
  t.mock.timers.tick(MINUTE);
  await refresh(tokens);
});

test('signing out ends that sign-in only, and can be repeated', async () => {
  const lan = await server.addMember();
  const { accessToken, refreshToken } = await signIn(lan);
  await together(2, () => guest.post('/auth/signout', { refreshToken }));
  assert.equal(
    await createApiClient(server.url, accessToken).refusal('GET', '/me'),
    '401 unauthenticated',
  );
  await lan.get('/me');
});

test('signing out with only the access token ends that sign-in', async () => {
  const lan = await server.addMember();
  const tokens = await signIn(lan);
  const device = createApiClient(server.url, tokens.accessToken);
  await device.post('/auth/signout');
  assert.equal(await device.refusal('GET', '/me'), '401 unauthenticated');
  assert.equal(await refusedRefresh(tokens), '401 unauthenticated');
  await lan.get('/me');
});

test('a sign-up that is repeated with its Idempotency-Key enters the same account', async () => {
  const login = { email: 'weak.signal@example.com', password: 'three bars at most' };
  const keyed = (key) => ({ 'idempotency-key': key });
  const refusal = (...request) => guest.refusal('POST', '/auth/signup', ...request);
  const [first, repeat] = await together(2, () => guest.post('/auth/signup', login, keyed('one')));
  assert.equal(repeat.user.id, first.user.id);
  assert.equal(await refusal(login, keyed('another')), '409 email_taken');
  assert.equal(await refusal(login), '409 email_taken');
  assert.equal(
    await refusal({ ...login, password: 'only a guess' }, keyed('one')),
    '401 wrong_credentials',
  );
});

test('an address that was pasted with invisible marks signs in', async () => {
  const lan = await server.addMember();
  const { user } = await signIn({ ...lan, email: `\u202a${lan.email}\u202c \u200b` });
  assert.equal(user.id, lan.id);
});

test('the web app gets its refresh token only as a cookie, from its own origin', async () => {
  const login = loginOf(await server.addMember());
  const { body, headers } = await guest.send('POST', '/auth/signin', login, WEB);
  assert.equal(body.refreshToken, undefined);
  assert.match(headers.get('set-cookie'), /HttpOnly; SameSite=Strict/);

  const browser = { ...WEB, cookie: headers.get('set-cookie').split(';')[0] };
  const foreign = { ...browser, origin: 'https://other.example' };
  assert.equal(await guest.refusal('POST', '/auth/refresh', {}, foreign), '403 foreign_origin');
  assert.equal(
    await guest.refusal('POST', '/auth/refresh', {}, { cookie: browser.cookie }),
    '401 unauthenticated',
  );
  assert.equal((await guest.post('/auth/refresh', {}, browser)).refreshToken, undefined);

  await signIn(login, browser);
  assert.equal(await guest.refusal('POST', '/auth/refresh', {}, browser), '401 unauthenticated');
});

test('idle sign-ins, spent tokens and dead codes are swept, and one in use is kept', async (t) => {
  const lan = await server.addMember({ emailConfirmed: false });
  const start = await refresh(await signIn(lan));
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 60 * DAY });
  const inUse = await refresh(start);
  t.mock.timers.tick(31 * DAY);

  await server.db.run(
    sql`select graphile_worker.add_job('sweepSessions'), graphile_worker.add_job('sweepCodes')`,
  );
  await server.finishTasks();
  assert.deepEqual(
    await server.db.row(sql`
      select (select count(*)::int from sessions) as sessions,
        (select count(*)::int from refresh_tokens) as tokens,
        (select count(*)::int from account_codes) as codes`),
    { sessions: 1, tokens: 2, codes: 0 },
  );
  await refresh(inUse);
});
