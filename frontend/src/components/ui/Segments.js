import { View } from 'react-native';
import { themedStyles } from '../../context/ThemeContext';
import { RING_ON_HOVER } from '../../styles/hover';
import { radius, shadow, space, TOUCH_SIZE } from '../../styles/tokens';
import CountBadge from './CountBadge';
import Text from './Text';
import Touchable from './Touchable';

/** Two to four views of one screen, or values of one setting. An option is `{ value, label, count? }`. */
export default function Segments({ label, options, value, onChange, isSetting }) {
  const styles = useStyles();
  return (
    <View role={isSetting ? 'radiogroup' : 'tablist'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            {...(isSetting
              ? { role: 'radio', 'aria-checked': selected }
              : { role: 'tab', 'aria-selected': selected })}
            dataSet={RING_ON_HOVER}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            <Text variant="label" tone={selected ? 'primary' : 'secondary'} centred>
              {option.label}
            </Text>
            <CountBadge count={option.count} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 2,
    padding: 2,
    borderRadius: radius.control + 2,
    backgroundColor: colors.chip,
  },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    gap: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.s,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.chosen, ...shadow.card },
}));
