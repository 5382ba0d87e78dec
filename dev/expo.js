import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const PUBLIC_FOLDER = '.expo/public';

const inDev = (path) => new URL(path, import.meta.url);

/** Expo reads the page's template only from inside its project, and the page links to /app. */
export function copyPublicFiles() {
  for (const folder of [PUBLIC_FOLDER, `${PUBLIC_FOLDER}/app`])
    cpSync(inDev('../frontend/public'), inDev(folder), { recursive: true });
  rmSync(inDev(`${PUBLIC_FOLDER}/app/index.html`));
  // A page with a manifest asks for the service worker, which only an export has.
  const page = inDev(`${PUBLIC_FOLDER}/index.html`);
  writeFileSync(page, readFileSync(page, 'utf8').replace(/<link rel="manifest".*>/, ''));
}

/** Runs Expo's development server on this folder, whose index.js hands the app its stand-ins. */
export function startExpo({ port, serverPort, phoneAddress, hasTerminal }) {
  copyPublicFiles();
  const command = ['start', '--go', '--port', port, '--host', phoneAddress ? 'lan' : 'localhost'];
  const child = spawn(
    process.execPath,
    ['--import', inDev('olderNode.js').href, EXPO_CLI, ...command],
    {
      cwd: import.meta.dirname,
      stdio: 'inherit',
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        EXPO_PUBLIC_FOLDER: PUBLIC_FOLDER,
        EXPO_UNSTABLE_BONJOUR: '0',
        EXPO_UNSTABLE_HEADLESS: hasTerminal ? '0' : '1',
        REACT_NATIVE_PACKAGER_HOSTNAME: phoneAddress,
        ...process.env,
        EXPO_PUBLIC_SERVER_PORT: serverPort,
      },
    },
  );
  const exited = once(child, 'exit');
  const read = async (path) => (await fetch(`http://127.0.0.1:${port}${path}`)).text();

  return {
    exited,

    /** Metro bundles at the first request, which would leave the browser blank for a minute. */
    async bundleForWeb() {
      let page;
      while (!(page = await read('/').catch(() => undefined))) await sleep(200);
      await read(page.match(/<script src="([^"]+)"/)[1]);
    },

    async stop() {
      child.kill();
      await exited;
    },
  };
}

/** Takes the web export's place on the server, so that links in mail open the app being edited. */
export const leadToExpo = (port) => (request, response, next) => {
  if (!/^\/(app(\/|$)|$)/.test(request.path)) return next();
  const path = request.path === '/' ? '/app/' : request.originalUrl;
  response.redirect(`http://${request.hostname}:${port}${path}`);
};
