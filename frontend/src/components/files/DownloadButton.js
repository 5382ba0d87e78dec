import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveFile } from '../../channels/fileTransfer';
import useServerLink from '../../hooks/useServerLink';
import useTransfer from '../../hooks/useTransfer';
import { describeError } from '../../utils/describeError';
import Button from '../ui/Button';
import Column from '../ui/Column';
import Notice from '../ui/Notice';
import TransferProgress from './TransferProgress';

/** The link on screen may have expired, so each tap asks `fetchLink` for a new one. */
export default function DownloadButton({ file, fetchLink, save = saveFile, ...props }) {
  const { t } = useTranslation();
  const toServer = useServerLink();
  const transfer = useTransfer();
  const [error, setError] = useState();

  async function download(controls) {
    setError(undefined);
    try {
      const url = toServer(await fetchLink());
      await save({ ...file, url }, controls).catch(() =>
        Promise.reject({ code: 'download_failed' }),
      );
    } catch (failure) {
      if (!controls.signal.aborted) setError(failure);
    }
  }

  if (transfer.progress > 0)
    return <TransferProgress transfer={transfer} label={t('files.downloading')} />;
  return (
    <Column>
      <Button
        icon="download-outline"
        title={t('files.download')}
        loading={transfer.isActive}
        onPress={() => transfer.run(download)}
        {...props}
      />
      {error && <Notice tone="danger" message={describeError(error)} />}
    </Column>
  );
}
