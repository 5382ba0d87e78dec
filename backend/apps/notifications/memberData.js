import { sql } from '../../platform/database/sql.js';
import { forgetChoices } from './choiceQueries.js';

export const memberData = ({ db }, notifications) => ({
  notifications: {
    async erase(userId) {
      await notifications.withdrawAllOf(userId);
      await forgetChoices(db, userId);
    },
    records: (userId) => [
      {
        name: 'notifications',
        select: sql`select id, type, ref_id, read, created_at from notifications where user_id = ${userId}`,
      },
      {
        name: 'notificationSettings',
        select: sql`select id, muted_toggles, wants_mail from users where id = ${userId}`,
      },
      {
        name: 'devices',
        select: sql`select push_token, platform, created_at from devices where user_id = ${userId}`,
        key: ['push_token'],
      },
    ],
  },
});
