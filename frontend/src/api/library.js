import { addEndpoints, paged, post, remove } from '.';

const LISTS = ['Resources'];

export const {
  useResourcesInfiniteQuery,
  useResourceQuery,
  useDeleteResourceMutation,
  useAnnounceUploadMutation,
  useConfirmUploadMutation,
} = addEndpoints(LISTS, (build) => ({
  resources: build.infiniteQuery(paged((params) => ({ url: '/resources', params }), LISTS)),
  resource: build.query({ query: (id) => `/resources/${id}` }),
  deleteResource: build.mutation({
    query: (id) => remove(`/resources/${id}`),
    invalidatesTags: LISTS,
  }),
  announceUpload: build.mutation({ query: (claim) => post('/resources/upload-init', claim) }),
  confirmUpload: build.mutation({
    query: (id) => post(`/resources/${id}/confirm`),
    invalidatesTags: (answer) => (answer?.status === 'ready' ? LISTS : []),
  }),
}));
