import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import LongList from '../../../components/lists/LongList';
import { screenStyles } from '../../../components/ui/Screen';
import Text from '../../../components/ui/Text';
import useKeptFiles from '../../../hooks/useKeptFiles';
import { formatSize } from '../../../utils/fileFacts';
import NothingGathered from '../NothingGathered';
import KeptFileCard from './KeptFileCard';

/** Read from the device alone, so it needs no signal. */
export default function DownloadsScreen() {
  const { t } = useTranslation();
  const { files, ...actions } = useKeptFiles();
  const size = formatSize(files.reduce((total, file) => total + file.sizeBytes, 0));
  return (
    <LongList
      data={files}
      keyExtractor={(file) => file.fileKey}
      renderItem={({ item }) => <KeptFileCard file={item} {...actions} />}
      ListHeaderComponent={
        files.length > 0 && (
          <Text tone="secondary">{t('downloads.summary', { count: files.length, size })}</Text>
        )
      }
      ListEmptyComponent={
        <NothingGathered
          icon="download-outline"
          message={t('downloads.empty', { context: Platform.OS })}
        />
      }
      contentContainerStyle={screenStyles.content}
    />
  );
}
