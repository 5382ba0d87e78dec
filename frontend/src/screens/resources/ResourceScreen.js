import { useResourceQuery } from '../../api/library';
import QueryScreen from '../../components/lists/QueryScreen';
import ResourcePreview from '../../components/previews/ResourcePreview';
import AboutResourceCard from './AboutResourceCard';
import LatestComments from './comments/LatestComments';
import RatingCard from './RatingCard';
import ResourceHeadingCard from './ResourceHeadingCard';

export default function ResourceScreen({ route }) {
  const query = useResourceQuery(route.params.id);
  const fetchLink = async () => (await query.refetch().unwrap()).downloadUrl;
  return (
    <QueryScreen query={query}>
      {(resource) => (
        <>
          <ResourceHeadingCard resource={resource} fetchLink={fetchLink} />
          {resource.status !== 'uploading' && (
            <>
              <ResourcePreview resource={resource} fetchLink={fetchLink} />
              <AboutResourceCard resource={resource} />
              <RatingCard resource={resource} />
              <LatestComments resource={resource} />
            </>
          )}
        </>
      )}
    </QueryScreen>
  );
}
