import { Server } from 'socket.io';
import { asRefusal, validated } from '../refusal.js';
import { watchArrivals } from './arrivals.js';
import { createCluster } from './cluster.js';

const MAX_EVENT_BYTES = 64 * 1024;
// Past this the socket closes unanswered, so it leaves room to refuse a whole pasted book in words.
const MAX_FRAME_BYTES = 2 * 1024 * 1024;
// Room for a minute's messages sent all at once.
const MAX_WAITING_EVENTS = 350;
const BUSY = { ok: false, code: 'too_many_events', retryAfterSeconds: 1 };
const TOO_LARGE = { ok: false, code: 'event_too_large' };

function isTooLarge(parts) {
  try {
    return Buffer.byteLength(JSON.stringify(parts)) > MAX_EVENT_BYTES;
  } catch {
    // Nested too deeply to be measured.
    return true;
  }
}

const memberRoom = (memberId) => `member:${memberId}`;
const sessionRoom = (sessionId) => `session:${sessionId}`;

export function createRealtime({ settings, db, log, admit }) {
  const io = new Server({ maxHttpBufferSize: MAX_FRAME_BYTES, serveClient: false });
  const cluster = createCluster({ settings, log }, io);
  const declared = [];
  const arrivals = new Map();
  const greeters = [];
  const inHand = new Set();
  let isDraining = false;
  const logFailure = (err) => log.warn({ err }, 'work for a socket failed');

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

  /** One socket's events are handled in the order in which they were sent. */
  function answerInTurn(socket) {
    let turn = Promise.resolve();
    let waiting = 0;
    socket.onAny((name, ...parts) => {
      const event = declared.find((candidate) => candidate.name === name);
      // An event that gets no answer is sent again, to whichever server the device finds next.
      if (!event || isDraining) return;
      const acknowledge = typeof parts.at(-1) === 'function' ? parts.pop() : () => {};
      if (waiting === MAX_WAITING_EVENTS) return acknowledge(BUSY);
      // Refused out of turn, so that it is not held in memory while it waits.
      if (isTooLarge(parts)) return acknowledge(TOO_LARGE);
      waiting += 1;
      const answered = turn.then(async () => {
        acknowledge(await answer(socket, event, parts[0]));
        waiting -= 1;
        inHand.delete(answered);
      });
      inHand.add(answered);
      turn = answered;
    });
  }

  function reportArrivals(socket) {
    const afterArrival = watchArrivals(socket);
    socket.onAnyOutgoing((name, payload) => {
      const arrival = arrivals.get(name);
      if (arrival?.matters(payload, socket.data.id))
        afterArrival(() => arrival.react(payload).catch(logFailure));
    });
  }

  io.on('connection', (socket) => {
    if (isDraining) return socket.conn.close();
    socket.join([memberRoom(socket.data.id), sessionRoom(socket.data.sessionId)]);
    const expiry = setTimeout(
      () => socket.disconnect(true),
      socket.data.tokenExpiresAt - Date.now(),
    );
    socket.on('disconnect', () => clearTimeout(expiry));
    answerInTurn(socket);
    reportArrivals(socket);
    for (const greet of greeters) greet(socket.data.id).catch(logFailure);
  });

  return {
    declared,

    /** Declares a client's event. The contract holds `payload`, `returns` and what the gate reads. */
    on: (name, contract, handler) => declared.push({ name, writes: true, ...contract, handler }),

    /** Calls `react(payload)` once a device has the event, if it `matters(payload, memberId)`. */
    onArrival: (name, arrival) => arrivals.set(name, arrival),

    /** Calls `greet(memberId)` each time that a device connects. */
    onConnect: (greet) => greeters.push(greet),

    /** Reaches every device of these members, once the current transaction has committed. */
    tell(memberIds, event, payload) {
      // To Socket.IO, no rooms means everyone.
      if (memberIds.length > 0)
        db.afterCommit(() => cluster.emit(memberIds.map(memberRoom), event, payload));
    },

    /** As `tell`, where each of `copies` has a `userId` and is added to that member's payload. */
    tellEach(copies, event, payload) {
      const rooms = copies.map(({ userId }) => memberRoom(userId));
      db.afterCommit(() => cluster.emit(rooms, event, payload, copies));
    },

    endSessions(sessionIds) {
      if (sessionIds.length > 0)
        db.afterCommit(() => io.in(sessionIds.map(sessionRoom)).disconnectSockets(true));
    },

    /** Answers the events in hand, then drops each device in the way that makes it reconnect. */
    async drain() {
      isDraining = true;
      await Promise.all(inHand);
      for (const socket of io.sockets.sockets.values()) socket.conn.close();
    },

    attach: (httpServer) => io.attach(httpServer),
    start: cluster.join,
    close: cluster.close,
  };
}
