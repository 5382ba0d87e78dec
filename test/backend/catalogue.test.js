import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MAX_COLLECTION_SIZE } from '@chalkbridge/rules/collections';
import { sql } from '../../backend/platform/database/sql.js';
import { startTestServer } from '../support/testServer.js';
import { announceUpload, download, upload } from '../support/uploads.js';

const server = await startTestServer();
after(() => server.stop());

const [lan, minh, yuki, sarah] = await Promise.all([1, 2, 3, 4].map(() => server.addMember()));
const idsOf = (things) => things.map(({ id }) => id);
const idsAt = async (path, member = minh) => idsOf((await member.get(path)).items);
const rate = (member, { id }, stars) => member.put(`/resources/${id}/rating`, { stars });

async function uploadEach(owner, ...details) {
  const resources = [];
  for (const fields of details) resources.push(await upload(owner, fields));
  return resources;
}

async function idsOneByOne(path) {
  const ids = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await minh.get(`${path}&limit=1&cursor=${cursor}`);
    ids.push(...idsOf(page.items));
    cursor = page.nextCursor;
  }
  return ids;
}

test('each member has one rating, and the average has one decimal', async () => {
  const resource = await upload(lan);
  const path = `/resources/${resource.id}`;
  assert.equal(await lan.refusal('PUT', `${path}/rating`, { stars: 5 }), '403 own_resource');
  for (const stars of [0, 6, 4.5, '4', null])
    assert.equal(await minh.refusal('PUT', `${path}/rating`, { stars }), '400 invalid_input');

  await Promise.all([minh, minh, yuki, yuki, sarah].map((member) => rate(member, resource, 5)));
  const changed = { ratingAvg: 4.7, ratingCount: 3, myStars: 4 };
  assert.deepEqual(await rate(minh, resource, 4), changed);
  assert.partialDeepStrictEqual(await minh.get(path), changed);

  await minh.delete(`${path}/rating`);
  const takenBack = { ratingAvg: 5, ratingCount: 2, myStars: null };
  assert.deepEqual(await minh.delete(`${path}/rating`), takenBack);
});

test('a download counts once for each colleague, and fetching the bytes never does', async () => {
  const { id, downloadUrl } = await upload(lan);
  await download(downloadUrl, { range: 'bytes=0-1' });
  await download(downloadUrl);
  await Promise.all([lan, minh, minh, yuki].map((one) => one.put(`/resources/${id}/download`)));
  assert.equal((await lan.get(`/resources/${id}`)).downloadCount, 2);
});

test('lists and searches page through every sort', async () => {
  const fields = { title: 'Sijamuodot', language: 'fi' };
  const [trusted, liked, popular, fresh] = await uploadEach(lan, fields, fields, fields, fields);
  await Promise.all([rate(minh, trusted, 5), rate(yuki, trusted, 5), rate(minh, liked, 5)]);
  await Promise.all([rate(minh, popular, 4), rate(yuki, popular, 4), rate(sarah, popular, 5)]);
  await minh.put(`/resources/${popular.id}/download`);
  const orders = {
    newest: [fresh, popular, liked, trusted],
    rating: [trusted, liked, popular, fresh],
    downloads: [popular, fresh, liked, trusted],
  };
  for (const [sort, order] of Object.entries(orders)) {
    for (const query of ['language=fi', 'q=sijamuodot'])
      assert.deepEqual(await idsOneByOne(`/resources?${query}&sort=${sort}`), idsOf(order), sort);
  }
});

test('the Saved list is private and has the last saved first', async () => {
  const [first, second] = await uploadEach(lan, {}, {});
  for (const { id } of [second, first, first]) await sarah.put(`/resources/${id}/save`);
  assert.deepEqual(await idsAt('/saves', sarah), [first.id, second.id]);
  assert.deepEqual(await idsAt('/saves', yuki), []);
  assert.equal((await sarah.get(`/resources/${first.id}`)).saved, true);
  await sarah.delete(`/resources/${first.id}/save`);
  await lan.delete(`/resources/${second.id}`);
  assert.deepEqual(await idsAt('/saves', sarah), []);
  assert.equal(await sarah.refusal('PUT', `/resources/${second.id}/save`), '404 not_found');
});

test('a textbook and its unit are found however they are spelt, and spellings converge', async () => {
  const book = { language: 'ja', title: 'Hiragana', textbook: 'Tiếng Nhật 6' };
  const [third, fourth, hurried] = await uploadEach(
    lan,
    { ...book, unit: '第３課', proficiency: 'n5', skills: ['reading', 'writing'] },
    { ...book, unit: 'Ôn tập 1' },
    { ...book, textbook: ' tieng nhat6', unit: 'Bài 03' },
  );
  assert.partialDeepStrictEqual(third, { unit: '3', proficiency: 'N5', licence: 'classroom' });
  const found = {
    'textbook=TIENG NHAT 6': [hurried, fourth, third],
    'textbook=Tiếng Nhật 6&unit=Unit 3': [hurried, third],
    'unit=on tap 1': [fourth],
    'proficiency=N5&skill=writing': [third],
    'proficiency=N5&skill=speaking': [],
  };
  for (const [filters, resources] of Object.entries(found)) {
    for (const q of ['', 'hiragana'])
      assert.deepEqual(await idsAt(`/resources?q=${q}&${filters}`), idsOf(resources), filters);
  }
  assert.deepEqual(await idsAt('/resources?q=nhat n5'), [third.id]);

  const suggested = async (query) => (await minh.get(`/textbooks?${query}`)).items;
  assert.deepEqual(await suggested('q=6 nhat'), [{ name: 'Tiếng Nhật 6', resourceCount: 3 }]);
  assert.deepEqual(await suggested('q=nhat&language=ko'), []);
  await lan.patch(`/resources/${third.id}`, { textbook: '' });
  await lan.delete(`/resources/${fourth.id}`);
  assert.deepEqual(await suggested('language=ja'), [{ name: 'tieng nhat6', resourceCount: 1 }]);
});

