import { z } from 'zod';
import { sql } from '../database/sql.js';
import { Refusal, validated } from '../refusal.js';

const HEADER = 'Idempotency-Key';
export const idempotencyHeader = z.object({ [HEADER]: z.string().max(200).optional() });

export const idempotencyKey = (request) =>
  validated(idempotencyHeader, { [HEADER]: request.get(HEADER) })[HEADER];

/**
 * Commits `create` once for a member's key, and gives a repeat the first answer.
 * The key commits with the write, so a crash keeps both or neither, and a concurrent repeat waits
 * on the key's row. A repeat fails there, and so does the first statement of its `create`.
 */
export async function answerOnce(db, { memberId, key, path }, create) {
  const thisKey = sql`user_id = ${memberId} and key = ${key}`;
  try {
    return await db.transaction(async (tx) => {
      await tx.send(
        sql`insert into idempotency_keys (user_id, key, path) values (${memberId}, ${key}, ${path})`,
      );
      const answer = await create();
      await tx.send(sql`update idempotency_keys set answer = ${answer} where ${thisKey}`);
      return answer;
    });
  } catch (error) {
    if (error.constraint !== 'idempotency_keys_pkey') throw error;
  }
  const first = await db.row(sql`select path, answer from idempotency_keys where ${thisKey}`);
  if (first?.path !== path) throw new Refusal('idempotency_key_reused');
  return first.answer;
}

export const forgetOldAnswers = (db) =>
  db.run(
    sql`delete from idempotency_keys where created_at < ${new Date()}::timestamptz - interval '1 day'`,
  );

export const forgetAnswersTo = (db, memberId) =>
  db.run(sql`delete from idempotency_keys where user_id = ${memberId}`);
