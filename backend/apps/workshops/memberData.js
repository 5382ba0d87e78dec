import { statusNow } from '@chalkbridge/rules/workshops';
import * as queries from './memberQueries.js';
import { removeFromWaitlist, removeRegistration } from './seatQueries.js';

export function memberData({ db }, workshops, seats) {
  async function leave(workshopId, userId) {
    await removeFromWaitlist(db, workshopId, userId);
    await removeRegistration(db, workshopId, userId);
    await seats.serveQueue(workshopId);
  }

  async function erase(userId) {
    for (const workshop of await queries.lockWorkshopsOf(db, userId)) {
      if (workshop.hostId !== userId) await leave(workshop.id, userId);
      else if (statusNow(workshop) === 'scheduled') await workshops.cancel(workshop.id);
    }
    await queries.deleteUnattended(db, userId);
    for (const workshop of await queries.disown(db, userId)) await workshops.index(workshop);
  }

  return { workshops: { erase, records: queries.recordsOf } };
}
