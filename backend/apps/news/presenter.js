import { appLink } from '../../platform/appLink.js';
import { plainTextOf } from '../../platform/richText.js';

const ALARM_MINUTES = [24 * 60];

export function createNewsPresenter({ profiles, settings }) {
  const presentItem = (item) => ({ ...item, organiser: profiles.presentPerson(item.organiser) });

  const presentCalendarEntry = (event) => ({
    title: event.title,
    startsAt: event.eventStart,
    endsAt: event.eventEnd,
    url: appLink(settings, `news/${event.id}`),
    description: plainTextOf(event.bodyHtml),
    location: event.location,
    sequence: event.revision,
    alarmMinutes: ALARM_MINUTES,
  });

  return { presentItem, presentCalendarEntry };
}
