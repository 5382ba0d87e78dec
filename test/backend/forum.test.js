import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from '../../backend/platform/database/sql.js';
import { eventually } from '../support/eventually.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.stop());

const lan = await server.addMember();
const minh = await server.addMember({ displayName: 'Trần Minh' });
const QUESTION = {
  title: 'Warm-ups for 45 pupils?',
  bodyHtml: '<p>What works?</p>',
  language: 'en',
};
const ask = (fields, headers) => lan.post('/threads', { ...QUESTION, ...fields }, headers);
const answer = (thread) =>
  minh.post(`/threads/${thread.id}/replies`, { bodyHtml: '<p>Board race.</p>' });

test('a reply is counted, and notifies the asker over the socket', async () => {
  const socket = await server.connectSocket(lan);
  const thread = await ask();
  await answer(thread);

  assert.equal((await lan.get(`/threads/${thread.id}`)).replyCount, 1);
  const live = await eventually(() => socket.heard('notification:new')[0]);
  assert.deepEqual(
    [live.type, live.refId, live.actor.displayName],
    ['reply', thread.id, 'Trần Minh'],
  );
  assert.deepEqual((await lan.get('/notifications')).items[0], live);
});

test('repeats with one Idempotency-Key make one thread', async () => {
  const headers = { 'idempotency-key': 'once' };
  const [first, second] = await Promise.all([
    ask({ language: 'ko' }, headers),
    ask({ language: 'ko' }, headers),
  ]);
  assert.deepEqual(second, first);
  assert.equal((await lan.get('/threads?language=ko')).items.length, 1);
});

test('paging reaches each thread once, with the last one answered first', async () => {
  const threads = [
    await ask({ language: 'fr' }),
    await ask({ language: 'fr' }),
    await ask({ language: 'fr' }),
  ];
  await answer(threads[0]);
  const first = await lan.get('/threads?language=fr&sort=active&limit=2');
  const second = await lan.get(
    `/threads?language=fr&sort=active&limit=2&cursor=${first.nextCursor}`,
  );

  assert.deepEqual(
    [...first.items, ...second.items].map(({ id }) => id),
    [0, 2, 1].map((index) => threads[index].id),
  );
  assert.equal(second.nextCursor, null);
  assert.equal(await lan.refusal('GET', '/threads?cursor=nonsense'), '400 bad_cursor');
});

test('a refusal names each field and its limit', async () => {
  const { body } = await lan.send('POST', '/threads', {
    title: ' Hi ',
    bodyHtml: 'a\0',
    tags: ['x'.repeat(41)],
  });
  assert.deepEqual(body.fields, {
    title: { code: 'too_short', limit: 5 },
    bodyHtml: { code: 'bad_characters' },
    language: { code: 'required' },
    tags: { code: 'too_long', limit: 40 },
  });
});

test('a hidden thread is for its author alone', async () => {
  const thread = await ask({ language: 'de' });
  await server.db.run(sql`update threads set hidden = true where id = ${thread.id}`);
  assert.equal(await minh.refusal('GET', `/threads/${thread.id}`), '404 not_found');
  assert.deepEqual((await minh.get('/threads?language=de')).items, []);
  assert.equal((await lan.get(`/threads/${thread.id}`)).hidden, true);
});

test('a deleted thread keeps its replies and nothing of its author', async () => {
  const thread = await ask();
  await answer(thread);
  assert.equal(await minh.refusal('DELETE', `/threads/${thread.id}`), '403 forbidden');
  await lan.delete(`/threads/${thread.id}`);

  assert.partialDeepStrictEqual(await minh.get(`/threads/${thread.id}`), {
    deleted: true,
    title: '',
    author: null,
  });
  assert.equal((await minh.get(`/threads/${thread.id}/replies`)).items.length, 1);
});

test('replies can be read from the middle, in both directions', async () => {
  const thread = await ask();
  const ids = [];
  while (ids.length < 5) ids.push((await answer(thread)).id);
  async function read(query) {
    const { items, ...rest } = await lan.get(`/threads/${thread.id}/replies?limit=2&${query}`);
    return { places: items.map(({ id }) => ids.indexOf(id)), ...rest };
  }

  const middle = await read(`until=${ids[2]}`);
  assert.deepEqual([middle.places, middle.hasEarlier], [[1, 2], true]);
  assert.deepEqual(await read(`cursor=${middle.nextCursor}`), { places: [3, 4], nextCursor: null });
  assert.equal((await read(`until=${ids[1]}`)).hasEarlier, false);
  assert.equal((await read(`until=${ids[4]}`)).nextCursor, null);

  await minh.delete(`/replies/${ids[0]}`);
  await minh.delete(`/replies/${ids[4]}`);
  assert.deepEqual((await read(`until=${ids[0]}`)).places, [1, 2]);
  assert.deepEqual((await read(`until=${ids[4]}`)).places, [2, 3]);
});

test("a hidden thread's replies are out of reach, even for those who wrote them", async () => {
  const thread = await ask();
  const reply = await answer(thread);
  await server.db.run(sql`update threads set hidden = true where id = ${thread.id}`);
  for (const query of ['', `?until=${reply.id}`])
    assert.equal(
      await minh.refusal('GET', `/threads/${thread.id}/replies${query}`),
      '404 not_found',
    );
});

test('an upvote counts once, can be taken back, and is not for the author', async () => {
  const { id } = await ask();
  const path = `/threads/${id}/upvote`;
  await Promise.all([minh.put(path), minh.put(path), minh.put(path)]);
  assert.partialDeepStrictEqual(await minh.get(`/threads/${id}`), { upvotes: 1, upvoted: true });
  assert.equal(await lan.refusal('PUT', path), '403 own_post');
  await minh.delete(path);
  assert.deepEqual(await minh.delete(path), { upvotes: 0, upvoted: false });
});

test('an edit changes only what it names, is sanitised, and is for the author', async () => {
  const { id } = await ask({ level: 'primary', topic: 'exams', tags: ['games'] });
  const changes = { bodyHtml: '<div onclick="go()">New</div>', level: null };
  assert.equal(await minh.refusal('PATCH', `/threads/${id}`, changes), '403 forbidden');

  const edited = await lan.patch(`/threads/${id}`, changes);
  assert.ok(edited.editedAt);
  assert.partialDeepStrictEqual(edited, {
    title: QUESTION.title,
    bodyHtml: '<p>New</p>',
    excerpt: 'New',
    level: null,
    topic: 'exams',
    tags: ['games'],
  });
});

test('the reply count holds when replies come and go at once', async () => {
  const thread = await ask();
  const [first] = await Promise.all([answer(thread), answer(thread)]);
  assert.equal(await lan.refusal('DELETE', `/replies/${first.id}`), '403 forbidden');
  await Promise.all([answer(thread), minh.delete(`/replies/${first.id}`), answer(thread)]);
  assert.equal((await lan.get(`/threads/${thread.id}`)).replyCount, 3);
});
