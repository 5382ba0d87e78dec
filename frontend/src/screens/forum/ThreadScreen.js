import { useCallback, useState } from 'react';
import { useRepliesInfiniteQuery, useThreadQuery } from '../../api/forum';
import { AwaitingData, usableData } from '../../components/lists/queryState';
import ReplyBox from './ReplyBox';
import ReplyList from './ReplyList';

export default function ThreadScreen({ navigation, route }) {
  const { id, replyId } = route.params;
  const threadQuery = useThreadQuery(id);
  const replies = useRepliesInfiniteQuery({ id, replyId });
  const [replyInHand, setReplyInHand] = useState();
  const thread = usableData(threadQuery);

  const { refetch: refetchThread } = threadQuery;
  const { refetch: refetchReplies } = replies;
  const refetch = useCallback(
    (options) => Promise.all([refetchThread(), refetchReplies(options)]),
    [refetchThread, refetchReplies],
  );

  return (
    <>
      {thread ? (
        <ReplyList
          thread={thread}
          query={{ ...replies, refetch }}
          replyId={replyId}
          onEdit={setReplyInHand}
        />
      ) : (
        <AwaitingData query={threadQuery} />
      )}
      <ReplyBox
        threadId={id}
        takesReplies={thread?.deleted === false}
        reply={replyInHand}
        onChange={setReplyInHand}
        onAdded={(reply) => navigation.setParams({ replyId: reply.id })}
      />
    </>
  );
}
