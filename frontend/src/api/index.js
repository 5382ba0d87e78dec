import { createApi } from '@reduxjs/toolkit/query/react';

const DAY_SECONDS = 24 * 3600;

async function baseQuery(request, { extra }) {
  try {
    return {
      data: await extra.client.request(typeof request === 'string' ? { url: request } : request),
    };
  } catch (error) {
    return { error };
  }
}

/** A screen shows what it last knew at once, and asks again each time that it opens. */
export const api = createApi({
  baseQuery,
  keepUnusedDataFor: DAY_SECONDS,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  refetchOnFocus: true,
  // The action that opens an account carries the answers that were saved on the device.
  extractRehydrationInfo: ({ payload }) =>
    payload?.savedLists && {
      queries: payload.savedLists,
      mutations: {},
      provided: { tags: {}, keys: {} },
    },
  endpoints: () => ({}),
});

/** Adds a domain's endpoints, with the tags that they provide or invalidate. */
export const addEndpoints = (tags, endpoints) =>
  api.enhanceEndpoints({ addTagTypes: tags }).injectEndpoints({ endpoints });

/** For `build.infiniteQuery`. `toRequest` turns the hook's argument into `{ url, params? }`. */
export const paged = (toRequest, providesTags) => ({
  infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.nextCursor },
  query({ queryArg, pageParam }) {
    const { url, params } = toRequest(queryArg);
    return { url, params: { ...params, cursor: pageParam || undefined } };
  },
  providesTags,
});

const write = (method) => (url, data) => ({ method, url, data });
export const [post, put, patch, remove] = ['post', 'put', 'patch', 'delete'].map(write);
