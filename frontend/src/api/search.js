import { addEndpoints, paged } from '.';

const BEST_OF_EACH_KIND = 3;
// A person's card has a Connect button, so the matches can change while they are on screen.
const TAGS = ['Matches'];

export const { useBestMatchesQuery, useMatchesInfiniteQuery } = addEndpoints(TAGS, (build) => ({
  bestMatches: build.query({
    query: ({ q }) => ({ url: '/search', params: { q, limit: BEST_OF_EACH_KIND } }),
    providesTags: TAGS,
  }),
  matches: build.infiniteQuery({
    ...paged((params) => ({ url: '/search', params }), TAGS),
    transformResponse: (lists) => Object.values(lists)[0],
  }),
}));
