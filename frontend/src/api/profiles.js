import { addEndpoints, patch, post, put, remove, renewEverything } from '.';

const TAGS = ['Profile'];

export const profilesApi = addEndpoints(TAGS, (build) => ({
  profile: build.query({
    query: (userId) => `/profiles/${encodeURIComponent(userId)}`,
    providesTags: TAGS,
  }),
  saveProfile: build.mutation({
    query: (profile) => put('/profiles/me', profile),
    onQueryStarted: renewEverything,
  }),
  setPhoto: build.mutation({
    query: (photoKey) => patch('/profiles/me', { photoKey }),
    onQueryStarted: renewEverything,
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
