import { View } from 'react-native';
import { themedStyles } from '../../context/ThemeContext';
import { radius, space } from '../../styles/tokens';
import { formatAs } from '../../utils/time';
import Text from './Text';

/** A leaf from a calendar. The date is written out beside it, so screen readers skip it. */
export default function DateTile({ date }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.tile}>
      <Text variant="metaStrong" tone="primary">
        {formatAs(date, 'MMM')}
      </Text>
      <Text variant="header" tone="primary">
        {formatAs(date, 'd')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    minWidth: 52,
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
}));
