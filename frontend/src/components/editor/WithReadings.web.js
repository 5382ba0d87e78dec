import { typography } from '../../styles/tokens';
import Text from '../ui/Text';
import Run from './Run';

// Every line has room for a reading, so that lines with and without one are evenly spaced.
const LINES = { lineHeight: typography.reading.lineHeight + typography.meta.fontSize };
const READING = { fontSize: typography.meta.fontSize - 1, paddingInline: 1, userSelect: 'none' };

export default function WithReadings({ runs, words }) {
  return (
    <Text variant="reading" selectable style={LINES}>
      {runs.map((run, index) =>
        run.reading ? (
          <ruby key={index}>
            <Run words={words} {...run} />
            <rt style={READING}>{run.reading}</rt>
          </ruby>
        ) : (
          <Run key={index} words={words} {...run} />
        ),
      )}
    </Text>
  );
}
