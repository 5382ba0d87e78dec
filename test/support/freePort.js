import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';

// Below the ports that the system hands out, one of which could be taken again before it is used.
const anyPort = () => randomInt(11_000, 32_000);

/** Gives `preferred` if nothing listens there, and otherwise another port. */
export async function freePort(preferred = anyPort(), host = '127.0.0.1') {
  const probe = net.createServer().listen(preferred, host);
  try {
    await once(probe, 'listening');
  } catch (error) {
    if (error.code === 'EADDRINUSE') return freePort(anyPort(), host);
    throw error;
  }
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}
