import { sql } from '../../platform/database/sql.js';

export const recordsOf = (userId) => [
  {
    name: 'events',
    select: sql`
      select id, status, title, body_html, languages, event_start, event_end, location, created_at
      from news_items where organiser_id = ${userId}`,
  },
  {
    name: 'followed-events',
    select: sql`select news_item_id, created_at from follows where user_id = ${userId}`,
    key: ['news_item_id'],
  },
];
