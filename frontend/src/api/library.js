import { addEndpoints, inTurn, paged, patch, post, put, remove } from '.';
import { renewOnNotification } from './live';
import { showingGuess } from './showing';

// Whatever shows a resource's card provides the tag `Resources`.
const LISTS = ['Resources'];

const resourceTag = (id) => ({ type: 'Resource', id });
const pathOf = (id) => `/resources/${encodeURIComponent(id)}`;
const renewResource = (answer, error, { id }) => [...LISTS, resourceTag(id)];
const renewCommented = (answer, error, { resourceId }) => [resourceTag(resourceId)];

const show = (id, fields) =>
  library.util.updateQueryData('resource', id, (resource) => {
    Object.assign(resource, fields);
  });

const library = addEndpoints([...LISTS, 'Resource', 'Saves'], (build) => ({
  resources: build.infiniteQuery(paged((params) => ({ url: '/resources', params }), LISTS)),
  savedResources: build.infiniteQuery(paged(() => ({ url: '/saves' }), [...LISTS, 'Saves'])),
  resource: build.query({ query: pathOf, providesTags: (answer, error, id) => [resourceTag(id)] }),
  textbooks: build.query({ query: (params) => ({ url: '/textbooks', params }) }),

  announceUpload: build.mutation({ query: (claim) => post('/resources/upload-init', claim) }),
  confirmUpload: build.mutation({
    query: (id) => post(`${pathOf(id)}/confirm`),
    invalidatesTags: (answer) => (answer?.status === 'ready' ? LISTS : []),
  }),
  editResource: build.mutation({
    query: ({ id, ...changes }) => patch(pathOf(id), changes),
    invalidatesTags: renewResource,
  }),
  deleteResource: build.mutation({ query: (id) => remove(pathOf(id)), invalidatesTags: LISTS }),

  setSaved: build.mutation({
    queryFn: inTurn(({ id, saved }) => (saved ? put : remove)(`${pathOf(id)}/save`)),
    onQueryStarted: showingGuess(({ id, saved }) => show(id, { saved })),
    invalidatesTags: ['Saves'],
  }),
  rateResource: build.mutation({
    queryFn: inTurn(({ id, stars }) =>
      stars ? put(`${pathOf(id)}/rating`, { stars }) : remove(`${pathOf(id)}/rating`),
    ),
    onQueryStarted({ id, stars }, { dispatch, queryFulfilled }) {
      queryFulfilled.then(
        ({ data: { myStars, ...average } }) => dispatch(show(id, average)),
        dispatch(show(id, { myStars: stars })).undo,
      );
    },
    invalidatesTags: LISTS,
  }),
  countDownload: build.mutation({
    query: ({ id }) => put(`${pathOf(id)}/download`),
    invalidatesTags: renewResource,
  }),

  comments: build.infiniteQuery(
    paged(
      ({ resourceId, ...params }) => ({ url: `${pathOf(resourceId)}/comments`, params }),
      renewCommented,
    ),
  ),
  saveComment: build.mutation({
    query: ({ id, resourceId, ...comment }) =>
      id ? patch(`/comments/${id}`, comment) : post(`${pathOf(resourceId)}/comments`, comment),
    invalidatesTags: renewCommented,
  }),
  deleteComment: build.mutation({
    query: ({ id }) => remove(`/comments/${id}`),
    invalidatesTags: renewCommented,
  }),
}));

renewOnNotification(({ type, refId }) => type === 'comment' && [resourceTag(refId)]);

export const {
  useResourcesInfiniteQuery,
  useSavedResourcesInfiniteQuery,
  useResourceQuery,
  useTextbooksQuery,
  useAnnounceUploadMutation,
  useConfirmUploadMutation,
  useEditResourceMutation,
  useDeleteResourceMutation,
  useSetSavedMutation,
  useRateResourceMutation,
  useCountDownloadMutation,
  useCommentsInfiniteQuery,
  useSaveCommentMutation,
  useDeleteCommentMutation,
} = library;
