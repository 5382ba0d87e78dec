import { useTranslation } from 'react-i18next';
import { useLazyApplicationQuery } from '../../api/jobs';
import DownloadButton from '../../components/files/DownloadButton';
import FileSummary from '../../components/files/FileSummary';
import Card from '../../components/ui/Card';
import Text from '../../components/ui/Text';

/** The cover note and the resume. `children` stand under the resume. */
export default function ApplicationPapers({ application: { id, coverNote, resume }, children }) {
  const { t } = useTranslation();
  const [fetchApplication] = useLazyApplicationQuery();

  async function fetchLink() {
    const { resumeUrl } = await fetchApplication(id).unwrap();
    if (!resumeUrl) throw { code: 'application_withdrawn' };
    return resumeUrl;
  }

  return (
    <>
      {coverNote !== '' && (
        <Card title={t('applications.coverNote')}>
          <Text variant="reading" selectable>
            {coverNote}
          </Text>
        </Card>
      )}
      {resume && (
        <Card title={t('applications.resume')}>
          <FileSummary file={resume} />
          <DownloadButton file={resume} fetchLink={fetchLink} variant="tinted" />
          {children}
        </Card>
      )}
    </>
  );
}
