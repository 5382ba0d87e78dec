import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '../../components/ui/IconButton';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import { themedStyles } from '../../context/ThemeContext';
import { readableWidth, space, TOUCH_SIZE } from '../../styles/tokens';
import { MAX_ZOOM } from './useZoom';

const STEP = 0.5;

export default function ZoomBar({ number, total, zoom, onZoom }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Row spread style={styles.content}>
        <Text variant="label">{t('previews.pageOf', { number, total })}</Text>
        <Row gap="xs">
          <IconButton
            icon="remove-outline"
            label={t('previews.zoomOut')}
            disabled={zoom <= 1}
            onPress={() => onZoom(zoom - STEP)}
          />
          <Text centred tone="secondary" style={styles.figure}>
            {Math.round(zoom * 100)}%
          </Text>
          <IconButton
            icon="add-outline"
            label={t('previews.zoomIn')}
            disabled={zoom >= MAX_ZOOM}
            onPress={() => onZoom(zoom + STEP)}
          />
        </Row>
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.hairline, backgroundColor: colors.card },
  content: { ...readableWidth, padding: space.xs, paddingStart: space.l },
  figure: { minWidth: TOUCH_SIZE },
}));
