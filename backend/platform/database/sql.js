import { escapeLiteral } from 'pg';
import sql, { empty, join, raw } from 'sql-template-tag';

export { sql, empty, join, raw };

export const cast = (value, type) => sql`${value}::${raw(type)}`;

/**
 * That an array column holds one of a few known choices. Given a parameter, the planner would take
 * any choice for rare and sort all of its matches, so each has a statement of its own.
 */
export const holds = (arrayColumn, choice) =>
  raw(`${arrayColumn} @> array[${escapeLiteral(choice)}]`);

/** A lock for what has no row to lock. It is held until the transaction ends. */
export const namedLock = (name) => sql`pg_advisory_xact_lock(hashtextextended(${name}, 0))`;

/** A time inside JSON, where the driver cannot write it as the API does. */
export const isoTime = (timeColumn) =>
  raw(`to_char(${timeColumn} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`);

const column = (field) => raw(field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`));
const given = (values) => Object.entries(values).filter(([, value]) => value !== undefined);
const equalities = (values) =>
  given(values).map(([field, value]) => sql`${column(field)} = ${value}`);

// Keys below become column names, so they come from code or from a schema's output, never raw input.
// Undefined values are left out.

/** `t.language = $1 and t.level = $2`, from `{ 't.language': …, 't.level': … }`. */
export const matching = (filters) => join([sql`true`, ...equalities(filters)], ' and ');

/** `title = $1, body_html = $2`, for an update. */
export const assignments = (changes) => join(equalities(changes), ', ');

/** `(title, body_html) values ($1, $2)`, for an insert. */
export function columnValues(record) {
  const entries = given(record);
  return sql`(${join(entries.map(([field]) => column(field)))}) values (${join(entries.map(([, value]) => value))})`;
}

/** For a `from` clause: `records` as the table `name`, with a column of each of `types`. */
export function tableOf(name, types, records) {
  const valuesOf = (field) => records.map((record) => record[field]);
  const arrays = Object.entries(types).map(([field, type]) => cast(valuesOf(field), `${type}[]`));
  return sql`unnest(${join(arrays)}) ${raw(name)} (${join(Object.keys(types).map(column))})`;
}
