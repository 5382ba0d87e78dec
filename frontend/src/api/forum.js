import { addEndpoints, inTurn, paged, patch, post, put, remove } from '.';
import { onLive } from './live';

// Fewer than a list draws at first, so the reply that was asked for is there to scroll to.
const REPLIES_AT_LANDING = 8;

const threadTag = (id) => ({ type: 'Thread', id });

const renewThread = (answer, error, thread) => ['Threads', threadTag(thread.id)];
const renewThreadOfReply = (answer, error, reply) => ['Threads', threadTag(reply.threadId)];

let latestVote;

const forum = addEndpoints(['Threads', 'Thread'], (build) => ({
  threads: build.infiniteQuery(paged((params) => ({ url: '/threads', params }), ['Threads'])),

  thread: build.query({
    query: (id) => `/threads/${encodeURIComponent(id)}`,
    providesTags: (thread, error, id) => [threadTag(id)],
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
    queryFn: inTurn(({ id, upvoted }) => (upvoted ? put : remove)(`/threads/${id}/upvote`)),
    onQueryStarted({ id, upvoted }, { dispatch, queryFulfilled, requestId }) {
      const show = (change) => dispatch(forum.util.updateQueryData('thread', id, change));
      const guess = show((thread) => {
        thread.upvotes += Number(upvoted) - Number(thread.upvoted);
        thread.upvoted = upvoted;
      });
      latestVote = requestId;
      queryFulfilled.then(({ data }) => {
        if (latestVote === requestId) show((thread) => ({ ...thread, ...data }));
      }, guess.undo);
    },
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
    query: ({ threadId, bodyHtml }) => post(`/threads/${threadId}/replies`, { bodyHtml }),
    invalidatesTags: renewThreadOfReply,
  }),

  editReply: build.mutation({
    query: ({ id, bodyHtml }) => patch(`/replies/${id}`, { bodyHtml }),
    invalidatesTags: renewThreadOfReply,
  }),

  deleteReply: build.mutation({
    query: ({ id }) => remove(`/replies/${id}`),
    invalidatesTags: renewThreadOfReply,
  }),
}));

onLive(['notification:new'], ({ type, refId }, { dispatch }) => {
  if (type === 'reply') dispatch(forum.util.invalidateTags(['Threads', threadTag(refId)]));
});

export const {
  useThreadsInfiniteQuery,
  useThreadQuery,
  useStartThreadMutation,
  useEditThreadMutation,
  useDeleteThreadMutation,
  useSetUpvoteMutation,
  useRepliesInfiniteQuery,
  useAddReplyMutation,
  useEditReplyMutation,
  useDeleteReplyMutation,
} = forum;
