import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../context/ThemeContext';
import { radius, shadow, space } from '../../styles/tokens';
import Text from './Text';

const ABOVE_TAB_BAR = 76;

export default function Toast({ message }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = Keyboard.isVisible() ? Keyboard.metrics().height : 0;

  // Only a browser reads an alert out by itself.
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <View
      role="alert"
      style={[styles.toast, { bottom: insets.bottom + keyboardHeight + ABOVE_TAB_BAR }]}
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
