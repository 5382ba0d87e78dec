import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import * as fc from 'fast-check';
import { addColleagues, joinChat } from '../support/chat.js';
import { createStorage, startChatDevice } from '../support/chatDevice.js';
import { eventually } from '../support/eventually.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.stop());

const textsOf = (messages) => messages.map(({ text }) => text);
const syncedTo = (device, seq) =>
  eventually(
    () => device.history().conversation && device.history().syncedSeq === seq,
    `message ${seq}`,
  );

async function startHerPhone(t) {
  const { lan, minh, conversationId } = await addColleagues(server);
  const phone = await startChatDevice(server, lan, conversationId);
  t.after(phone.stop);
  await phone.reconnect();
  await syncedTo(phone, 0);
  return { lan, minh, phone, his: await joinChat(server, minh, conversationId) };
}

const MISHAPS = {
  loseAcknowledgement: ({ losses }) => (losses.acknowledgements += 1),
  loseEvent: ({ losses }) => (losses.events += 1),
  disconnect: (device) => device.disconnect(),
  reconnect: (device) => device.reconnect(),
  restart: (device) => device.restart(),
};

// Her first two devices are browser tabs with one storage, and so one queue.
const QUEUES = ['browser', 'browser', 'phone', 'his'];

const step = fc.record({
  at: fc.nat(QUEUES.length - 1),
  act: fc.oneof(fc.constant('write'), fc.constantFrom(...Object.keys(MISHAPS))),
  letTrafficFlow: fc.boolean(),
});

async function play(steps, devices) {
  const written = [];
  for (const { at, act, letTrafficFlow } of steps) {
    if (act === 'write') {
      written.push(`${QUEUES[at]} ${written.length}`);
      await devices[at].write(written.at(-1));
    } else await MISHAPS[act](devices[at]);
    if (letTrafficFlow) await server.guest.get('/health');
  }
  for (const { losses } of devices) Object.assign(losses, { acknowledgements: 0, events: 0 });
  await Promise.all(devices.map((device) => device.reconnect()));
  return written;
}

test('whatever is lost, cut or restarted, every message arrives once and in order', async () => {
  async function holds(steps) {
    const { lan, minh, conversationId } = await addColleagues(server);
    const storages = Object.fromEntries(QUEUES.map((queue) => [queue, createStorage()]));
    const devices = await Promise.all(
      QUEUES.map((queue) =>
        startChatDevice(server, queue === 'his' ? minh : lan, conversationId, storages[queue]),
      ),
    );
    try {
      const written = await play(steps, devices);
      await eventually(
        () => devices.every((device) => device.outbox().length === 0),
        'empty queues',
      );
      const { items } = await lan.get(
        `/conversations/${conversationId}/messages?after=0&limit=100`,
      );
      for (const queue of QUEUES) {
        const isFromIt = (text) => text.startsWith(queue);
        assert.deepEqual(textsOf(items).filter(isFromIt), written.filter(isFromIt));
      }
      for (const device of devices) {
        await syncedTo(device, written.length);
        while (device.history().hasEarlier) await device.loadEarlier();
        assert.deepEqual(textsOf(device.history().messages), textsOf(items));
      }
    } finally {
      devices.forEach((device) => device.stop());
    }
  }
  const steps = fc.array(step, { minLength: 40, maxLength: 100 });
  await fc.assert(fc.asyncProperty(steps, holds), { seed: 2027, numRuns: 12, endOnFailure: true });
});

test('when the acknowledgement is lost the app sends again, and there is one message', async (t) => {
  const { phone, his } = await startHerPhone(t);
  Object.assign(phone.losses, { acknowledgements: 1, events: 1 });
  await phone.write('once');
  await eventually(() => phone.outbox().length === 0);
  assert.deepEqual(textsOf(phone.history().messages), ['once']);
  assert.deepEqual(textsOf(his.heard('message:new')), ['once']);
});

test('a gap in the numbers is filled without reconnecting', async (t) => {
  const { phone, his } = await startHerPhone(t);
  phone.losses.events = 2;
  for (const text of ['one', 'two', 'three']) await his.say(text);
  await syncedTo(phone, 3);
  assert.deepEqual(textsOf(phone.history().messages), ['one', 'two', 'three']);
});

test('a message refused for good keeps its text and holds up no other', async (t) => {
  const { phone } = await startHerPhone(t);
  await phone.write('with a file that is gone', { attachmentKey: '999999' });
  await phone.write('next');
  await syncedTo(phone, 1);
  phone.restart();
  await eventually(() => phone.outbox().length === 1);
  assert.partialDeepStrictEqual(phone.outbox(), [
    { text: 'with a file that is gone', refusal: { code: 'file_unavailable' } },
  ]);
});

test('the queue waits in order through an expired token', async (t) => {
  const { phone } = await startHerPhone(t);
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 16 * 60_000 });
  for (const text of ['one', 'two']) await phone.write(text);
  await phone.reconnect();
  await syncedTo(phone, 2);
  assert.deepEqual(textsOf(phone.history().messages), ['one', 'two']);
});

test('messages deleted while the reader was away leave her copy', async (t) => {
  const { minh, phone, his } = await startHerPhone(t);
  await his.say('his');
  await phone.write('hers');
  await syncedTo(phone, 2);
  phone.disconnect();
  await minh.delete('/me', { password: minh.password });
  await phone.reconnect();
  await eventually(() => phone.history().conversation.locked);
  assert.deepEqual(textsOf(phone.history().messages), ['hers']);
});

test('the queue waits in order through the rate limit, even with no room in the storage', async (t) => {
  const { lan, conversationId } = await addColleagues(server);
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  const hers = await joinChat(server, lan, conversationId);
  await Promise.all(Array.from({ length: 300 }, () => hers.say('earlier')));
  t.mock.timers.tick(59_500);

  t.mock.method(console, 'error', () => {});
  const storage = { ...createStorage(), write: () => Promise.reject(new Error('Full.')) };
  const phone = await startChatDevice(server, lan, conversationId, storage);
  t.after(phone.stop);
  for (const text of ['one', 'two']) await phone.write(text);
  await eventually(() => phone.answers.some(({ code }) => code === 'too_many_messages'));
  t.mock.timers.tick(1000);
  await syncedTo(phone, 302);
  assert.deepEqual(textsOf(phone.history().messages.slice(-2)), ['one', 'two']);
});
