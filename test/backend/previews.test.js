import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { after, test } from 'node:test';
import PdfDocument from 'pdfkit';
import sharp from 'sharp';
import { runCapped } from '../../backend/apps/previews/cappedProcess.js';
import { timeSpentMs } from '../../backend/apps/previews/reader/timeSpent.js';
import { sql } from '../../backend/platform/database/sql.js';
import { makeEndlessPdf, makeZipBomb } from '../support/heavyFiles.js';
import { hide } from '../support/moderation.js';
import {
  makeDocx,
  makeDocxFromXml,
  makePdf,
  makePicture,
  makePptx,
} from '../support/sampleFiles.js';
import { startTestServer } from '../support/testServer.js';
import { download, upload } from '../support/uploads.js';

const server = await startTestServer();
after(() => server.stop());

const lan = await server.addMember();
const minh = await server.addMember({ displayName: 'Trần Minh' });

async function share(fileName, bytes) {
  const { id } = await upload(lan, { fileName, bytes: await bytes });
  await server.finishPreviews();
  return { id, ...(await minh.get(`/resources/${id}/preview`)) };
}

const find = async (q) => (await minh.get(`/resources?${new URLSearchParams({ q })}`)).items;
const idsFoundBy = async (q) => (await find(q)).map(({ id }) => id);
const statusOf = async (url) => (await download(url)).status;
const pictureAt = async (url) => sharp((await download(url)).bytes);

async function thumbnailOf(id) {
  const picture = await pictureAt((await minh.get(`/resources/${id}`)).thumbnailUrl);
  const { data, info } = await picture.raw().toBuffer({ resolveWithObject: true });
  const has = (matches) =>
    data.some((red, index) => index % info.channels === 0 && matches(red, data[index + 1]));
  return {
    size: [info.width, info.height],
    hasInk: has((red, green) => red < 150 && Math.abs(red - green) < 8),
    hasTeal: has((red, green) => red < 40 && green > 100),
  };
}

const run = (text, style = '') => `<w:r><w:rPr>${style}</w:rPr><w:t>${text}</w:t></w:r>`;
const row = (text) => `<w:tr><w:tc><w:p>${run(text)}</w:p></w:tc></w:tr>`;

test('a PDF is drawn page by page, and is found by its words with their passage', async () => {
  const { id, items } = await share(
    'a.pdf',
    makePdf(['Warm-up', 'Ordering at the Café', 'Homework']),
  );
  const [card] = await find('cafe orders');
  assert.equal(card.id, id);
  assert.deepEqual(
    card.passage.highlights.map((range) => card.passage.text.slice(...range)),
    ['Ordering', 'Café'],
  );

  const { url, zoomUrl } = items[1].drawing;
  for (const [link, width] of [
    [card.thumbnailUrl, 160],
    [url, 800],
    [zoomUrl, 1600],
  ])
    assert.equal((await (await pictureAt(link)).metadata()).width, width);
  assert.ok((await (await pictureAt(url)).stats()).channels[0].min < 100, 'the page has ink on it');

  const { nextCursor } = await minh.get(`/resources/${id}/preview?limit=2`);
  const rest = await minh.get(`/resources/${id}/preview?cursor=${nextCursor}`);
  assert.deepEqual(
    rest.items.map(({ number, drawing }) => [number, drawing.text]),
    [[3, 'Homework']],
  );
});

test('a scanned page has no text, and is still shown', async () => {
  const pdf = new PdfDocument({ size: [60, 40] }).image(await makePicture(), 0, 0);
  pdf.end();
  const [{ drawing }] = (await share('scan.pdf', buffer(pdf))).items;
  const { r, g, b } = (await (await pictureAt(drawing.url)).stats()).dominant;
  assert.ok(r < 30 && g > 100 && b > 100, 'the page is the teal of the scan');
});

test('a Word file keeps its tables, pictures, underlining and split words, but no script', async () => {
  const body = `
    <w:p>${run('Pronun')}${run('ci', '<w:u w:val="single"/>')}${run('ation')}</w:p>
    <w:p><w:r><w:ruby><w:rt>${run('けいご')}</w:rt><w:rubyBase>${run('敬語')}</w:rubyBase></w:ruby></w:r></w:p>
    <w:tbl>${row('Khởi động'.normalize('NFD'))}</w:tbl>
    <w:p><w:r><w:fldChar w:fldCharType="begin"/><w:instrText> HYPERLINK "javascript:alert(1)"</w:instrText>
      <w:fldChar w:fldCharType="separate"/></w:r>${run('&lt;img src="original"&gt;')}<w:r><w:fldChar w:fldCharType="end"/></w:r></w:p>
    <w:p><w:r><w:pict><v:shape><v:imagedata r:id="r0"/></v:shape></w:pict></w:r></w:p>`;
  const { id, items } = await share(
    'a.docx',
    makeDocxFromXml(body, await makePicture({ format: 'png' })),
  );
  const [text, link] = items[0].html.split(/<img src="([^"]+)" width="60" height="40"/);
  assert.equal(
    text,
    '<p>Pronun<u>ci</u>ation</p><p>敬語</p><table><tr><td><p>Khởi động</p></td></tr></table><p>&lt;img src="original"&gt;</p>',
  );
  assert.equal(await statusOf(link.replaceAll('&amp;', '&')), 200);
  assert.deepEqual(await thumbnailOf(id), { size: [160, 226], hasInk: true, hasTeal: true });
  for (const q of ['pronunciation 敬語', 'khoi dong']) assert.deepEqual(await idsFoundBy(q), [id]);
});

