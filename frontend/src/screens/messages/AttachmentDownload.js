import DownloadButton from '../../components/files/DownloadButton';
import useAttachment from './useAttachment';

export default function AttachmentDownload({ message, ...props }) {
  return <DownloadButton {...useAttachment(message)} {...props} />;
}
