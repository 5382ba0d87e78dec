import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from '../../backend/platform/database/sql.js';
import { hide } from '../support/moderation.js';
import { startTestServer } from '../support/testServer.js';
import {
  hostWorkshop,
  hoursFromNow,
  JOIN_URL,
  noticesAbout,
  workshopDetails,
} from '../support/workshops.js';

const server = await startTestServer();
after(() => server.stop());

const addMembers = (count) => Promise.all(Array.from({ length: count }, () => server.addMember()));
const centre = await server.addMember({ accountType: 'organisation', displayName: 'Kite Centre' });
const moderator = await server.addMember({ role: 'moderator' });
const crowd = await addMembers(10);
const [lan, minh, huong, thao] = crowd;

const idsIn = async (member, query) =>
  (await member.get(`/workshops?${query}`)).items.map(({ id }) => id);
const problemWith = async (fields) =>
  (await centre.send('POST', '/workshops', workshopDetails(fields))).body.fields;

test('teachers and organisations host, and only the host edits or sees who is coming', async () => {
  for (const accountType of ['student', 'enthusiast']) {
    const member = await server.addMember({ accountType });
    assert.equal(await member.refusal('POST', '/workshops', workshopDetails()), '403 cannot_host');
    await hostWorkshop(centre, { registered: [member] });
  }
  const { path } = await hostWorkshop(lan, { registered: [minh] });
  assert.equal(await minh.refusal('PATCH', path, { status: 'cancelled' }), '403 forbidden');
  assert.equal(await minh.refusal('GET', `${path}/registrations`), '403 forbidden');
  assert.equal(await lan.refusal('POST', `${path}/registrations`), '403 own_workshop');
  assert.equal((await lan.get(`${path}/registrations`)).items[0].userId, minh.id);
});

test('a join link is http or https, however it was typed, and the start is in the future', async () => {
  const refused = ['javascript:alert(1)', 'javascript://a.example/%0Aalert(1)', 'data:text/html,x'];
  for (const joinUrl of [...refused, 'zoommtg://zoom.example/join', 'https://', 'ask me'])
    assert.equal((await problemWith({ joinUrl })).joinUrl.code, 'bad_join_link', joinUrl);
  for (const joinUrl of ['meet.example/Abc', ' Https://meet.example/Abc\n'])
    assert.equal((await hostWorkshop(centre, { joinUrl })).joinUrl, 'https://meet.example/Abc');
  assert.equal((await problemWith({ startsAt: hoursFromNow(-1) })).startsAt.code, 'start_in_past');
});

test('ten members take the last seat at once: one has it and nine are told "Full"', async () => {
  const { path } = await hostWorkshop(centre, { capacity: 1 });
  const answers = await Promise.all(crowd.map((one) => one.send('POST', `${path}/registrations`)));
  assert.equal(answers.filter(({ status }) => status === 201).length, 1);
  assert.equal(answers.filter(({ body }) => body.code === 'workshop_full').length, 9);
  assert.equal((await centre.get(path)).registeredCount, 1);
});

test('a double tap takes one seat and gives up one', async () => {
  const { path } = await hostWorkshop(centre, { registered: [minh] });
  const twice = (...request) => Promise.all([lan.send(...request), lan.send(...request)]);
  const answers = await twice('POST', `${path}/registrations`);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 409]);
  await twice('DELETE', `${path}/registrations/me`);
  assert.equal((await centre.get(path)).registeredCount, 1);
});

