import { Text as Span, StyleSheet } from 'react-native';
import { fonts } from '../../styles/tokens';
import Text from '../ui/Text';
import WebLink from '../ui/WebLink';
import Italic from './Italic';

function Run({ text, bold, italic, underline, href }) {
  let run = text;
  if (italic) run = <Italic bold={bold}>{run}</Italic>;
  if (underline) run = <Span style={styles.underline}>{run}</Span>;
  if (bold) run = <Span style={styles.bold}>{run}</Span>;
  return href ? <WebLink href={href}>{run}</WebLink> : run;
}

export default function Paragraph({ runs }) {
  return (
    <Text variant="reading" selectable>
      {runs.map((run, index) => (
        <Run key={index} {...run} />
      ))}
    </Text>
  );
}

const styles = StyleSheet.create({
  bold: { fontFamily: fonts.bold },
  underline: { textDecorationLine: 'underline' },
});
