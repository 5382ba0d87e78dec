import { byId } from '@chalkbridge/rules/fields';
import { ratingInput, ratingView, resourceCard } from '@chalkbridge/rules/library';
import { pageOf, pageQuery } from '@chalkbridge/rules/paging';

export function reactionRoutes(routes, reactions) {
  routes.put(
    '/resources/:id/rating',
    { summary: 'Give or change my rating', params: byId, body: ratingInput, returns: ratingView },
    ({ member, params, body }) => reactions.rate(member, params.id, body.stars),
  );

  routes.delete(
    '/resources/:id/rating',
    { summary: 'Take my rating back', params: byId, returns: ratingView },
    ({ member, params }) => reactions.rate(member, params.id, null),
  );

  routes.get(
    '/saves',
    { summary: 'List the resources that I saved', query: pageQuery, returns: pageOf(resourceCard) },
    ({ member, query }) => reactions.listSaved(member, query),
  );

  routes.put(
    '/resources/:id/save',
    { summary: 'Save a resource', params: byId },
    ({ member, params }) => reactions.save(member, params.id),
  );

  routes.delete(
    '/resources/:id/save',
    { summary: 'Remove a resource from those that I saved', params: byId },
    ({ member, params }) => reactions.unsave(member, params.id),
  );

  routes.put(
    '/resources/:id/download',
    { summary: 'Count me, once, among those who downloaded a resource', params: byId },
    ({ member, params }) => reactions.countDownload(member, params.id),
  );
}
