import { Server } from 'socket.io';
import { asRefusal, validated } from '../refusal.js';

const MAX_EVENT_BYTES = 64 * 1024;

const memberRoom = (memberId) => `member:${memberId}`;
const sessionRoom = (sessionId) => `session:${sessionId}`;

export function createRealtime({ db, log, admit }) {
  const io = new Server({ maxHttpBufferSize: MAX_EVENT_BYTES, serveClient: false });
  const declared = [];

  io.use(async (socket, next) => {
    try {
      const { id, sessionId, tokenExpiresAt } = await admit(socket.handshake.auth.token, {
        access: 'account',
      });
      socket.data = { id, sessionId, tokenExpiresAt };
      next();
    } catch (error) {
      const { code } = asRefusal(error, log);
      next(Object.assign(new Error(code), { data: { code } }));
    }
  });

  async function answer(socket, event, input) {
    try {
      // Asked at every event, so that a suspension or a sign-out binds an open socket at once.
      const member = await admit(socket.handshake.auth.token, event);
      const result = await event.handler({ member, payload: validated(event.payload, input) });
      return { ok: true, ...event.returns?.parse(result) };
    } catch (error) {
      const { code, fields, retryAfterSeconds } = asRefusal(error, log);
      return { ok: false, code, fields, retryAfterSeconds };
    }
  }

  io.on('connection', (socket) => {
    socket.join([memberRoom(socket.data.id), sessionRoom(socket.data.sessionId)]);
    const expiry = setTimeout(
      () => socket.disconnect(true),
      socket.data.tokenExpiresAt - Date.now(),
    );
    socket.on('disconnect', () => clearTimeout(expiry));

    // One socket's events are handled in the order in which they were sent.
    let turn = Promise.resolve();
    socket.onAny((name, ...parts) => {
      const event = declared.find((candidate) => candidate.name === name);
      if (!event) return;
      const acknowledge = typeof parts.at(-1) === 'function' ? parts.pop() : undefined;
      turn = turn.then(() => answer(socket, event, parts[0])).then(acknowledge);
    });
  });

  return {
    declared,

    /** Declares a client's event. The contract holds `payload`, `returns` and what the gate reads. */
    on: (name, contract, handler) => declared.push({ name, writes: true, ...contract, handler }),

    /** Reaches every device of these members, once the current transaction has committed. */
    tell(memberIds, event, payload) {
      // To Socket.IO, no rooms means everyone.
      if (memberIds.length > 0)
        db.afterCommit(() => io.to(memberIds.map(memberRoom)).emit(event, payload));
    },

    endSessions(sessionIds) {
      if (sessionIds.length > 0)
        db.afterCommit(() => io.in(sessionIds.map(sessionRoom)).disconnectSockets(true));
    },

    attach: (httpServer) => io.attach(httpServer),
    close: () => io.close(),
  };
}
