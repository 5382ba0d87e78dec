import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import FootBar from '../../components/ui/FootBar';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import ZoomButtons from '../../components/ui/ZoomButtons';
import { space, TOUCH_SIZE } from '../../styles/tokens';

export default function ZoomBar({ number, total, zoom, onZoom }) {
  const { t } = useTranslation();
  return (
    <FootBar style={styles.bar}>
      <Row spread>
        <Text variant="label">{t('previews.pageOf', { number, total })}</Text>
        <ZoomButtons zoom={zoom} step={0.5} onZoom={onZoom}>
          <Text centred tone="secondary" style={styles.figure}>
            {Math.round(zoom * 100)}%
          </Text>
        </ZoomButtons>
      </Row>
    </FootBar>
  );
}

const styles = StyleSheet.create({
  bar: { padding: space.xs, paddingStart: space.l },
  figure: { minWidth: TOUCH_SIZE },
});
