import { useTranslation } from 'react-i18next';
import { useCommentsInfiniteQuery, useResourceQuery } from '../../../api/library';
import PagedList from '../../../components/lists/PagedList';
import { usableData } from '../../../components/lists/queryState';
import ResourceCard from '../../../components/lists/ResourceCard';
import Column from '../../../components/ui/Column';
import EmptyState from '../../../components/ui/EmptyState';
import CommentCard from './CommentCard';
import WriteCommentButton from './WriteCommentButton';

export default function CommentsScreen({ route }) {
  const { t } = useTranslation();
  const resourceId = route.params.id;
  const resource = usableData(useResourceQuery(resourceId));
  const comments = useCommentsInfiniteQuery({ resourceId });
  return (
    <PagedList
      query={comments}
      header={
        resource && (
          <Column gap="m">
            <ResourceCard resource={resource} />
            <WriteCommentButton resourceId={resourceId} />
          </Column>
        )
      }
      renderItem={(comment) => <CommentCard comment={comment} />}
      empty={<EmptyState icon="chatbubble-outline" message={t('comments.none')} />}
    />
  );
}
