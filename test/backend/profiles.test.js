import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { ask, connect } from '../support/connections.js';
import { makePicture } from '../support/sampleFiles.js';
import { startTestServer } from '../support/testServer.js';
import { download, upload } from '../support/uploads.js';

const server = await startTestServer();
after(() => server.stop());

const visitor = await server.addMember({ displayName: 'Trần Minh' });
const POST = { position: 'Teacher', institution: 'THPT Sông Hồng', startDate: '2015-09-05' };
const CELTA = { name: 'CELTA', issuer: 'Cambridge', year: 2019 };

const seenByVisitor = (member) => visitor.get(`/profiles/${member.id}`);
const statusOf = async (url) => (await download(url)).status;

async function setPhoto(member, bytes) {
  const { fileKey } = await upload(member, { purpose: 'photo', bytes });
  return member.patch('/profiles/me', { photoKey: fileKey });
}

test('others get a profile photo upright, smaller and without its location', async () => {
  const lan = await server.addMember();
  const sideways = await makePicture({ width: 2000, height: 1000, orientation: 6 });
  assert.ok((await sharp(sideways).metadata()).exif);
  await setPhoto(lan, sideways);

  const { bytes } = await download((await seenByVisitor(lan)).photoUrl);
  const { width, height, exif, orientation } = await sharp(bytes).metadata();
  assert.deepEqual([width, height, exif, orientation], [256, 512, undefined, undefined]);
});

test("a replaced or removed photo is gone at once, and nobody can use another's", async () => {
  const lan = await server.addMember();
  const first = await setPhoto(lan);
  const { photoKey, photoUrl } = await setPhoto(lan);
  await lan.patch('/profiles/me', { photoKey, bio: 'The same photo' });
  await lan.patch('/profiles/me', { bio: 'Still the same' });
  assert.deepEqual([await statusOf(first.photoUrl), await statusOf(photoUrl)], [404, 200]);
  assert.match(await visitor.refusal('PATCH', '/profiles/me', { photoKey }), /file_unavailable/);

  assert.equal((await lan.patch('/profiles/me', { photoKey: null })).photoUrl, null);
  assert.equal(await statusOf(photoUrl), 404);
});

test('experience and certifications are added, changed and removed by their owner alone', async () => {
  const lan = await server.addMember();
  for (const [list, fields, change] of [
    ['experiences', POST, { endDate: '2020-05-31' }],
    ['certifications', CELTA, { year: 2020 }],
  ]) {
    const path = `/profiles/me/${list}/${(await lan.post(`/profiles/me/${list}`, fields)).id}`;
    assert.equal(await visitor.refusal('PUT', path, fields), '404 not_found');
    assert.equal(await visitor.refusal('DELETE', path), '404 not_found');
    await lan.put(path, { ...fields, ...change });
    assert.partialDeepStrictEqual((await seenByVisitor(lan))[list], [{ ...fields, ...change }]);
    await lan.delete(path);
    assert.deepEqual((await seenByVisitor(lan))[list], []);
  }
});

test('a wrong date or year is named beside its field, and a list stops at 30', async () => {
  const lan = await server.addMember();
  const add = (list, fields) => lan.send('POST', `/profiles/me/${list}`, fields);
  const backwards = await add('experiences', { ...POST, endDate: '2015-09-04' });
  assert.equal(backwards.body.fields.endDate.code, 'ends_before_it_starts');
  for (const year of [19, 3019, 'last year'])
    assert.ok((await add('certifications', { ...CELTA, year })).body.fields.year);
  assert.equal((await add('certifications', { ...CELTA, year: ' ２０１９' })).body.year, 2019);

  const answers = await Promise.all(Array.from({ length: 30 }, () => add('certifications', CELTA)));
  assert.deepEqual(
    answers.flatMap(({ body }) => body.code ?? []),
    ['too_many_entries'],
  );
});

test('each account type shows its own parts, and changing type loses none', async () => {
  const linh = await server.addMember({ studyProgramme: 'Sư phạm' });
  await linh.post('/profiles/me/experiences', POST);
  await linh.post('/profiles/me/certifications', CELTA);
  async function shownAs(accountType) {
    await linh.patch('/profiles/me', { accountType });
    const { studyProgramme, experiences, certifications } = await seenByVisitor(linh);
    return [studyProgramme, experiences.length, certifications.length];
  }
  assert.deepEqual(await shownAs('student'), ['Sư phạm', 0, 1]);
  assert.deepEqual(await shownAs('enthusiast'), [null, 0, 0]);
  assert.equal(await linh.refusal('POST', '/profiles/me/experiences', POST), '403 forbidden');
  assert.deepEqual(await shownAs('teacher'), [null, 1, 1]);
});

