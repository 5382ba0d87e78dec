import { createSmtpMailer } from './platform/mail/smtpMailer.js';
import { readSettings, SettingsError } from './platform/settings.js';
import { createFolderStore } from './platform/storage/folderStore.js';
import { createServer } from './server.js';

try {
  const settings = readSettings(process.env);
  const server = createServer({
    settings,
    purpose: 'production',
    mailer: createSmtpMailer(settings),
    fileStore: createFolderStore(settings),
  });
  await server.start();
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => server.stop());
  console.log(
    `Chalkbridge is listening on ${settings.host}:${settings.port} for ${settings.publicUrl}`,
  );
} catch (error) {
  console.error('Chalkbridge cannot start.');
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
