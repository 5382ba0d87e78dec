import { Pressable, StyleSheet } from 'react-native';

/** Everything that can be tapped is one of these, so all dim alike when pressed or disabled. */
export default function Touchable({ role = 'button', label, disabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={Boolean(disabled)}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });
