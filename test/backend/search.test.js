import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import * as fc from 'fast-check';
import { mergePendingEntries } from '../../backend/apps/search/queries.js';
import { sql } from '../../backend/platform/database/sql.js';
import { startTestServer } from '../support/testServer.js';
import { upload } from '../support/uploads.js';

const server = await startTestServer();
after(() => server.stop());

const { db, services } = server;
const reader = await server.addMember();
const ids = (things) => things.map(({ id }) => id);
const marked = ({ text, highlights }) => highlights.map((range) => text.slice(...range));

/** A new member, whose searches keep to their own threads. They post past the limit on writes. */
async function addAuthor() {
  const author = await server.addMember();
  const page = (q, filters, viewer = reader) =>
    viewer.get(`/threads?${new URLSearchParams({ q, authorId: author.id, ...filters })}`);
  return Object.assign(author, {
    page,
    find: async (...search) => (await page(...search)).items,
    ask: (title, body = '…', fields = {}) =>
      services.forum.threads.start(author, {
        title,
        bodyHtml: `<p>${body}</p>`,
        language: 'en',
        topic: 'general',
        tags: [],
        ...fields,
      }),
  });
}

const reply = (member, thread, text) =>
  member.post(`/threads/${thread.id}/replies`, { bodyHtml: `<p>${text}</p>` });

const skipIds = (count) =>
  db.run(sql`select setval('threads_id_seq', nextval('threads_id_seq') + ${count})`);

async function everyPage(author, q, filters) {
  let page = await author.page(q, filters);
  const found = ids(page.items);
  while (page.nextCursor) {
    page = await author.page(q, { ...filters, cursor: page.nextCursor });
    found.push(...ids(page.items));
  }
  return found;
}

const SPELLINGS = [
  [
    'Đề thi giữa kỳ',
    ['de thi', 'ĐỀ THI', 'thi đề', 'Ðề thi', 'đề thi'.normalize('NFD'), 'de th', 'giữa kì'],
  ],
  ['Góc văn hóa', ['văn hoá', 'van hoa']],
  ['Giáo án lớp 10'.normalize('NFD'), ['giáo án', 'giao an 10']],
  ['Cách dạy số đếm', ['day']],
  ['Vào đại học', ['dai']],
  ['ビジネス敬語の教案', ['敬語', '敬', '案', '教案 敬語', 'ﾋﾞｼﾞﾈｽ', '「敬語」。']],
  ['한국어 문법을 가르치기', ['문법', '법', '문법'.normalize('NFD')]],
  ['ＨＳＫ４级中⽂课', ['hsk4', 'HSK', '中文']],
  ['แผนการสอนภาษาไทย', ['ภาษา', 'สอน', 'ผ']],
  ['Teaching stories with a quiz', ['teach story', 'teaches', 'teachi', 'storie', 'quizzes']],
  ['Run one activity', ['running activities', 'ｒｕｎ']],
  ['Große Übungen', ['grosse ubungen', 'GROẞE']],
  ['Le cœur de l’élève', ['coeur', "l'eleve"]],
  ['Всё о падежах', ['ВСЕ падеж']],
  ['Ο δάσκαλος', ['ΔΑΣΚΑΛΟΣ', 'ΔΑΣ']],
  ['كِتَاب القواعد', ['كتاب']],
  ['हिंदी व्याकरण', ['व्याकरण']],
  ['Pro\u00adnunciation', ['pronunciation']],
];

const POSTING = {
  '/threads': (author, title) => author.post('/threads', { title, bodyHtml: '…', language: 'vi' }),
  '/resources': (author, title) => upload(author, { title, language: 'vi' }),
};

for (const [path, post] of Object.entries(POSTING))
  test(`${path} finds a title however its words are typed, and no other title`, async () => {
    const author = await server.addMember();
    const things = [];
    for (const [title] of SPELLINGS) things.push(await post(author, title));
    const find = async (q) =>
      ids((await reader.get(`${path}?${new URLSearchParams({ q, language: 'vi' })}`)).items);

    for (const [index, [, queries]] of SPELLINGS.entries())
      for (const q of queries) assert.deepEqual(await find(q), [things[index].id], q);
    for (const q of ['th de', 'de thi cuoi', '語敬', 'ヒシネス'])
      assert.deepEqual(await find(q), [], q);
  });