test('a multiple-choice test from Word keeps its question numbers and its letters', async () => {
  const set = (values) =>
    Object.entries(values)
      .map(([name, value]) => `<w:${name} w:val="${value}"/>`)
      .join('');
  const design = (id, start, numFmt, lvlText) =>
    `<w:abstractNum w:abstractNumId="${id}"><w:lvl w:ilvl="0">${set({ start, numFmt, lvlText })}</w:lvl></w:abstractNum>`;
  const list = (id, abstractNumId, override = '') =>
    `<w:num w:numId="${id}">${set({ abstractNumId })}${override}</w:num>`;
  const numbering = [
    design(1, 7, 'decimal', 'Câu %1:'),
    design(2, 1, 'upperLetter', '%1.'),
    design(3, 1, 'bullet', '•'),
    ...[1, 2, 3].map((id) => list(id, id)),
    list(4, 2, `<w:lvlOverride w:ilvl="0">${set({ startOverride: 1 })}</w:lvlOverride>`),
  ].join('');
  const body = Object.entries({ She: 1, go: 2, goes: 2, They: 1, is: 4, are: 4, Check: 3 })
    .map(
      ([text, numId]) =>
        `<w:p><w:pPr><w:numPr>${set({ ilvl: 0, numId })}</w:numPr></w:pPr>${run(text)}</w:p>`,
    )
    .join('');
  const { items } = await share('a.docx', makeDocxFromXml(body, '', numbering));
  assert.equal(
    items[0].html,
    '<p>Câu 7: She</p><p>A. go</p><p>B. goes</p><p>Câu 8: They</p><p>A. is</p><p>B. are</p><ul><li>Check</li></ul>',
  );
});

test('a lesson plan that is one long table arrives in stretches, with every row', async () => {
  const steps = Array.from({ length: 400 }, (_, n) => `Step ${n}`);
  const { items } = await share(
    'a.docx',
    makeDocxFromXml(`<w:tbl>${steps.map(row).join('')}</w:tbl>`),
  );
  assert.ok(items.length > 2);
  assert.deepEqual(
    items.flatMap(({ html }) => html.match(/Step \d+/g)),
    steps,
  );
});

test('slides come in order, and those past the preview are still searched', async () => {
  const slides = Array.from({ length: 301 }, (_, n) => `Drill${n} &lt;b&gt;`);
  const { id, items, pageCount, totalPages } = await share('a.pptx', makePptx(slides));
  assert.deepEqual(
    items.map(({ html }) => html),
    slides.slice(0, 20).map((text) => `<p>${text}</p>`),
  );
  assert.deepEqual([pageCount, totalPages, await idsFoundBy('drill300')], [300, 301, [id]]);
  assert.deepEqual(await thumbnailOf(id), { size: [160, 120], hasInk: true, hasTeal: false });
});

test('a file that cannot be read is still shared, and says why it has no preview', async () => {
  for (const [fileName, bytes, problem] of [
    ['locked.pdf', await makePdf(['Key'], { userPassword: 'secret' }), 'password'],
    ['cut.pdf', (await makePdf()).subarray(0, 200), 'unreadable'],
    ['blank.docx', makeDocx([]), 'empty'],
    ['bomb.docx', makeZipBomb(), 'tooHeavy'],
  ]) {
    const preview = await share(fileName, bytes);
    assert.deepEqual([preview.status, preview.problem], ['unavailable', problem]);
    const { status, thumbnailUrl, downloadUrl } = await minh.get(`/resources/${preview.id}`);
    assert.deepEqual([status, thumbnailUrl], ['ready', null]);
    assert.ok(bytes.equals((await download(downloadUrl)).bytes));
  }
});

test('a file that never finishes is cut off at the time limit', async () => {
  const job = {
    id: '1',
    format: 'pdf',
    bytes: await makeEndlessPdf(),
    kind: 'resource',
    fields: { title: 'A' },
  };
  assert.equal((await runCapped(job, { timeMs: 3000 })).problem, 'tooHeavy');
});

