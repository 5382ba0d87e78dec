import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Text as Span, StyleSheet } from 'react-native';
import { faces } from '../../styles/tokens';
import HanRuns from '../ui/HanRuns';
import Text from '../ui/Text';
import WebLink from '../ui/WebLink';
import Italic from './Italic';

function Mention({ userId, hasLeft, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (hasLeft)
    return <Text variant="reading" tone="secondary">{`@${t('common.deletedMember')}`}</Text>;
  return (
    <Text
      role="link"
      variant="reading"
      tone="primary"
      style={styles.mention}
      onPress={() => navigation.navigate('Profile', { id: userId })}
    >
      {children}
    </Text>
  );
}

/** A stretch of one format. `words` are those of its whole paragraph. */
export default function Run({ text, words, bold, italic, underline, href, mention }) {
  if (mention) return <Mention {...mention}>{text}</Mention>;
  let run = <HanRuns words={words}>{text}</HanRuns>;
  if (italic) run = <Italic bold={bold}>{run}</Italic>;
  if (underline) run = <Span style={styles.underline}>{run}</Span>;
  if (bold) run = <Span style={styles.bold}>{run}</Span>;
  return href ? <WebLink href={href}>{run}</WebLink> : run;
}

const styles = StyleSheet.create({
  bold: faces.bold,
  underline: { textDecorationLine: 'underline' },
  mention: faces.semibold,
});
