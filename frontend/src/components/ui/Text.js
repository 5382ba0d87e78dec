import { Text as NativeText, PixelRatio, Platform, StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { typography } from '../../styles/tokens';
import { isRightToLeft } from '../../utils/scripts';
import HanRuns, { HAN_RUN } from './HanRuns';

const wordsIn = (children) =>
  typeof children === 'string'
    ? children
    : [children]
        .flat()
        .filter((child) => typeof child === 'string')
        .join('');

// Large text gets more lines, so that a title says as much as it does at the usual size.
const linesAtThisSize = (lines) =>
  lines > 1 ? Math.round(lines * PixelRatio.getFontScale()) : lines;

/** A phone would align Arabic or Hebrew as it does the app's own language. */
export const directionOf = (words) => isRightToLeft(words) && styles.rightToLeft;

/** `variant` names a type style and `tone` a colour, both from the tokens. */
export default function Text({
  variant = 'body',
  tone = 'text',
  centred,
  numberOfLines,
  style,
  children,
  ...props
}) {
  const { colors } = useTheme();
  const words = wordsIn(children);
  return (
    <NativeText
      style={[
        styles[variant],
        styles.wraps,
        { color: colors[tone] },
        directionOf(words),
        words.includes('\n') && styles.lineByLine,
        centred && styles.centred,
        style,
      ]}
      numberOfLines={linesAtThisSize(numberOfLines)}
      {...props}
    >
      {HAN_RUN.test(words) ? <HanRuns words={words}>{children}</HanRuns> : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  ...typography,
  // A browser would not otherwise shrink text below its longest word, such as an e-mail address.
  wraps: { flexShrink: 1, minWidth: 0, ...Platform.select({ web: { maxWidth: '100%' } }) },
  rightToLeft: Platform.select({
    web: {},
    default: { textAlign: 'right', writingDirection: 'rtl' },
  }),
  // Otherwise a browser gives every line the direction of the first.
  lineByLine: Platform.select({ web: { unicodeBidi: 'plaintext' }, default: {} }),
  centred: { textAlign: 'center' },
});
