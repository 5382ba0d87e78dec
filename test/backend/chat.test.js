import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { insertMessages } from '../../backend/apps/chat/messageQueries.js';
import { addColleagues, joinChat } from '../support/chat.js';
import { connect } from '../support/connections.js';
import { startCuttableLink } from '../support/cuttableLink.js';
import { eventually } from '../support/eventually.js';
import { hide } from '../support/moderation.js';
import { startTestServer } from '../support/testServer.js';
import { download, upload } from '../support/uploads.js';

const server = await startTestServer();
after(() => server.stop());

async function startTalking() {
  const pair = await addColleagues(server);
  const path = `/conversations/${pair.conversationId}`;
  return {
    ...pair,
    path,
    hers: await joinChat(server, pair.lan, pair.conversationId),
    his: await joinChat(server, pair.minh, pair.conversationId),
    textsFor: async (member, query = 'after=0') =>
      (await member.get(`${path}/messages?${query}`)).items.map(({ text }) => text),
  };
}

const badgeOf = async (member) => (await member.get('/conversations/unread')).unreadCount;
const notificationsOf = async (member) =>
  (await member.get('/notifications')).items.filter(({ type }) => type === 'message');
const times = (count, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index)));

test('a message reaches both members, and is marked delivered and then read', async () => {
  const { lan, minh, hers, his, path, textsFor } = await startTalking();
  const first = await hers.say('  Chào anh '.normalize('NFD'));
  assert.deepEqual([first.text, first.seq], ['Chào anh', 1]);
  assert.deepEqual(await his.hear('message:new'), first);
  assert.deepEqual(await hers.hear('message:new'), first);
  await hers.say('two');
  await hers.say('three');
  await hers.hear('message:delivered', ({ seq }) => seq === 3);

  await his.signal('message:read', { seq: 2 });
  assert.equal((await hers.hear('message:read')).seq, 2);
  assert.partialDeepStrictEqual(await lan.get(path), {
    deliveredSeq: 3,
    readSeq: 2,
    unreadCount: 0,
  });
  assert.partialDeepStrictEqual((await minh.get('/conversations')).items, [
    {
      unreadCount: 1,
      context: 'connection',
      lastMessage: { text: 'three' },
      partner: { userId: lan.id },
    },
  ]);
  assert.deepEqual(await textsFor(minh, 'after=1'), ['two', 'three']);
  assert.deepEqual(await textsFor(minh, 'before=3'), ['two', 'Chào anh']);
});

test('a phone that has silently lost its signal has not had the message delivered', async (t) => {
  const { lan, minh, conversationId } = await addColleagues(server);
  const link = await startCuttableLink(server);
  t.after(link.stop);
  const hers = await joinChat(server, lan, conversationId);
  await hers.say('while away');
  await joinChat(link, minh, conversationId);
  await hers.hear('message:delivered');

  link.stall();
  await hers.say('in the tunnel');
  const other = await startTalking();
  await other.hers.say('sent later, on a good link');
  await other.hers.hear('message:delivered');
  assert.equal((await lan.get(`/conversations/${conversationId}`)).deliveredSeq, 1);
  link.mend();
  await hers.hear('message:delivered', ({ seq }) => seq === 2);
});

test('a repeated uuid gives the stored message, from any device and even once locked', async () => {
  const { lan, hers, his, connection, conversationId, textsFor } = await startTalking();
  const uuid = randomUUID();
  const devices = await times(6, () => joinChat(server, lan, conversationId));
  const answers = await Promise.all(devices.map((device) => device.say('once', { uuid })));
  assert.deepEqual(new Set(answers.map(({ id, seq }) => `${id} ${seq}`)), new Set([`${uuid} 1`]));
  assert.equal((await hers.say('next')).seq, 2);
  assert.equal((await his.offer('mine', { uuid })).code, 'message_id_taken');

  await lan.delete(`/connections/${connection.id}`);
  assert.equal((await hers.say('changed', { uuid: uuid.toUpperCase() })).text, 'once');
  assert.deepEqual(await textsFor(lan), ['once', 'next']);
  assert.equal(his.heard('message:new').length, 2);
});

test('messages that arrive together are each stored, repeated or refused as if alone', async () => {
  const [one, other] = [await startTalking(), await startTalking()];
  const uuid = randomUUID();
  const send = (member, { conversationId }, text, more) =>
    server.services.chat.messages
      .send(member, { uuid: randomUUID(), conversationId, text, ...more })
      .then(
        (message) => message.text,
        (refusal) => refusal.code,
      );

  const outcomes = await Promise.all([
    send(one.lan, one, 'first', { uuid }),
    send(one.lan, one, 'first again', { uuid }),
    send(one.minh, one, 'second'),
    send(other.lan, other, 'same uuid', { uuid }),
    send(other.lan, one, 'not her conversation'),
    send(other.minh, other, 'elsewhere'),
  ]);
  assert.deepEqual(outcomes, [
    'first',
    'first',
    'second',
    'message_id_taken',
    'not_found',
    'elsewhere',
  ]);
  assert.deepEqual(await one.textsFor(one.lan), ['first', 'second']);
  assert.deepEqual(await other.textsFor(other.lan), ['elsewhere']);
  assert.equal((await other.hers.hear('message:new')).seq, 1);
});

