import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import PagedList from '../../components/lists/PagedList';
import Button from '../../components/ui/Button';
import Column from '../../components/ui/Column';
import EmptyState from '../../components/ui/EmptyState';
import Heading from '../../components/ui/Heading';
import Notice from '../../components/ui/Notice';
import useMember from '../../hooks/useMember';
import OpeningPostCard from './OpeningPostCard';
import ReplyCard from './ReplyCard';

const GLIMPSE_OF_PREVIOUS = 56;

/** The opening post with its replies below. The reply named by `replyId` is marked and scrolled to. */
export default function ReplyList({ thread, query, replyId, fetchClipLink, onEdit }) {
  const { t } = useTranslation();
  const isAsker = useMember().id === thread.authorId;
  const list = useRef();
  const namedCard = useRef();
  const landedOn = useRef();

  function land() {
    if (landedOn.current === replyId) return;
    landedOn.current = replyId;
    namedCard.current?.measureLayout(list.current.getNativeScrollRef().getInnerViewRef(), (x, y) =>
      list.current?.scrollToOffset({ offset: y - GLIMPSE_OF_PREVIOUS, animated: false }),
    );
  }
  const named = { ref: namedCard, onLayout: land, marked: true };

  const header = (
    <Column gap="m">
      {thread.deleted ? (
        <Notice icon="trash-outline" message={t('forum.deletedNotice')} />
      ) : (
        <OpeningPostCard thread={thread} fetchClipLink={fetchClipLink} />
      )}
      {thread.replyCount > 0 && (
        <Heading>{t('forum.replies', { count: thread.replyCount })}</Heading>
      )}
      {query.hasPreviousPage && (
        <Button
          title={t('forum.earlierReplies')}
          icon="chevron-up"
          variant="outline"
          size="small"
          loading={query.isFetchingPreviousPage}
          onPress={() => query.fetchPreviousPage()}
        />
      )}
    </Column>
  );

  return (
    <PagedList
      key={replyId}
      ref={list}
      query={query}
      header={header}
      renderItem={(reply) => (
        <ReplyCard
          reply={reply}
          isAsker={isAsker}
          fetchClipLink={fetchClipLink}
          onEdit={onEdit}
          {...(reply.id === replyId && named)}
        />
      )}
      empty={
        !thread.deleted && <EmptyState icon="chatbubble-outline" message={t('forum.noReplies')} />
      }
    />
  );
}
