import { randomBytes } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { mkdir, mkdtempDisposable, rename, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { createDatabase } from '../../backend/platform/database/database.js';
import { createLog } from '../../backend/platform/log.js';
import { startRelay } from '../../test/support/cuttableLink.js';
import { eventually } from '../../test/support/eventually.js';
import { startSmtpInbox } from '../../test/support/smtpInbox.js';
import { createThrowAwayDatabase } from '../localDatabase.js';
import { createServerProcess } from './serverProcess.js';

const PATIENCE_MS = 120_000;

const hostAndPort = (url) => ({ host: '127.0.0.1', port: new URL(url).port });

/** The servers reach their folder through a link, since permissions would not stop root. */
async function openFiles(root) {
  const [folder, obstacle, link, next] = ['files', 'obstacle', 'link', 'next'].map((name) =>
    path.join(root, name),
  );
  const leadTo = (target) => symlink(target, next).then(() => rename(next, link));
  await Promise.all([mkdir(folder), writeFile(obstacle, ''), leadTo(folder)]);
  return { folder, link, refuse: () => leadTo(obstacle), mend: () => leadTo(folder) };
}

/** Two servers, started at once on an empty database, with a way to break all that they lean on. */
export async function openStage(parts, outerSignal) {
  const failure = new AbortController();
  const signal = AbortSignal.any([outerSignal, failure.signal]);
  setMaxListeners(0, signal);
  const fail = (error) => failure.abort(error);
  const keep = (part) => parts.adopt(part, ({ stop }) => stop());

  const { url: databaseUrl } = parts.adopt(await createThrowAwayDatabase(), ({ drop }) => drop());
  const db = createDatabase({ settings: { databaseUrl }, log: createLog('error') });
  parts.defer(db.close);
  const inbox = keep(await startSmtpInbox());
  const mailLink = keep(await startRelay(hostAndPort(inbox.url)));
  const root = parts.use(await mkdtempDisposable(path.join(tmpdir(), 'chalkbridge-faults-')));
  const files = await openFiles(root.path);
  const env = {
    TOKEN_SECRET: randomBytes(32).toString('hex'),
    PUBLIC_URL: 'http://127.0.0.1',
    SMTP_URL: mailLink.url.replace('http', 'smtp'),
    MAIL_FROM: 'hello@chalkbridge.example',
    FILES_DIR: files.link,
    LOG_LEVEL: 'error',
  };

  async function addServer(name) {
    const { host, port, user, password, database } = new pg.Client(databaseUrl);
    const postgres = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
    const databaseLink = keep(await startRelay(postgres));
    const login = new URLSearchParams({ user, password: password ?? '', application_name: name });
    const DATABASE_URL = `${databaseLink.url.replace('http', 'postgres')}/${database}?${login}`;
    const server = createServerProcess(name, { ...env, DATABASE_URL }, fail);
    parts.defer(() => server.end('SIGKILL'));
    return Object.assign(server, { databaseLink });
  }

  const servers = [await addServer('first'), await addServer('second')];
  parts.defer(fail);
  await Promise.all(servers.map((server) => server.start()));

  const until = (what, look) =>
    eventually(() => signal.throwIfAborted() ?? look(), what, PATIENCE_MS);
  return { db, inbox, mailLink, files, servers, signal, fail, until };
}
