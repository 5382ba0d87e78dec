import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import QueryScreen from '../../components/lists/QueryScreen';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import Heading from '../../components/ui/Heading';
import Row from '../../components/ui/Row';
import useFilters from '../../hooks/useFilters';
import { TOUCH_SIZE } from '../../styles/tokens';
import { toDateValue } from '../../utils/dateValue';
import { formatAs } from '../../utils/time';
import { ENTRY_KINDS } from './entryKinds';
import MonthCard from './MonthCard';
import useMonthEntries from './useMonthEntries';

const isDay = (text) => /^\d{4}-\d\d-\d\d$/.test(text) && isValid(parseISO(text));

export default function MyCalendarScreen({ navigation }) {
  const { t } = useTranslation();
  const thisMonth = toDateValue(startOfMonth(new Date()));
  const [wanted, show] = useFilters(['month', 'day']);
  const month = isDay(wanted.month) ? wanted.month : thisMonth;
  const day = isDay(wanted.day) && wanted.day;
  const query = useMonthEntries(month);

  const wayBack = day
    ? { title: t('calendar.wholeMonth'), onPress: () => show({ month }) }
    : month !== thisMonth && {
        title: t('calendar.today'),
        onPress: () => show({ month: thisMonth }),
      };

  function renderAgenda(entries) {
    const shown = day ? entries.filter(({ days }) => days.includes(day)) : entries;
    if (shown.length === 0) {
      return (
        <EmptyState
          icon="calendar-clear-outline"
          message={t(day ? 'calendar.emptyDay' : 'calendar.emptyMonth')}
          action={{
            title: t('calendar.findWorkshop'),
            variant: 'outline',
            onPress: () => navigation.navigate('Workshops'),
          }}
        />
      );
    }
    return shown.map(({ key, kind, item }) => (
      <Fragment key={key}>{ENTRY_KINDS[kind].renderItem(item)}</Fragment>
    ));
  }

  const header = (
    <>
      <MonthCard
        month={month}
        entries={query.currentData || []}
        selectedDay={day}
        onMonthChange={(next) => show({ month: next })}
        onDayPress={(pressed) => show({ month, day: pressed !== day && pressed })}
      />
      <Row spread style={{ minHeight: TOUCH_SIZE }}>
        <Heading aria-live="polite">
          {day ? formatAs(day, t('calendar.dayPattern')) : t('calendar.inMonth')}
        </Heading>
        {wayBack && <Button variant="plain" size="small" {...wayBack} />}
      </Row>
    </>
  );

  return (
    <QueryScreen query={query} header={header}>
      {renderAgenda}
    </QueryScreen>
  );
}
