import { sql } from '../../backend/platform/database/sql.js';

export const JOIN_URL = 'https://meet.example/room?pwd=opensesame';

export const hoursFromNow = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();

export const workshopDetails = (fields) => ({
  title: 'Speaking games for large classes',
  description: 'Five games that need no photocopies.',
  startsAt: hoursFromNow(72),
  durationMin: 90,
  capacity: 20,
  joinUrl: JOIN_URL,
  ...fields,
});

/** Hosts a workshop, seats the `registered`, queues the `waiting`, and gives it with its `path`. */
export async function hostWorkshop(host, { registered = [], waiting = [], ...fields } = {}) {
  const workshop = await host.post('/workshops', workshopDetails(fields));
  const path = `/workshops/${workshop.id}`;
  for (const member of registered) await member.post(`${path}/registrations`);
  for (const member of waiting) await member.put(`${path}/waitlist`);
  return { ...workshop, path };
}

/** For tests that cannot move the clock, because a browser or another test shares it. */
export const putInThePast = (server, { id }) =>
  server.db.run(sql`update workshops set starts_at = '2026-03-14T18:00Z' where id = ${id}`);

export const noticesAbout = async (member, { id }) =>
  (await member.get('/notifications?limit=100')).items
    .filter(({ type, refId }) => type.startsWith('workshop') && refId === id)
    .map(({ type }) => type)
    .reverse();
