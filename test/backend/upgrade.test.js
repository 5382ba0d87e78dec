import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { hash } from '@node-rs/argon2';
import { createDatabase } from '../../backend/platform/database/database.js';
import { migrate } from '../../backend/platform/database/migrate.js';
import { raw, sql } from '../../backend/platform/database/sql.js';
import { createLog } from '../../backend/platform/log.js';
import { createThrowAwayDatabase } from '../../dev/localDatabase.js';
import { createApiClient } from '../support/apiClient.js';
import { startTestServer } from '../support/testServer.js';

const password = randomUUID();

async function fill(db) {
  for (const name of ['lan', 'minh', 'spammer']) {
    const { id } = await db.row(sql`
      insert into users (email, password_hash, terms_accepted_at)
      values (${`${name}@example.com`}, ${await hash(password)}, now()) returning id`);
    await db.run(sql`
      insert into profiles (user_id, account_type, display_name, country, languages)
      values (${id}, 'teacher', ${`Nguyễn ${name}`}, 'VN', '{ja}')`);
  }
  await db.run(sql`insert into blocks (blocker_id, blocked_id) values (1, 3)`);
  await db.run(sql`insert into sessions (user_id) values (1)`);
}

const readAll = (db) =>
  Array.fromAsync(['users', 'profiles', 'blocks', 'sessions'], (table) =>
    db.rows(sql`select to_jsonb(t) from ${raw(table)} t order by t`),
  );

test('a database filled at the first migration opens whole after all of them', async () => {
  await using parts = new AsyncDisposableStack();
  const database = parts.adopt(await createThrowAwayDatabase(), ({ drop }) => drop());
  const platform = { settings: { databaseUrl: database.url }, log: createLog('error') };
  const db = parts.adopt(createDatabase(platform), ({ close }) => close());
  await migrate(platform, 1);
  await fill(db);
  const before = await readAll(db);

  const server = await startTestServer({ env: { DATABASE_URL: database.url } });
  parts.defer(server.stop);
  assert.partialDeepStrictEqual(await readAll(server.db), before);

  const signIn = await server.guest.post('/auth/signin', { email: 'lan@example.com', password });
  const lan = createApiClient(server.url, signIn.accessToken);
  const found = async (query) =>
    (await lan.get(`/profiles?${query}`)).items.map(({ displayName }) => displayName);
  for (const query of ['country=VN', 'language=ja'])
    assert.deepEqual(await found(query), ['Nguyễn minh'], query);
  await lan.post('/threads', { title: 'Still here', bodyHtml: '<p>Yes</p>', language: 'ja' });
  assert.equal((await server.addMember()).id, '4');
});
