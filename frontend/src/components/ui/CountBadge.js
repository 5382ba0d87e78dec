import { View } from 'react-native';
import { themedStyles } from '../../context/ThemeContext';
import { radius, space } from '../../styles/tokens';
import Text from './Text';

export default function CountBadge({ count, label, style }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View role={label && 'img'} aria-label={label} style={[styles.badge, style]}>
      <Text variant="metaStrong" tone="onPrimary" maxFontSizeMultiplier={1.3} numberOfLines={1}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
}));
