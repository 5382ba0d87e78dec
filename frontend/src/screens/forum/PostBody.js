import { useTranslation } from 'react-i18next';
import RichText from '../../components/editor/RichText';
import Text from '../../components/ui/Text';
import VoicePlayer from '../../components/voice/VoicePlayer';

// What remains of a picture or a clip once its author has left.
const NOTHING_LEFT = /^(<p><\/p>)*$/;

export default function PostBody({ post: { bodyHtml, voice }, fetchClipLink }) {
  const { t } = useTranslation();
  const hasBody = !NOTHING_LEFT.test(bodyHtml);
  return (
    <>
      {hasBody && <RichText html={bodyHtml} />}
      {voice && (
        <VoicePlayer
          key={voice.fileKey}
          clip={voice}
          fetchLink={() => fetchClipLink(voice.fileKey)}
        />
      )}
      {!hasBody && !voice && <Text tone="secondary">{t('forum.nothingLeft')}</Text>}
    </>
  );
}
