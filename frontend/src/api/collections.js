import { addEndpoints, inTurn, paged, patch, post, put, remove } from '.';
import { showingGuess } from './showing';

const collectionTag = (id) => ({ type: 'Collection', id });
const pathOf = (id) => `/collections/${encodeURIComponent(id)}`;
const renewCollection = (answer, error, { id }) => ['Collections', collectionTag(id)];

const collections = addEndpoints(['Collections', 'Collection', 'Resources'], (build) => ({
  collections: build.infiniteQuery(
    paged((params) => ({ url: '/collections', params }), ['Collections', 'Resources']),
  ),
  collection: build.query({
    query: pathOf,
    providesTags: (answer, error, id) => [collectionTag(id), 'Resources'],
  }),
  saveCollection: build.mutation({
    query: ({ id, ...fields }) => (id ? patch(pathOf(id), fields) : post('/collections', fields)),
    invalidatesTags: renewCollection,
  }),
  deleteCollection: build.mutation({
    query: (id) => remove(pathOf(id)),
    invalidatesTags: ['Collections'],
  }),
  setCollected: build.mutation({
    query: ({ id, resourceId, holds }) =>
      (holds ? put : remove)(`${pathOf(id)}/resources/${resourceId}`),
    invalidatesTags: renewCollection,
  }),
  reorderCollection: build.mutation({
    queryFn: inTurn(({ id, resources }) =>
      put(`${pathOf(id)}/order`, { resourceIds: resources.map((resource) => resource.id) }),
    ),
    onQueryStarted: showingGuess(({ id, resources }) =>
      collections.util.updateQueryData('collection', id, (collection) => {
        collection.resources = resources;
      }),
    ),
    invalidatesTags: ['Collections'],
  }),
}));

export const {
  useCollectionsInfiniteQuery,
  useCollectionQuery,
  useSaveCollectionMutation,
  useDeleteCollectionMutation,
  useSetCollectedMutation,
  useReorderCollectionMutation,
} = collections;
