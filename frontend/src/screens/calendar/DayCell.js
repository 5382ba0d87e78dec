import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../components/ui/Icon';
import Text from '../../components/ui/Text';
import Touchable from '../../components/ui/Touchable';
import { themedStyles } from '../../context/ThemeContext';
import { radius, TOUCH_SIZE } from '../../styles/tokens';
import { formatAs } from '../../utils/time';
import { ENTRY_KINDS } from './entryKinds';

const MARK_SIZE = 8;

export default function DayCell({ date, state, marking: { selected, kinds = [] } = {}, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isToday = state === 'today';
  const present = Object.keys(ENTRY_KINDS).filter((kind) => kinds.includes(kind));
  const counts = present.map((kind) =>
    t(`calendar.counts.${kind}`, { count: kinds.filter((other) => other === kind).length }),
  );
  const name = formatAs(date.dateString, t('calendar.dayPattern'));

  return (
    <Touchable
      role="checkbox"
      aria-checked={Boolean(selected)}
      label={[isToday && t('calendar.today'), name, ...counts].filter(Boolean).join(', ')}
      onPress={() => onPress(date)}
      style={[styles.cell, isToday && styles.today, selected && styles.selected]}
    >
      <Text variant={present.length > 0 ? 'label' : 'body'} tone={selected ? 'onPrimary' : 'text'}>
        {date.day}
      </Text>
      <View style={styles.marks}>
        {present.map((kind) => (
          <Icon
            key={kind}
            size={MARK_SIZE}
            {...ENTRY_KINDS[kind].mark}
            {...(selected && { tone: 'onPrimary' })}
          />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  cell: {
    alignSelf: 'stretch',
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  today: { borderWidth: 1, borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
  marks: { height: MARK_SIZE + 2, flexDirection: 'row', gap: 2 },
}));