test('a connections-only profile leaks nothing but name, photo and languages', async (t) => {
  const stranger = await server.addMember({ languages: ['fr'], country: 'IS', levels: ['adult'] });
  const friend = await server.addMember();
  const camille = await server.addMember({
    displayName: 'Camille Roussel',
    languages: ['fr'],
    country: 'IS',
    levels: ['adult'],
    expertise: ['zebra42'],
    bio: 'zebra42',
  });
  await server.addMember({ languages: ['fr'] });
  await camille.post('/profiles/me/experiences', { ...POST, institution: 'zebra42' });
  await camille.post('/profiles/me/certifications', { ...CELTA, issuer: 'zebra42' });
  await camille.patch('/profiles/me', {
    accountType: 'student',
    studyProgramme: 'zebra42',
    visibility: 'connections',
  });
  const thread = await camille.post('/threads', {
    title: 'Camille asks',
    bodyHtml: '<p>Why?</p>',
    language: 'fr',
  });
  const resource = await upload(camille, { title: 'Camille shares', language: 'fr' });
  const friendship = await connect(camille, friend);
  await connect(stranger, friend);

  await t.test('her page and her card hold no other field', async () => {
    const cards = [
      await stranger.get(`/profiles/${camille.id}`),
      ...(await stranger.get('/profiles?q=camille')).items,
      ...(await stranger.get('/connections/suggestions')).items,
    ].filter(({ userId }) => userId === camille.id);
    assert.equal(cards.length, 3);
    for (const { relation, sharedLanguages, conversationId, ...hers } of cards) {
      assert.deepEqual(hers, {
        userId: camille.id,
        displayName: 'Camille Roussel',
        photoUrl: null,
        languages: ['fr'],
        limited: true,
      });
    }
  });

  await t.test(
    'no answer from any route, filter or search depends on her other fields',
    async (t) => {
      await server.finishTasks();
      // Signed links change with the clock.
      t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
      const queries = [
        '',
        'q=camille',
        'q=zebra42',
        'country=IS',
        'level=adult',
        'language=fr',
        'q=camille&country=IS',
        'q=camille&level=adult',
      ];
      const paths = server.routes
        .filter(({ method, returns, access }) => method === 'get' && returns && access !== 'public')
        .flatMap(({ path, params, query }) => {
          if (params) return [camille, thread, resource].map(({ id }) => path.replace(/:\w+/g, id));
          return query ? queries.map((words) => `${path}?${words}`) : path;
        });
      const readEverything = () =>
        Promise.all(paths.map(async (path) => [path, (await stranger.send('GET', path)).body]));

      const before = await readEverything();
      assert.match(JSON.stringify(before), /Camille Roussel/);
      for (const [path, body] of before) assert.doesNotMatch(JSON.stringify(body), /zebra42/, path);

      await camille.patch('/profiles/me', {
        accountType: 'enthusiast',
        country: 'FR',
        levels: ['primary'],
        expertise: ['drama'],
        bio: '',
      });
      await camille.delete(`/connections/${friendship.id}`);
      assert.deepEqual(await readEverything(), before);
    },
  );

  await t.test('a request opens nothing; a connection opens all, until it is removed', async () => {
    const country = async () => (await stranger.get(`/profiles/${camille.id}`)).country;
    const { id } = await ask(camille, stranger);
    const [{ person }] = (await stranger.get('/connections?status=pending')).items;
    assert.deepEqual([person.country, await country()], [undefined, undefined]);
    await stranger.post(`/connections/${id}/accept`);
    assert.equal(await country(), 'FR');
    await camille.delete(`/connections/${id}`);
    assert.equal(await country(), undefined);
  });
});

test('a hidden profile, its name and its photo are for its owner and moderators, also after an edit', async () => {
  const moderator = await server.addMember({ role: 'moderator' });
  const spammer = await server.addMember({ displayName: 'Wombat' });
  const { photoUrl } = await setPhoto(spammer);
  await ask(spammer, visitor);
  const post = { title: 'Cheap certificates', bodyHtml: '<p>Hello</p>', language: 'en' };
  const thread = await spammer.post('/threads', post);
  const replies = `/threads/${thread.id}/replies`;
  await visitor.post(replies, { bodyHtml: `<p><span data-mention="${spammer.id}"></span> no</p>` });
  await spammer.post(replies, post);
  const report = await visitor.post('/reports', {
    targetType: 'profile',
    targetId: spammer.id,
    reason: 'spam',
  });
  await moderator.post(`/reports/${report.id}/hide`);
  assert.equal(await statusOf(photoUrl), 404);

  const own = await setPhoto(spammer);
  assert.deepEqual([own.hidden, await statusOf(own.photoUrl)], [true, 200]);
  assert.equal((await moderator.get(`/profiles/${spammer.id}`)).hidden, true);
  assert.equal(await visitor.refusal('GET', `/profiles/${spammer.id}`), '404 not_found');
  for (const path of [
    '/profiles?q=wombat',
    '/connections',
    '/notifications',
    '/threads',
    '/feed',
    replies,
  ])
    assert.doesNotMatch(JSON.stringify(await visitor.get(path)), /Wombat/, path);
  assert.deepEqual((await visitor.get(`/threads/${thread.id}`)).author, {
    userId: spammer.id,
    displayName: `#${spammer.id}`,
    photoUrl: null,
    nameHidden: true,
  });
  for (const path of ['/hidden', '/moderation-log'])
    assert.match(JSON.stringify(await moderator.get(path)), /Wombat/, path);
  assert.equal((await visitor.get('/connections/summary')).incomingCount, 0);
});

test('a deleted account leaves no profile, photo, connection or block', async () => {
  const leaver = await server.addMember({ displayName: 'Pangolin' });
  const blocker = await server.addMember();
  const { photoUrl } = await setPhoto(leaver);
  await leaver.post('/profiles/me/experiences', POST);
  await connect(leaver, visitor);
  await blocker.put(`/blocks/${leaver.id}`);
  await leaver.delete('/me', { password: leaver.password });

  assert.equal(await visitor.refusal('GET', `/profiles/${leaver.id}`), '404 not_found');
  assert.equal(await statusOf(photoUrl), 404);
  assert.deepEqual((await visitor.get('/profiles?q=pangolin')).items, []);
  assert.equal((await visitor.get('/connections/summary')).connectionCount, 0);
  assert.deepEqual((await blocker.get('/blocks')).items, []);
});
