import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

export const developmentDatabaseUrl =
  process.env.DATABASE_URL || `postgres://${userInfo().username}@127.0.0.1:5432/chalkbridge_dev`;

/** The address of another database on the same server. */
export function databaseUrlFor(name) {
  const url = new URL(developmentDatabaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

export async function administer(statement, values) {
  const client = new pg.Client(databaseUrlFor('postgres'));
  await client.connect();
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function createThrowAwayDatabase() {
  const name = `chalkbridge_test_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${name} template template0 encoding 'UTF8'`);
  return {
    url: databaseUrlFor(name),
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
