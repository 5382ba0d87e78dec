import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { SettingsError } from '../settings.js';
import { sql } from './sql.js';

const MIGRATIONS = fileURLToPath(new URL('../../migrations', import.meta.url));

export function migrate({ settings, log }, count = Infinity) {
  return runner({
    databaseUrl: settings.databaseUrl,
    dir: MIGRATIONS,
    migrationsTable: 'migrations',
    direction: 'up',
    count,
    advisoryLockMode: 'wait',
    log: (message) => log.debug(message),
  });
}

async function refuseOtherPurpose(db, purpose) {
  const { exists } = await db.row(sql`select to_regclass('installation') is not null as exists`);
  const made = exists && (await db.row(sql`select purpose from installation`));
  if (made && made.purpose !== purpose) {
    throw new SettingsError(
      `DATABASE_URL names a ${made.purpose} database, which a ${purpose} server will not open.`,
    );
  }
}

/** A database belongs to development or to production for good, so test logins never meet real members. */
export async function prepareDatabase(platform, purpose) {
  await refuseOtherPurpose(platform.db, purpose);
  await migrate(platform);
  await platform.db.run(
    sql`insert into installation (purpose) values (${purpose}) on conflict do nothing`,
  );
}
