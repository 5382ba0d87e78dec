import { useLazyMessageQuery } from '../../api/chat';
import DownloadButton from '../../components/files/DownloadButton';

export default function AttachmentDownload({ message, ...props }) {
  const [fetchMessage] = useLazyMessageQuery();
  return (
    <DownloadButton
      file={{ ...message.attachment, fileKey: message.attachmentKey }}
      fetchLink={async () => (await fetchMessage(message.id).unwrap()).attachmentUrl}
      {...props}
    />
  );
}
