import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import { markFor } from '../../backend/platform/mentionMarks.js';
import { hide, report } from '../support/moderation.js';
import { startTestServer } from '../support/testServer.js';
import { download, upload } from '../support/uploads.js';

const server = await startTestServer();
after(() => server.stop());

const lan = await server.addMember();
const minh = await server.addMember({ displayName: 'Trần Minh' });
const moderator = await server.addMember({ role: 'moderator' });

const QUESTION = { title: 'Warm-ups for 45 pupils?', bodyHtml: '<p>Ideas?</p>', language: 'en' };
const ask = (fields, by = lan) => by.post('/threads', { ...QUESTION, ...fields });
const answer = (thread, fields = { bodyHtml: 'Board race.' }, by = minh) =>
  by.post(`/threads/${thread.id}/replies`, fields);
const read = (thread, by = lan) => by.get(`/threads/${thread.id}`);
const list = async (path, by = lan) => (await by.get(path)).items;
const repliesTo = (thread, by) => list(`/threads/${thread.id}/replies`, by);
const idsOf = (things) => things.map(({ id }) => id);

const mention = ({ id }) => `<span data-mention="${id}">@Stale <b>name</b></span>`;
const newKey = async (member, purpose) => (await upload(member, { purpose })).fileKey;
const newPicture = async (member) =>
  `<img alt="A &quot;board&quot; > $&" data-picture="${await newKey(member, 'picture')}">`;
const withFiles = async (member, text = '') => ({
  bodyHtml: text + (await newPicture(member)),
  voiceKey: await newKey(member, 'voice'),
});
const pictureLink = ({ bodyHtml }) => bodyHtml.match(/src="(.*?)"/)[1].replaceAll('&amp;', '&');
const fileStatuses = (post) =>
  Promise.all([pictureLink(post), post.voice.url].map(async (url) => (await download(url)).status));
const heardOf = async (thread, member) =>
  (await list('/notifications', member))
    .filter(({ refId }) => refId === thread.id)
    .map(({ type }) => type);

test('a reading is kept above its base, which alone is in the excerpt and is found as one word', async () => {
  const { id, bodyHtml, excerpt } = await ask({
    bodyHtml:
      '<ruby><rb>教</rb><rp>(</rp><rt>きょう</rt><rp>)</rp></ruby><ruby>案<rt>あん</rt></ruby>',
  });
  assert.equal(bodyHtml, '<ruby>教<rt>きょう</rt></ruby><ruby>案<rt>あん</rt></ruby>');
  assert.equal(excerpt, '教案');
  assert.deepEqual(idsOf(await list('/threads?q=教案')), [id]);
});

test("a picture is the author's own unused upload, and never comes from another site", async () => {
  const own = await newPicture(lan);
  const elsewhere = 'src="https://example.com/a.png"';
  const thread = await ask({
    bodyHtml: `<img ${elsewhere}>${own.replace('alt', `${elsewhere} alt`)}`,
  });
  assert.match(
    thread.bodyHtml,
    /^<img data-picture="\d+" alt="A &quot;board&quot; &gt; \$&amp;" src="[^"]+" width="60" height="40" \/>$/,
  );
  assert.ok(pictureLink(thread).startsWith(server.url));

  const aClip = `<img data-picture="${await newKey(lan, 'voice')}">`;
  for (const bodyHtml of [own, await newPicture(minh), aClip])
    assert.match(
      await lan.refusal('POST', '/threads', { ...QUESTION, bodyHtml }),
      /file_unavailable/,
    );
});

test('a post needs text, a picture or a clip, and past a limit the refusal names it', async () => {
  const thread = await ask();
  const problems = {
    required: '<p> </p><img src="https://example.com/a.png">',
    too_many_pictures: '<img data-picture="1">'.repeat(11),
    too_many_mentions: mention(lan).repeat(31),
    description_too_long: `<img data-picture="1" alt="${'a'.repeat(301)}">`,
  };
  for (const [code, bodyHtml] of Object.entries(problems)) {
    const { body } = await minh.send('POST', `/threads/${thread.id}/replies`, { bodyHtml });
    assert.equal(body.fields.bodyHtml.code, code);
  }
  const clip = await answer(thread, { voiceKey: await newKey(minh, 'voice') });
  assert.match(
    await minh.refusal('PATCH', `/replies/${clip.id}`, { voiceKey: null }),
    /invalid_input/,
  );
});

