import { statusNow } from '@chalkbridge/rules/workshops';
import { mapPage } from '../../platform/database/paging.js';
import { Refusal } from '../../platform/refusal.js';
import { hostedBy, lockedWorkshop, visibleWorkshop } from './guards.js';
import * as queries from './seatQueries.js';

export function createAttendanceService({ db, notifications, profiles }) {
  async function list(member, workshopId, query) {
    hostedBy(member, await visibleWorkshop(db, member, workshopId));
    return mapPage(await queries.pageRegistrations(db, workshopId, query), (registration) => ({
      ...registration,
      person: profiles.presentPerson(registration.person),
    }));
  }

  const mark = (member, workshopId, marks) =>
    db.transaction(async (tx) => {
      const workshop = hostedBy(member, await lockedWorkshop(tx, member, workshopId));
      if (statusNow(workshop) !== 'finished') throw new Refusal('workshop_not_finished');
      await queries.markAttendance(tx, workshopId, marks);
      const certified = await queries.issueCertificates(tx, workshopId);
      await notifications.notify(certified, { type: 'workshopCertificate', refId: workshopId });
    });

  return { list, mark };
}
