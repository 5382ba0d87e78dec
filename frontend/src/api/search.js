import { addEndpoints, paged } from '.';

const BEST_OF_EACH_KIND = 3;

export const { useBestMatchesQuery, useMatchesInfiniteQuery } = addEndpoints([], (build) => ({
  bestMatches: build.query({
    query: ({ q }) => ({ url: '/search', params: { q, limit: BEST_OF_EACH_KIND } }),
  }),
  matches: build.infiniteQuery({
    ...paged((params) => ({ url: '/search', params })),
    transformResponse: (lists) => Object.values(lists)[0],
  }),
}));
