import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import FileSummary from '../../components/files/FileSummary';
import IconButton from '../../components/ui/IconButton';
import Notice from '../../components/ui/Notice';
import Row from '../../components/ui/Row';
import VoiceRecorder from '../../components/voice/VoiceRecorder';
import SharedCard from './cards/SharedCard';
import { isClip } from './summary';

/** What will go with the message, above the box, each with a way to take it out. */
export default function DraftEnclosures({ draft: { attachment, card }, recorder, onChange }) {
  const { t } = useTranslation();
  const clip = isClip(attachment) ? attachment : undefined;
  const remover = (name, changes) => (
    <IconButton
      icon="close"
      label={t('common.removeItem', { name })}
      onPress={() => onChange(changes)}
    />
  );
  return (
    <>
      {card && (
        <Row gap="xs">
          <SharedCard reference={card} style={styles.card} />
          {remover(t(`sharing.kinds.${card.kind}`), { card: undefined })}
        </Row>
      )}
      <VoiceRecorder recorder={recorder} clip={clip} />
      {recorder.take && recorder.block && <Notice tone="warning" message={t('voice.waiting')} />}
      {attachment && !clip && (
        <FileSummary file={attachment}>
          {remover(attachment.fileName, { attachment: undefined })}
        </FileSummary>
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
