import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { parse } from 'content-disposition';
import { sql } from '../../backend/platform/database/sql.js';
import { makeMp4, makePdf, makePicture, mp4Box } from '../support/sampleFiles.js';
import { startTestServer } from '../support/testServer.js';
import { announceUpload, download, sendBytes, upload } from '../support/uploads.js';

const server = await startTestServer();
after(() => server.stop());

const lan = await server.addMember();
const minh = await server.addMember({ displayName: 'Trần Minh', languages: ['de'] });
const { files } = server.services;
const idsAt = async (query, member = minh) =>
  (await member.get(`/resources?${query}`)).items.map(({ id }) => id);
const statusOf = async (url) => (await download(url)).status;

test('a resource is shared only once confirmed, and confirming can be repeated', async () => {
  const ticket = await announceUpload(lan, { title: 'Đề thi giữa kỳ', language: 'de' });
  const path = `/resources/${ticket.id}`;
  const inFeed = async () => (await minh.get('/feed')).resources.map(({ id }) => id);
  assert.equal(await lan.refusal('POST', `${path}/confirm`), '409 upload_incomplete');
  await sendBytes(ticket);
  assert.partialDeepStrictEqual(await lan.get(path), { status: 'uploading', downloadUrl: null });
  assert.equal(await minh.refusal('GET', path), '404 not_found');
  assert.equal(await minh.refusal('POST', `${path}/confirm`), '404 not_found');
  assert.deepEqual([await idsAt('language=de', lan), await inFeed()], [[], []]);

  const answers = await Promise.all([lan.post(`${path}/confirm`), lan.post(`${path}/confirm`)]);
  assert.deepEqual(
    answers.map(({ status }) => status),
    ['ready', 'ready'],
  );
  assert.deepEqual([await idsAt('q=de thi'), await inFeed()], [[ticket.id], [ticket.id]]);
});

test('a refused announcement names its fields', async () => {
  const { body } = await lan.send('POST', '/resources/upload-init', {
    fileName: 'a.pdf',
    sizeBytes: -1,
  });
  assert.deepEqual(Object.keys(body.fields), ['sizeBytes', 'title', 'type', 'language']);
});

test('filters narrow both the list and a search', async () => {
  const share = async (member, fields) =>
    (await upload(member, { title: 'Kanji', language: 'ja', ...fields })).id;
  const plan = await share(lan, { levels: ['primary', 'adult'] });
  const lecture = await share(minh, { type: 'lecture', levels: ['university'] });
  for (const base of ['language=ja', 'q=kanji']) {
    assert.deepEqual(await idsAt(base), [lecture, plan]);
    assert.deepEqual(await idsAt(`${base}&type=lecture`), [lecture]);
    assert.deepEqual(await idsAt(`${base}&level=adult`), [plan]);
    assert.deepEqual(await idsAt(`${base}&ownerId=${lan.id}`), [plan]);
  }
});

test('a download has the same bytes and name, and cannot run in a browser', async () => {
  const bytes = await makePdf(['Locked'], { userPassword: 'secret' });
  const { id } = await upload(lan, { bytes, fileName: 'Giáo án 第1課.pdf'.normalize('NFD') });
  const { headers, ...file } = await download((await minh.get(`/resources/${id}`)).downloadUrl);
  const { type, parameters } = parse(headers.get('content-disposition'));
  assert.deepEqual(
    [file.bytes, type, parameters.filename],
    [bytes, 'attachment', 'Giáo án 第1課.pdf'],
  );
  assert.equal(headers.get('x-content-type-options'), 'nosniff');
  assert.match(headers.get('content-security-policy'), /^sandbox/);
});

test('a video is served in ranges, without its location', async () => {
  const bytes = makeMp4({ movie: [mp4Box('udta', mp4Box('©xyz', '+21.0285+105.8542/'))] });
  const { downloadUrl } = await upload(lan, { bytes, fileName: 'a.mp4', type: 'video' });
  const size = bytes.length;
  async function ask(range) {
    const answer = await download(downloadUrl, { range });
    return [answer.status, answer.headers.get('content-range'), answer.bytes];
  }
  assert.deepEqual(await ask('bytes=0-1'), [206, `bytes 0-1/${size}`, bytes.subarray(0, 2)]);
  assert.deepEqual(await ask('bytes=4-7'), [206, `bytes 4-7/${size}`, Buffer.from('ftyp')]);
  assert.deepEqual(await ask('bytes=-18'), [
    206,
    `bytes ${size - 18}-${size - 1}/${size}`,
    Buffer.alloc(18),
  ]);
  assert.partialDeepStrictEqual(await ask(`bytes=${size}-`), [416, `bytes */${size}`]);
  assert.partialDeepStrictEqual(await ask('nonsense'), [200, null]);
});

test('hiding kills links to a file and its previews, but the owner and moderators get new ones', async () => {
  const { id, downloadUrl } = await upload(lan, { title: 'zebra42' });
  await files.addDerived(id, {
    name: 'page-1.jpg',
    mimeType: 'image/jpeg',
    bytes: await makePicture(),
  });
  const previewUrl = files.linkTo(id, { part: 'page-1.jpg' });
  assert.equal(await statusOf(previewUrl), 200);
  await server.db.run(sql`update resources set hidden = true where id = ${id}`);
  await files.setHidden(id, true);

  for (const url of [downloadUrl, previewUrl, `${downloadUrl}&evenHidden=true`])
    assert.equal(await statusOf(url), 404);
  assert.equal(await minh.refusal('GET', `/resources/${id}`), '404 not_found');
  assert.deepEqual(await idsAt('q=zebra42'), []);
  for (const viewer of [lan, await server.addMember({ role: 'moderator' })]) {
    const resource = await viewer.get(`/resources/${id}`);
    assert.deepEqual([resource.status, await statusOf(resource.downloadUrl)], ['hidden', 200]);
  }
});

test('only the owner deletes a resource, and its link and bytes go with it', async () => {
  const { id, downloadUrl } = await upload(lan, { title: 'okapi' });
  const addPreview = () =>
    files.addDerived(id, { name: 'text', mimeType: 'text/plain', bytes: Buffer.from('a') });
  await addPreview();
  assert.equal(await minh.refusal('DELETE', `/resources/${id}`), '403 forbidden');
  await lan.delete(`/resources/${id}`);
  assert.deepEqual([await statusOf(downloadUrl), await idsAt('q=okapi')], [404, []]);

  await server.finishTasks();
  await addPreview();
  for (const part of ['original', 'text']) await assert.rejects(files.read(id, { part }));
});

test('a link serves one file in one direction, for an hour at most', async (t) => {
  const [{ id, downloadUrl }, other] = [await upload(lan), await announceUpload(lan)];
  assert.equal(await statusOf(downloadUrl.replace(`/files/${id}/`, '/files/1/')), 404);
  assert.equal(await statusOf(downloadUrl.split('?')[0]), 404);
  const uploadUrl = files.linkTo(other.id).replace('/original', '');
  assert.equal(await sendBytes({ ...other, uploadUrl }), '404 not_found');

  t.mock.timers.enable({ apis: ['Date'], now: Date.parse('2040-01-01T09:00Z') });
  const link = files.linkTo(id);
  t.mock.timers.tick(29 * 60_000);
  assert.deepEqual([files.linkTo(id), await statusOf(link)], [link, 200]);
  t.mock.timers.tick(31 * 60_000);
  assert.equal(await statusOf(link), 404);
});
