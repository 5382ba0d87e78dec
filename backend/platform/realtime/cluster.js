import { createAdapter } from '@socket.io/postgres-adapter';
import { createPool } from '../database/pool.js';

// PostgreSQL refuses a payload of exactly 8,000 bytes, which the adapter's default lets through.
const MAX_NOTIFY_BYTES = 7900;
const CHANNEL_PREFIX = 'socket.io';
const GATHER_MS = 20;

const never = new Promise(() => {});

/** Carries events to the sockets of every server on this database. */
export function createCluster({ settings, log }, io) {
  const pool = createPool({ settings, log }, { max: 3 });
  let beginListening;
  const listening = new Promise((resolve) => (beginListening = resolve));
  let gathered = [];
  let isClosed = false;

  function emitHere([rooms, event, payload, addedByRoom]) {
    if (!addedByRoom) return io.local.to(rooms).emit(event, payload);
    rooms.forEach((room, at) => {
      if (io.sockets.adapter.rooms.has(room))
        emitHere([room, event, { ...payload, ...addedByRoom[at] }]);
    });
  }
  io.on('gathered', (events) => events.forEach(emitHere));

  function passOn() {
    if (gathered.length > 0 && !isClosed) io.serverSideEmit('gathered', gathered);
    gathered = [];
  }

  /** The adapter asks for this connection at the start, and again after each loss. */
  async function connectListener() {
    // A failure would make the adapter try again for ever.
    if (isClosed) return never;
    const client = await pool.connect();
    try {
      await client.query(`listen "${CHANNEL_PREFIX}#/"`);
      if (isClosed) throw new Error('The server has stopped.');
    } catch (error) {
      client.release(error);
      throw error;
    }
    // The adapter abandons a lost connection without giving its place in the pool back.
    client.once('end', () => client.release(true));
    // Events and sign-outs were missed meanwhile. Each client comes back, is checked and catches up.
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
    beginListening();
    return client;
  }

  return {
    join() {
      const connections = { connect: connectListener, query: (...parts) => pool.query(...parts) };
      io.adapter(
        createAdapter(connections, {
          channelPrefix: CHANNEL_PREFIX,
          payloadThreshold: MAX_NOTIFY_BYTES,
          errorHandler: (err) => isClosed || log.warn({ err }, 'an event between servers was lost'),
        }),
      );
      return listening;
    },

    /** This server's sockets hear at once. The others get many events in one statement. */
    emit(...event) {
      emitHere(event);
      if (gathered.push(event) === 1) setTimeout(passOn, GATHER_MS);
    },

    async close() {
      passOn();
      isClosed = true;
      await io.close();
      await pool.end();
    },
  };
}
