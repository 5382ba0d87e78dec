import {
  collectionCard,
  collectionChanges,
  collectionInput,
  collectionOrder,
  collectionQuery,
  collectionView,
} from '@chalkbridge/rules/collections';
import { byId, id } from '@chalkbridge/rules/fields';
import { pageOf } from '@chalkbridge/rules/paging';

const byItem = byId.extend({ resourceId: id });

export function collectionRoutes(routes, collections) {
  routes.get(
    '/collections',
    { summary: 'List collections', query: collectionQuery, returns: pageOf(collectionCard) },
    ({ member, query }) => collections.list(member, query),
  );

  routes.post(
    '/collections',
    {
      summary: 'Start a collection',
      body: collectionInput,
      status: 201,
      returns: collectionView,
      reread: collections.read,
    },
    ({ member, body }) => collections.create(member, body),
  );

  routes.get(
    '/collections/:id',
    { summary: 'Read a collection, with its resources', params: byId, returns: collectionView },
    ({ member, params }) => collections.read(member, params.id),
  );

  routes.patch(
    '/collections/:id',
    {
      summary: 'Edit my collection, or change whether it is shared',
      params: byId,
      body: collectionChanges,
      returns: collectionView,
    },
    ({ member, params, body }) => collections.edit(member, params.id, body),
  );

  routes.delete(
    '/collections/:id',
    { summary: 'Delete my collection, but not its resources', params: byId },
    ({ member, params }) => collections.remove(member, params.id),
  );

  routes.put(
    '/collections/:id/resources/:resourceId',
    { summary: 'Add a resource at the end of my collection', params: byItem },
    ({ member, params }) => collections.addItem(member, params.id, params.resourceId),
  );

  routes.delete(
    '/collections/:id/resources/:resourceId',
    { summary: 'Take a resource out of my collection', params: byItem },
    ({ member, params }) => collections.removeItem(member, params.id, params.resourceId),
  );

  routes.put(
    '/collections/:id/order',
    { summary: 'Put the resources of my collection in order', params: byId, body: collectionOrder },
    ({ member, params, body }) => collections.reorder(member, params.id, body.resourceIds),
  );
}