test('a reader’s minute is a minute of work, or five of waiting for the processor', (t) => {
  function spentAfter({ worked, passed }) {
    t.mock.method(process, 'cpuUsage', () => ({ user: worked * 1e6, system: 0 }), { times: 1 });
    t.mock.method(process, 'uptime', () => passed, { times: 1 });
    return timeSpentMs() / 1000;
  }
  assert.equal(spentAfter({ worked: 90, passed: 60 }), 60);
  assert.equal(spentAfter({ worked: 20, passed: 60 }), 20);
  assert.equal(spentAfter({ worked: 1, passed: 300 }), 60);
});

test('an edit keeps the contents in the index, to their last word', async () => {
  const { id } = await share(
    'a.docx',
    makeDocx(['Aardvark', 'and so on '.repeat(3000), 'Zyzzyva']),
  );
  await lan.patch(`/resources/${id}`, { title: 'Bestiary' });
  assert.deepEqual(await idsFoundBy('bestiary aardvark'), [id]);
  await server.finishPreviews();
  assert.deepEqual(await idsFoundBy('bestiary zyzzyva'), [id]);
});

test('a preview and its words go with a hidden or deleted resource', async () => {
  const { id, items } = await share('a.pdf', makePdf(['zebra42']));
  const links = [
    items[0].drawing.url,
    items[0].drawing.zoomUrl,
    (await find('zebra42'))[0].thumbnailUrl,
  ];
  await hide(await server.addMember({ role: 'moderator' }), 'resource', id, minh);

  for (const link of links) assert.equal(await statusOf(link), 404);
  assert.equal(await minh.refusal('GET', `/resources/${id}/preview`), '404 not_found');
  assert.deepEqual((await minh.get('/search?q=zebra42')).resources.items, []);
  const ownLink = (await lan.get(`/resources/${id}/preview`)).items[0].drawing.url;
  assert.equal(await statusOf(ownLink), 200);

  await lan.delete(`/resources/${id}`);
  assert.equal(await statusOf(ownLink), 404);
  assert.deepEqual(await server.db.rows(sql`select from previews where file_id = ${id}`), []);
  await server.finishTasks();
  assert.ok(!(await readdir(server.settings.filesDir)).includes(id));
});

/** Shares a file, and holds its preview up just after its bytes were fetched. */
async function shareAndHold(t, bytes) {
  const { files } = server.services;
  const [reached, released] = [Promise.withResolvers(), Promise.withResolvers()];
  async function* readSlowly() {
    reached.resolve();
    await released.promise;
    yield bytes;
  }
  t.mock.method(files, 'read', readSlowly, { times: 1 });
  t.after(released.resolve);
  const { id } = await upload(lan, { bytes, title: 'Quokka' });
  await reached.promise;
  return { id, release: released.resolve };
}

test('a slow preview holds up the next one, but neither mail nor an edit', async (t) => {
  const slow = await shareAndHold(t, await makePdf(['Wombat']));
  const next = await upload(lan, { fileName: 'a.docx', bytes: makeDocx() });
  await server.guest.post('/auth/reset', { email: minh.email });
  await server.inbox.waitFor(minh.email, /reset|password/i);
  await lan.patch(`/resources/${slow.id}`, { title: 'Marsupials' });
  assert.equal((await minh.get(`/resources/${next.id}/preview`)).status, 'waiting');

  slow.release();
  await server.finishPreviews();
  assert.deepEqual(
    [await idsFoundBy('marsupials wombat'), await idsFoundBy('quokka')],
    [[slow.id], []],
  );
});

test('a resource deleted while it is being read leaves nothing behind', async (t) => {
  const { id, release } = await shareAndHold(t, await makePdf());
  await lan.delete(`/resources/${id}`);
  await server.finishTasks();
  release();
  await server.finishPreviews();
  assert.deepEqual(
    await server.db.rows(
      sql`select from search_documents where kind = 'resource' and ref_id = ${id}`,
    ),
    [],
  );
  assert.ok(!(await readdir(server.settings.filesDir)).includes(id));
});

test('one search gives a list for each kind, and pages through any one of them', async () => {
  for (const title of ['Numbat games', 'Numbat songs'])
    await lan.post('/threads', { title, language: 'en', bodyHtml: '<p>Ideas?</p>' });
  await upload(lan, { title: 'Numbat cards' });
  const titlesOf = (list) => list.items.map(({ title }) => title);

  const { threads, resources } = await minh.get('/search?q=numbat&limit=1');
  assert.deepEqual([titlesOf(threads), titlesOf(resources)], [['Numbat songs'], ['Numbat cards']]);
  const more = await minh.get(`/search?q=numbat&kind=threads&cursor=${threads.nextCursor}`);
  assert.deepEqual(Object.values(more).map(titlesOf), [['Numbat games']]);
  assert.equal(
    await minh.refusal('GET', `/search?q=numbat&cursor=${threads.nextCursor}`),
    '400 invalid_input',
  );

  await minh.put(`/blocks/${lan.id}`);
  for (const q of ['numbat', '', '%20', '!!'])
    assert.deepEqual(Object.values(await minh.get(`/search?q=${q}`)).flatMap(titlesOf), []);
});
