import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { PassThrough, Readable } from 'node:stream';
import { after, test } from 'node:test';
import { FORMATS, MB } from '@chalkbridge/rules/files';
import { zipSync } from 'fflate';
import sharp from 'sharp';
import { sql } from '../../backend/platform/database/sql.js';
import { eventually } from '../support/eventually.js';
import { makeDocx, makeMp4, makePdf, makePicture, makePptx } from '../support/sampleFiles.js';
import { startTestServer } from '../support/testServer.js';
import { announceUpload, download, sendBytes, upload } from '../support/uploads.js';

const server = await startTestServer();
after(() => server.stop());

const lan = await server.addMember();
const { files } = server.services;
const isStored = (id) => existsSync(path.join(server.settings.filesDir, id));
const isRecorded = (id) => server.db.row(sql`select from files where id = ${id}`);
const leavesNothing = (id) =>
  eventually(async () => !(await isRecorded(id)) && !isStored(id), `file ${id} to go`);
const announce = (member, claim) =>
  member.refusal('POST', '/resources/upload-init', { purpose: 'attachment', ...claim });

async function refusalOf(fields) {
  const ticket = await announceUpload(lan, fields);
  const refusal = await sendBytes(ticket);
  assert.notEqual(refusal, '204');
  await leavesNothing(ticket.id);
  return refusal;
}

async function sendHalf(signal) {
  const ticket = await announceUpload(lan, {
    fileName: 'a.mp4',
    bytes: makeMp4({ mediaBytes: MB }),
  });
  const body = new PassThrough();
  body.write(ticket.bytes.subarray(0, MB / 2));
  const answer = sendBytes({ ...ticket, bytes: body, signal });
  await eventually(() => isStored(ticket.id), 'the first bytes');
  return { ...ticket, answer, sendRest: () => body.end(ticket.bytes.subarray(MB / 2)) };
}

test('type and size are refused before any byte is sent', async () => {
  for (const [fileName, sizeBytes, expected] of [
    ['a.pdf', 25 * MB, '201 undefined'],
    ['a.PDF', 25 * MB + 1, '413 file_too_large'],
    ['a.mov', 200 * MB, '201 undefined'],
    ['a.mov', 200 * MB + 1, '413 file_too_large'],
    ['no extension', 2 ** 40, '413 file_too_large'],
    ['a.pdf', 0, '400 file_empty'],
    ['a.doc', 1, '415 legacy_office_file'],
    ['a.heic', 1, '415 heic_picture'],
    ['a.exe', 1, '415 file_type_not_allowed'],
  ])
    assert.equal(await announce(lan, { fileName, sizeBytes }), expected, fileName);
});

test('the bytes decide the type, whatever the device claims', async () => {
  const longDeck = makePptx(Array.from({ length: 1200 }, (_, n) => `Slide ${n}`));
  for (const [claim, fileName, format] of [
    [{ fileName: 'a.docx', mimeType: '', bytes: makeDocx() }, 'a.docx', 'docx'],
    [
      { fileName: 'Unit 1.2', mimeType: 'application/octet-stream', bytes: makeDocx() },
      'Unit 1.2.docx',
      'docx',
    ],
    [{ fileName: 'a.pdf', bytes: longDeck }, 'a.pptx', 'pptx'],
    [{ fileName: '../../a.html', mimeType: 'application/pdf' }, 'a.html.pdf', 'pdf'],
    [{ fileName: 'a.MOV', bytes: makeMp4({ brand: 'qt  ', mediaBytes: 26 * MB }) }, 'a.MOV', 'mov'],
    [{ purpose: 'voice' }, 'clip.m4a', 'm4a'],
  ]) {
    const { mimeType } = FORMATS[format];
    assert.partialDeepStrictEqual(await upload(lan, claim), { fileName, mimeType });
  }
});

test('a file that is not what it claimed is refused and leaves nothing', async () => {
  const largePdf = await makePdf(['Big'], { paddingBytes: 26 * MB });
  const oldWord = Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex');
  const picture = await makePicture({ width: 900, height: 900 });
  for (const [fields, expected] of [
    [{ fileName: 'a.mp4', bytes: largePdf }, '413 file_too_large'],
    [{ sizeBytes: 100, bytes: largePdf }, '413 file_too_large'],
    [{ sizeBytes: MB, bytes: Readable.from([largePdf]) }, '400 file_size_differs'],
    [{ sizeBytes: MB }, '400 file_size_differs'],
    [{ fileName: 'a.docx', bytes: oldWord }, '415 legacy_office_file'],
    [{ fileName: 'a.docx', bytes: zipSync({ 'a.txt': oldWord }) }, '415 file_type_not_allowed'],
    [{ bytes: Buffer.from('<html></html>') }, '415 file_type_not_allowed'],
    [{ purpose: 'resume', bytes: makePptx() }, '415 file_type_not_allowed'],
    [{ purpose: 'photo', bytes: makeMp4({ brand: 'heic' }) }, '415 heic_picture'],
    [{ purpose: 'photo', bytes: picture.subarray(0, -2000) }, '415 picture_unreadable'],
  ])
    assert.equal(await refusalOf(fields), expected);
});

