import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import * as keptFiles from '../channels/keptFiles';
import { useFeedback } from '../context/FeedbackContext';
import useMember from './useMember';

/** The `files` kept on this phone, newest first, and what a member does with one. */
export default function useKeptFiles() {
  const { t } = useTranslation();
  const { confirm, toast } = useFeedback();
  const userId = useMember().id;
  const files = useSyncExternalStore(keptFiles.watchKeptFiles, () =>
    keptFiles.listKeptFiles(userId),
  );
  const explain = () => toast(t('downloads.notOpened'));

  const open = (file) =>
    keptFiles.openKeptFile(file).then((opened) => opened || toast(t('downloads.noApp')), explain);

  async function remove(file) {
    const question = t('downloads.removeQuestion', { returnObjects: true });
    if (await confirm({ ...question, destructive: true })) keptFiles.removeKeptFile(file);
  }

  return {
    files,
    keep: (file, controls) => keptFiles.keepFile({ ...file, userId }, controls),
    open,
    remove,
    share: (file) => keptFiles.shareKeptFile(file).catch(explain),
  };
}
