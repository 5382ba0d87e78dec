import { hasStarted, REMINDER_MINUTES, statusNow } from '@chalkbridge/rules/workshops';
import { appLink } from '../../platform/appLink.js';

/** A seat that was freed during a pause is kept for those who are ahead of the viewer in the queue. */
export function seatsLeft({ capacity, registeredCount, waitingCount, waitlistPosition }) {
  const ahead = waitlistPosition ? waitlistPosition - 1 : waitingCount;
  return Math.max(0, capacity - registeredCount - ahead);
}

/** Every way out of the server for a join link passes through here. */
function joinUrlFor(viewer, { hostId, registered, status, joinUrl }) {
  const isInvited = hostId === viewer.id || registered;
  return (isInvited && status !== 'cancelled' && joinUrl) || undefined;
}

export function createWorkshopPresenter({ profiles, settings }) {
  const presentCard = (workshop) => ({
    ...workshop,
    host: profiles.presentPerson(workshop.host),
    status: statusNow(workshop),
    seatsLeft: seatsLeft(workshop),
  });

  const presentWorkshop = (workshop, viewer) => ({
    ...presentCard(workshop),
    joinUrl: joinUrlFor(viewer, workshop),
    takesNewcomers: workshop.status === 'scheduled' && !workshop.paused && !hasStarted(workshop),
  });

  function presentCalendarEvent(workshop, viewer) {
    const url = appLink(settings, `workshops/${workshop.id}`);
    return {
      title: workshop.title,
      startsAt: workshop.startsAt,
      endsAt: workshop.endsAt,
      url,
      description: `${workshop.description}\n\n${url}`.trim(),
      location: joinUrlFor(viewer, workshop),
      sequence: workshop.revision,
      cancelled: workshop.status === 'cancelled',
      alarmMinutes: REMINDER_MINUTES,
    };
  }

  const presentRegistration = (registration) => ({
    ...registration,
    person: profiles.presentPerson(registration.person),
  });

  return { presentCard, presentWorkshop, presentCalendarEvent, presentRegistration };
}
