import { sql } from '../../platform/database/sql.js';
import { involves } from './workshopQueries.js';

export const lockWorkshopsOf = (db, userId) =>
  db.rows(sql`
    select w.id, w.host_id, w.status, w.ends_at from workshops w where ${involves(userId)}
    order by w.id for no key update`);

export const deleteUnattended = (db, hostId) =>
  db.run(sql`
    delete from workshops w where w.host_id = ${hostId} and w.registered_count = 0`);

/** The title stays, since other members' certificates and notices of cancellation name it. */
export const disown = (db, hostId) =>
  db.rows(sql`
    update workshops set host_id = null, description = '', join_url = '' where host_id = ${hostId}
    returning id, title, description`);

export const recordsOf = (userId) => [
  {
    name: 'workshops',
    select: sql`
      select id, title, description, starts_at, duration_min, capacity, join_url, languages, status,
        created_at, edited_at
      from workshops where host_id = ${userId}`,
  },
  {
    name: 'registrations',
    key: ['workshop_id'],
    select: sql`
      select r.workshop_id, w.starts_at, w.duration_min, r.attended, r.certificate_code, r.created_at
      from registrations r join workshops w on w.id = r.workshop_id where r.user_id = ${userId}`,
  },
  {
    name: 'waitlist',
    key: ['workshop_id'],
    select: sql`select workshop_id, created_at from waitlist where user_id = ${userId}`,
  },
];
