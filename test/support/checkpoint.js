import { cp, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { raw, sql } from '../../backend/platform/database/sql.js';

export const listTables = (db) =>
  db.rows(sql`
    select table_name::text as name, string_agg(quote_ident(column_name), ', ') as columns,
      exists (select from information_schema.triggers
        where event_object_table = table_name and action_timing = 'AFTER') as has_effects
    from information_schema.columns join information_schema.tables using (table_schema, table_name)
    where table_schema = 'public' and table_type = 'BASE TABLE' and is_generated = 'NEVER'
    group by table_name order by 1`);

// Foreign keys are checked at the end of a statement, so within one the tables need no order.
const atOnce = (statements) =>
  `with ${statements.map((statement, at) => `step${at} as (${statement})`).join(', ')} select 1`;

function restoringSteps(tables) {
  const switchTriggers = (state) =>
    tables
      .filter(({ hasEffects }) => hasEffects)
      .map(({ name }) => `alter table ${name} ${state} trigger user`);
  const refill = ({ name, columns }) =>
    `insert into ${name} (${columns}) overriding system value select ${columns} from checkpoint.${name}`;
  return [
    ...switchTriggers('disable'),
    atOnce(tables.map(({ name }) => `delete from ${name}`)),
    atOnce(tables.map(refill)),
    ...switchTriggers('enable'),
  ];
}

/** Copies a test server's rows and files, so that `restore` can undo whatever a test does next. */
export async function takeCheckpoint({ db, settings: { filesDir }, finishTasks }) {
  const tables = await listTables(db);
  await db.run(sql`delete from rate_limits`);
  await db.run(sql`create schema checkpoint`);
  for (const { name } of tables)
    await db.run(raw(`create table checkpoint.${name} as table ${name}`));
  await db.run(
    raw(
      `create procedure checkpoint.restore() language sql as $$ ${restoringSteps(tables).join('; ')} $$`,
    ),
  );
  const copy = await mkdtemp(path.join(tmpdir(), 'chalkbridge-'));
  await cp(filesDir, copy, { recursive: true });
  const folders = new Set(await readdir(copy));

  return {
    async restore() {
      await finishTasks();
      await db.run(sql`call checkpoint.restore()`);
      for (const folder of folders.difference(new Set(await readdir(filesDir))))
        await cp(path.join(copy, folder), path.join(filesDir, folder), { recursive: true });
    },
    discard: () => rm(copy, { recursive: true }),
  };
}
