import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { SettingsError } from '../backend/platform/settings.js';

const NO_SUCH_DATABASE = '3D000';
const EXAMPLE = 'DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/chalkbridge_dev';
const { username } = userInfo();

// Linux packages let a local user in through the socket, but ask for a password over TCP.
const socketFolder = ['/var/run/postgresql', '/tmp'].find((folder) =>
  existsSync(`${folder}/.s.PGSQL.5432`),
);
const localServer = `postgres://${encodeURIComponent(username)}@127.0.0.1:5432`;

export const developmentDatabaseUrl =
  process.env.DATABASE_URL ||
  `${localServer}/chalkbridge_dev${socketFolder ? `?host=${socketFolder}` : ''}`;

export const developmentDatabaseName = () => new pg.Client(developmentDatabaseUrl).database;

/** The address of another database on the same server. */
export const databaseUrlFor = (name) =>
  developmentDatabaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

function explain(error, { host, port, user }) {
  const server = `PostgreSQL at ${host}:${port}`;
  if (error.syscall || error instanceof AggregateError || /timeout/.test(error.message))
    return `${server} does not answer. Start it (version 15 or later), or set ${EXAMPLE}`;
  const remedies = {
    28000: `Run \`sudo -u postgres createuser --createdb ${user}\`, or set`,
    42501: `Run \`sudo -u postgres psql -c 'alter role "${user}" createdb'\`, or set`,
  };
  const reason = /^SASL/.test(error.message) ? 'it needs a password' : error.message;
  return `${server} refused "${user}": ${reason}. ${remedies[error.code] ?? 'Set'} ${EXAMPLE}`;
}

async function runOn(connectionString, statement, values) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return await client.query(statement, values);
  } catch (cause) {
    throw new SettingsError(explain(cause, client), { cause });
  } finally {
    await client.end();
  }
}

export const administer = (statement, values) =>
  runOn(databaseUrlFor('postgres'), statement, values);

const createDatabase = (name) =>
  administer(`create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`);

export async function createDevelopmentDatabaseIfMissing() {
  try {
    await runOn(developmentDatabaseUrl, 'select');
  } catch (error) {
    if (error.cause?.code !== NO_SUCH_DATABASE) throw error;
    await createDatabase(developmentDatabaseName());
  }
}

export async function createThrowAwayDatabase() {
  const name = `chalkbridge_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name);
  return {
    url: databaseUrlFor(name),
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
