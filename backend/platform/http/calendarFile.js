import ical from 'ical-generator';
import { sendAttachment } from './attachment.js';

export const CALENDAR_FILE = { produces: 'text/calendar' };

/**
 * One event, in UTC. Its `url` in the app is also its identity, so a calendar that is given the
 * file again with a higher `sequence` moves the event instead of adding a second one.
 */
export function sendCalendarFile(
  response,
  { title, startsAt, endsAt, url, description, location, sequence, cancelled, alarmMinutes = [] },
) {
  const calendar = ical({ prodId: { company: 'Chalkbridge', product: 'Chalkbridge' } });
  calendar.createEvent({
    id: url,
    url,
    sequence,
    summary: title,
    description,
    location,
    start: new Date(startsAt),
    end: endsAt ? new Date(endsAt) : null,
    status: cancelled ? 'CANCELLED' : 'CONFIRMED',
    alarms: alarmMinutes.map((minutes) => ({ type: 'display', trigger: minutes * 60 })),
  });
  sendAttachment(response, {
    fileName: 'chalkbridge.ics',
    mimeType: CALENDAR_FILE.produces,
    content: calendar.toString(),
  });
}
