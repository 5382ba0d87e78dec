import Text from './Text';

/** The lines in which a search found its words, with those words in bold. */
export default function Passage({ passage: { text, highlights }, ...props }) {
  const cuts = [0, ...highlights.flat()];
  return (
    <Text {...props}>
      {cuts.map((start, index) => {
        const part = text.slice(start, cuts[index + 1]);
        return index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} variant="label">
            {part}
          </Text>
        );
      })}
    </Text>
  );
}
