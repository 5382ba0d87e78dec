import { sql } from '../../platform/database/sql.js';
import { LETTERS } from './letters.js';

export const notificationKinds = {
  report: {
    toggle: 'moderation',
    burst: true,
    // A wave of spam must not bury a moderator's bell and mailbox.
    mostUnread: 3,
    subject: () => sql`
      select json_build_object('targetType', report.target_type)
      from reports report, users reader
      where report.id = n.ref_id and reader.id = n.user_id and reader.role = 'moderator'`,
    mail: LETTERS.report,
  },

  moderation: {
    subject: () => sql`
      select json_build_object('action', entry.action, 'reason', entry.reason,
        'targetType', entry.target_type, 'targetId', entry.target_id, 'parentId', entry.parent_id)
      from moderation_log entry where entry.id = n.ref_id`,
  },
};
