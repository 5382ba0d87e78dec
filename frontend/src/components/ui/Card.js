import { View } from 'react-native';
import { themedStyles } from '../../context/ThemeContext';
import { radius, shadow, space } from '../../styles/tokens';
import Heading from './Heading';
import Touchable from './Touchable';

/** With `onPress` the whole card is one control, so it must hold no other. */
export default function Card({ title, onPress, tinted, style, children, ...props }) {
  const styles = useStyles();
  const Frame = onPress ? Touchable : View;
  return (
    <Frame onPress={onPress} style={[styles.card, tinted && styles.tinted, style]} {...props}>
      {title && <Heading>{title}</Heading>}
      {children}
    </Frame>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.s,
    padding: space.l,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    ...shadow.card,
  },
  tinted: { backgroundColor: colors.tint },
}));
