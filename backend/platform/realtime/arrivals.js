// Long enough for the events to leave before the ping, and for a burst to share one.
const PING_AFTER_MS = 50;

/**
 * Gives `afterArrival(react)`, which calls back once the device has all that was sent to it so far.
 * A socket looks open for most of a minute after a phone loses its signal, so sending proves nothing.
 * Every WebSocket answers a ping by itself, and only after what came before the ping.
 */
export function watchArrivals(socket) {
  let waiting = [];
  let isAsking = false;

  function askSoon() {
    isAsking = waiting.length > 0;
    if (isAsking) setTimeout(ask, PING_AFTER_MS);
  }

  function ask() {
    if (!socket.connected) return;
    const { transport } = socket.conn;
    if (!transport.writable) return askSoon();
    const asked = waiting;
    waiting = [];
    function answered() {
      asked.forEach((react) => react());
      askSoon();
    }
    // A polling client is writable only once it has taken the last answer and asked for more.
    if (transport.name === 'websocket') transport.socket.once('pong', answered).ping();
    else answered();
  }

  return function afterArrival(react) {
    waiting.push(react);
    if (!isAsking) askSoon();
  };
}
