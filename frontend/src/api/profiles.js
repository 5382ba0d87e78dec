import { addEndpoints, api, put } from '.';

// A member's name shows in every list, and their languages decide what Home holds.
const refetchEverything = (profile, { dispatch, getState, queryFulfilled }) =>
  queryFulfilled.then(
    () => dispatch(api.util.invalidateTags(Object.keys(getState().api.provided.tags))),
    () => {},
  );

export const profilesApi = addEndpoints([], (build) => ({
  saveProfile: build.mutation({
    query: (profile) => put('/profiles/me', profile),
    onQueryStarted: refetchEverything,
  }),
}));

export const { useSaveProfileMutation } = profilesApi;
