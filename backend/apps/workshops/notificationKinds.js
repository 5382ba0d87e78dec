import { isoTime, sql } from '../../platform/database/sql.js';
import { LETTERS } from './letters.js';

const workshopWhere = (condition) => () => sql`
  select json_build_object('title', w.title, 'durationMin', w.duration_min,
    'startsAt', ${isoTime('w.starts_at')})
  from workshops w where w.id = n.ref_id and not w.hidden and ${condition}`;

const stillOn = workshopWhere(sql`w.status <> 'cancelled'`);

/** None names an actor, so news of a member's own seat arrives whoever has blocked whom. */
export const notificationKinds = {
  workshopReminder: { toggle: 'workshops', subject: stillOn, mail: LETTERS.reminder },
  workshopMoved: { subject: stillOn, mail: LETTERS.moved },
  workshopSeat: { subject: stillOn, mail: LETTERS.seat },
  workshopCancelled: { subject: workshopWhere(sql`true`), mail: LETTERS.cancelled },
  workshopCertificate: {
    toggle: 'workshops',
    subject: workshopWhere(sql`exists (
      select from registrations where workshop_id = w.id and user_id = n.user_id and attended)`),
    mail: LETTERS.certificate,
  },
};
