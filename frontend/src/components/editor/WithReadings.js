import { StyleSheet, View } from 'react-native';
import { CJK, isRightToLeft } from '../../utils/scripts';
import Text from '../ui/Text';
import Run from './Run';

// A line may break after a word or between characters, but not beside a bracket or before a stop.
const UNBROKEN = new RegExp(
  `\\n|[「『（《]*[${CJK}][、。，！？：；」』）》ー々ゃゅょっャュョッ,.!?:;)]* ?|[^ \\n${CJK}]+ ?| `,
  'gu',
);
// Each piece is a view, and a cheap phone cannot lay out many thousands.
const MAX_PIECES = 1500;

const piecesOf = (run) =>
  run.reading || run.mention ? run : run.text.match(UNBROKEN).map((text) => ({ ...run, text }));

const inBrackets = ({ text, reading }) => (reading ? `${text}(${reading})` : text);

/** Native text has no ruby, so the paragraph is a wrapping row of its words, each under its reading. */
export default function WithReadings({ runs, words }) {
  const pieces = runs.flatMap(piecesOf);
  if (pieces.length > MAX_PIECES)
    return <Text variant="reading">{runs.map(inBrackets).join('')}</Text>;
  return (
    <View
      accessible
      aria-label={runs.map(({ text }) => text).join('')}
      style={[styles.lines, isRightToLeft(words) && styles.rightToLeft]}
    >
      {pieces.map((piece, index) =>
        piece.text === '\n' ? (
          <View key={index} style={styles.lineBreak} />
        ) : (
          <View key={index} style={styles.piece}>
            {Boolean(piece.reading) && (
              <Text variant="meta" style={styles.reading}>
                {piece.reading}
              </Text>
            )}
            <Text variant="reading">
              <Run words={words} {...piece} text={piece.text.replace(/ $/, '\u00a0')} />
            </Text>
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end' },
  rightToLeft: { flexDirection: 'row-reverse' },
  lineBreak: { width: '100%' },
  piece: { maxWidth: '100%', alignItems: 'center' },
  reading: { fontSize: 11, marginBottom: -3, paddingHorizontal: 1 },
});