test('a conversation is only for its two members, and takes only sound messages', async () => {
  const { hers, path, conversationId } = await startTalking();
  const { id } = await hers.say('𠮷'.repeat(4000));
  const moderator = await server.addMember({ role: 'moderator' });
  for (const address of [path, `${path}/messages`, `/messages/${id}`, '/messages/1'])
    assert.equal(await moderator.refusal('GET', address), '404 not_found');
  const theirs = await joinChat(server, moderator, conversationId);
  assert.equal((await theirs.offer('hello')).code, 'not_found');
  assert.equal((await theirs.signal('typing')).code, 'not_found');
  assert.equal((await theirs.signal('message:read')).code, 'not_found');

  for (const text of [' \n', undefined, 'a'.repeat(4001), 'a\0', 7])
    assert.equal((await hers.offer(text)).code, 'invalid_input');
  assert.equal((await hers.offer('Một cuốn sách. '.repeat(80_000))).code, 'event_too_large');
  assert.equal((await hers.say('The socket is still open')).seq, 2);
});

test('removing a connection locks the conversation, and connecting again unlocks it', async () => {
  const { lan, minh, hers, his, connection, path, textsFor } = await startTalking();
  await hers.say('before');
  await minh.delete(`/connections/${connection.id}`);
  await hers.hear('conversation:changed');
  assert.equal((await lan.get(path)).locked, true);
  assert.equal((await hers.offer('between')).code, 'conversation_locked');
  assert.equal((await hers.signal('typing')).code, 'conversation_locked');
  await connect(minh, lan);
  await his.say('after');
  assert.deepEqual(await textsFor(lan), ['before', 'after']);
});

test('a job conversation needs no connection, and a block or a withdrawal locks it', async () => {
  const lan = await server.addMember();
  const school = await server.addMember({ accountType: 'organisation' });
  const application = {
    applicationId: '9001',
    memberIds: [school.id, lan.id],
    title: 'IELTS tutor',
  };
  const { id } = await server.services.chat.openForApplication(application);
  const theirs = await joinChat(server, school, id);
  await theirs.say('Can you come on Monday?');
  assert.partialDeepStrictEqual(await lan.get(`/conversations/${id}`), {
    context: 'job',
    title: 'IELTS tutor',
  });

  await lan.put(`/blocks/${school.id}`);
  assert.equal((await theirs.offer('Hello?')).code, 'conversation_locked');
  await lan.delete(`/blocks/${school.id}`);
  await theirs.say('Or Tuesday?');
  await server.services.chat.lockForApplication('9001');
  assert.equal((await theirs.offer('Hello?')).code, 'conversation_locked');
});

test('a conversation is found by the name of its other member, unless that is hidden', async () => {
  const { lan, minh } = await addColleagues(server);
  const duc = await server.addMember({ displayName: 'Trần Văn Đức', expertise: ['Phonics'] });
  await connect(lan, duc);
  const find = (query, member = lan) =>
    member.get(`/conversations?limit=1&${new URLSearchParams(query)}`);
  const found = async (...search) =>
    (await find(...search)).items.map(({ partner }) => partner.userId);

  for (const q of ['MINH', 'minh tran', 'Trần Qua'])
    assert.deepEqual(await found({ q }), [minh.id], q);
  assert.deepEqual(await found({ q: 'duc' }), [duc.id]);
  const { nextCursor: cursor } = await find({ q: 'tran' });
  assert.deepEqual(await found({ q: 'tran', cursor }), [minh.id]);
  for (const q of ['lan', 'phonics']) assert.deepEqual(await found({ q }), [], q);
  assert.deepEqual(await found({ q: 'duc' }, minh), []);

  await hide(await server.addMember({ role: 'moderator' }), 'profile', minh.id);
  assert.deepEqual(await found({ q: 'minh' }), []);
});

test('an attachment is sent once, by its owner, and a refused send does not use it up', async () => {
  const { lan, minh, hers, his } = await startTalking();
  const { fileKey } = await upload(lan, { purpose: 'attachment', fileName: 'Giáo án.pdf' });
  const attached = { attachmentKey: fileKey, uuid: randomUUID() };
  assert.equal((await his.offer('', attached)).code, 'file_unavailable');
  assert.equal((await hers.offer('', { ...attached, conversationId: '999999' })).code, 'not_found');
  await hers.say('', attached);
  await hers.say('', attached);
  assert.equal((await hers.offer('', { attachmentKey: fileKey })).code, 'file_unavailable');

  const { attachment, attachmentUrl } = await minh.get(`/messages/${attached.uuid}`);
  assert.equal(attachment.fileName, 'Giáo án.pdf');
  assert.equal((await download(attachmentUrl)).status, 200);
});

