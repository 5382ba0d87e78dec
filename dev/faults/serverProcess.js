import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { freePort } from '../../test/support/freePort.js';

const ENTRY = path.join(import.meta.dirname, '../../backend/main.js');

/** The production server, with a `url` while it is up. `crashed` hears of an end that nobody asked for. */
export function createServerProcess(name, env, crashed) {
  let child;
  let ended;

  const server = {
    name,
    health: async () => (await fetch(`${server.url}/health`, { method: 'HEAD' })).status,

    async start() {
      // While it was down, any connection on this machine may have taken its old port.
      const PORT = await freePort();
      child = spawn(process.execPath, [ENTRY], {
        env: { ...env, PORT },
        stdio: ['ignore', 'pipe', 'pipe'],
      });
      let lastWords = '';
      child.stderr.on('data', (text) => (lastWords = (lastWords + text).slice(-2000)));
      ended = once(child, 'close').then(([code]) => {
        if (!child.killed) crashed(new Error(`The ${name} server ended by itself:\n${lastWords}`));
        server.url = undefined;
        return code;
      });
      const listening = new Promise((resolve) =>
        createInterface(child.stdout).on('line', (line) => /is listening/.test(line) && resolve()),
      );
      await Promise.race([listening, ended]);
      server.url = `http://127.0.0.1:${PORT}`;
    },

    /** Gives the exit code. */
    end(signal) {
      child?.kill(signal);
      return ended;
    },
  };
  return server;
}
