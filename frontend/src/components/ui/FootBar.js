import { View } from 'react-native';
import { themedStyles } from '../../context/ThemeContext';
import { readableWidth, space } from '../../styles/tokens';
import Column from './Column';

/** Stays at the foot of a screen, under whatever scrolls. */
export default function FootBar({ style, children }) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Column style={[styles.content, style]}>{children}</Column>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.hairline, backgroundColor: colors.card },
  content: { ...readableWidth, padding: space.m },
}));
