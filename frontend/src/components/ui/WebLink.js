import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet } from 'react-native';
import { useStore } from 'react-redux';
import { useFeedback } from '../../context/FeedbackContext';
import Text from './Text';

const NEW_TAB = { target: '_blank', rel: 'noopener noreferrer nofollow' };

/** A link within a member's text. */
export default function WebLink({ href, tone = 'primary', children }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const linkTo = useLinkTo();
  const ownAddress = `${useStore().services.serverUrl}/app`;

  // iOS would open an app's link to itself in the browser.
  const follow = async () =>
    href.startsWith(`${ownAddress}/`)
      ? linkTo(href.slice(ownAddress.length))
      : Linking.openURL(href);

  const opening =
    Platform.OS === 'web'
      ? { href, hrefAttrs: NEW_TAB }
      : { onPress: () => follow().catch(() => toast(t('editor.linkNotOpened'))) };
  return (
    <Text role="link" variant="reading" tone={tone} style={styles.link} {...opening}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
