import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { connect } from './connections.js';
import { eventually } from './eventually.js';
import { connectSocket } from './members.js';

/** Two connected members and their conversation. */
export async function addColleagues(server) {
  const lan = await server.addMember();
  const minh = await server.addMember({ displayName: 'Trần Quang Minh' });
  const connection = await connect(lan, minh);
  const { items } = await lan.get('/conversations');
  return { lan, minh, connection, conversationId: items[0].id };
}

/** A member's socket in a conversation. `offer` gives the acknowledgement, and `say` the message. */
export async function joinChat(server, member, conversationId) {
  const socket = await connectSocket(server, member);
  const signal = (event, more) => socket.emitWithAck(event, { conversationId, ...more });
  const offer = (text, more) => signal('message:send', { uuid: randomUUID(), text, ...more });
  return Object.assign(socket, {
    signal,
    offer,
    async say(...message) {
      const answer = await offer(...message);
      assert.ok(answer.ok, answer.code);
      return answer.message;
    },
    hear: (event, matches = () => true) =>
      eventually(() => socket.heard(event).find(matches), event),
  });
}
