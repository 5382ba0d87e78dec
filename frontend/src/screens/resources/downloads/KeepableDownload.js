import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { saveFile } from '../../../channels/fileTransfer';
import DownloadButton from '../../../components/files/DownloadButton';
import Button from '../../../components/ui/Button';
import Icon from '../../../components/ui/Icon';
import Row from '../../../components/ui/Row';
import Text from '../../../components/ui/Text';
import { useFeedback } from '../../../context/FeedbackContext';
import useKeptFiles from '../../../hooks/useKeptFiles';
import useLeavingQuestion from '../../../hooks/useLeavingQuestion';

const LESSER = { variant: 'tinted', size: 'small' };

/** Download and Share, which use the copy on the device once there is one. */
export default function KeepableDownload({ download, counted }) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { files, keep, open, share } = useKeptFiles();
  const [isKeeping, setKeeping] = useState(false);
  const kept = files.find(({ fileKey }) => fileKey === download.file.fileKey);
  const shareLook = {
    ...LESSER,
    icon: 'share-outline',
    title: t('downloads.share'),
  };

  useLeavingQuestion(isKeeping, () =>
    confirm({ ...t('downloads.leaveQuestion', { returnObjects: true }), destructive: true }),
  );

  function keepWhileHere(file, controls) {
    setKeeping(true);
    return keep(file, controls).finally(() => setKeeping(false));
  }

  if (!kept) {
    const keeping = { ...download, save: counted(keepWhileHere) };
    const saving = { ...download, disabled: isKeeping, save: counted(saveFile) };
    // In a browser, Download is expected to fill the download folder.
    return Platform.OS === 'web' ? (
      <>
        <DownloadButton {...saving} />
        <DownloadButton
          {...keeping}
          {...LESSER}
          icon="cloud-offline-outline"
          title={t('downloads.keep')}
        />
      </>
    ) : (
      <>
        <DownloadButton {...keeping} />
        <DownloadButton {...saving} {...shareLook} />
      </>
    );
  }
  return (
    <>
      <Row gap="xs" role="status">
        <Icon name="checkmark-circle" size={16} tone="success" />
        <Text variant="meta" tone="secondary">
          {t('downloads.kept', { context: Platform.OS })}
        </Text>
      </Row>
      <Button icon="open-outline" title={t('downloads.open')} onPress={() => open(kept)} />
      <Button {...shareLook} onPress={() => share(kept)} />
    </>
  );
}
