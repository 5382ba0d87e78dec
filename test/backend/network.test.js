import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from '../../backend/platform/database/sql.js';
import { ask, connect } from '../support/connections.js';
import { eventually } from '../support/eventually.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.stop());

const DAY_MS = 24 * 3600 * 1000;
const RACE_ROUNDS = 12;

const members = (count, profile) =>
  Promise.all(Array.from({ length: count }, () => server.addMember(profile)));
const refusalToAsk = (from, to) => from.refusal('POST', '/connections', { addresseeId: to.id });
const items = async (member, path) => (await member.get(path)).items;
const idsIn = async (member, path) => (await items(member, path)).map(({ userId }) => userId);
const notified = async (member) => (await items(member, '/notifications')).map(({ type }) => type);
const summary = (member) => member.get('/connections/summary');

async function assertStrangers(...pair) {
  for (const member of pair) {
    assert.deepEqual(await items(member, '/connections'), []);
    assert.deepEqual(await summary(member), { connectionCount: 0, incomingCount: 0 });
  }
}

test('a request is listed, counted, announced and mailed, and accepting connects both', async () => {
  const [lan, minh] = await members(2);
  const socket = await server.connectSocket(minh);
  const request = await ask(lan, minh);

  assert.partialDeepStrictEqual(
    await items(minh, '/connections?status=pending&direction=incoming'),
    [{ id: request.id, requesterId: lan.id, person: { userId: lan.id } }],
  );
  assert.deepEqual(await items(minh, '/connections?status=pending&direction=outgoing'), []);
  assert.deepEqual(await summary(minh), { connectionCount: 0, incomingCount: 1 });
  assert.deepEqual(await notified(minh), ['connectionRequest']);
  await eventually(() => socket.heard('network:changed')[0]);
  await server.inbox.waitFor(minh.email, /would like to connect/);
  assert.equal(await refusalToAsk(lan, minh), '409 request_pending');

  await minh.post(`/connections/${request.id}/accept`);
  assert.equal((await minh.post(`/connections/${request.id}/accept`)).status, 'accepted');
  assert.deepEqual(await notified(lan), ['connectionAccepted']);
  assert.deepEqual(await notified(minh), []);
  assert.deepEqual(await summary(minh), { connectionCount: 1, incomingCount: 0 });
  assert.equal(await refusalToAsk(minh, lan), '409 already_connected');
  assert.equal(
    await minh.refusal('POST', `/connections/${request.id}/decline`),
    '409 request_answered',
  );

  await minh.delete(`/connections/${request.id}`);
  await assertStrangers(lan, minh);
});

test('only the addressee answers, and only the pair can touch a request', async () => {
  const [lan, minh, outsider] = await members(3);
  const { id } = await ask(lan, minh);
  assert.equal(await lan.refusal('POST', `/connections/${id}/accept`), '403 forbidden');
  assert.equal(await outsider.refusal('POST', `/connections/${id}/accept`), '404 not_found');
  assert.equal(await outsider.refusal('DELETE', `/connections/${id}`), '404 not_found');
  assert.equal(await refusalToAsk(lan, lan), '400 not_another_member');
  assert.equal(await refusalToAsk(lan, { id: '999999' }), '404 not_found');

  await lan.delete(`/connections/${id}`);
  assert.deepEqual(await notified(minh), []);
  assert.equal((await ask(lan, minh)).status, 'pending');
});

test('the 30 days run from the decline and bind only the requester, whatever happens meanwhile', async (t) => {
  const [lan, minh] = await members(2);
  const { id } = await ask(lan, minh);
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  async function wait(ms) {
    t.mock.timers.tick(ms);
    await Promise.all([lan.signInAgain(), minh.signInAgain()]);
  }

  await wait(10 * DAY_MS);
  await minh.post(`/connections/${id}/decline`);
  const { relation } = await lan.get(`/profiles/${minh.id}`);
  assert.equal(Date.parse(relation.canAskFrom), Date.now() + 30 * DAY_MS);

  await lan.delete(`/connections/${id}`);
  await lan.put(`/blocks/${minh.id}`);
  await lan.delete(`/blocks/${minh.id}`);
  await minh.delete(`/connections/${(await ask(minh, lan)).id}`);
  await wait(30 * DAY_MS - 1);
  assert.equal(await refusalToAsk(lan, minh), '409 declined_recently');
  await wait(1);
  assert.equal((await ask(lan, minh)).status, 'pending');
});

test('someone who is waiting can still answer a request with their own', async () => {
  const [lan, minh] = await members(2);
  await minh.post(`/connections/${(await ask(lan, minh)).id}/decline`);
  await ask(minh, lan);
  assert.equal((await ask(lan, minh)).status, 'accepted');
});

test('requests that cross at the same moment make one connection', async () => {
  const [lan, minh] = await members(2);
  for (let round = 0; round < RACE_ROUNDS; round += 1) {
    const [one, other] = await Promise.all([ask(lan, minh), ask(minh, lan)]);
    assert.equal(one.id, other.id);
    assert.deepEqual(await summary(lan), { connectionCount: 1, incomingCount: 0 });
    await lan.delete(`/connections/${one.id}`);
  }
});

test('an accept that races a withdrawal or a block leaves no connection', async () => {
  const [lan, minh] = await members(2);
  const withdraw = (id) => lan.delete(`/connections/${id}`);
  const block = () => lan.put(`/blocks/${minh.id}`);
  for (let round = 0; round < 2 * RACE_ROUNDS; round += 1) {
    const { id } = await ask(lan, minh);
    const [{ status }] = await Promise.all([
      minh.send('POST', `/connections/${id}/accept`),
      (round % 2 ? withdraw : block)(id),
    ]);
    assert.ok([200, 404].includes(status));
    await assertStrangers(lan, minh);
    await lan.delete(`/blocks/${minh.id}`);
  }
});

