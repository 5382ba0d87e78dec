import { addEndpoints } from '.';

export const { useFeedQuery } = addEndpoints([], (build) => ({
  feed: build.query({ query: () => '/feed' }),
}));
