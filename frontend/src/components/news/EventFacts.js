import { formatAs, formatDate, formatDateTime, formatTime } from '../../utils/time';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';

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
  const facts = [
    ['time-outline', when],
    ['location-outline', location],
  ];
  return (
    <Column gap={inFull ? 's' : 'xs'}>
      {facts
        .filter(([, text]) => text)
        .map(([icon, text]) => (
          <Row top key={icon}>
            <Icon name={icon} size={19} />
            <Text {...(inFull ? { selectable: true } : { tone: 'secondary', numberOfLines: 2 })}>
              {text}
            </Text>
          </Row>
        ))}
    </Column>
  );
}
