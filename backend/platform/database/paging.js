import { calendarDate, characters, id, instant } from '@chalkbridge/rules/fields';
import { MAX_PAGE_SIZE, PAGE_SIZE } from '@chalkbridge/rules/paging';
import { z } from 'zod';
import { Refusal } from '../refusal.js';
import { cast, empty, join, raw, sql } from './sql.js';

const KEY_TYPES = {
  bigint: id,
  timestamptz: instant,
  date: calendarDate,
  integer: z.int32(),
  float8: z.number(),
  text: characters({ max: 200 }),
};

// PostgreSQL reuses a plan only when the limit is a literal, and a few sizes keep the plans few.
const FETCH_SIZES = [5, PAGE_SIZE, 50, MAX_PAGE_SIZE];

export const encodeCursor = (position) =>
  Buffer.from(JSON.stringify(position)).toString('base64url');

export function decodeCursor(schema, cursor) {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url')));
  } catch {
    throw new Refusal('bad_cursor');
  }
}

/** An order to page through. Each key is `[column, field in the row, SQL type]`; the last is unique. */
export function ordering(direction, ...keys) {
  const position = z.tuple(keys.map(([, , type]) => KEY_TYPES[type]));
  const comparison = raw(
    `(${keys.map(([column]) => column).join(', ')}) ${direction === 'desc' ? '<' : '>'}`,
  );
  return {
    clause: raw(keys.map(([column]) => `${column} ${direction}`).join(', ')),
    cursorAt: (row) => encodeCursor(keys.map(([, field]) => row[field])),
    after(cursor) {
      const values = decodeCursor(position, cursor).map((value, index) =>
        cast(value, keys[index][2]),
      );
      return sql`and ${comparison} (${join(values)})`;
    },
  };
}

/** One page of `select`, which must end inside its where clause. */
export async function fetchPage(db, order, { cursor, limit }, select) {
  const fetchSize = FETCH_SIZES.find((size) => size >= limit) + 1;
  const rows = await db.rows(
    sql`${select} ${cursor ? order.after(cursor) : empty} order by ${order.clause} limit ${raw(String(fetchSize))}`,
  );
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? order.cursorAt(items.at(-1)) : null };
}

/** A list that is never longer than one page. */
export const onlyPage = (items) => ({ items, nextCursor: null });

export const mapPage = (page, present) => ({
  ...page,
  items: page.items.map((item) => present(item)),
});
