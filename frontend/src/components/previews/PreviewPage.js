import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import RichText from '../editor/RichText';
import Picture from '../files/Picture';
import SignedImage from '../files/SignedImage';
import Text from '../ui/Text';

/** The heavier, `sharp` drawing is laid over the light one, which shows until it has arrived. */
export default function PreviewPage({ page: { number, drawing, html }, sharp }) {
  const { t } = useTranslation();
  if (html) return <RichText html={html} />;
  if (!drawing) return <Text tone="secondary">{t('previews.blankSlide')}</Text>;
  return (
    <Picture
      {...drawing}
      alt={`${t('previews.page', { number })}. ${drawing.text}`}
      style={styles.page}
    >
      {sharp && (
        <SignedImage url={drawing.zoomUrl} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      )}
    </Picture>
  );
}

const styles = StyleSheet.create({ page: { maxWidth: '100%' } });
