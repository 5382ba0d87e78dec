import { useResourceQuery } from '../../api/library';
import DownloadButton from '../../components/files/DownloadButton';
import FileSummary from '../../components/files/FileSummary';
import QueryScreen from '../../components/lists/QueryScreen';
import Card from '../../components/ui/Card';
import Column from '../../components/ui/Column';
import AboutResourceCard from './AboutResourceCard';

export default function ResourceScreen({ route }) {
  const query = useResourceQuery(route.params.id);
  const fetchLink = async () => (await query.refetch().unwrap()).downloadUrl;
  return (
    <QueryScreen query={query}>
      {(resource) => (
        <>
          <AboutResourceCard resource={resource} />
          <Card>
            <Column gap="m">
              <FileSummary file={resource} />
              <DownloadButton
                file={resource}
                fetchLink={fetchLink}
                disabled={!resource.downloadUrl}
              />
            </Column>
          </Card>
        </>
      )}
    </QueryScreen>
  );
}