test('a freed or added seat goes to the first in line, who is told', async () => {
  const waiting = [minh, huong, thao, minh];
  const workshop = await hostWorkshop(centre, { capacity: 1, registered: [lan], waiting });
  const { path } = workshop;
  assert.equal((await thao.get(path)).waitlistPosition, 3);

  await lan.delete(`${path}/registrations/me`);
  assert.equal((await minh.get(path)).joinUrl, JOIN_URL);
  assert.deepEqual(await noticesAbout(minh, workshop), ['workshopSeat']);
  await server.inbox.waitFor(minh.email, /^You have a seat/);
  assert.equal(await lan.refusal('POST', `${path}/registrations`), '409 workshop_full');

  await huong.delete(`${path}/waitlist`);
  const { registeredCount, waitingCount, seatsLeft } = await centre.patch(path, { capacity: 3 });
  assert.deepEqual([registeredCount, waitingCount, seatsLeft], [2, 0, 1]);
  assert.equal((await thao.get(path)).registered, true);
  assert.equal(await huong.refusal('PUT', `${path}/waitlist`), '409 workshop_has_seats');
  assert.equal(await centre.refusal('PATCH', path, { capacity: 1 }), '409 capacity_below_seats');
});

test('the join link reaches the host and registered members, and nobody else by any route', async () => {
  const { id, path } = await hostWorkshop(centre, {
    title: 'Đánh giá kỹ năng viết',
    capacity: 1,
    registered: [thao],
    waiting: [lan, minh],
  });
  await thao.delete(`${path}/registrations/me`);
  await centre.patch(path, { startsAt: hoursFromNow(1) });
  await server.finishTasks();
  const reveals = async (member, route) =>
    JSON.stringify(await member.get(route))
      .replaceAll('\\r\\n ', '')
      .includes('opensesame');
  const lists = ['/workshops', '/workshops?when=mine', '/feed', '/search?q=viet', '/notifications'];

  for (const member of [centre, lan, minh, thao, huong, moderator]) {
    for (const route of [path, `${path}/calendar.ics`])
      assert.equal(await reveals(member, route), [centre, lan].includes(member), route);
    for (const route of lists) assert.equal(await reveals(member, route), false, route);
    for (const mail of server.inbox.to(member.email)) assert.doesNotMatch(mail.text, /opensesame/);
  }
  assert.equal((await huong.get('/search?q=danh gia')).workshops.items[0].id, id);
  assert.deepEqual(await idsIn(huong, 'q=opensesame'), []);
  assert.equal(await server.guest.refusal('GET', `${path}/calendar.ics`), '401 unauthenticated');
});

test('a line break in a description adds nothing to the calendar file', async () => {
  const { path } = await hostWorkshop(centre, { description: 'a\r\nEND:VEVENT\rBEGIN:VEVENT' });
  const file = await lan.get(`${path}/calendar.ics`);
  assert.equal(file.match(/^BEGIN:VEVENT/gm).length, 1);
});

test('Home keeps to my languages, "mine" pages in order, and a calendar holds only real dates', async () => {
  const [yuki] = await addMembers(1);
  const at = (hours, fields) => hostWorkshop(centre, { startsAt: hoursFromNow(hours), ...fields });
  const cancelled = await at(0.1, { registered: [yuki] });
  const korean = await at(0.2, { languages: ['ko'], registered: [yuki] });
  const english = await at(0.3, { languages: ['ko', 'en'], registered: [yuki] });
  const forAll = await at(0.4, { capacity: 1, registered: [lan], waiting: [yuki] });
  await centre.patch(cancelled.path, { status: 'cancelled' });

  const home = (await yuki.get('/feed')).workshops.map(({ id }) => id);
  assert.deepEqual(home.slice(0, 2), [english.id, forAll.id]);
  const { nextCursor } = await yuki.get('/workshops?when=mine&limit=2');
  assert.deepEqual(await idsIn(yuki, `when=mine&cursor=${nextCursor}`), [forAll.id, cancelled.id]);
  const range = `from=${hoursFromNow(0)}&to=${hoursFromNow(1)}`;
  assert.deepEqual(await idsIn(yuki, `when=mine&${range}`), [korean.id, english.id]);
});

