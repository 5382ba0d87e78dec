import { addEndpoints } from '.';

const TAGS = ['Threads', 'Resources'];

export const { useFeedQuery } = addEndpoints(TAGS, (build) => ({
  feed: build.query({ query: () => '/feed', providesTags: TAGS }),
}));