test('files outlive an edit that keeps them, and go with one that drops them or with their post', async () => {
  const thread = await ask(await withFiles(lan));
  const [edited, deleted] = [
    await answer(thread, await withFiles(minh)),
    await answer(thread, await withFiles(minh)),
  ];
  await lan.patch(`/threads/${thread.id}`, { title: 'A better title' });
  await minh.patch(`/replies/${edited.id}`, { bodyHtml: `More ${edited.bodyHtml}` });
  for (const post of [thread, edited]) assert.deepEqual(await fileStatuses(post), [200, 200]);

  await minh.patch(`/replies/${edited.id}`, { bodyHtml: 'Words', voiceKey: null });
  await minh.delete(`/replies/${deleted.id}`);
  await lan.delete(`/threads/${thread.id}`);
  for (const post of [thread, edited, deleted])
    assert.deepEqual(await fileStatuses(post), [404, 404]);
});

test('files hide with their reply or its thread, and moderators see them in a report', async () => {
  const thread = await ask(await withFiles(lan));
  const polite = await answer(thread, await withFiles(minh));
  const rude = await answer(thread, await withFiles(minh, mention(lan)));
  await report(lan, 'reply', rude.id);
  const [{ content }] = await list('/reports', moderator);
  assert.ok(content.bodyHtml.includes(`@${thread.author.displayName}`));
  assert.deepEqual(await fileStatuses({ ...content, voice: content.file }), [200, 200]);

  await hide(moderator, 'reply', rude.id);
  await hide(moderator, 'thread', thread.id);
  for (const post of [thread, polite, rude]) assert.deepEqual(await fileStatuses(post), [404, 404]);
  assert.deepEqual(await fileStatuses(await read(thread)), [200, 200]);

  await moderator.delete(`/hidden/thread/${thread.id}`);
  assert.deepEqual(await fileStatuses(polite), [200, 200]);
  assert.deepEqual(await fileStatuses(rude), [404, 404]);
});

test('a mention follows renaming and deletion in the post, the excerpt and search', async () => {
  const hoa = await server.addMember({ displayName: 'Quokka' });
  const thread = await ask({
    bodyHtml: `${mention(hoa)} knows zeugma${markFor(minh.id)}<iframe>${mention(hoa)}</iframe>`,
  });
  await hoa.patch('/profiles/me', { displayName: 'Hoa <$&>' });

  assert.match(
    (await read(thread)).bodyHtml,
    /^<span data-mention="\d+">@Hoa &lt;\$&amp;&gt;<\/span>/,
  );
  const [{ excerpt, passage }] = await list('/threads?q=zeugma');
  assert.deepEqual([excerpt, passage.text], Array(2).fill('@Hoa <$&> knows zeugma'));
  assert.equal(passage.text.slice(...passage.highlights[0]), 'zeugma');
  for (const q of ['quokka', 'stale']) assert.deepEqual(await list(`/threads?q=${q}`), []);

  await hoa.delete('/me', { password: hoa.password });
  assert.equal((await read(thread)).excerpt, '@Deleted member knows zeugma');
  const reader = await server.addMember({ locale: 'vi' });
  assert.equal((await read(thread, reader)).excerpt, '@Thành viên đã xóa knows zeugma');
});

test('the opening of a long reported post names whom it mentions', async () => {
  const { id } = await ask({ bodyHtml: `<p>Ask ${mention(minh)} ${'again '.repeat(100)}</p>` });
  await report(minh, 'thread', id);
  const { content } = (await list('/reports', moderator)).at(-1);
  assert.match(content.opening, /^Ask @Trần Minh again .*…$/);
});

test('a member hears of a reply once, for the first reason that is switched on', async () => {
  const [follower, quiet, late] = await Promise.all([1, 2, 3].map(() => server.addMember()));
  const thread = await ask({ bodyHtml: mention(minh) });
  for (const member of [lan, follower, quiet]) await member.put(`/threads/${thread.id}/follow`);
  await quiet.patch('/notifications/settings', { toggles: { mentions: false } });

  const reply = await answer(thread, { bodyHtml: mention(lan) + mention(quiet) });
  for (const bodyHtml of [mention(late), 'Nobody', [lan, follower, late].map(mention).join('')])
    await minh.patch(`/replies/${reply.id}`, { bodyHtml });
  await follower.delete(`/threads/${thread.id}/follow`);
  await quiet.patch('/notifications/settings', { toggles: { followedThreads: false } });
  await answer(thread, undefined, lan);

  assert.deepEqual(
    await Promise.all([minh, lan, follower, quiet, late].map((member) => heardOf(thread, member))),
    [['threadMention'], ['mention'], ['followedReply'], ['followedReply'], ['mention']],
  );
});