test('a member sends 300 messages a minute, whatever they type and read', async (t) => {
  const { lan, hers, his, conversationId } = await startTalking();
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  await times(130, (index) => hers.signal(index % 2 ? 'typing' : 'message:read'));
  assert.equal((await his.hear('typing')).userId, lan.id);
  const [first] = await times(300, (index) => hers.say(`${index}`));
  assert.partialDeepStrictEqual(await hers.offer('more'), {
    code: 'too_many_messages',
    retryAfterSeconds: 60,
  });
  await hers.say('0', { uuid: first.id });
  t.mock.timers.tick(60_000);
  const later = await joinChat(server, lan, conversationId);
  assert.equal((await later.say('more')).seq, 301);
});

test('a socket that sends without waiting is refused past its queue, and then served again', async () => {
  const { hers } = await startTalking();
  const answers = await times(1000, () => hers.signal('typing'));
  assert.ok(answers.slice(0, 350).every(({ ok }) => ok));
  assert.ok(answers.some(({ code }) => code === 'too_many_events'));
  await hers.say('still here');
});

test('a burst makes one notification, which reading clears and which is mailed if unread', async (t) => {
  const { minh, hers, his, conversationId } = await startTalking();
  const mails = () => server.inbox.to(minh.email).filter(({ subject }) => /message/.test(subject));
  await times(3, (index) => hers.say(`${index}`));
  assert.deepEqual(
    (await notificationsOf(minh)).map(({ refId }) => refId),
    [conversationId],
  );
  await his.signal('message:read', { seq: 2 });
  assert.equal((await notificationsOf(minh)).length, 1);
  await his.signal('message:read');
  assert.deepEqual(await notificationsOf(minh), []);

  await times(2, () => hers.say('private words'));
  await server.finishTasks();
  assert.equal(mails().length, 0);
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 15 * 60_000 });
  await server.finishTasks();
  assert.equal(mails().length, 1);
  assert.match(mails()[0].text, new RegExp(`/app/conversations/${conversationId}`));
  assert.doesNotMatch(mails()[0].text, /private words/);
});

test('a hidden message leaves its recipient’s history, counts and links', async () => {
  const { lan, minh, hers, path, textsFor } = await startTalking();
  const moderator = await server.addMember({ role: 'moderator' });
  const { fileKey } = await upload(lan, { purpose: 'attachment' });
  const { id, attachmentUrl } = await hers.say('zebra42', { attachmentKey: fileKey });
  const report = await minh.post('/reports', {
    targetType: 'message',
    targetId: id,
    reason: 'Spam',
  });
  await moderator.post(`/reports/${report.id}/hide`);

  assert.deepEqual(await textsFor(minh), []);
  assert.partialDeepStrictEqual(await minh.get(path), {
    lastMessage: null,
    unreadCount: 0,
    revision: 1,
  });
  assert.deepEqual(await notificationsOf(minh), []);
  assert.equal((await download(attachmentUrl)).status, 404);
  assert.equal((await lan.get(`/messages/${id}`)).hidden, true);
});

test('when the sender of unread messages deletes their account, the badge falls to 0', async () => {
  const { lan, minh, hers, his, path, textsFor } = await startTalking();
  const { fileKey } = await upload(lan, { purpose: 'attachment' });
  await his.say('his own');
  await hers.say('hers');
  const { attachmentUrl } = await hers.say('', { attachmentKey: fileKey });
  assert.equal(await badgeOf(minh), 2);

  await lan.delete('/me', { password: lan.password });
  await his.hear('conversation:changed');
  await server.finishTasks();
  assert.equal(await badgeOf(minh), 0);
  assert.deepEqual(await notificationsOf(minh), []);
  assert.deepEqual(await textsFor(minh), ['his own']);
  assert.partialDeepStrictEqual(await minh.get(path), { partner: null, locked: true });
  assert.equal((await download(attachmentUrl)).status, 404);
});

test('a message that was stored but never announced is announced when it is repeated', async () => {
  const { lan, minh, conversationId } = await addColleagues(server);
  const hers = await joinChat(server, lan, conversationId);
  await hers.say('Chào anh');
  const his = await joinChat(server, minh, conversationId);
  // Connecting marks whatever is stored as delivered, so that has to be over first.
  await hers.hear('message:delivered');
  await his.signal('message:read');

  const message = { uuid: randomUUID(), conversationId, text: 'Still there?' };
  await insertMessages(server.db, [{ ...message, senderId: lan.id }], {
    now: new Date(Date.now() - 5000),
  });
  await times(2, () => hers.say(message.text, message));
  assert.equal((await his.hear('message:new')).id, message.uuid);
  assert.equal((await notificationsOf(minh)).length, 1);
  const { items } = await minh.get(`/conversations/${conversationId}/messages?after=1`);
  assert.deepEqual(
    items.map(({ text }) => text),
    [message.text],
  );
});

test('a conversation has the time of the last message that its reader can see', async () => {
  const { minh, path, hers } = await startTalking();
  const first = await hers.say('Chào anh');
  await eventually(() => Date.now() > Date.parse(first.sentAt));
  const second = await hers.say('Buy a certificate');
  await hide(await server.addMember({ role: 'moderator' }), 'message', second.id, minh);
  assert.equal((await minh.get(path)).lastMessageAt, first.sentAt);
});
