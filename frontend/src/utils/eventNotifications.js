import { dotted } from './names';
import { formatDateTime } from './time';

const detailOf = ({ title, eventStart }) => dotted(formatDateTime(eventStart), title);

const openingEvent =
  (icon) =>
  ({ refId, subject }) => ({ icon, detail: detailOf(subject), opens: ['NewsItem', { id: refId }] });

export const eventNotifications = {
  eventSubmitted: openingEvent('file-tray'),
  eventPublished: openingEvent('checkmark-circle'),
  eventDeclined: openingEvent('close-circle'),
  eventChanged: openingEvent('calendar'),
  eventReminder: openingEvent('alarm'),
  eventRemoved: ({ subject }) => ({
    icon: 'calendar-clear',
    detail: detailOf(subject),
    opens: ['News'],
  }),
};
