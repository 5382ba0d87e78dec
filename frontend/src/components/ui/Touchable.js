import { Platform, Pressable, StyleSheet } from 'react-native';
import { hoverFor } from '../../styles/hover';

// In a browser, Pressable answers to Space only when its role is `button`.
const NEEDS_SPACE = Platform.OS === 'web' ? ['checkbox', 'radio', 'switch', 'tab'] : [];

/** Everything that can be tapped is one of these, so all look alike when hovered, pressed or disabled. */
export default function Touchable({ role = 'button', label, disabled, style, ...props }) {
  function pressOnSpace(event) {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat && !disabled) props.onPress(event);
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={Boolean(disabled)}
      dataSet={disabled ? undefined : hoverFor(style)}
      onKeyDown={NEEDS_SPACE.includes(role) ? pressOnSpace : undefined}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });
