import { addEndpoints, paged } from '.';

const PAGES_AT_A_TIME = 5;

export const { usePreviewInfiniteQuery } = addEndpoints([], (build) => ({
  preview: build.infiniteQuery(
    paged((id) => ({
      url: `/resources/${encodeURIComponent(id)}/preview`,
      params: { limit: PAGES_AT_A_TIME },
    })),
  ),
}));
