import VoicePlayer from '../../components/voice/VoicePlayer';
import useAttachment from './useAttachment';

export default function AttachedClip({ message }) {
  const { file, fetchLink } = useAttachment(message);
  return <VoicePlayer clip={file} fetchLink={fetchLink} />;
}
