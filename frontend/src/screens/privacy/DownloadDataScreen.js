import { useTranslation } from 'react-i18next';
import { useArchiveQuery } from '../../api/privacy';
import DownloadButton from '../../components/files/DownloadButton';
import QueryScreen from '../../components/lists/QueryScreen';
import StepCard from '../../components/ui/StepCard';
import { formatSize } from '../../utils/fileFacts';
import Points from './Points';

// The zip is made as it is sent, so progress is measured against the files and a guess at the rest.
const RECORDS_BYTES = 100_000;

export default function DownloadDataScreen() {
  const { t } = useTranslation();
  const query = useArchiveQuery();
  return (
    <QueryScreen query={query}>
      {({ fileName, fileCount, sizeBytes }) => (
        <StepCard icon="archive-outline" lead={t('archive.intro')}>
          <Points
            points={[
              ['person-outline', t('archive.profile')],
              ['chatbubbles-outline', t('archive.writing')],
              fileCount > 0 && [
                'folder-outline',
                t('archive.files', { count: fileCount, size: formatSize(sizeBytes) }),
              ],
              ['lock-closed-outline', t('archive.keepSafe')],
            ]}
          />
          <DownloadButton
            file={{
              fileKey: 'archive',
              fileName,
              mimeType: 'application/zip',
              sizeBytes: sizeBytes + RECORDS_BYTES,
            }}
            fetchLink={async () => (await query.refetch().unwrap()).downloadUrl}
          />
        </StepCard>
      )}
    </QueryScreen>
  );
}
