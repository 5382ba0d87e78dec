import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../context/ThemeContext';
import { space } from '../../styles/tokens';
import Overlay from '../modals/Overlay';
import IconButton from '../ui/IconButton';
import Pinchable from '../ui/Pinchable';
import Row from '../ui/Row';
import ZoomButtons, { limitZoom } from '../ui/ZoomButtons';
import Picture from './Picture';

export default function PictureViewer({ picture, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const [zoom, setZoom] = useState(1);
  const zoomTo = (wanted) => setZoom(limitZoom(wanted));
  const width = Math.min(room.width, (room.height * picture.width) / picture.height) * zoom;

  return (
    <Overlay label={t('previews.picture')} onClose={onClose}>
      <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Row spread style={styles.bar}>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          <ZoomButtons zoom={zoom} step={1} onZoom={zoomTo} />
        </Row>
        <View style={styles.desk} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
          <Pinchable onPinched={(scale) => zoomTo(zoom * scale)}>
            <ScrollView
              horizontal
              tabIndex={0}
              contentContainerStyle={{ width: Math.max(width, room.width) }}
            >
              <ScrollView tabIndex={0} contentContainerStyle={styles.centred}>
                <Picture {...picture} style={{ width, maxWidth: width }} />
              </ScrollView>
            </ScrollView>
          </Pinchable>
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.card },
  bar: { padding: space.xs },
  desk: { flex: 1, overflow: 'hidden', backgroundColor: colors.chip },
  centred: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
}));
