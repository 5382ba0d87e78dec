import { byId } from '@chalkbridge/rules/fields';
import {
  replyInput,
  replyPage,
  replyQuery,
  replyView,
  threadCard,
  threadChanges,
  threadInput,
  threadQuery,
  threadView,
  upvoteView,
} from '@chalkbridge/rules/forum';
import { pageOf } from '@chalkbridge/rules/paging';

export function threadRoutes(routes, threads) {
  routes.get(
    '/threads',
    { summary: 'List threads', query: threadQuery, returns: pageOf(threadCard) },
    ({ member, query }) => threads.list(member, query),
  );

  routes.post(
    '/threads',
    { summary: 'Start a thread', body: threadInput, status: 201, returns: threadView },
    ({ member, body }) => threads.start(member, body),
  );

  routes.get(
    '/threads/:id',
    { summary: 'Read a thread', params: byId, returns: threadView },
    ({ member, params }) => threads.read(member, params.id),
  );

  routes.patch(
    '/threads/:id',
    { summary: 'Edit my thread', params: byId, body: threadChanges, returns: threadView },
    ({ member, params, body }) => threads.edit(member, params.id, body),
  );

  routes.delete(
    '/threads/:id',
    { summary: 'Delete my thread, keeping its replies', params: byId },
    ({ member, params }) => threads.remove(member, params.id),
  );

  routes.put(
    '/threads/:id/upvote',
    { summary: 'Upvote a thread', params: byId, returns: upvoteView },
    ({ member, params }) => threads.setUpvote(member, params.id, true),
  );

  routes.delete(
    '/threads/:id/upvote',
    { summary: 'Take my upvote back', params: byId, returns: upvoteView },
    ({ member, params }) => threads.setUpvote(member, params.id, false),
  );
}

export function replyRoutes(routes, replies) {
  routes.get(
    '/threads/:id/replies',
    {
      summary: "List a thread's replies, oldest first",
      params: byId,
      query: replyQuery,
      returns: replyPage,
    },
    ({ member, params, query }) => replies.list(member, params.id, query),
  );

  routes.post(
    '/threads/:id/replies',
    {
      summary: 'Reply to a thread',
      params: byId,
      body: replyInput,
      status: 201,
      returns: replyView,
    },
    ({ member, params, body }) => replies.add(member, params.id, body),
  );

  routes.patch(
    '/replies/:id',
    { summary: 'Edit my reply', params: byId, body: replyInput, returns: replyView },
    ({ member, params, body }) => replies.edit(member, params.id, body),
  );

  routes.delete(
    '/replies/:id',
    { summary: 'Delete my reply', params: byId },
    ({ member, params }) => replies.remove(member, params.id),
  );
}
