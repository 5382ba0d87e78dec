import { isoTime, sql } from '../../platform/database/sql.js';
import { LETTERS } from './letters.js';
import { publishedFor } from './queries.js';

const eventWhere = (condition) => sql`
  select json_build_object('title', i.title, 'eventStart', ${isoTime('i.event_start')},
    'location', i.location, 'reason', i.decline_reason)
  from news_items i where i.id = n.ref_id and ${condition}`;

const publishedEvent = (viewer) => eventWhere(publishedFor(viewer));

export const notificationKinds = {
  eventSubmitted: {
    toggle: 'moderation',
    despiteBlocks: true,
    subject: (viewer) =>
      eventWhere(sql`(select role from users where id = ${viewer.id}) = 'moderator'`),
    mail: { ...LETTERS.submitted, afterMinutes: 15 },
  },
  eventPublished: {
    toggle: 'events',
    subject: () => eventWhere(sql`i.status = 'published'`),
    mail: LETTERS.published,
  },
  eventDeclined: {
    toggle: 'events',
    subject: () => eventWhere(sql`i.status = 'declined'`),
    mail: LETTERS.declined,
  },
  eventChanged: { toggle: 'events', subject: publishedEvent, mail: LETTERS.changed },
  eventReminder: { toggle: 'events', subject: publishedEvent, mail: LETTERS.reminder },
  eventRemoved: {
    toggle: 'events',
    subject: () => eventWhere(sql`i.status = 'removed'`),
    mail: LETTERS.removed,
  },
};
