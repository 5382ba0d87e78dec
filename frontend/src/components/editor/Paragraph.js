import Text, { directionOf } from '../ui/Text';
import Run from './Run';
import WithReadings from './WithReadings';

export default function Paragraph({ runs }) {
  const words = runs.map(({ text, reading = '' }) => text + reading).join('');
  if (runs.some(({ reading }) => reading)) return <WithReadings runs={runs} words={words} />;
  return (
    <Text variant="reading" selectable style={directionOf(words)}>
      {runs.map((run, index) => (
        <Run key={index} words={words} {...run} />
      ))}
    </Text>
  );
}