test('a title is found by each of its own words, in any case and normal form', async () => {
  const author = await addAuthor();
  const scripts = ['Latin', 'Greek', 'Cyrillic', 'Arabic', 'Hebrew', 'Devanagari', 'Thai'];
  const plane = Array.from({ length: 0x20100 }, (_, code) => String.fromCodePoint(code)).join(' ');
  const alphabets = [...scripts, 'Han', 'Hiragana', 'Katakana', 'Hangul'].map((script) =>
    plane
      .match(new RegExp(`[\\p{L}&&\\p{sc=${script}}]`, 'gv'))
      // A few ligatures stand for whole phrases or bare marks.
      .filter((letter) => /^\p{L}[\p{L}\p{M}]*$/u.test(letter.normalize('NFKD'))),
  );
  const wordIn = (letters) =>
    fc.string({ unit: fc.nat(letters.length - 1).map((at) => letters[at]), minLength: 1 });
  const typedWord = fc.record({
    word: fc.oneof(...alphabets.map(wordIn)),
    casing: fc.constantFrom('toString', 'toUpperCase', 'toLowerCase'),
    form: fc.constantFrom('NFC', 'NFD', 'NFKC', 'NFKD'),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(typedWord, { minLength: 1, maxLength: 5 }), async (words) => {
      const thread = await author.ask(words.map(({ word }) => word).join(' '));
      for (const { word, casing, form } of words)
        assert.ok(ids(await author.find(word[casing]().normalize(form))).includes(thread.id));
      await services.forum.threads.remove(author, thread.id);
    }),
    { seed: 2027, numRuns: 100 },
  );
});

test('the title ranks first, then tags and description, then contents, then replies', async () => {
  const author = await addAuthor();
  const best = [
    await author.ask('Rubric'),
    await author.ask('A speaking rubric'),
    await author.ask('Two rubrics'),
    await author.ask('Rubricmaker reviewed'),
    await author.ask('Marking', 'Fairly', { tags: ['rubric'] }),
    await author.ask('A handout'),
    await author.ask('A question'),
  ];
  await services.search.index('thread', best[5].id, {
    title: 'A handout',
    contents: 'Use the rubric',
    facets: { authorId: author.id },
  });
  await reply(reader, best[6], 'Try a rubric');
  assert.deepEqual(await everyPage(author, 'rubric', { limit: 2 }), ids(best));
});

test('exact accents rank first, wherever the tone mark sits', async () => {
  const author = await addAuthor();
  const [culture, flower] = [await author.ask('Môn hóa'), await author.ask('Bông hoa')];
  const painting = await author.ask('Hội họa');
  const [table, sell] = [await author.ask('Một', 'cái bàn'), await author.ask('Hai', 'mua bán')];

  const best = { hoá: culture, hoa: flower, hoạ: painting, bàn: table, bán: sell };
  for (const [q, thread] of Object.entries(best))
    assert.equal((await author.find(q))[0].id, thread.id, q);
  assert.equal((await author.find('hoá')).length, 3);
});

