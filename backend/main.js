import { createSmtpMailer } from './platform/mail/smtpMailer.js';
import { readSettings, SettingsError } from './platform/settings.js';
import { openFileStore } from './platform/storage/fileStore.js';
import { createServer } from './server.js';

const STOP_LIMIT_MS = 20_000;

function causeOf(error) {
  const { syscall, message } = error.errors?.[0] ?? error;
  if (syscall === 'listen') return `HOST and PORT cannot be used: ${message}`;
  if (['connect', 'getaddrinfo'].includes(syscall) || error.severity === 'FATAL')
    return `DATABASE_URL cannot be opened: ${message}`;
  return error instanceof SettingsError ? message : error;
}

async function stop(server) {
  // A hung database or mail server must not hold up a restart. Unfinished tasks are taken over.
  setTimeout(() => {
    console.error('Chalkbridge stopped without finishing its work.');
    process.exit(1);
  }, STOP_LIMIT_MS);
  await server.stop();
  process.exit();
}

try {
  const settings = readSettings(process.env);
  const server = createServer({
    settings,
    purpose: 'production',
    mailer: createSmtpMailer(settings),
    fileStore: await openFileStore(settings),
  });
  await server.start();
  // Ctrl-C arrives twice: from the terminal, and passed on by npm.
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stop(server)));
  console.log(
    `Chalkbridge is listening on ${settings.host}:${settings.port} for ${settings.publicUrl}`,
  );
} catch (error) {
  console.error('Chalkbridge cannot start.');
  console.error(causeOf(error));
  process.exit(1);
}
