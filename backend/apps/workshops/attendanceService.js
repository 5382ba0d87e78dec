import { statusNow } from '@chalkbridge/rules/workshops';
import { mapPage } from '../../platform/database/paging.js';
import { ownedBy, Refusal } from '../../platform/refusal.js';
import { lockedWorkshop, visibleWorkshop } from './guards.js';
import * as queries from './seatQueries.js';

export function createAttendanceService({ db, notifications }, { presentRegistration }) {
  async function list(member, workshopId, query) {
    ownedBy(member, await visibleWorkshop(db, member, workshopId), 'hostId');
    return mapPage(await queries.pageRegistrations(db, workshopId, query), presentRegistration);
  }

  const mark = (member, workshopId, marks) =>
    db.transaction(async (tx) => {
      const workshop = ownedBy(member, await lockedWorkshop(tx, member, workshopId), 'hostId');
      if (statusNow(workshop) !== 'finished') throw new Refusal('workshop_not_finished');
      await queries.markAttendance(tx, workshopId, marks);
      const certified = await queries.issueCertificates(tx, workshopId);
      await notifications.notify(certified, { type: 'workshopCertificate', refId: workshopId });
    });

  return { list, mark };
}
