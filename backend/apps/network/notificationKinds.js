import { sql } from '../../platform/database/sql.js';
import { LETTERS } from './letters.js';

const whileStatusIs = (status) => () => sql`
  select '{}'::json from connections c, profiles sender
  where c.id = n.ref_id and c.status = ${status}
    and sender.user_id = n.actor_id and not sender.hidden`;

export const notificationKinds = {
  connectionRequest: {
    toggle: 'connections',
    subject: whileStatusIs('pending'),
    mail: LETTERS.request,
  },
  connectionAccepted: { toggle: 'connections', subject: whileStatusIs('accepted') },
};
