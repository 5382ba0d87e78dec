import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import { hide, suspend } from '../support/moderation.js';
import { startTestServer } from '../support/testServer.js';
import { download, upload } from '../support/uploads.js';

const server = await startTestServer();
after(() => server.stop());

const moderator = await server.addMember({ role: 'moderator' });
const countAt = async (member, path) => (await member.get(path)).items.length;

/** An owner's resource, which a reader has rated, downloaded, saved, commented on and collected. */
async function usedResource(textbook) {
  const [owner, reader] = await Promise.all([server.addMember(), server.addMember()]);
  const resource = await upload(owner, { textbook });
  const path = `/resources/${resource.id}`;
  await reader.put(`${path}/rating`, { stars: 2 });
  await reader.put(`${path}/download`);
  await reader.put(`${path}/save`);
  const comment = await reader.post(`${path}/comments`, { text: 'zebra42' });
  const set = { title: 'Term 1', shared: true, resourceIds: [resource.id] };
  const collection = await reader.post('/collections', set);

  const placesShowingIt = () =>
    Promise.all([
      countAt(reader, `/resources?textbook=${textbook}&sort=rating`),
      countAt(reader, `/resources?q=${textbook}`),
      countAt(reader, '/saves'),
      reader.get(`/collections/${collection.id}`).then(({ resources }) => resources.length),
      reader
        .get(`/collections?ownerId=${reader.id}`)
        .then(({ items }) => items[0].firstTitles.length),
    ]).then((counts) => counts.filter(Boolean).length);

  return { owner, reader, resource, path, comment, collection, placesShowingIt };
}

test('a hidden resource leaves every list and takes nothing new, until it is restored', async () => {
  const { owner, reader, resource, path, placesShowingIt } = await usedResource('Alder');
  await hide(moderator, 'resource', resource.id, reader);
  assert.equal((await owner.patch(path, { title: 'Renamed' })).status, 'hidden');
  assert.equal(await placesShowingIt(), 0);
  assert.equal(await countAt(reader, '/textbooks?q=alder'), 0);
  assert.equal((await download(resource.downloadUrl)).status, 404);
  for (const [method, part, body] of [
    ['GET', 'comments'],
    ['POST', 'comments', { text: 'Again' }],
    ['PUT', 'rating', { stars: 1 }],
    ['PUT', 'save'],
    ['PUT', 'download'],
  ])
    assert.equal(await reader.refusal(method, `${path}/${part}`, body), '404 not_found');

  await moderator.delete(`/hidden/resource/${resource.id}`);
  assert.equal(await placesShowingIt(), 5);
  assert.equal(await countAt(reader, '/textbooks?q=alder'), 1);
});

test('a hidden comment or collection is left to its author and moderators', async () => {
  const { owner, reader, path, comment, collection } = await usedResource('Birch');
  await hide(moderator, 'comment', comment.id, owner);
  assert.equal((await reader.patch(`/comments/${comment.id}`, { text: 'Sorry' })).hidden, true);
  const seen = [owner, reader, moderator].map((member) => countAt(member, `${path}/comments`));
  assert.deepEqual(await Promise.all(seen), [0, 1, 1]);
  assert.equal((await owner.get(path)).commentCount, 0);
  assert.equal(await countAt(owner, '/notifications'), 0);

  const address = `/collections/${collection.id}`;
  await hide(moderator, 'collection', collection.id, owner);
  assert.equal((await reader.patch(address, { shared: true })).hidden, true);
  assert.equal(await owner.refusal('GET', address), '404 not_found');
  await reader.patch(address, { shared: false });
  assert.equal(await moderator.refusal('GET', address), '404 not_found');
});

test("a blocked member's resources, comments and collections are not shown to the blocker", async () => {
  const { owner, reader, path, collection, placesShowingIt } = await usedResource('Cedar');
  await reader.put(`/blocks/${owner.id}`);
  assert.equal(await placesShowingIt(), 0);
  await reader.delete(`/blocks/${owner.id}`);
  await owner.put(`/blocks/${reader.id}`);
  assert.equal(await countAt(owner, `${path}/comments`), 0);
  assert.equal(await owner.refusal('GET', `/collections/${collection.id}`), '404 not_found');
});

test('a suspended member still downloads, but cannot rate', async () => {
  const { reader, path } = await usedResource('Damson');
  await suspend(moderator, reader);
  assert.equal((await download((await reader.get(path)).downloadUrl)).status, 200);
  assert.equal(await reader.refusal('PUT', `${path}/rating`, { stars: 1 }), '403 suspended');
});

test('members take their part of the library with them, and leave true counts behind', async () => {
  const { owner, reader, resource, path, collection } = await usedResource('Elm');
  await moderator.put(`${path}/rating`, { stars: 5 });
  const zip = unzipSync((await download((await reader.get('/me/archive')).downloadUrl)).bytes);
  const records = {
    ratings: { stars: 2 },
    saves: { resourceId: resource.id },
    downloads: { resourceId: resource.id },
    comments: { text: 'zebra42' },
    collections: { title: 'Term 1', resourceIds: [resource.id] },
  };
  for (const [name, record] of Object.entries(records))
    assert.partialDeepStrictEqual(JSON.parse(strFromU8(zip[`${name}.json`])), [record]);

  await reader.delete('/me', { password: reader.password });
  const counts = { ratingAvg: 5, ratingCount: 1, downloadCount: 0, commentCount: 0 };
  assert.partialDeepStrictEqual(await owner.get(path), counts);
  assert.equal(await owner.refusal('GET', `/collections/${collection.id}`), '404 not_found');

  await owner.delete('/me', { password: owner.password });
  assert.equal(await moderator.refusal('GET', path), '404 not_found');
  assert.equal(await countAt(moderator, '/textbooks?q=elm'), 0);
});
