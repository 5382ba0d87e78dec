import { useTranslation } from 'react-i18next';
import IconButton from './IconButton';
import Row from './Row';

const MAX_ZOOM = 4;

export const limitZoom = (wanted) => Math.min(Math.max(wanted, 1), MAX_ZOOM);

/** `children` stand between the two. */
export default function ZoomButtons({ zoom, step, onZoom, children }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <IconButton
        icon="remove-outline"
        label={t('previews.zoomOut')}
        disabled={zoom <= 1}
        onPress={() => onZoom(zoom - step)}
      />
      {children}
      <IconButton
        icon="add-outline"
        label={t('previews.zoomIn')}
        disabled={zoom >= MAX_ZOOM}
        onPress={() => onZoom(zoom + step)}
      />
    </Row>
  );
}
