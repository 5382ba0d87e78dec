import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet } from 'react-native';
import { useFeedback } from '../../context/FeedbackContext';
import Text from './Text';

const NEW_TAB = { target: '_blank', rel: 'noopener noreferrer nofollow' };

/** A link within a member's text. */
export default function WebLink({ href, tone = 'primary', children }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const opening =
    Platform.OS === 'web'
      ? { href, hrefAttrs: NEW_TAB }
      : { onPress: () => Linking.openURL(href).catch(() => toast(t('editor.linkNotOpened'))) };
  return (
    <Text role="link" variant="reading" tone={tone} style={styles.link} {...opening}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
