import { raw, sql } from '../backend/platform/database/sql.js';

/** Each stored count, and the select that works it out afresh for the row `own`. */
const COUNTS = {
  'threads.reply_count': 'count(*) from replies where thread_id = own.id and not hidden',
  'threads.upvotes': 'count(*) from thread_votes where thread_id = own.id',
  'replies.upvotes': 'count(*) from reply_votes where reply_id = own.id',
  'resources.rating_count': 'count(*) from ratings where resource_id = own.id',
  'resources.rating_sum': 'coalesce(sum(stars), 0) from ratings where resource_id = own.id',
  'resources.download_count': 'count(*) from downloads where resource_id = own.id',
  'textbooks.resource_count': `count(*) from resources
    where (language, textbook_key, textbook) = (own.language, own.key, own.name) and ready and not hidden`,
  'reaction_tallies.count': `count(*) from resources r, lateral (
      select 'ratings' as reaction, created_at from ratings where resource_id = r.id
      union all select 'downloads', created_at from downloads where resource_id = r.id) given
    where (r.owner_id, given.reaction, month_slot(given.created_at))
      = (own.owner_id, own.reaction, own.slot) and not r.hidden`,
  'workshops.registered_count': 'count(*) from registrations where workshop_id = own.id',
  'workshops.waiting_count': 'count(*) from waitlist where workshop_id = own.id',
};

/** A line for each stored count that differs from its rows, such as "threads.upvotes of 7: 3, not 2". */
export async function wrongCounts(db) {
  const lines = [];
  for (const [name, recount] of Object.entries(COUNTS)) {
    const [table, column] = name.split('.').map((part) => raw(part));
    const rows = await db.rows(sql`
      select own.*, own.${column} as stored, actual
      from ${table} own, lateral (select ${raw(recount)}) fresh (actual) where own.${column} <> actual`);
    for (const row of rows)
      lines.push(
        `${name} of ${row.id ?? row.name ?? row.ownerId}: ${row.stored}, not ${row.actual}`,
      );
  }
  return lines;
}
