import { addEndpoints, paged } from '.';

export const { useThreadsInfiniteQuery } = addEndpoints(['Threads'], (build) => ({
  threads: build.infiniteQuery(paged((params) => ({ url: '/threads', params }), ['Threads'])),
}));