test('paging reaches each match once, in every order and across blocks of ids', async () => {
  const author = await addAuthor();
  const threads = [];
  for (let index = 0; index < 420; index += 1) {
    if ([10, 20, 400].includes(index)) await skipIds(730_000);
    threads.push(await author.ask(index % 3 ? 'Phonics games' : 'Games', 'With phonics'));
  }
  for (const text of ['Phonics', 'More phonics']) await reply(reader, threads[0], text);
  await db.run(
    sql`update threads set hidden = true where id = any(${ids(threads.splice(300, 60))})`,
  );

  const newest = ids(threads).reverse();
  const find = (sort) => everyPage(author, 'phonics', { sort, limit: 17 });
  const titled = (title) => ids(threads.filter((thread) => thread.title === title)).reverse();
  assert.deepEqual(await find('relevance'), [...titled('Phonics games'), ...titled('Games')]);
  assert.deepEqual(await find('newest'), newest);
  assert.deepEqual(await find('active'), [newest.at(-1), ...newest.slice(0, -1)]);
  assert.deepEqual(
    await everyPage(author, 'phonics', { sort: 'active', show: 'unanswered', limit: 100 }),
    newest.slice(0, -1),
  );
  const leading = await author.find('phonics', { sort: 'active', limit: 3 });
  assert.deepEqual(ids(leading), [newest.at(-1), ...newest.slice(0, 2)]);
});

test('a search of followed threads finds only those, however many they are', async () => {
  const [author, follower] = [await addAuthor(), await server.addMember()];
  const followed = await author.ask('Dictogloss');
  await author.ask('Dictogloss again');
  await follower.put(`/threads/${followed.id}/follow`);
  const found = async (paging = '') =>
    ids((await follower.get(`/threads?show=following&q=dictogloss${paging}`)).items);
  assert.deepEqual(await found(), [followed.id]);

  await db.run(sql`
    with made as (
      insert into threads (title, excerpt, body_html, language, topic, tags)
      select 'Other', '', '', 'en', 'general', '{}' from generate_series(1, 600) returning id)
    insert into thread_follows (user_id, thread_id) select ${follower.id}, id from made`);
  assert.deepEqual(await found(), [followed.id]);

  // Matches seem rare when they lie far apart, and common when they lie together.
  for (const gap of [730_000, 0]) {
    for (let count = 0; count < 3; count += 1) {
      await skipIds(gap);
      await author.ask('Dictogloss once more');
    }
    assert.deepEqual(await found('&limit=1'), [followed.id]);
  }
});

test('edits and deletions show at once, under filters too', async () => {
  const author = await addAuthor();
  const thread = await author.ask('Dictation ideas');
  const answer = await reply(reader, thread, 'Try shadowing');
  await author.patch(`/threads/${thread.id}`, { title: 'Listening ideas', language: 'fr' });

  const count = async (...search) => (await author.find(...search)).length;
  assert.deepEqual([await count('dictation'), await count('listening')], [0, 1]);
  assert.equal(await count('shadowing', { language: 'fr' }), 1);
  assert.equal(await count('shadowing', { language: 'en' }), 0);

  await reader.patch(`/replies/${answer.id}`, { bodyHtml: '<p>Try podcasts</p>' });
  assert.deepEqual([await count('shadowing'), await count('podcast')], [0, 1]);

  await author.delete(`/threads/${thread.id}`);
  assert.deepEqual([await count('listening'), await count('podcast')], [0, 0]);
  assert.deepEqual(
    await db.rows(
      sql`select from search_documents where kind = 'thread' and ref_id = ${thread.id}`,
    ),
    [],
  );
});

test('a reply that is hidden, deleted or from a blocked member leads to no thread', async () => {
  const [author, rude] = [await addAuthor(), await server.addMember()];
  const thread = await author.ask('Animal words');
  const hidden = await reply(reader, thread, 'Hidden zebra42');
  const deleted = await reply(reader, thread, 'Deleted zebra42');
  await reply(rude, thread, 'Rude zebra42');
  await db.run(sql`update replies set hidden = true where id = ${hidden.id}`);
  await reader.delete(`/replies/${deleted.id}`);
  await db.run(sql`insert into blocks (blocker_id, blocked_id) values (${reader.id}, ${rude.id})`);

  for (const sort of ['relevance', 'newest', 'active']) {
    assert.deepEqual(await author.find('zebra42', { sort }), []);
    const seenByOthers = await author.find('zebra42', { sort }, author);
    assert.deepEqual(
      seenByOthers.map(({ passage }) => passage.text),
      ['Rude zebra42'],
    );
  }
});

