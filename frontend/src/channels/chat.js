import { io } from 'socket.io-client';

const ACKNOWLEDGEMENT_MS = 15_000;
const REFUSED_RETRY_MS = 2000;
const OPENING_MS = 3000;

/**
 * The live link to the server: `open()`, `close()`, `isOpen()`, `on(event, handler)`, which gives
 * a function that stops listening, and `send(event, payload)`, which gives the acknowledgement.
 * `signal(event, payload)` wants no answer, and is dropped while the link is down.
 * `untilTried()` waits while the link is opening, but only a moment.
 * `connect` fires each time that the link comes up. `onAny(handler)` hears it and every event.
 */
export function createChatChannel({ serverUrl, accessToken, renewToken }) {
  let retry;
  // WebSocket only: polling would need a load balancer with sticky sessions.
  const socket = io(serverUrl, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    auth: (give) =>
      accessToken().then(
        (token) => give({ token }),
        () => give({}),
      ),
  });
  let isWanted = false;

  // Socket.IO retries a lost link by itself, but not one that the server refused or ended.
  async function comeBack(error) {
    if (socket.active || !isWanted) return;
    if (error.data?.code === 'unauthenticated') await renewToken().catch(() => {});
    clearTimeout(retry);
    if (isWanted) retry = setTimeout(() => socket.connect(), error.data ? REFUSED_RETRY_MS : 0);
  }
  socket.on('connect_error', comeBack).on('disconnect', comeBack);

  return {
    open() {
      isWanted = true;
      if (!socket.active) socket.connect();
    },
    close() {
      isWanted = false;
      clearTimeout(retry);
      socket.disconnect();
    },
    isOpen: () => socket.connected,
    untilTried: () =>
      new Promise((resolve) => {
        if (socket.connected || !socket.active) return resolve();
        const patience = setTimeout(end, OPENING_MS);
        function end() {
          clearTimeout(patience);
          socket.off('connect', end).off('connect_error', end);
          resolve();
        }
        socket.on('connect', end).on('connect_error', end);
      }),
    on(event, handler) {
      socket.on(event, handler);
      return () => socket.off(event, handler);
    },
    onAny(handler) {
      const connected = () => handler('connect');
      socket.onAny(handler).on('connect', connected);
      return () => socket.offAny(handler).off('connect', connected);
    },
    signal: (event, payload) => socket.connected && socket.emit(event, payload),
    send: (event, payload) => socket.timeout(ACKNOWLEDGEMENT_MS).emitWithAck(event, payload),
  };
}
