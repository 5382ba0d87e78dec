import { once } from 'node:events';
import net from 'node:net';

/**
 * A relay to a `net.connect` target. `cut` breaks every connection and refuses new ones, `stall`
 * leaves them open but silent, as a lost signal does, `stallAnswers` silences only the way back,
 * on new connections too, and `mend` undoes them all.
 */
export async function startRelay(target) {
  const sockets = new Set();
  const waysBack = new WeakSet();
  let isCut = false;
  let holdsAnswers = false;

  function carry(from, to) {
    sockets.add(from);
    from.on('data', (bytes) => to.write(bytes));
    from.on('error', () => {});
    from.on('close', () => {
      sockets.delete(from);
      to.end();
    });
  }

  const relay = net.createServer({ noDelay: true }, (near) => {
    if (isCut) return near.destroy();
    const far = net.connect({ ...target, noDelay: true });
    carry(near, far);
    carry(far, near);
    waysBack.add(far);
    if (holdsAnswers) far.pause();
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    isCut = true;
    sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    cut,
    stall: () => sockets.forEach((socket) => socket.pause()),
    stallAnswers() {
      holdsAnswers = true;
      sockets.forEach((socket) => waysBack.has(socket) && socket.pause());
    },
    mend() {
      isCut = false;
      holdsAnswers = false;
      sockets.forEach((socket) => socket.resume());
    },
    stop() {
      cut();
      relay.close();
    },
  };
}

export const startCuttableLink = ({ settings }) =>
  startRelay({ host: '127.0.0.1', port: settings.port });
