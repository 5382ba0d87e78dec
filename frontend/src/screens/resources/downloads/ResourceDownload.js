import { useCountDownloadMutation } from '../../../api/library';
import { saveFile } from '../../../channels/fileTransfer';
import { CAN_KEEP_FILES } from '../../../channels/keptFiles';
import DownloadButton from '../../../components/files/DownloadButton';
import useMember from '../../../hooks/useMember';
import KeepableDownload from './KeepableDownload';

export default function ResourceDownload({ resource, fetchLink }) {
  const { id, fileKey, fileName, mimeType, sizeBytes, title, type } = resource;
  const isOwn = useMember().id === resource.ownerId;
  const [countDownload] = useCountDownloadMutation();
  const download = { file: { fileKey, fileName, mimeType, sizeBytes, title, type }, fetchLink };

  // The member has their file either way, so a count that fails is not reported.
  const counted = (save) => async (file, controls) => {
    await save(file, controls);
    if (!isOwn) countDownload({ id });
  };

  return CAN_KEEP_FILES ? (
    <KeepableDownload download={download} counted={counted} />
  ) : (
    <DownloadButton {...download} save={counted(saveFile)} />
  );
}