test('pictures come back upright, smaller and without their location', async () => {
  const bytes = await makePicture({ width: 3000, height: 1500, orientation: 6 });
  assert.ok((await sharp(bytes).metadata()).exif);
  for (const [purpose, side] of [
    ['photo', 512],
    ['picture', 2048],
    ['attachment', 2048],
  ]) {
    const file = await upload(lan, { purpose, fileName: 'a.jpeg', bytes });
    const { width, height, exif } = await sharp((await download(file.url)).bytes).metadata();
    assert.deepEqual([width, height, exif], [side / 2, side, undefined]);
    assert.partialDeepStrictEqual(file, { width, height, fileName: 'a.jpeg' });
  }
});

test('a dropped connection leaves nothing', async () => {
  const connection = new AbortController();
  const { id, answer } = await sendHalf(connection.signal);
  connection.abort();
  await assert.rejects(answer);
  await leavesNothing(id);
});

test('an upload under way can be cancelled, but neither confirmed nor sent again', async () => {
  const { id, answer, sendRest, ...ticket } = await sendHalf();
  assert.equal(await lan.refusal('POST', `/resources/${id}/confirm`), '409 upload_incomplete');
  assert.equal(await sendBytes(ticket), '409 upload_already_sent');
  await lan.delete(`/resources/${id}`);
  sendRest();
  assert.equal(await answer, '404 not_found');
  await leavesNothing(id);
});

test('uploads announced together cannot pass the quota', async () => {
  for (const [emailConfirmed, fitting, refusal] of [
    [false, 2, '413 storage_needs_confirmation'],
    [true, 25, '413 storage_full'],
  ]) {
    const member = await server.addMember({ emailConfirmed });
    const answers = await Promise.all(
      Array.from({ length: fitting + 4 }, () =>
        announce(member, { fileName: 'a.mp4', sizeBytes: 200 * MB }),
      ),
    );
    assert.equal(answers.filter((answer) => answer === refusal).length, 4);
  }
});

test("a domain takes only the member's own confirmed file, for its purpose, once", async () => {
  const { fileKey } = await upload(lan, { purpose: 'resume' });
  const unconfirmed = await announceUpload(lan, { purpose: 'resume' });
  const refused = { code: 'file_unavailable' };
  await assert.rejects(files.take(await server.addMember(), fileKey, 'resume'), refused);
  await assert.rejects(files.take(lan, fileKey, 'photo'), refused);
  await assert.rejects(files.take(lan, unconfirmed.id, 'resume'), refused);
  await assert.rejects(files.take(lan, undefined, 'resume'), refused);
  await files.take(lan, fileKey, 'resume');
  await assert.rejects(files.take(lan, fileKey, 'resume'), refused);
  assert.equal(await lan.refusal('DELETE', `/resources/${fileKey}`), '403 forbidden');
});

test('a removal that is rolled back keeps the file', async () => {
  const { id, downloadUrl } = await upload(lan);
  const failing = () => files.remove(id).then(() => Promise.reject(new Error('later step')));
  await assert.rejects(server.db.transaction(failing), /later step/);
  await server.finishTasks();
  assert.equal((await download(downloadUrl)).status, 200);
});

test('unconfirmed and unused uploads are swept, and used ones stay', async (t) => {
  const unconfirmed = await announceUpload(lan);
  await sendBytes(unconfirmed);
  const unused = await upload(lan, { purpose: 'attachment' });
  const used = await upload(lan);
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  async function sweepAfter(hours) {
    t.mock.timers.tick(hours * 3_600_000);
    await server.db.run(sql`select graphile_worker.add_job('sweepFiles')`);
    await server.finishTasks();
  }

  await sweepAfter(2);
  await leavesNothing(unconfirmed.id);
  assert.ok(isStored(unused.fileKey));
  await sweepAfter(7 * 24);
  await leavesNothing(unused.fileKey);
  assert.ok(isStored(used.id));
});
