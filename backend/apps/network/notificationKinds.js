import { sql } from '../../platform/database/sql.js';

const whileStatusIs = (status) => () => sql`
  select json_build_object('status', c.status) from connections c, profiles actor
  where c.id = n.ref_id and c.status = ${status}
    and actor.user_id = n.actor_id and not actor.hidden`;

export const notificationKinds = {
  connectionRequest: { toggle: 'requests', subject: whileStatusIs('pending') },
  connectionAccepted: { toggle: 'requests', subject: whileStatusIs('accepted') },
};
