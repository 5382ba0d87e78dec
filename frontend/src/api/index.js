import { createAction } from '@reduxjs/toolkit';
import { createApi } from '@reduxjs/toolkit/query/react';

const HOUR_SECONDS = 3600;

export const savedListsRestored = createAction('savedLists/restored');

const tagsFrom = (tags = [], ...outcome) => (Array.isArray(tags) ? tags : tags(...outcome));

async function baseQuery(request, { extra, getState, queryCacheKey }, { providesTags } = {}) {
  const query = getState().api.queries[queryCacheKey];
  if (query)
    await extra.linkWait.before(tagsFrom(providesTags, undefined, undefined, query.originalArgs));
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
  keepUnusedDataFor: HOUR_SECONDS,
  // By default one slow request would hold back every list's renewal.
  invalidationBehavior: 'immediately',
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  refetchOnFocus: true,
  // Opening an account, like `savedListsRestored`, carries answers that were saved on the device.
  extractRehydrationInfo: ({ payload }) =>
    payload?.savedLists && {
      queries: payload.savedLists,
      mutations: {},
      provided: { tags: {}, keys: {} },
    },
  endpoints: () => ({}),
});

// A failed write changed nothing, unless only its answer was lost or it found our copy outdated.
const mayHaveChanged = (error) =>
  !error || error.code === 'timeout' || [404, 409].includes(error.status);

const tellingTags = (define) => (definition) =>
  define({ ...definition, extraOptions: { providesTags: definition.providesTags } });

const sparingly = (build) => ({
  query: tellingTags(build.query),
  infiniteQuery: tellingTags(build.infiniteQuery),
  mutation: ({ invalidatesTags: tags, ...definition }) =>
    build.mutation({
      ...definition,
      invalidatesTags: (result, error, ...rest) =>
        mayHaveChanged(error) ? tagsFrom(tags, result, error, ...rest) : [],
    }),
});

/** Adds a domain's endpoints, with the tags that they provide or invalidate. */
export const addEndpoints = (tags, endpoints) =>
  api
    .enhanceEndpoints({ addTagTypes: tags })
    .injectEndpoints({ endpoints: (build) => endpoints(sparingly(build)) });

/** For `build.infiniteQuery`. `toRequest` turns the hook's argument into `{ url, params? }`. */
export const paged = (toRequest, providesTags) => ({
  infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.nextCursor },
  query({ queryArg, pageParam }) {
    const { url, params } = toRequest(queryArg);
    return { url, params: { ...params, cursor: pageParam || undefined } };
  },
  providesTags,
});

/** A mutation's `queryFn` that sends one at a time, or two quick taps could arrive in the wrong order. */
export function inTurn(toRequest) {
  let last = Promise.resolve();
  return (input, _api, _options, send) => (last = last.then(() => send(toRequest(input))));
}

const write = (method) => (url, data) => ({ method, url, data });
export const [post, put, patch, remove] = ['post', 'put', 'patch', 'delete'].map(write);

export const invalidateEveryTag = (dispatch, getState) =>
  dispatch(api.util.invalidateTags(Object.keys(getState().api.provided.tags)));

/** An `onQueryStarted` for a write whose effect may show in any list. */
export async function renewEverything(input, { dispatch, queryFulfilled }) {
  const { error } = await queryFulfilled.catch((failure) => failure);
  if (mayHaveChanged(error)) dispatch(invalidateEveryTag);
}
