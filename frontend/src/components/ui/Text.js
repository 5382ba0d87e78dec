import { Text as NativeText, StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { typography } from '../../styles/tokens';

/** `variant` names a type style and `tone` a colour, both from the tokens. */
export default function Text({ variant = 'body', tone = 'text', centred, style, ...props }) {
  const { colors } = useTheme();
  return (
    <NativeText
      style={[
        styles[variant],
        styles.wraps,
        { color: colors[tone] },
        centred && styles.centred,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  // A browser would not otherwise shrink text below its longest word, such as an e-mail address.
  wraps: { flexShrink: 1, minWidth: 0 },
  centred: { textAlign: 'center' },
});
