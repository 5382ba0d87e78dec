import { MAX_RECORDING_MS } from '@chalkbridge/rules/voice';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../context/ThemeContext';
import useRoomForText from '../../hooks/useRoomForText';
import { radius, space } from '../../styles/tokens';
import { formatClipTime } from '../../utils/clipTime';
import Button from '../ui/Button';
import Column from '../ui/Column';
import IconDisc from '../ui/IconDisc';
import Row from '../ui/Row';
import Text from '../ui/Text';

const SILENCE_DB = -60;

export default function RecordingBar({ meter, onStop }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { durationMillis = 0, metering = SILENCE_DB } = meter ?? {};
  const loudness = Math.max(0, 1 - metering / SILENCE_DB);
  return (
    <Row wrap gap="m" style={styles.bar}>
      <IconDisc name="mic" tone={meter ? 'danger' : 'secondary'} />
      <Column gap="xs" style={useRoomForText(90)}>
        <Row spread wrap style={styles.heading}>
          <Text variant="label" role="status">
            {t(meter ? 'voice.recording' : 'voice.opening')}
          </Text>
          <Text variant="meta" tone="secondary" role="timer" style={styles.time}>
            {formatClipTime(durationMillis / 1000)} / {formatClipTime(MAX_RECORDING_MS / 1000)}
          </Text>
        </Row>
        <View style={styles.meter}>
          <View style={[styles.level, { width: `${loudness * 100}%` }]} />
        </View>
      </Column>
      <Button
        variant="outline"
        size="small"
        icon="stop"
        title={t('voice.stop')}
        label={t('voice.stopRecording')}
        onPress={onStop}
      />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { padding: space.s, borderRadius: radius.control, backgroundColor: colors.background },
  heading: { gap: 0 },
  time: { fontVariant: ['tabular-nums'] },
  meter: {
    height: 4,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.hairline,
  },
  level: { height: 4, backgroundColor: colors.danger },
}));
