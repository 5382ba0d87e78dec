import { byId } from '@chalkbridge/rules/fields';
import {
  replyChanges,
  replyInput,
  replyPage,
  replyQuery,
  replyView,
  similarQuery,
  threadCard,
  threadChanges,
  threadInput,
  threadQuery,
  threadView,
} from '@chalkbridge/rules/forum';
import { pageOf } from '@chalkbridge/rules/paging';

export function threadRoutes(routes, threads) {
  routes.get(
    '/threads',
    { summary: 'List threads', query: threadQuery, returns: pageOf(threadCard) },
    ({ member, query }) => threads.list(member, query),
  );

  routes.get(
    '/threads/similar',
    {
      summary: 'List a few threads whose titles resemble this one',
      query: similarQuery,
      returns: pageOf(threadCard),
    },
    ({ member, query }) => threads.listSimilar(member, query),
  );

  routes.post(
    '/threads',
    {
      summary: 'Start a thread',
      body: threadInput,
      status: 201,
      returns: threadView,
      reread: threads.read,
    },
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
}

export function replyRoutes(routes, replies) {
  routes.get(
    '/threads/:id/replies',
    {
      summary: "List a thread's replies: the best answer, then oldest first",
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
      reread: replies.read,
    },
    ({ member, params, body }) => replies.add(member, params.id, body),
  );

  routes.patch(
    '/replies/:id',
    { summary: 'Edit my reply', params: byId, body: replyChanges, returns: replyView },
    ({ member, params, body }) => replies.edit(member, params.id, body),
  );

  routes.delete(
    '/replies/:id',
    { summary: 'Delete my reply', params: byId },
    ({ member, params }) => replies.remove(member, params.id),
  );
}
