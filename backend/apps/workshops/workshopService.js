import { canHostWorkshops } from '@chalkbridge/rules/permissions';
import { hasStarted } from '@chalkbridge/rules/workshops';
import { mapPage } from '../../platform/database/paging.js';
import { ownedBy, Refusal } from '../../platform/refusal.js';
import { lockedWorkshop, scheduled, visibleWorkshop } from './guards.js';
import { findRegisteredAndWaiting, removeFromWaitlist } from './seatQueries.js';
import * as queries from './workshopQueries.js';

function checkStart(workshop) {
  if (hasStarted(workshop)) throw Refusal.about('startsAt', 'start_in_past');
}

export function createWorkshopService(context, presenter, timetable, seats) {
  const { db, search, notifications, profiles } = context;
  const index = ({ id, title, description }) =>
    search.index('workshop', id, { title, description });

  const tellEveryone = async (workshopId, type) =>
    notifications.notify(await findRegisteredAndWaiting(db, workshopId), {
      type,
      refId: workshopId,
    });

  async function list(member, query) {
    const page = query.q
      ? search.page(query, queries.searchSource(member, query))
      : queries.pageWorkshops(db, member, query);
    return mapPage(await page, presenter.presentCard);
  }

  const read = async (member, workshopId) =>
    presenter.presentWorkshop(await visibleWorkshop(db, member, workshopId), member);

  const readCalendarEvent = async (member, workshopId) =>
    presenter.presentCalendarEvent(await visibleWorkshop(db, member, workshopId), member);

  function host(member, input) {
    if (!canHostWorkshops(member)) throw new Refusal('cannot_host');
    checkStart(input);
    return db.transaction(async (tx) => {
      const workshop = await queries.insertWorkshop(tx, member, {
        ...input,
        hostRemindedUntil: new Date(),
      });
      await index(workshop);
      await timetable.planNext(workshop);
      return presenter.presentWorkshop(workshop, member);
    });
  }

  /** The caller holds the workshop's lock. */
  async function cancel(workshopId) {
    await queries.reviseWorkshop(db, workshopId, { status: 'cancelled' });
    await timetable.drop(workshopId);
    await tellEveryone(workshopId, 'workshopCancelled');
    await removeFromWaitlist(db, workshopId);
  }

  async function revise(before, changes) {
    if (changes.capacity < before.registeredCount)
      throw Refusal.about('capacity', 'capacity_below_seats');
    const workshop = await queries.reviseWorkshop(db, before.id, changes);
    const isMoved = workshop.startsAt !== before.startsAt;
    if (isMoved) checkStart(workshop);
    await index(workshop);
    if (isMoved || workshop.endsAt !== before.endsAt) {
      await timetable.move(workshop);
      await tellEveryone(workshop.id, 'workshopMoved');
    }
    if (workshop.waitingCount > 0) await seats.serveQueue(workshop.id);
  }

  const edit = (member, workshopId, changes) =>
    db.transaction(async (tx) => {
      const before = scheduled(
        ownedBy(member, await lockedWorkshop(tx, member, workshopId), 'hostId'),
      );
      await (changes.status === 'cancelled' ? cancel(workshopId) : revise(before, changes));
      return read(member, workshopId);
    });

  const listForHome = async (member) =>
    (await queries.soonestWorkshopsFor(db, member)).map(presenter.presentCard);

  return {
    list: profiles.guardPortfolio('hostId', list),
    listForHome,
    read,
    readCalendarEvent,
    host,
    edit,
    cancel,
    index,
  };
}
