import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { cardKey } from '@chalkbridge/rules/cards';
import { raw, sql } from '../../backend/platform/database/sql.js';
import { addColleagues, joinChat } from '../support/chat.js';
import { addOrganisation, postJob } from '../support/jobs.js';
import { hide } from '../support/moderation.js';
import { startTestServer } from '../support/testServer.js';
import { download, upload } from '../support/uploads.js';
import { hostWorkshop } from '../support/workshops.js';

const server = await startTestServer();
after(() => server.stop());

const THREAD = { title: 'Teaching the third tone', bodyHtml: '<p>Any tips?</p>', language: 'zh' };

const publishOneOfEach = async (author) => [
  { ...(await upload(author)), kind: 'resource' },
  { ...(await author.post('/threads', THREAD)), kind: 'thread' },
  { ...(await postJob(author)), kind: 'job' },
  { ...(await hostWorkshop(author)), kind: 'workshop' },
];

async function cardsFor(member, things) {
  const { items } = await member.get(`/cards?keys=${things.map(cardKey)}`);
  return Object.fromEntries(items.map((card) => [card.kind, card]));
}

test('a voice message keeps its length, and its link dies when it is hidden', async () => {
  const { lan, minh, conversationId } = await addColleagues(server);
  const { fileKey } = await upload(lan, { purpose: 'voice', durationMs: 4200 });
  const his = await joinChat(server, minh, conversationId);
  assert.equal((await his.offer('', { attachmentKey: fileKey })).code, 'file_unavailable');

  const hers = await joinChat(server, lan, conversationId);
  const { id, attachment, attachmentUrl } = await hers.say('', { attachmentKey: fileKey });
  assert.partialDeepStrictEqual(attachment, { mimeType: 'audio/mp4', durationMs: 4200 });
  assert.equal((await download(attachmentUrl, { range: 'bytes=0-1' })).status, 206);

  await hide(await server.addMember({ role: 'moderator' }), 'message', id, minh);
  assert.equal((await download(attachmentUrl)).status, 404);
});

test('a message holds only the kind and id of its card, and is stored once', async () => {
  const { lan, minh, conversationId } = await addColleagues(server);
  const card = { kind: 'resource', id: (await upload(lan)).id };
  const hers = await joinChat(server, lan, conversationId);
  const sending = { uuid: randomUUID(), card: { ...card, title: 'Made up' } };
  assert.deepEqual((await hers.say('', sending)).card, card);
  assert.equal((await hers.say('', sending)).seq, 1);

  const { items } = await minh.get(`/conversations/${conversationId}/messages`);
  assert.deepEqual(
    items.map((message) => message.card),
    [card],
  );
  assert.deepEqual((await minh.get('/conversations')).items[0].lastMessage.card, card);
  for (const wrong of [{ kind: 'application', id: '1' }, { kind: 'job' }, { ...card, id: 'x' }])
    assert.equal((await hers.offer('Look', { card: wrong })).ok, false);
});

test('a card shows its thing as it is now', async () => {
  const centre = await addOrganisation(server);
  const lan = await server.addMember();
  const things = await publishOneOfEach(centre);
  const [resource, thread, job, workshop] = things;
  await lan.post(`/threads/${thread.id}/replies`, { bodyHtml: '<p>Hum it first.</p>' });
  await centre.post(`/jobs/${job.id}/close`);
  await centre.patch(workshop.path, { title: 'Speaking games, part two' });

  assert.partialDeepStrictEqual(await cardsFor(lan, things), {
    resource: { title: resource.title, authorName: 'Trung tâm Sao Mai' },
    thread: { facts: { language: 'zh', replyCount: 1 } },
    job: { facts: { deadline: '2099-03-15', closed: true } },
    workshop: { title: 'Speaking games, part two', facts: { startsAt: workshop.startsAt } },
  });
  for (const keys of ['', 'job', 'job-0', 'job-1-2', 'user-1', Array(101).fill('job-1')])
    assert.equal((await lan.send('GET', `/cards?keys=${keys}`)).status, 400);
});

