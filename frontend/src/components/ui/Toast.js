import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../context/ThemeContext';
import { radius, shadow, space } from '../../styles/tokens';
import Text from './Text';

const ABOVE_TAB_BAR = 76;

export default function Toast({ message }) {
  const styles = useStyles();
  return (
    <View
      role="alert"
      style={[styles.toast, { bottom: useSafeAreaInsets().bottom + ABOVE_TAB_BAR }]}
    >
      <Text tone="card">{message}</Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    pointerEvents: 'none',
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radius.control,
    backgroundColor: colors.text,
    ...shadow.floating,
  },
}));