test('a suspended host takes nobody new, and the queue keeps its turn', async () => {
  const [host] = await addMembers(1);
  const { path } = await hostWorkshop(host, { capacity: 1, registered: [lan], waiting: [minh] });
  const setStatus = (status) =>
    server.db.run(sql`update users set status = ${status} where id = ${host.id}`);

  await setStatus('suspended');
  await lan.delete(`${path}/registrations/me`);
  assert.equal((await minh.get(path)).registered, false);
  assert.equal(await huong.refusal('POST', `${path}/registrations`), '409 registration_paused');
  assert.equal(await huong.refusal('PUT', `${path}/waitlist`), '409 registration_paused');

  await setStatus('active');
  assert.equal(await huong.refusal('POST', `${path}/registrations`), '409 workshop_full');
  assert.equal((await minh.post(`${path}/registrations`)).waitingCount, 0);
});

test('blocking a host hides their workshops, but not news of a seat already held', async () => {
  const [host] = await addMembers(1);
  const held = await hostWorkshop(host, { registered: [lan] });
  const other = await hostWorkshop(host);
  await lan.put(`/blocks/${host.id}`);

  const listed = await idsIn(lan, 'limit=100');
  assert.deepEqual([listed.includes(held.id), listed.includes(other.id)], [true, false]);
  assert.equal(await lan.refusal('GET', other.path), '404 not_found');
  await host.patch(held.path, { status: 'cancelled' });
  assert.deepEqual(await noticesAbout(lan, held), ['workshopCancelled']);
});

test('a search of my own workshops, or of one host’s, keeps the order of that list', async () => {
  const host = (hours, registered) =>
    hostWorkshop(centre, { title: 'Jigsaw reading', startsAt: hoursFromNow(hours), registered });
  const [soon, late, notMine] = [await host(50, [lan]), await host(70, [lan]), await host(60, [])];
  assert.deepEqual(await idsIn(lan, 'when=mine&q=jigsaw'), [soon.id, late.id]);
  assert.deepEqual(await idsIn(lan, `hostId=${centre.id}&q=jigsaw`), [
    soon.id,
    notMine.id,
    late.id,
  ]);
});

test('a hidden workshop is left to its host and moderators, edited or not', async () => {
  const workshop = await hostWorkshop(centre, { title: 'zebra42', registered: [lan] });
  await centre.patch(workshop.path, { durationMin: 60 });
  await hide(moderator, 'workshop', workshop.id, minh);

  assert.equal((await centre.patch(workshop.path, { capacity: 5 })).hidden, true);
  assert.equal((await moderator.get(workshop.path)).hidden, true);
  assert.equal(await lan.refusal('GET', `${workshop.path}/calendar.ics`), '404 not_found');
  assert.deepEqual(await idsIn(lan, 'q=zebra42'), []);
  assert.deepEqual(await noticesAbout(lan, workshop), []);
});

test('deleting an account frees its seats and cancels what it hosts, telling those affected', async () => {
  const [leaver] = await addMembers(1);
  const seat = await hostWorkshop(centre, { capacity: 1, registered: [leaver], waiting: [minh] });
  const queue = await hostWorkshop(centre, { capacity: 1, registered: [lan], waiting: [leaver] });
  const hosted = await hostWorkshop(leaver, { description: 'okapi77', registered: [lan] });
  const unwanted = await hostWorkshop(leaver);
  await leaver.delete('/me', { password: leaver.password });
  await server.finishTasks();

  assert.deepEqual(await noticesAbout(minh, seat), ['workshopSeat']);
  assert.equal((await lan.get(queue.path)).waitingCount, 0);
  assert.deepEqual(await noticesAbout(lan, hosted), ['workshopCancelled']);
  const { status, host, description, joinUrl } = await lan.get(hosted.path);
  assert.deepEqual([status, host, description, joinUrl], ['cancelled', null, '', undefined]);
  assert.deepEqual(await idsIn(lan, 'when=mine&q=okapi77'), []);
  assert.equal(await lan.refusal('GET', unwanted.path), '404 not_found');
});
