import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { raw, sql } from '../../../backend/platform/database/sql.js';
import { listTables } from '../../support/checkpoint.js';
import { readableIn } from './lookAround.js';
import { server } from './world.js';

const {
  db,
  settings: { filesDir },
} = server;

async function readTable(name) {
  const values = (await db.rows(sql`select * from ${raw(name)}`)).flatMap(Object.values);
  const texts = values.map((value) =>
    Buffer.isBuffer(value) ? readableIn(value) : JSON.stringify(value),
  );
  return { place: name, text: texts.join(' ') };
}

/** Every table, queued task and stored file, as `{ place, text }`. */
export async function readAllThatIsStored() {
  const tables = [
    ...(await listTables(db)).map(({ name }) => name),
    'graphile_worker._private_jobs',
  ];
  const entries = await readdir(filesDir, { recursive: true, withFileTypes: true });
  const files = entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
  return Promise.all([
    ...tables.map(readTable),
    ...files.map(async (place) => ({ place, text: readableIn(await readFile(place)) })),
  ]);
}

/** The columns that refer to members and still hold this one's id. */
export async function columnsNaming(member) {
  const references = await db.rows(sql`
    select conrelid::regclass::text as table, attname::text as column
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where contype = 'f' and confrelid in ('users'::regclass, 'profiles'::regclass)`);
  const names = [];
  for (const { table, column } of references)
    if (await db.row(sql`select from ${raw(table)} where ${raw(column)} = ${member.id}`))
      names.push(`${table}.${column}`);
  return names.sort();
}

export async function foldersWithoutRecords() {
  const recorded = (await db.rows(sql`select id from files`)).map(({ id }) => id);
  return (await readdir(filesDir)).filter((folder) => !recorded.includes(folder));
}

export const tasksFor = (member) =>
  db.rows(
    sql`select payload from graphile_worker._private_jobs where payload ->> 'userId' = ${member.id}`,
  );
