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
