import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { configureStore } from '@reduxjs/toolkit';
import { createApi } from '@reduxjs/toolkit/query';
import { freshAnswer, repeatJoinedFetches } from '../../frontend/src/api/joinedFetches.js';

/** A list that holds its first page as 'old 1'. From then on, pages come as 'new'. */
async function openList() {
  let edition = 'old';
  const api = createApi({
    baseQuery: (page) => ({ data: `${edition} ${page}` }),
    endpoints: (build) => ({
      list: build.infiniteQuery({
        infiniteQueryOptions: { initialPageParam: 1, getNextPageParam: (_, all) => all.length + 1 },
        query: ({ pageParam }) => pageParam,
      }),
    }),
  });
  const { dispatch, getState } = configureStore({
    reducer: { api: api.reducer },
    middleware: (defaults) => defaults().concat(repeatJoinedFetches(api), api.middleware),
  });
  const { initiate, select } = api.endpoints.list;
  const opening = dispatch(initiate());
  await opening;
  edition = 'new';
  return {
    refetch: opening.refetch,
    fetchNextPage: () => dispatch(initiate(undefined, { direction: 'forward' })),
    forget: () => dispatch(api.util.resetApiState()),
    pages: () => nextTurn().then(() => select()(getState()).data?.pages),
  };
}

for (const [first, second] of [
  ['fetchNextPage', 'refetch'],
  ['refetch', 'fetchNextPage'],
])
  test(`${second} is not lost during ${first}`, async () => {
    const list = await openList();
    list[first]();
    list[second]();
    assert.deepEqual(await list.pages(), ['new 1', 'new 2']);
  });

test('a fresh answer is never that of the page under way', async () => {
  const list = await openList();
  list.fetchNextPage();
  assert.deepEqual((await freshAnswer(list.refetch)).pages, ['new 1', 'new 2']);
});

test('nothing is repeated for an account that has signed out', async () => {
  const list = await openList();
  list.fetchNextPage();
  list.refetch();
  list.forget();
  assert.equal(await list.pages(), undefined);
});
