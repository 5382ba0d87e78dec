import { setTimeout as sleep } from 'node:timers/promises';

// A slow transfer would otherwise hold up a restart for as long as it lasts.
const GRACE_MS = 8000;
const SWEEP_MS = 50;

/** Takes no new connections, and lets the requests and socket events in hand finish. */
export async function drain(httpServer, realtime) {
  httpServer.prependListener('request', (request, response) =>
    response.setHeader('Connection', 'close'),
  );
  const sweeping = setInterval(() => httpServer.closeIdleConnections(), SWEEP_MS);
  const answered = new Promise((resolve) => httpServer.close(resolve));
  await Promise.race([
    Promise.all([answered, realtime.drain()]),
    sleep(GRACE_MS, undefined, { ref: false }),
  ]);
  clearInterval(sweeping);
  httpServer.closeAllConnections();
}
