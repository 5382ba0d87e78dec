import { once } from 'node:events';
import net from 'node:net';

/** Gives `preferred` if nothing listens there, and otherwise a port that the system picks. */
export async function freePort(preferred = 0, host = '127.0.0.1') {
  const probe = net.createServer().listen(preferred, host);
  try {
    await once(probe, 'listening');
  } catch (error) {
    if (error.code === 'EADDRINUSE') return freePort(0, host);
    throw error;
  }
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}
