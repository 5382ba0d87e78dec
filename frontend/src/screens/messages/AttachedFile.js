import FileSummary from '../../components/files/FileSummary';
import Column from '../../components/ui/Column';
import { themedStyles } from '../../context/ThemeContext';
import { radius, space } from '../../styles/tokens';
import AttachedClip from './AttachedClip';
import AttachmentDownload from './AttachmentDownload';

export default function AttachedFile({ message }) {
  const styles = useStyles();
  return (
    <Column style={styles.file}>
      <FileSummary file={message.attachment} />
      {message.attachment.mimeType.startsWith('audio/') && <AttachedClip message={message} />}
      <AttachmentDownload message={message} variant="tinted" size="small" disabled={!message.seq} />
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  file: { padding: space.s, borderRadius: radius.control, backgroundColor: colors.card },
}));
