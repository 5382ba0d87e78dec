import { formatAs, formatDate, formatDateTime, formatTime } from '../../utils/time';
import Column from '../ui/Column';
import Fact from '../ui/Fact';

function timesOf({ eventStart, eventEnd }) {
  const start = formatDateTime(eventStart);
  if (!eventEnd) return start;
  const isOneDay = formatDate(eventStart) === formatDate(eventEnd);
  return isOneDay ? `${start}–${formatTime(eventEnd)}` : `${start} – ${formatDateTime(eventEnd)}`;
}

/** When and where. `inFull` adds the weekday and the time zone, and cuts nothing short. */
export default function EventFacts({ event, inFull }) {
  const { eventStart, location } = event;
  const when = inFull
    ? `${formatAs(eventStart, 'EEEE')}, ${timesOf(event)} (${formatAs(eventStart, 'O')})`
    : timesOf(event);
  const look = inFull ? { tone: 'text', selectable: true } : { numberOfLines: 2 };
  return (
    <Column gap={inFull ? 's' : 'xs'}>
      <Fact icon="time-outline" {...look}>
        {when}
      </Fact>
      {Boolean(location) && (
        <Fact icon="location-outline" {...look}>
          {location}
        </Fact>
      )}
    </Column>
  );
}