test('a request that races a block does not outlive it', async () => {
  const [lan, minh] = await members(2);
  for (let round = 0; round < RACE_ROUNDS; round += 1) {
    await Promise.all([refusalToAsk(minh, lan), lan.put(`/blocks/${minh.id}`)]);
    await assertStrangers(lan, minh);
    await lan.delete(`/blocks/${minh.id}`);
  }
});

test('a block ends the connection and keeps the two apart until the blocker lifts it', async () => {
  const [lan, minh] = await members(2, { displayName: 'Quokka', languages: ['is'], bio: 'Hello' });
  await connect(lan, minh);
  await lan.put(`/blocks/${minh.id}`);
  await minh.delete(`/blocks/${lan.id}`);

  await assertStrangers(lan, minh);
  for (const [viewer, other] of [
    [lan, minh],
    [minh, lan],
  ]) {
    assert.equal(await refusalToAsk(viewer, other), '403 cannot_connect');
    for (const path of ['/profiles?q=quokka', '/profiles?language=is', '/connections/suggestions'])
      assert.deepEqual(await idsIn(viewer, path), []);
    const { bio, relation } = await viewer.get(`/profiles/${other.id}`);
    assert.deepEqual([bio, relation.blocked], [undefined, viewer === lan]);
  }
  assert.deepEqual(await idsIn(lan, '/blocks'), [minh.id]);
  assert.deepEqual(await idsIn(minh, '/blocks'), []);

  await lan.delete(`/blocks/${minh.id}`);
  await assertStrangers(lan, minh);
  assert.equal((await ask(minh, lan)).status, 'pending');
});

test('a member sends at most 100 requests a day', async () => {
  const [lan, minh] = await members(2);
  for (let sent = 0; sent < 100; sent += 1)
    await server.db.run(sql`delete from connections where id = ${(await ask(lan, minh)).id}`);
  assert.equal(await refusalToAsk(lan, minh), '429 too_many_connection_requests');
});

test('people are found by name without accents in any order, by expertise and by filters', async () => {
  const [seeker] = await members(1);
  const duc = await server.addMember({
    displayName: 'Vũ Anh Đức',
    country: 'DE',
    languages: ['de'],
    levels: ['adult'],
    expertise: ['Phát âm'],
  });
  const matching = [
    'q=duc vu',
    'q=ĐỨC',
    'q=anh du',
    'q=phat am',
    'language=de',
    'level=adult',
    'country=de',
    'q=duc&language=de&level=adult&country=DE',
  ];
  for (const query of matching)
    assert.deepEqual(await idsIn(seeker, `/profiles?${query}`), [duc.id], query);
  assert.deepEqual(await idsIn(seeker, '/profiles?q=duc&country=VN'), []);
  assert.equal((await seeker.get('/search?q=duc')).people.items[0].userId, duc.id);

  await duc.patch('/profiles/me', { displayName: 'Herr Vu' });
  assert.deepEqual(await idsIn(seeker, '/profiles?q=duc'), []);
});

test('connections page across both directions and can be searched', async () => {
  const [lan, ...others] = await members(4);
  await others[1].patch('/profiles/me', { displayName: 'Phạm Mai Hương' });
  await server.addMember({ displayName: 'Hương Stranger' });
  const made = [
    await connect(lan, others[0]),
    await connect(others[1], lan),
    await connect(lan, others[2]),
  ];

  const first = await lan.get('/connections?status=accepted&limit=2');
  const rest = await lan.get(`/connections?status=accepted&limit=2&cursor=${first.nextCursor}`);
  const ids = (connections) => connections.map(({ id }) => id);
  assert.deepEqual(ids([...first.items, ...rest.items]), ids(made).reverse());
  assert.deepEqual(ids(await items(lan, '/connections?status=accepted&q=huong')), [made[1].id]);
});

test('suggestions give their reasons, and leave out anyone already asked or declined', async () => {
  const [me, alike, asked, declined] = await members(4, { languages: ['ja'] });
  const [one, two, nearby] = await members(3, { languages: ['ko'] });
  for (const friend of [one, two]) {
    await connect(me, friend);
    await connect(nearby, friend);
  }
  await ask(me, asked);
  await me.post(`/connections/${(await ask(declined, me)).id}/decline`);

  assert.deepEqual(await idsIn(me, '/connections/suggestions'), [nearby.id, alike.id]);
  assert.partialDeepStrictEqual(await items(me, '/connections/suggestions'), [
    { mutualCount: 2 },
    { mutualCount: 0, sharedLanguages: ['ja'] },
  ]);
});

test('mutual connections are counted exactly from a small circle and from a large one', async () => {
  const [hub, modest] = await members(2);
  const crowd = await server.db.rows(sql`
    with added as (insert into users (locale) select 'en' from generate_series(1, 160) returning id)
    insert into profiles (user_id, account_type, display_name, country, languages)
    select id, 'teacher', 'Member', 'VN', '{la}' from added returning user_id as id`);
  async function gather(member, people) {
    const ids = people.map(({ id }) => id);
    const requests = await server.db.rows(sql`
      insert into connections (requester_id, addressee_id)
      select unnest(${ids}::bigint[]), ${member.id} returning id`);
    await Promise.all(requests.map(({ id }) => server.services.network.accept(member, id)));
  }
  await gather(hub, crowd.slice(2));
  await gather(modest, crowd.slice(0, 5));

  assert.partialDeepStrictEqual(await modest.get(`/profiles/${hub.id}`), {
    connectionCount: 158,
    mutualCount: 3,
  });
  assert.equal((await hub.get(`/profiles/${modest.id}`)).mutualCount, 3);
});
