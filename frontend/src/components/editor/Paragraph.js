import { useTranslation } from 'react-i18next';
import { Linking, Platform, Text as Span, StyleSheet } from 'react-native';
import { useFeedback } from '../../context/FeedbackContext';
import { fonts } from '../../styles/tokens';
import Text from '../ui/Text';
import Italic from './Italic';

const NEW_TAB = { target: '_blank', rel: 'noopener noreferrer nofollow' };

function Link({ href, children }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const opening =
    Platform.OS === 'web'
      ? { href, hrefAttrs: NEW_TAB }
      : { onPress: () => Linking.openURL(href).catch(() => toast(t('editor.linkNotOpened'))) };
  return (
    <Text role="link" variant="reading" tone="primary" style={styles.underline} {...opening}>
      {children}
    </Text>
  );
}

function Run({ text, bold, italic, underline, href }) {
  let run = text;
  if (italic) run = <Italic bold={bold}>{run}</Italic>;
  if (underline) run = <Span style={styles.underline}>{run}</Span>;
  if (bold) run = <Span style={styles.bold}>{run}</Span>;
  return href ? <Link href={href}>{run}</Link> : run;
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
