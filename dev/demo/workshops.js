import { attendanceInput, workshopInput } from '@chalkbridge/rules/workshops';
import { sql } from '../../backend/platform/database/sql.js';
import { WORKSHOPS } from './content/workshops.js';

/** Half past seven in the evening in Hanoi. */
const eveningIn = (days) =>
  `${new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10)}T12:30:00Z`;

export const workshopEvents = WORKSHOPS.map(
  ({ by, daysAgo, inDays, registered, waiting = [], ...details }) => ({
    daysAgo,
    async happen({ db, members, services: { workshops } }) {
      const { id } = await workshops.host(
        members[by],
        workshopInput.parse({
          ...details,
          startsAt: eveningIn(Math.abs(inDays)),
          joinUrl: `https://meet.example/${by}`,
        }),
      );
      for (const name of registered) await workshops.seats.take(members[name], id);
      for (const name of waiting) await workshops.seats.wait(members[name], id);
      if (inDays > 0) return;

      // The service takes no start in the past, so the workshop is moved there once it has filled.
      await db.run(sql`
      update workshops set starts_at = ${eveningIn(inDays)}, status = 'finished' where id = ${id}`);
      await workshops.attendance.mark(members[by], id, attendanceInput.parse({ everyone: true }));
    },
  }),
);
