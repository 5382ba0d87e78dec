import { addEndpoints, api, patch, post, put, remove } from '.';

/** For a write that shows in every list, such as a new name or a block. */
export const refetchEverything = (_, { dispatch, getState, queryFulfilled }) =>
  queryFulfilled.then(
    () => dispatch(api.util.invalidateTags(Object.keys(getState().api.provided.tags))),
    () => {},
  );

const TAGS = ['Profile'];

export const profilesApi = addEndpoints(TAGS, (build) => ({
  profile: build.query({
    query: (userId) => `/profiles/${encodeURIComponent(userId)}`,
    providesTags: TAGS,
  }),
  saveProfile: build.mutation({
    query: (profile) => put('/profiles/me', profile),
    onQueryStarted: refetchEverything,
  }),
  setPhoto: build.mutation({
    query: (photoKey) => patch('/profiles/me', { photoKey }),
    onQueryStarted: refetchEverything,
  }),
  saveEntry: build.mutation({
    query: ({ list, id, ...fields }) =>
      id ? put(`/profiles/me/${list}/${id}`, fields) : post(`/profiles/me/${list}`, fields),
    invalidatesTags: TAGS,
  }),
  removeEntry: build.mutation({
    query: ({ list, id }) => remove(`/profiles/me/${list}/${id}`),
    invalidatesTags: TAGS,
  }),
}));

export const {
  useProfileQuery,
  useSaveProfileMutation,
  useSetPhotoMutation,
  useSaveEntryMutation,
  useRemoveEntryMutation,
} = profilesApi;
