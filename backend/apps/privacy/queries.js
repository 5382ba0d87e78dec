import { camelCase } from '../../platform/database/database.js';
import { empty, join, namedLock, raw, sql } from '../../platform/database/sql.js';

/** A slow request and the task that takes over from it take turns on this lock. */
export const lockErasure = (db, userId) => db.run(sql`select ${namedLock(`erasing ${userId}`)}`);

const PAGE_SIZE = 200;

/** Every row of `select`. Between pages it holds no connection, however slow the reader is. */
export async function* everyRow(db, { select, key = ['id'] }) {
  const columns = raw(key.join(', '));
  let after = empty;
  for (;;) {
    const rows = await db.rows(
      sql`select * from (${select}) own ${after} order by ${columns} limit ${PAGE_SIZE}`,
    );
    yield* rows;
    if (rows.length < PAGE_SIZE) return;
    after = sql`where (${columns}) > (${join(key.map((column) => rows.at(-1)[camelCase(column)]))})`;
  }
}
