import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useOwnFileLink from '../../hooks/useOwnFileLink';
import { describeError } from '../../utils/describeError';
import PickerProblem from '../files/PickerProblem';
import TransferProgress from '../files/TransferProgress';
import IconButton from '../ui/IconButton';
import Notice from '../ui/Notice';
import Row from '../ui/Row';
import RecordingBar from './RecordingBar';
import VoicePlayer from './VoicePlayer';

/** Shows a `useVoiceRecorder` at work, and then its `clip`, to listen to or discard. */
export default function VoiceRecorder({ recorder, clip }) {
  const { t } = useTranslation();
  const fetchOwnLink = useOwnFileLink();
  const { take, problem, block, discard } = recorder;
  const recorded = take ?? clip;

  async function fetchLink() {
    if (take) throw { code: 'cannot_play' };
    return fetchOwnLink(clip.fileKey);
  }

  if (recorder.isRecording) return <RecordingBar meter={recorder.meter} onStop={recorder.stop} />;
  if (!recorded) return <PickerProblem problem={problem} />;
  return (
    <>
      <Row gap="xs">
        <VoicePlayer clip={recorded} fetchLink={fetchLink} style={styles.player} />
        <IconButton
          icon="trash-outline"
          tone="danger"
          label={t('voice.discard')}
          onPress={discard}
        />
      </Row>
      <TransferProgress transfer={{ ...recorder.upload, cancel: discard }} />
      {problem && !block && (
        <Notice
          tone="danger"
          message={describeError(problem)}
          action={{ title: t('common.retry'), onPress: recorder.save }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ player: { flex: 1 } });
