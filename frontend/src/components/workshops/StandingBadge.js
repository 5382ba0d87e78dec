import { hasStarted, statusNow } from '@chalkbridge/rules/timetable';
import { useTranslation } from 'react-i18next';
import useMember from '../../hooks/useMember';
import Badge from '../ui/Badge';

const LOOKS = {
  cancelled: { tone: 'danger', icon: 'close-circle-outline' },
  certified: { tone: 'success', icon: 'ribbon-outline' },
  running: { tone: 'success', icon: 'videocam-outline' },
  hosting: { tone: 'primary', icon: 'easel-outline' },
  registered: { tone: 'success', icon: 'checkmark-circle-outline' },
  waiting: { tone: 'warning', icon: 'hourglass-outline' },
  full: { tone: 'danger' },
};

function standingOf(workshop, member) {
  if (workshop.attended) return 'certified';
  if (statusNow(workshop) !== 'scheduled') return statusNow(workshop);
  if (hasStarted(workshop)) return 'running';
  if (workshop.hostId === member.id) return 'hosting';
  if (workshop.registered) return 'registered';
  if (workshop.waitlistPosition) return 'waiting';
  return workshop.seatsLeft === 0 ? 'full' : undefined;
}

/** The one thing about a workshop that matters most to this member. */
export default function StandingBadge({ workshop }) {
  const { t } = useTranslation();
  const standing = standingOf(workshop, useMember());
  return standing ? (
    <Badge {...LOOKS[standing]} label={t(`workshops.standings.${standing}`)} />
  ) : (
    <Badge label={t('workshops.seatsLeft', { count: workshop.seatsLeft })} />
  );
}
