import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.stop());

const DAY_MS = 24 * 3_600_000;
const inDays = (days) => new Date(Date.now() + days * DAY_MS).toISOString();
const addCentre = () => server.addMember({ accountType: 'organisation', displayName: 'Sakura' });

const moderator = await server.addMember({ role: 'moderator' });
const centre = await addCentre();
const lan = await server.addMember({ timeZone: 'Asia/Ho_Chi_Minh' });

const ARTICLE = { kind: 'news', title: 'A new exam format', bodyHtml: '<p>From June.</p>' };
const EVENT = { ...ARTICLE, kind: 'event', title: 'Ngày hội giáo viên', eventStart: inDays(30) };
const addEvent = (author, fields) => author.post('/news', { ...EVENT, ...fields });
const idsIn = async (member, path) => (await member.get(path)).items.map(({ id }) => id);
const toldOf = async (member, item) =>
  (await member.get('/notifications')).items.filter(({ refId }) => refId === item.id);
const typesToldOf = async (member, item) => (await toldOf(member, item)).map(({ type }) => type);

async function followedEvent(follower, fields, organiser = centre) {
  const { id } = await addEvent(organiser, fields);
  const event = await moderator.post(`/news/${id}/publish`);
  await follower.put(`/news/${id}/follow`);
  return event;
}

test('moderators publish, organisations only submit events, and others do neither', async () => {
  const article = await moderator.post('/news', {
    ...ARTICLE,
    bodyHtml: '<p onclick="x()">Hi</p>',
  });
  assert.deepEqual([article.status, article.bodyHtml], ['published', '<p>Hi</p>']);
  assert.equal(await centre.refusal('POST', '/news', ARTICLE), '403 forbidden');
  assert.equal(await lan.refusal('POST', '/news', EVENT), '403 forbidden');
  assert.equal(await lan.refusal('GET', '/news/submissions'), '403 forbidden');
  assert.equal(await centre.refusal('PATCH', `/news/${article.id}`, ARTICLE), '403 forbidden');
  assert.equal(await centre.refusal('DELETE', `/news/${article.id}`), '403 forbidden');
  assert.equal(await lan.refusal('PUT', `/news/${article.id}/follow`), '409 not_an_event');
});

test('a submitted event is nowhere to be seen until a moderator publishes it', async () => {
  const event = await addEvent(centre, { title: 'Hội nghị zebra42' });
  const path = `/news/${event.id}`;
  const sightings = async () =>
    [
      (await lan.get('/news')).items,
      (await lan.get('/feed')).news,
      (await lan.get('/search?q=hoi nghi zebra42')).news.items,
    ].map((items) => items.some(({ id }) => id === event.id));

  assert.deepEqual(await sightings(), [false, false, false]);
  assert.equal(await lan.refusal('GET', path), '404 not_found');
  assert.equal(await lan.refusal('GET', `${path}/calendar.ics`), '404 not_found');
  assert.equal(await lan.refusal('PUT', `${path}/follow`), '404 not_found');
  assert.equal(await centre.refusal('POST', `${path}/publish`), '403 forbidden');
  assert.deepEqual(await typesToldOf(moderator, event), ['eventSubmitted']);
  assert.deepEqual(await idsIn(moderator, '/news/submissions'), [event.id]);

  await moderator.post(`${path}/publish`);
  assert.deepEqual(await sightings(), [true, true, true]);
  assert.deepEqual(await typesToldOf(centre, event), ['eventPublished']);
  assert.deepEqual(await typesToldOf(moderator, event), []);
  assert.equal(await moderator.refusal('POST', `${path}/publish`), '409 submission_settled');
});

test('a declined event carries its reason, and an edit submits it again', async () => {
  const event = await addEvent(centre);
  await moderator.post(`/news/${event.id}/decline`, { reason: 'Add the address.' });
  assert.equal((await centre.get(`/news/${event.id}`)).declineReason, 'Add the address.');
  assert.match((await server.inbox.waitFor(centre.email, /Not published/)).text, /Add the address/);

  const again = await centre.patch(`/news/${event.id}`, { location: '12 Kim Mã' });
  assert.deepEqual([again.status, again.declineReason], ['submitted', null]);
  assert.deepEqual(await typesToldOf(moderator, event), ['eventSubmitted']);
});

test('no words reach members without a moderator having seen them', async () => {
  const { id, revision } = await addEvent(centre);
  const path = `/news/${id}`;
  const edited = await centre.patch(path, { title: 'Changed meanwhile' });
  assert.equal(
    await moderator.refusal('POST', `${path}/publish`, { revision }),
    '409 submission_changed',
  );
  await moderator.post(`${path}/publish`, edited);
  assert.equal(await centre.refusal('PATCH', path, { title: 'Buy essays' }), '403 event_published');
});

