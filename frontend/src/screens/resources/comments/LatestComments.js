import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommentsInfiniteQuery } from '../../../api/library';
import { StaleNotice, usableData } from '../../../components/lists/queryState';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import Spinner from '../../../components/ui/Spinner';
import Text from '../../../components/ui/Text';
import CommentCard from './CommentCard';
import WriteCommentButton from './WriteCommentButton';

const SHOWN = 3;

export default function LatestComments({ resource: { id, commentCount } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useCommentsInfiniteQuery({ resourceId: id, limit: SHOWN });
  const comments = usableData(query)?.pages[0].items;

  // Refreshing the screen renews only the resource, whose count tells when there is more to fetch.
  const renew = useEffectEvent(() => query.isSuccess && !query.isFetching && query.refetch());
  useEffect(() => {
    renew();
  }, [commentCount]);

  return (
    <>
      <Card
        title={
          commentCount > 0 ? t('comments.count', { count: commentCount }) : t('comments.title')
        }
      >
        {commentCount === 0 && <Text tone="secondary">{t('comments.none')}</Text>}
        <WriteCommentButton resourceId={id} />
      </Card>
      {!comments && query.isFetching && <Spinner size="small" />}
      <StaleNotice query={query} onRetry={query.refetch} />
      {comments?.map((comment) => (
        <CommentCard key={comment.id} comment={comment} />
      ))}
      {query.hasNextPage && (
        <Button
          variant="plain"
          size="small"
          title={t('comments.seeAll')}
          onPress={() => navigation.navigate('ResourceComments', { id }, { pop: true })}
        />
      )}
    </>
  );
}