test('a late reply leads to its long thread, before and after its entries are merged', async () => {
  const author = await addAuthor();
  const thread = await author.ask('Word chain');
  for (let count = 0; count < 45; count += 1) await reply(author, thread, 'Next');
  for (let count = 0; count < 4; count += 1) await author.ask('Another xylophone');
  await reply(author, thread, 'Xylophone');

  for (const merge of [() => {}, mergePendingEntries]) {
    await merge(db);
    const [first] = await author.find('xylophone', { sort: 'active', limit: 1 });
    assert.deepEqual([first.id, marked(first.passage)], [thread.id, ['Xylophone']]);
    assert.equal((await author.find('xylophone')).at(-1).id, thread.id);
  }
});

test('a vote or a reply leaves the thread’s own index entries alone', async () => {
  const thread = await (await addAuthor()).ask('Counting');
  const version = () =>
    db.rows(sql`
      select ctid from search_documents where kind = 'thread' and ref_id = ${thread.id} and part_id = 0`);
  const [before] = await version();
  await reader.put(`/threads/${thread.id}/upvote`);
  await reply(reader, thread, 'One more');
  assert.deepEqual(await version(), [before]);
});

test('the matching passage comes in its original spelling, with what to highlight', async () => {
  const author = await addAuthor();
  const filler = 'Lorem 😀 ipsum dolor. '.repeat(400);
  await author.ask(
    'Notes',
    `${filler} Đây là Giáo Án mẫu. ${filler} 𠮷田のﾋﾞｼﾞﾈｽ敬語です ทำคำศัพท์น้ำดี ${filler}`,
  );
  const passageFor = async (q) => (await author.find(q))[0].passage;

  const passage = await passageFor('an giao');
  assert.match(passage.text, /^….{0,30}Giáo Án mẫu\. Lorem.{80,140}…$/);
  assert.deepEqual(marked(passage), ['Giáo', 'Án']);
  assert.deepEqual(marked(await passageFor('ビジネス')), ['ﾋﾞｼﾞﾈｽ']);
  assert.deepEqual(marked(await passageFor('𠮷 敬語')), ['𠮷', '敬語']);
  assert.deepEqual(marked(await passageFor('คำศัพท์')), ['คำศัพท์']);
  assert.equal(await passageFor('notes'), null);
});

test('a document with more words than the index holds keeps its title and its first 50,000', async () => {
  const author = await addAuthor();
  const thread = await author.ask('Dictionary');
  const entries = Array.from({ length: 150_000 }, (_, index) => `từ${index}`);
  await services.search.index('thread', thread.id, {
    title: 'Dictionary',
    contents: `${'ữ'.repeat(5000)} \0 \ud800 ${entries.join(' ')}`,
    facets: { authorId: author.id },
  });
  for (const q of ['dictionary', 'ữ'.repeat(200)])
    assert.deepEqual(ids(await author.find(q)), [thread.id]);
  assert.deepEqual(marked((await author.find('tu50000'))[0].passage), ['từ50000']);
});

test('punctuation is never an operator, and odd input is refused clearly', async () => {
  const author = await addAuthor();
  await author.ask('Q&A: what works?');
  for (const q of ['?!', "'", '\\', '&|:*()', '%', '😀', '\u0301', '\u3164', '。'])
    assert.deepEqual(await author.page(q), { items: [], nextCursor: null }, q);
  for (const q of [' ', "!what & 'works':*\\", 'q&a'])
    assert.equal((await author.find(q)).length, 1, q);

  assert.equal(await reader.refusal('GET', `/threads?q=${'a'.repeat(201)}`), '400 invalid_input');
  const piledMarks = {
    title: 'Marks',
    bodyHtml: `a${'\u0301\u0323'.repeat(40_000)}`,
    language: 'en',
  };
  assert.equal(await reader.refusal('POST', '/threads', piledMarks), '400 invalid_input');
  assert.equal(await reader.refusal('GET', '/threads?q=a&cursor=nonsense'), '400 bad_cursor');
});
