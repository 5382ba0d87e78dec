import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sql } from '../../backend/platform/database/sql.js';
import { createSmtpMailer } from '../../backend/platform/mail/smtpMailer.js';
import { readSettings } from '../../backend/platform/settings.js';
import { openFileStore } from '../../backend/platform/storage/fileStore.js';
import { createServer } from '../../backend/server.js';
import { createThrowAwayDatabase } from '../../dev/localDatabase.js';
import { createApiClient } from './apiClient.js';
import { eventually } from './eventually.js';
import { freePort } from './freePort.js';
import { addMember, connectSocket } from './members.js';
import { startSmtpInbox } from './smtpInbox.js';

async function noTaskIsDue(db, { previews = false } = {}) {
  // Wakes the workers, which would otherwise see a moved clock only at their next poll.
  await db.run(sql`select pg_notify('jobs:insert', '{"count":4}')`);
  const due = await db.row(sql`
    select from graphile_worker.jobs
    where (task_identifier = 'preparePreview') = ${previews}
      and (locked_at is not null or (run_at <= ${new Date()} and attempts < max_attempts)) limit 1`);
  return !due;
}

async function launch(settings, parts) {
  const running = createServer({
    settings,
    purpose: 'production',
    mailer: createSmtpMailer(settings),
    fileStore: await openFileStore(settings),
    ...parts,
  });
  await running.start();
  return running;
}

/** The production server on a throw-away database, a temporary folder and a real SMTP listener. */
export async function startTestServer({ env, ...parts } = {}) {
  const [database, inbox, filesDir] = await Promise.all([
    createThrowAwayDatabase(),
    startSmtpInbox(),
    mkdtemp(path.join(tmpdir(), 'chalkbridge-')),
  ]);
  const port = await freePort();
  const settings = readSettings({
    DATABASE_URL: database.url,
    TOKEN_SECRET: randomBytes(32).toString('hex'),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    PORT: String(port),
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Chalkbridge <hello@chalkbridge.example>',
    FILES_DIR: filesDir,
    LOG_LEVEL: 'error',
    ...env,
  });
  const running = await launch(settings, parts);

  const server = {
    ...running,
    settings,
    inbox,
    url: settings.publicUrl,
    guest: createApiClient(settings.publicUrl),
    addMember: (details) => addMember(server, details),
    connectSocket: (member) => connectSocket(server, member),
    finishTasks: () => eventually(() => noTaskIsDue(running.db), 'the task queue'),
    finishPreviews: () =>
      eventually(() => noTaskIsDue(running.db, { previews: true }), 'the previews', 300_000),
    /** A second server on the same database. It must be stopped first. */
    async startAnother() {
      const otherPort = await freePort();
      const other = await launch({ ...settings, port: otherPort }, parts);
      return { ...other, url: `http://127.0.0.1:${otherPort}` };
    },
    async stop() {
      await running.stop();
      await Promise.all([database.drop(), inbox.stop(), rm(filesDir, { recursive: true })]);
    },
  };
  return server;
}
