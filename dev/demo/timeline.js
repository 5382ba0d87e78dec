import { sql } from '../../backend/platform/database/sql.js';

const DAY_MS = 24 * 3600 * 1000;

const justWritten = (column) =>
  `${column} between now() - interval '1 minute' and clock_timestamp() + interval '1 minute'`;

function backdateTable({ name, columns }, index) {
  const changes = columns.map(
    (column) => `${column} = case when ${justWritten(column)} then $1 else ${column} end`,
  );
  return `step${index} as (
    update ${name} set ${changes.join(', ')} where ${columns.map(justWritten).join(' or ')})`;
}

/** One statement that moves every time just written, in any table, back to its parameter. */
async function backdatingStatement(db) {
  const tables = await db.rows(sql`
    select quote_ident(table_name) as name, array_agg(quote_ident(column_name)) as columns
    from information_schema.columns join information_schema.tables using (table_schema, table_name)
    where table_schema = 'public' and table_type = 'BASE TABLE'
      and udt_name = 'timestamptz' and is_generated = 'NEVER'
    group by table_name`);
  return `with ${tables.map(backdateTable).join(', ')} select`;
}

/**
 * Plays events oldest first, since lists are ordered by id, and dates what each one wrote.
 * It must run in a transaction, whose start marks which times are new.
 */
export async function replay(events, demo) {
  const text = await backdatingStatement(demo.db);
  const now = Date.now();
  for (const { daysAgo, happen } of events.toSorted((a, b) => b.daysAgo - a.daysAgo)) {
    await happen(demo);
    await demo.db.run({ text, values: [new Date(now - daysAgo * DAY_MS)] });
  }
}
