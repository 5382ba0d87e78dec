import { z } from 'zod';
import { columnValues, sql } from '../database/sql.js';
import { Refusal, validated } from '../refusal.js';

const HEADER = 'Idempotency-Key';
export const idempotencyHeader = z.object({ [HEADER]: z.string().max(200).optional() });

export const idempotencyKey = (request) =>
  validated(idempotencyHeader, { [HEADER]: request.get(HEADER) })[HEADER];

/**
 * Commits `create` once for a member's key, and keeps what it gives. Only a repeat is given
 * anything: that first `{ answer }`.
 * The key commits with the write, so a crash keeps both or neither. A repeat is rolled back, either
 * at the key or by a refusal such as "already applied".
 */
export async function createOncePerKey(db, { memberId, key, path }, create) {
  try {
    return await db.transaction(async (tx) => {
      const row = { userId: memberId, key, path, answer: await create() };
      await tx.send(sql`insert into idempotency_keys ${columnValues(row)}`);
    });
  } catch (error) {
    if (!(error instanceof Refusal || error.constraint)) throw error;
    const first = await db.row(
      sql`select path, answer from idempotency_keys where user_id = ${memberId} and key = ${key}`,
    );
    if (!first) throw error;
    if (first.path !== path) throw new Refusal('idempotency_key_reused');
    return first;
  }
}

export const forgetOldAnswers = (db) =>
  db.run(
    sql`delete from idempotency_keys where created_at < ${new Date()}::timestamptz - interval '1 day'`,
  );

export const forgetAnswersTo = (db, memberId) =>
  db.run(sql`delete from idempotency_keys where user_id = ${memberId}`);
