import { sql } from '../../platform/database/sql.js';
import { blockedEitherWay } from '../visibility/index.js';

// In all of these, `c` is a conversation and `m` a message.

export const IS_LOCKED = sql`(c.locked or ${blockedEitherWay(sql`c.first_id`, sql`c.second_id`)})`;

export const ATTACHMENT = sql`(
  select json_build_object('fileName', f.file_name, 'mimeType', f.mime_type,
    'sizeBytes', f.size_bytes, 'width', f.width, 'height', f.height, 'durationMs', f.duration_ms)
  from files f where f.id = m.attachment_key)`;

export const CARD = sql`case when m.card_id is not null
  then json_build_object('kind', m.card_kind, 'id', m.card_id::text) end`;

/** A block leaves the messages readable, so that they can still be reported. */
export const shownTo = (viewer) => sql`(not m.hidden or m.sender_id = ${viewer.id})`;

/** Counts are never stored, so hiding and deleting leave none to correct. */
export const unreadBy = (recipient) =>
  sql`messages m where m.recipient_id = ${recipient} and m.read_at is null and not m.hidden`;
