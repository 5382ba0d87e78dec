import { createSmtpMailer } from './platform/mail/smtpMailer.js';
import { readSettings, SettingsError } from './platform/settings.js';
import { createFolderStore } from './platform/storage/folderStore.js';
import { createServer } from './server.js';

function causeOf(error) {
  const { syscall, message } = error.errors?.[0] ?? error;
  if (syscall === 'listen') return `HOST and PORT cannot be used: ${message}`;
  if (['connect', 'getaddrinfo'].includes(syscall) || error.severity === 'FATAL')
    return `DATABASE_URL cannot be opened: ${message}`;
  return error instanceof SettingsError ? message : error;
}

try {
  const settings = readSettings(process.env);
  const server = createServer({
    settings,
    purpose: 'production',
    mailer: createSmtpMailer(settings),
    fileStore: createFolderStore(settings),
  });
  await server.start();
  // Ctrl-C arrives twice: from the terminal, and passed on by npm.
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => (stopping ??= server.stop()));
  console.log(
    `Chalkbridge is listening on ${settings.host}:${settings.port} for ${settings.publicUrl}`,
  );
} catch (error) {
  console.error('Chalkbridge cannot start.');
  console.error(causeOf(error));
  process.exit(1);
}
