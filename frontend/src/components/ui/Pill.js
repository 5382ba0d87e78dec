import { StyleSheet, View } from 'react-native';
import { themedStyles } from '../../context/ThemeContext';
import { FACE_ON_HOVER } from '../../styles/hover';
import { space, TOUCH_SIZE } from '../../styles/tokens';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

/** The face of a filter or a choice. It is drawn slim, inside a full-size target. */
export default function Pill({ label, icon, selected }) {
  const styles = useStyles();
  const tone = selected ? 'onPrimary' : 'text';
  return (
    <View style={styles.target}>
      <Row gap="xs" dataSet={FACE_ON_HOVER} style={[styles.pill, selected && styles.selected]}>
        <Text tone={tone}>{label}</Text>
        {icon && <Icon inText name={icon} size={14} tone={tone} />}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  target: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  pill: {
    justifyContent: 'center',
    paddingHorizontal: space.m,
    paddingVertical: 6,
    // Fully round on one line, without cutting into the words when there are several.
    borderRadius: 28,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.chip,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));

export const pillStyles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
  item: { maxWidth: '100%' },
});