test('only its owner edits a resource, and its proficiency must fit its language', async () => {
  const kept = { description: 'Two periods', skills: ['grammar'], licence: 'ccBy', tags: ['a'] };
  const { id } = await upload(lan, { ...kept, title: 'Gerunds', proficiency: 'B1' });
  const path = `/resources/${id}`;
  assert.equal(await minh.refusal('PATCH', path, { title: 'Mine' }), '403 forbidden');
  assert.equal(await lan.refusal('PATCH', path, { language: 'ko' }), '400 wrong_scale');
  await assert.rejects(announceUpload(lan, { proficiency: 'HSK2' }), /wrong_scale/);

  const edited = await lan.patch(path, { title: 'Infinitives' });
  assert.partialDeepStrictEqual(edited, { ...kept, title: 'Infinitives', proficiency: 'B1' });
  assert.deepEqual(await idsAt('/resources?q=infinitives'), [id]);
  assert.deepEqual(await idsAt('/resources?q=gerunds'), []);
});

test('a comment tells the owner, and only its author changes it', async () => {
  const { id } = await upload(yuki, { title: 'Keigo cards' });
  const comment = await minh.post(`/resources/${id}/comments`, { text: '<b>Hay', taught: true });
  const path = `/comments/${comment.id}`;
  assert.partialDeepStrictEqual((await yuki.get('/notifications')).items, [
    { type: 'comment', refId: id, subject: { title: 'Keigo cards' } },
  ]);
  assert.equal(await yuki.refusal('PATCH', path, { text: 'Perfect' }), '403 forbidden');
  assert.equal(await yuki.refusal('DELETE', path), '403 forbidden');

  await minh.patch(path, { text: '<b>Rất hay' });
  assert.partialDeepStrictEqual((await lan.get(`/resources/${id}/comments`)).items, [
    { text: '<b>Rất hay', taught: true },
  ]);
  assert.equal((await lan.get(`/resources/${id}`)).commentCount, 1);
  await minh.delete(path);
  assert.deepEqual(await idsAt('/notifications', yuki), []);
});

test('a collection keeps its order, and is private until it is shared', async () => {
  const [key, plan, slides] = await uploadEach(lan, { title: 'Key' }, { title: 'Plan' }, {});
  const { id } = await yuki.post('/collections', { title: 'U1', resourceIds: [plan.id, key.id] });
  const path = `/collections/${id}`;
  const held = async (member) => idsOf((await member.get(path)).resources);
  await Promise.all([1, 2].map(() => yuki.put(`${path}/resources/${slides.id}`)));
  assert.deepEqual(await held(yuki), idsOf([plan, key, slides]));
  assert.equal(await minh.refusal('GET', path), '404 not_found');
  assert.equal(await minh.refusal('DELETE', path), '404 not_found');
  assert.deepEqual(await idsAt(`/collections?ownerId=${yuki.id}`), []);

  await yuki.put(`${path}/order`, { resourceIds: [plan.id, slides.id] });
  await yuki.patch(path, { shared: true });
  assert.deepEqual(await held(minh), idsOf([plan, slides, key]));
  assert.equal(await minh.refusal('DELETE', `${path}/resources/${key.id}`), '403 forbidden');

  await lan.delete(`/resources/${slides.id}`);
  assert.equal(await yuki.refusal('PUT', `${path}/resources/${slides.id}`), '404 not_found');
  assert.partialDeepStrictEqual((await minh.get(`/collections?resourceId=${key.id}`)).items, [
    { id, resourceCount: 2, firstTitles: ['Plan', 'Key'], holds: true },
  ]);
  await yuki.delete(path);
  assert.equal((await minh.get(`/resources/${key.id}`)).title, 'Key');
});

test('a full collection refuses one more', async () => {
  const owner = await server.addMember();
  const oneMore = await upload(owner);
  const many = await server.db.rows(sql`
    with made as (
      insert into files (owner_id, purpose, status, file_name, size_bytes)
      select ${owner.id}, 'resource', 'used', 'a.pdf', 1
      from generate_series(1, ${MAX_COLLECTION_SIZE}::integer) returning *)
    insert into resources (id, owner_id, file_name, mime_type, size_bytes, title, description, type,
      language, levels, tags, ready)
    select id, owner_id, file_name, mime_type, size_bytes, 'A', '', 'lecture', 'la', '{}', '{}', true
    from made returning id`);
  const { id } = await owner.post('/collections', { title: 'All', resourceIds: idsOf(many) });
  const path = `/collections/${id}`;
  assert.equal(
    await owner.refusal('PUT', `${path}/resources/${oneMore.id}`),
    '409 collection_full',
  );
  assert.equal((await owner.get(path)).resources.length, MAX_COLLECTION_SIZE);
});
