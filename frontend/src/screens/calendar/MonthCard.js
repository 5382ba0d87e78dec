import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';
import Card from '../../components/ui/Card';
import Heading from '../../components/ui/Heading';
import Icon from '../../components/ui/Icon';
import IconButton from '../../components/ui/IconButton';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import { space } from '../../styles/tokens';
import { toDateValue } from '../../utils/dateValue';
import { formatAs } from '../../utils/time';
import DayCell from './DayCell';
import { ENTRY_KINDS } from './entryKinds';

const MONDAY = 1;
const GRID_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

// The library's own header has arrows with no labels, and speaks English to screen readers.
const NoHeader = () => null;

function markingsOf(entries, selectedDay) {
  const markings = selectedDay ? { [selectedDay]: { selected: true, kinds: [] } } : {};
  for (const { kind, days } of entries)
    for (const day of days) (markings[day] ??= { kinds: [] }).kinds.push(kind);
  return markings;
}

/** `month` is its first day. Days are `YYYY-MM-DD`. */
export default function MonthCard({ month, entries, selectedDay, onMonthChange, onDayPress }) {
  const { t } = useTranslation();
  const turn = (months) => onMonthChange(toDateValue(addMonths(parseISO(month), months)));
  return (
    <Card style={styles.card}>
      <Row spread>
        <IconButton icon="chevron-back" label={t('calendar.previous')} onPress={() => turn(-1)} />
        <Heading variant="header" centred aria-live="polite">
          {formatAs(month, t('calendar.monthPattern'))}
        </Heading>
        <IconButton icon="chevron-forward" label={t('calendar.next')} onPress={() => turn(1)} />
      </Row>
      <Row aria-hidden style={styles.weekdays}>
        {t('calendar.weekdays')
          .split(' ')
          .map((name) => (
            <Text
              key={name}
              variant="metaStrong"
              tone="secondary"
              centred
              maxFontSizeMultiplier={1.4}
              style={styles.weekday}
            >
              {name}
            </Text>
          ))}
      </Row>
      <Calendar
        key={month}
        current={month}
        firstDay={MONDAY}
        hideExtraDays
        disableMonthChange
        customHeader={NoHeader}
        dayComponent={DayCell}
        markedDates={markingsOf(entries, selectedDay)}
        onDayPress={({ dateString }) => onDayPress(dateString)}
        theme={GRID_THEME}
        style={styles.grid}
      />
      <Row wrap gap="l" style={styles.legend}>
        {Object.entries(ENTRY_KINDS).map(([kind, { mark }]) => (
          <Row key={kind} gap="xs">
            <Icon size={10} {...mark} />
            <Text variant="meta" tone="secondary">
              {t(`calendar.legend.${kind}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs, paddingHorizontal: space.xs, paddingBottom: space.m },
  weekdays: { gap: 0 },
  weekday: { flex: 1 },
  grid: { paddingLeft: 0, paddingRight: 0 },
  legend: { justifyContent: 'center' },
});