test('a blocked, hidden or deleted thing has no card', async () => {
  const centre = await addOrganisation(server);
  const [lan, minh] = [await server.addMember(), await server.addMember()];
  const moderator = await server.addMember({ role: 'moderator' });
  const [hidden, deleted] = [await publishOneOfEach(centre), await publishOneOfEach(centre)];

  await minh.put(`/blocks/${centre.id}`);
  assert.deepEqual(await cardsFor(minh, hidden), {});

  for (const { kind, id } of hidden) await hide(moderator, kind, id);
  assert.deepEqual(await cardsFor(lan, hidden), {});
  const labels = Object.values(await cardsFor(centre, hidden)).map((card) => card.hidden);
  assert.deepEqual(labels, [true, true, true, true]);

  const [, thread] = deleted;
  await lan.post(`/threads/${thread.id}/replies`, { bodyHtml: '<p>This reply stays.</p>' });
  assert.equal(Object.keys(await cardsFor(lan, deleted)).length, 4);
  await centre.delete(`/threads/${thread.id}`);
  await centre.delete('/me', { password: centre.password });
  for (const thing of deleted) {
    const { status, body } = await lan.send('GET', `/${thing.kind}s/${thing.id}`);
    const hasCard = thing.kind in (await cardsFor(lan, [thing]));
    assert.equal(hasCard, status === 200 && !body.deleted, thing.kind);
  }
});

test('impact is counted by month in the member’s own zone, and follows hiding and deletion', async (t) => {
  // Already April in Hanoi.
  t.mock.timers.enable({ apis: ['Date'], now: Date.parse('2031-03-31T18:00Z') });
  const lan = await server.addMember({ timeZone: 'Asia/Saigon' });
  const { id } = await upload(lan);
  const readers = [];
  for (const at of ['2029-05-01T00:00Z', '2031-01-31T16:59Z', '2031-01-31T17:00Z']) {
    const reader = await server.addMember();
    await reader.put(`/resources/${id}/download`);
    await reader.put(`/resources/${id}/rating`, { stars: 5 });
    for (const table of ['downloads', 'ratings'])
      await server.db.run(
        sql`update ${raw(table)} set created_at = ${at} where user_id = ${reader.id}`,
      );
    readers.push(reader);
  }

  const { totals, months } = await lan.get('/me/impact');
  assert.deepEqual(totals, { downloads: 3, ratings: 3, bestAnswers: 0 });
  assert.deepEqual(
    months.map(({ month, downloads, ratings }) => `${month} ${downloads} ${ratings}`),
    ['2030-11 0 0', '2030-12 0 0', '2031-01 1 1', '2031-02 1 1', '2031-03 0 0', '2031-04 0 0'],
  );
  assert.equal((await readers[0].get('/me/impact')).totals.downloads, 0);

  await readers[0].delete('/me', { password: readers[0].password });
  assert.equal((await lan.get('/me/impact')).totals.ratings, 2);
  const downloads = async () => (await lan.get('/me/impact')).totals.downloads;
  const moderator = await server.addMember({ role: 'moderator' });
  await hide(moderator, 'resource', id);
  assert.equal(await downloads(), 0);
  await readers[1].delete('/me', { password: readers[1].password });
  await moderator.delete(`/hidden/resource/${id}`);
  assert.equal(await downloads(), 1);
  await lan.delete(`/resources/${id}`);
  assert.equal(await downloads(), 0);
});

test('a best answer counts this month while its thread shows, until the asker picks another', async () => {
  const [asker, lan] = [await server.addMember(), await server.addMember()];
  const { id } = await asker.post('/threads', THREAD);
  const path = `/threads/${id}`;
  async function pickAnswerBy(member) {
    const reply = await member.post(`${path}/replies`, { bodyHtml: '<p>Hum it first.</p>' });
    await asker.put(`${path}/answer`, { replyId: reply.id });
  }
  const countFor = async (member) => (await member.get('/me/impact')).months.at(-1).bestAnswers;

  await pickAnswerBy(lan);
  assert.equal(await countFor(lan), 1);
  const moderator = await server.addMember({ role: 'moderator' });
  await hide(moderator, 'thread', id);
  assert.equal(await countFor(lan), 0);
  await moderator.delete(`/hidden/thread/${id}`);
  assert.equal(await countFor(lan), 1);
  await pickAnswerBy(asker);
  assert.deepEqual([await countFor(lan), await countFor(asker)], [0, 0]);
});
