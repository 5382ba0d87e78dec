import path from 'node:path';
import { readSettings, SettingsError } from '../backend/platform/settings.js';
import { createFolderStore } from '../backend/platform/storage/folderStore.js';
import { createServer } from '../backend/server.js';
import { freePort } from '../test/support/freePort.js';
import { addDemoData } from './demo/index.js';
import { loginOf } from './demo/members.js';
import { leadToExpo, startExpo } from './expo.js';
import {
  createDevelopmentDatabaseIfMissing,
  developmentDatabaseName,
  developmentDatabaseUrl,
} from './localDatabase.js';
import { openMailbox } from './mailbox.js';
import { addressForPhones } from './network.js';

const hasTerminal = Boolean(process.stdin.isTTY && process.stdout.isTTY);
// With no terminal there is no code for a phone to scan, so the test logins stay off the network.
const phoneAddress = addressForPhones(process.env.HOST || (hasTerminal ? '0.0.0.0' : 'localhost'));
const running = [];

function developmentSettings() {
  const port = process.env.PORT || '4000';
  return readSettings({
    DATABASE_URL: developmentDatabaseUrl,
    HOST: phoneAddress ? '0.0.0.0' : '127.0.0.1',
    PORT: port,
    PUBLIC_URL: `http://${phoneAddress ?? 'localhost'}:${port}`,
    TOKEN_SECRET: 'known to everyone, so for development only',
    SMTP_URL: 'smtp://mailbox.invalid',
    MAIL_FROM: 'Chalkbridge <hello@chalkbridge.example>',
    FILES_DIR: path.join(import.meta.dirname, '../data/development', developmentDatabaseName()),
    LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
  });
}

function printAddresses({ settings, expoPort, mailbox }) {
  const { email, password } = loginOf('lan');
  const onPhone = phoneAddress
    ? `open exp://${phoneAddress}:${expoPort} in Expo Go, on the same Wi-Fi`
    : 'join a network, run HOST=0.0.0.0 npm run dev, and open the address shown here in Expo Go';
  console.log(`
Chalkbridge is running. Ctrl-C stops it.

  Browser      http://localhost:${expoPort}/app/
  Phone        ${onPhone}
  Test logins  ${email} with the password ${password}; more in dev/README.md
  Mailbox      ${mailbox.url} (mail is printed here too)
  API          http://localhost:${settings.port}
`);
}

async function start() {
  const settings = developmentSettings();
  const { host, port } = settings;
  const sparePort = await freePort(port, host);
  if (sparePort !== port) {
    throw new SettingsError(
      `Port ${port} is in use. Stop what is using it, or run PORT=${sparePort} npm run dev`,
    );
  }
  await createDevelopmentDatabaseIfMissing();

  const beside = (preferred) => freePort(preferred === port ? 0 : preferred, host);
  const mailbox = await openMailbox(await beside(8025));
  running.push(mailbox);

  const expoPort = await beside(8081);
  const hostnames = ['localhost', '127.0.0.1', phoneAddress].filter(Boolean);
  const server = createServer({
    settings,
    purpose: 'development',
    mailer: mailbox,
    fileStore: createFolderStore(settings),
    extraOrigins: hostnames.map((hostname) => `http://${hostname}:${expoPort}`),
    webApp: leadToExpo(expoPort),
  });
  await server.start();
  running.push(server);
  if (await addDemoData(server)) console.log('Added the demo data.');

  console.log('Bundling the app. The first time takes a minute or two.');
  const expo = startExpo({ port: expoPort, serverPort: port, phoneAddress, hasTerminal });
  running.push(expo);
  // Expo reads the keyboard, so in a terminal it is the one that hears Ctrl-C.
  expo.exited.then(([exitCode]) => stop(exitCode ?? 1));
  await expo.bundleForWeb();
  printAddresses({ settings, expoPort, mailbox });
}

let isStopping = false;

async function stop(exitCode) {
  if (isStopping) return;
  isStopping = true;
  await Promise.allSettled(running.map((part) => part.stop()));
  process.exit(exitCode);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stop(0));

start().catch((error) => {
  if (isStopping) return;
  console.error(
    'Chalkbridge cannot start.',
    error instanceof SettingsError ? error.message : error,
  );
  stop(1);
});