test('the best answer stands first, once, however the replies are paged', async () => {
  const thread = await ask();
  const [first, best, last] = [await answer(thread), await answer(thread), await answer(thread)];
  for (const { id } of [best, first, best])
    await lan.put(`/threads/${thread.id}/answer`, { replyId: id });
  assert.deepEqual(await heardOf(thread, minh), ['bestAnswer']);

  const path = `/threads/${thread.id}/replies`;
  const paged = [];
  for (let from = `until=${best.id}`; from;) {
    const { items, nextCursor } = await lan.get(`${path}?limit=1&${from}`);
    paged.push(...items);
    from = nextCursor && `cursor=${nextCursor}`;
  }
  for (const replies of [paged, await list(path), await list(`${path}?until=${last.id}`)])
    assert.deepEqual(idsOf(replies), idsOf([best, first, last]));
});

test('only the asker picks, among its replies, and hiding or deleting the answer unsolves it', async () => {
  const thread = await ask();
  const path = `/threads/${thread.id}/answer`;
  const [reply, stray] = [await answer(thread), await answer(await ask())];
  assert.equal(await minh.refusal('PUT', path, { replyId: reply.id }), '403 forbidden');
  assert.equal(await lan.refusal('PUT', path, { replyId: stray.id }), '404 not_found');

  const steps = [
    [() => lan.put(path, { replyId: reply.id }), true],
    [() => lan.put(path, { replyId: null }), false],
    [() => lan.put(path, { replyId: reply.id }), true],
    [() => hide(moderator, 'reply', reply.id), false],
    [() => moderator.delete(`/hidden/reply/${reply.id}`), true],
    [() => minh.delete(`/replies/${reply.id}`), false],
  ];
  for (const [step, solved] of steps) {
    await step();
    assert.equal((await read(thread)).solved, solved);
  }
});

test('threads are filtered to unanswered, following and mine, in search too', async () => {
  const member = await server.addMember();
  const start = (by) => ask({ language: 'is', title: 'Icelandic declensions' }, by);
  const threads = {
    unanswered: await start(),
    following: await start(),
    mine: await start(member),
  };
  await member.put(`/threads/${threads.following.id}/follow`);
  await Promise.all([answer(threads.following), answer(threads.mine)]);

  for (const [show, { id }] of Object.entries(threads))
    for (const more of ['', 'sort=active', 'q=icelandic', 'q=icelandic&sort=active'])
      assert.deepEqual(idsOf(await list(`/threads?language=is&show=${show}&${more}`, member)), [
        id,
      ]);
});

test('similar threads share most of the words that matter, closest first', async () => {
  const titles = [
    'Final consonants for Vietnamese learners',
    'Dropped final consonants',
    'How do I teach my learners to listen?',
    'Cách dạy phát âm cho trẻ',
    'ビジネス敬語の教え方',
  ];
  for (const title of titles) await ask({ title }, minh);
  await hide(moderator, 'thread', (await ask({ title: 'Final consonants spam' }, minh)).id);
  const similar = async (title) =>
    (await list(`/threads/similar?title=${title}`)).map((one) => one.title);

  assert.deepEqual(await similar('How do I help learners with a final conson'), titles.slice(0, 2));
  assert.deepEqual(await similar('Làm sao để sửa phát âm?'), [titles[3]]);
  assert.deepEqual(await similar('敬語について'), [titles[4]]);
  assert.deepEqual(await similar('?!'), []);
});

test("a leaving member's files, votes and follows are in the download, and then go", async () => {
  const hoa = await server.addMember();
  const thread = await ask();
  const voted = await answer(thread);
  const own = await answer(thread, await withFiles(hoa, '<p>Listen</p>'), hoa);
  await hoa.put(`/threads/${thread.id}/follow`);
  const votes = await Promise.all([1, 2].map(() => hoa.put(`/replies/${voted.id}/upvote`)));
  assert.deepEqual(votes, Array(2).fill({ upvotes: 1, upvoted: true }));
  assert.equal(await hoa.refusal('PUT', `/replies/${own.id}/upvote`), '403 own_post');

  const zip = unzipSync((await download((await hoa.get('/me/archive')).downloadUrl)).bytes);
  const [[follow], [vote]] = ['followed-threads', 'reply-upvotes'].map((name) =>
    JSON.parse(strFromU8(zip[`${name}.json`])),
  );
  assert.deepEqual([follow.threadId, vote.replyId], [thread.id, voted.id]);
  assert.equal(Object.keys(zip).filter((name) => /\.(jpg|m4a)$/.test(name)).length, 2);

  await hoa.delete('/me', { password: hoa.password });
  const [{ upvotes }, { bodyHtml, voice }] = await repliesTo(thread);
  assert.deepEqual([upvotes, bodyHtml, voice], [0, '<p>Listen</p>', null]);
  assert.deepEqual(await fileStatuses(own), [404, 404]);
});
