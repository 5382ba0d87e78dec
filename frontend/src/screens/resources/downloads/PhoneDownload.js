import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveFile } from '../../../channels/fileTransfer';
import DownloadButton from '../../../components/files/DownloadButton';
import Button from '../../../components/ui/Button';
import Icon from '../../../components/ui/Icon';
import Row from '../../../components/ui/Row';
import Text from '../../../components/ui/Text';
import { useFeedback } from '../../../context/FeedbackContext';
import useKeptFiles from '../../../hooks/useKeptFiles';

/** Download and Share, which use the copy on the phone once there is one. */
export default function PhoneDownload({ download, counted }) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const navigation = useNavigation();
  const { files, keep, open, share } = useKeptFiles();
  const [isKeeping, setKeeping] = useState(false);
  const kept = files.find(({ fileKey }) => fileKey === download.file.fileKey);
  const shareLook = {
    variant: 'tinted',
    size: 'small',
    icon: 'share-outline',
    title: t('downloads.share'),
  };

  usePreventRemove(isKeeping, async ({ data: { action } }) => {
    const question = t('downloads.leaveQuestion', { returnObjects: true });
    if (await confirm({ ...question, destructive: true })) navigation.dispatch(action);
  });

  function keepWhileHere(file, controls) {
    setKeeping(true);
    return keep(file, controls).finally(() => setKeeping(false));
  }

  if (!kept) {
    return (
      <>
        <DownloadButton {...download} save={counted(keepWhileHere)} />
        <DownloadButton
          {...download}
          {...shareLook}
          disabled={isKeeping}
          save={counted(saveFile)}
        />
      </>
    );
  }
  return (
    <>
      <Row gap="xs" role="status">
        <Icon name="checkmark-circle" size={16} tone="success" />
        <Text variant="meta" tone="secondary">
          {t('downloads.kept')}
        </Text>
      </Row>
      <Button icon="open-outline" title={t('downloads.open')} onPress={() => open(kept)} />
      <Button {...shareLook} onPress={() => share(kept)} />
    </>
  );
}
