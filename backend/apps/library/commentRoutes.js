import { byId } from '@chalkbridge/rules/fields';
import { commentChanges, commentInput, commentView } from '@chalkbridge/rules/library';
import { pageOf, pageQuery } from '@chalkbridge/rules/paging';

export function commentRoutes(routes, comments) {
  routes.get(
    '/resources/:id/comments',
    {
      summary: "List a resource's comments, newest first",
      params: byId,
      query: pageQuery,
      returns: pageOf(commentView),
    },
    ({ member, params, query }) => comments.list(member, params.id, query),
  );

  routes.post(
    '/resources/:id/comments',
    {
      summary: 'Comment on a resource',
      params: byId,
      body: commentInput,
      status: 201,
      returns: commentView,
      reread: comments.read,
    },
    ({ member, params, body }) => comments.add(member, params.id, body),
  );

  routes.patch(
    '/comments/:id',
    { summary: 'Edit my comment', params: byId, body: commentChanges, returns: commentView },
    ({ member, params, body }) => comments.edit(member, params.id, body),
  );

  routes.delete(
    '/comments/:id',
    { summary: 'Delete my comment', params: byId },
    ({ member, params }) => comments.remove(member, params.id),
  );
}