test('a wrong time is refused beside its field, in an edit too', async () => {
  const problems = async (...request) => (await moderator.send(...request)).body.fields;
  for (const [fields, field, code] of [
    [{ eventStart: null }, 'eventStart', 'required'],
    [{ eventStart: inDays(-1) }, 'eventStart', 'event_over'],
    [{ eventEnd: inDays(29) }, 'eventEnd', 'event_ends_first'],
    [{ eventEnd: inDays(121) }, 'eventEnd', 'event_too_long'],
  ]) {
    const { id } = await addEvent(moderator);
    assert.deepEqual(await problems('POST', '/news', { ...EVENT, ...fields }), {
      [field]: { code },
    });
    assert.deepEqual(await problems('PATCH', `/news/${id}`, fields), { [field]: { code } });
  }
});

test('a search of upcoming events leaves articles out', async () => {
  const event = await addEvent(moderator, { title: 'Quokka fair' });
  await moderator.post('/news', { kind: 'news', title: 'Quokka report', bodyHtml: '<p>Done.</p>' });
  assert.deepEqual(await idsIn(lan, '/news?q=quokka&when=upcoming'), [event.id]);
});

test("Home has what is for everyone or in the member's languages", async () => {
  const general = await moderator.post('/news', ARTICLE);
  const english = await moderator.post('/news', { ...ARTICLE, languages: ['fr', 'en'] });
  await moderator.post('/news', { ...ARTICLE, languages: ['ja'] });
  const [first, second] = (await lan.get('/feed')).news;
  assert.deepEqual([first.id, second.id], [english.id, general.id]);
});

test('my events come soonest first, and a range holds those that overlap it', async () => {
  const minh = await server.addMember();
  const later = await followedEvent(minh, { eventStart: inDays(20) });
  const long = await followedEvent(minh, { eventStart: inDays(5), eventEnd: inDays(12) });
  await minh.put(`/news/${long.id}/follow`);
  assert.deepEqual(await idsIn(minh, '/follows'), [long.id, later.id]);
  assert.deepEqual(await idsIn(minh, `/follows?from=${inDays(10)}&to=${inDays(15)}`), [long.id]);

  await minh.delete(`/news/${long.id}/follow`);
  assert.deepEqual(await idsIn(minh, '/follows'), [later.id]);
  await minh.put(`/blocks/${centre.id}`);
  assert.deepEqual(await idsIn(minh, '/follows'), []);
  assert.equal(await minh.refusal('GET', `/news/${later.id}`), '404 not_found');
});

test('followers hear of a new time in their own zone, and the calendar file follows', async () => {
  const event = await followedEvent(lan, { location: 'Huế' });
  await moderator.patch(`/news/${event.id}`, { title: 'Only a new title' });
  assert.deepEqual(await typesToldOf(lan, event), []);

  await centre.patch(`/news/${event.id}`, { eventStart: '2099-07-01T12:00:00Z' });
  assert.match((await server.inbox.waitFor(lan.email, /Changed/)).text, /1 July 2099.*19:00/);
  const file = await lan.get(`/news/${event.id}/calendar.ics`);
  for (const line of ['DTSTART:20990701T120000Z', 'SEQUENCE:2', 'LOCATION:Huế'])
    assert.ok(file.includes(line), line);
});

test('deleting an event tells its followers, and leaves nothing to open', async () => {
  const event = await followedEvent(lan, { title: 'Okapi77 day' });
  await centre.delete(`/news/${event.id}`);
  assert.deepEqual(await typesToldOf(lan, event), ['eventRemoved']);
  assert.deepEqual(await idsIn(lan, '/news?q=okapi77'), []);
  assert.equal(await moderator.refusal('GET', `/news/${event.id}`), '404 not_found');
});

test("a deleted organisation's events go, and its followers are told without its words", async () => {
  const [school, minh] = [await addCentre(), await server.addMember()];
  const event = await followedEvent(minh, {}, school);
  const waiting = await addEvent(school);
  await school.delete('/me', { password: school.password });
  await server.finishTasks();

  const [{ type, subject }] = await toldOf(minh, event);
  assert.deepEqual([type, subject.title, subject.location], ['eventRemoved', '', null]);
  assert.deepEqual(await idsIn(minh, '/follows'), []);
  assert.equal(await moderator.refusal('GET', `/news/${waiting.id}`), '404 not_found');
});

test('one reminder comes a day ahead, moves with the event, and the event then passes', async (t) => {
  const minh = await server.addMember();
  const kept = await followedEvent(minh, { eventStart: inDays(2) });
  const moved = await followedEvent(minh, { eventStart: inDays(2) });
  await centre.patch(`/news/${moved.id}`, { eventStart: inDays(4) });
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  async function pass(days) {
    t.mock.timers.tick(days * DAY_MS);
    await Promise.all([server.finishTasks(), minh.signInAgain()]);
    return [await typesToldOf(minh, kept), await typesToldOf(minh, moved)];
  }

  assert.deepEqual(await pass(1.5), [['eventReminder'], ['eventChanged']]);
  assert.deepEqual(await pass(2), [['eventReminder'], ['eventReminder', 'eventChanged']]);
  assert.deepEqual(await idsIn(minh, '/follows?when=past'), [kept.id]);
  assert.deepEqual(await idsIn(minh, '/follows?when=upcoming'), [moved.id]);
});
