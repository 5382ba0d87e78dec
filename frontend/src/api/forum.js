import { itemsOf } from '../utils/pages';
import { addEndpoints, inTurn, paged, patch, post, put, remove } from '.';
import { renewOnNotification } from './live';
import { showGuesses } from './showing';

// Fewer than a list draws at first, so the reply that was asked for is there to scroll to.
const REPLIES_AT_LANDING = 8;

const threadTag = (id) => ({ type: 'Thread', id });

const renewThread = (answer, error, thread) => ['Threads', threadTag(thread.id)];
const renewThreadOfReply = (answer, error, reply) => ['Threads', threadTag(reply.threadId)];

const ABOUT_A_THREAD = ['reply', 'followedReply', 'mention', 'threadMention', 'bestAnswer'];

const switching = (field, pathOf) =>
  inTurn((input) => (input[field] ? put : remove)(pathOf(input.id)));

const inThread = ({ id }, change) => [forum.util.updateQueryData('thread', id, change)];

const inReply = ({ id, threadId }, change, state) =>
  forum.util
    .selectCachedArgsForQuery(state, 'replies')
    .filter((list) => list.id === threadId)
    .map((list) =>
      forum.util.updateQueryData('replies', list, (replies) => {
        itemsOf(replies)
          .filter((reply) => reply.id === id)
          .forEach(change);
      }),
    );

const guessVote = (shown, { upvoted }) => ({
  upvoted,
  upvotes: shown.upvotes + Number(upvoted) - Number(shown.upvoted),
});

/** An `onQueryStarted` that shows its `guess` at once, and the server's answer to the latest tap. */
function showAtOnce(updatesFor, guess) {
  let latest;
  return (input, { dispatch, getState, queryFulfilled, requestId }) => {
    const setting = (fieldsFor) =>
      updatesFor(input, (shown) => void Object.assign(shown, fieldsFor(shown, input)), getState());
    const takeBack = dispatch(showGuesses(setting(guess)));
    latest = requestId;
    queryFulfilled.then(
      ({ data }) =>
        latest === requestId && setting(() => data).forEach((update) => dispatch(update)),
      takeBack,
    );
  };
}

const forum = addEndpoints(['Threads', 'Thread'], (build) => ({
  threads: build.infiniteQuery(paged((params) => ({ url: '/threads', params }), ['Threads'])),

  thread: build.query({
    query: (id) => `/threads/${encodeURIComponent(id)}`,
    providesTags: (thread, error, id) => [threadTag(id)],
  }),

  similarThreads: build.query({
    query: ({ q }) => ({ url: '/threads/similar', params: { title: q } }),
    keepUnusedDataFor: 10,
  }),

  startThread: build.mutation({
    query: (thread) => post('/threads', thread),
    invalidatesTags: ['Threads'],
  }),

  editThread: build.mutation({
    query: ({ id, ...changes }) => patch(`/threads/${id}`, changes),
    invalidatesTags: renewThread,
  }),

  deleteThread: build.mutation({
    query: ({ id }) => remove(`/threads/${id}`),
    invalidatesTags: renewThread,
  }),

  setUpvote: build.mutation({
    queryFn: switching('upvoted', (id) => `/threads/${id}/upvote`),
    onQueryStarted: showAtOnce(inThread, guessVote),
  }),

  setReplyUpvote: build.mutation({
    queryFn: switching('upvoted', (id) => `/replies/${id}/upvote`),
    onQueryStarted: showAtOnce(inReply, guessVote),
  }),

  followThread: build.mutation({
    queryFn: switching('following', (id) => `/threads/${id}/follow`),
    onQueryStarted: showAtOnce(inThread, (shown, { following }) => ({ following })),
    invalidatesTags: ['Threads'],
  }),

  chooseAnswer: build.mutation({
    query: ({ id, replyId }) => put(`/threads/${id}/answer`, { replyId }),
    invalidatesTags: renewThread,
  }),

  /** With a `replyId` the list starts just before that reply, and pages both ways. */
  replies: build.infiniteQuery({
    infiniteQueryOptions: {
      initialPageParam: '',
      getNextPageParam: ({ nextCursor }) => (nextCursor ? { cursor: nextCursor } : null),
      getPreviousPageParam: ({ hasEarlier, items }) => (hasEarlier ? { until: items[0].id } : null),
    },
    query: ({ queryArg: { id, replyId }, pageParam }) => ({
      url: `/threads/${encodeURIComponent(id)}/replies`,
      params: pageParam || (replyId && { until: replyId, limit: REPLIES_AT_LANDING }),
    }),
    providesTags: (pages, error, { id }) => [threadTag(id)],
  }),

  addReply: build.mutation({
    query: ({ threadId, ...reply }) => post(`/threads/${threadId}/replies`, reply),
    invalidatesTags: renewThreadOfReply,
  }),

  editReply: build.mutation({
    query: ({ id, bodyHtml, voiceKey }) => patch(`/replies/${id}`, { bodyHtml, voiceKey }),
    invalidatesTags: renewThreadOfReply,
  }),

  deleteReply: build.mutation({
    query: ({ id }) => remove(`/replies/${id}`),
    invalidatesTags: renewThreadOfReply,
  }),
}));

renewOnNotification(
  ({ type, refId }) => ABOUT_A_THREAD.includes(type) && ['Threads', threadTag(refId)],
);

export const {
  useThreadsInfiniteQuery,
  useThreadQuery,
  useStartThreadMutation,
  useEditThreadMutation,
  useDeleteThreadMutation,
  useSimilarThreadsQuery,
  useSetUpvoteMutation,
  useSetReplyUpvoteMutation,
  useFollowThreadMutation,
  useChooseAnswerMutation,
  useRepliesInfiniteQuery,
  useAddReplyMutation,
  useEditReplyMutation,
  useDeleteReplyMutation,
} = forum;
