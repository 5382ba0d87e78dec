import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import { test } from 'node:test';
import { MB } from '@chalkbridge/rules/files';
import { isOutage } from '../../backend/platform/outage.js';
import { makeDocx, makeMp4 } from './sampleFiles.js';
import { announceUpload, download, sendBytes, upload } from './uploads.js';

/**
 * What every file store must do. `server` keeps its files in `store`, `keysUnder(folder)` looks
 * there directly, and `openBrokenStore()` gives one whose disk or bucket has gone.
 */
export function testFileStore({ server, store, keysUnder, openBrokenStore }) {
  test('a long stream is read back whole, or by range', async () => {
    const chunks = Array.from({ length: 11 }, () => randomBytes(MB));
    const bytes = Buffer.concat(chunks);
    await store.write('long/original', Readable.from(chunks));
    assert.ok(bytes.equals(await buffer(await store.read('long/original'))));
    const range = { start: 5 * MB - 2, end: 5 * MB + 2 };
    assert.deepEqual(
      await buffer(await store.read('long/original', range)),
      bytes.subarray(range.start, range.end + 1),
    );
  });

  test('a second write replaces the first', async () => {
    await store.write('twice/original', Buffer.from('the longer first'));
    await store.write('twice/original', Buffer.from('second'));
    assert.equal(await text(await store.read('twice/original')), 'second');
  });

  test('many paused downloads do not hold up another', async () => {
    await store.write('popular/original', randomBytes(MB));
    const open = () => store.read('popular/original');
    const paused = await Promise.all(Array.from({ length: 60 }, open));
    assert.equal((await buffer(await open())).length, MB);
    paused.forEach((stream) => stream.destroy());
  });

  test('removing a folder takes all of it and nothing of its neighbour, and can be repeated', async () => {
    for (const key of ['a7/original', 'a7/page-1', 'a70/original'])
      await store.write(key, Buffer.from(key));
    await store.removeFolder('a7');
    await store.removeFolder('a7');
    assert.deepEqual(await keysUnder('a7'), []);
    assert.deepEqual(await keysUnder('a70'), ['a70/original']);
    await assert.rejects(store.read('a7/original'));
  });

  test('a store that refuses a write is seen as an outage', async () => {
    const broken = await openBrokenStore();
    await assert.rejects(broken.write('1/original', Buffer.from('plan')), isOutage);
  });

  test('an upload that fails late is refused for its own reason, and leaves nothing', async () => {
    const bytes = makeMp4({ mediaBytes: 11 * MB });
    const claim = { fileName: 'lesson.mp4', bytes, sizeBytes: bytes.length + 1 };
    const ticket = await announceUpload(await server.addMember(), claim);
    assert.match(await sendBytes(ticket), /^4\d\d file_size_differs/);
    await server.finishTasks();
    assert.deepEqual(await keysUnder(ticket.id), []);
  });

  test('documents are shared, previewed, downloaded and erased', async () => {
    const lan = await server.addMember();
    const bytes = Buffer.from(await makeDocx());
    const docx = await upload(lan, { fileName: 'plan.docx', bytes });
    assert.deepEqual((await download(docx.downloadUrl)).bytes, bytes);
    const part = await download(docx.downloadUrl, { range: 'bytes=10-19' });
    assert.deepEqual([part.status, part.bytes], [206, bytes.subarray(10, 20)]);

    const pdf = await upload(lan);
    await server.finishPreviews();
    assert.ok((await keysUnder(pdf.id)).length > 1);
    await lan.delete(`/resources/${pdf.id}`);
    await server.finishTasks();
    assert.deepEqual(await keysUnder(pdf.id), []);
  });
}
