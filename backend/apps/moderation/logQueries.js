import { fetchPage, ordering } from '../../platform/database/paging.js';
import { columnValues, matching, sql } from '../../platform/database/sql.js';
import { personForModerators as person } from '../profiles/index.js';
import { contentNamedBy, withFile } from './contentQueries.js';

const LATEST = ordering('desc', ['entry.id', 'id', 'bigint']);

const ENTRY = sql`
  entry.id, entry.action, ${person('entry.moderator_id')} as moderator,
  ${person('entry.member_id')} as member, entry.target_type, entry.target_id, entry.parent_id,
  entry.reason, entry.until, entry.created_at`;

export const insertEntry = (db, entry) =>
  db.row(sql`insert into moderation_log ${columnValues(entry)} returning id`);

export const pageLog = (db, query) =>
  fetchPage(db, LATEST, query, sql`select ${ENTRY} from moderation_log entry where true`);

export const endHiding = (db, { targetType, targetId }) =>
  db.send(sql`
    update moderation_log set in_force = false
    where in_force and ${matching({ targetType, targetId })}`);

export const pageHidden = (db, kinds, query) =>
  fetchPage(
    db,
    LATEST,
    query,
    sql`
    select ${ENTRY}, ${withFile(sql`present`)} as content
    from moderation_log entry,
      lateral (select ${contentNamedBy(kinds, 'entry')} as present offset 0) state
    where entry.in_force and present is not null`,
  );
