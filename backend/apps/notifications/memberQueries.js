import { sql } from '../../platform/database/sql.js';

export const recordsOf = (userId) => [
  {
    name: 'notifications',
    select: sql`select id, type, ref_id, read, created_at from notifications where user_id = ${userId}`,
  },
  {
    name: 'notification-settings',
    select: sql`select id, muted_toggles, wants_mail from users where id = ${userId}`,
  },
  {
    name: 'devices',
    select: sql`select push_token, platform, created_at from devices where user_id = ${userId}`,
    key: ['push_token'],
  },
];
