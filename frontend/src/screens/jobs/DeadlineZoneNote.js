import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import Text from '../../components/ui/Text';
import { HOUR_MS } from '../../utils/durations';

/** Tells a reader in another time zone that the job's day does not end with theirs. */
export default function DeadlineZoneNote({ job: { status, deadline, closesAt } }) {
  const { t } = useTranslation();
  const hours = (parseISO(closesAt) - addDays(parseISO(deadline), 1)) / HOUR_MS;
  if (status === 'closed' || hours === 0) return null;
  return (
    <Text variant="meta" tone="secondary">
      {t(hours < 0 ? 'jobs.dayEndsEarlier' : 'jobs.dayEndsLater', { count: Math.abs(hours) })}
    </Text>
  );
}
