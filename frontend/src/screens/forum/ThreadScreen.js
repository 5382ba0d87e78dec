import { useCallback, useState } from 'react';
import { useRepliesInfiniteQuery, useThreadQuery } from '../../api/forum';
import { freshAnswer } from '../../api/joinedFetches';
import BlankCards from '../../components/lists/BlankCards';
import { AwaitingData, usableData } from '../../components/lists/queryState';
import { SubjectLanguage } from '../../components/ui/HanRuns';
import Screen from '../../components/ui/Screen';
import { itemsOf } from '../../utils/pages';
import ReplyBox from './ReplyBox';
import ReplyList from './ReplyList';

const postsOf = (thread, replies) => [thread, ...itemsOf(replies)];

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

  const fetchClipLink = useCallback(
    async (voiceKey) => {
      const renewed = await Promise.all([refetchThread, refetchReplies].map(freshAnswer));
      const post = postsOf(...renewed).find((one) => one.voiceKey === voiceKey);
      if (!post) throw { code: 'not_found' };
      return post.voice.url;
    },
    [refetchThread, refetchReplies],
  );

  return (
    <SubjectLanguage value={thread?.language}>
      {thread ? (
        <ReplyList
          thread={thread}
          query={{ ...replies, refetch }}
          replyId={replyId}
          fetchClipLink={fetchClipLink}
          onEdit={setReplyInHand}
        />
      ) : (
        <Screen>
          <AwaitingData query={threadQuery} Loading={BlankCards} />
        </Screen>
      )}
      <ReplyBox
        threadId={id}
        takesReplies={thread?.deleted === false}
        reply={replyInHand}
        participants={postsOf(thread, replies.data).flatMap((post) => post?.author ?? [])}
        onChange={setReplyInHand}
        onAdded={(reply) => navigation.setParams({ replyId: reply.id })}
      />
    </SubjectLanguage>
  );
}
