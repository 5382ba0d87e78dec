import { createSlice } from '@reduxjs/toolkit';
import { savedListsRestored } from '../api';
import { chooseListsToSave } from './chooseListsToSave';
import { signedIn } from './session';
import { watch } from './watch';

const SAVE_AFTER_MS = 300;

const slice = createSlice({
  name: 'savedLists',
  initialState: {},
  reducers: { listsSaved: (state, { payload }) => payload },
  extraReducers: (builder) =>
    builder.addCase(signedIn, (state, { payload }) => payload.savedLists ?? {}),
});

export const savedLists = slice.reducer;

const wentUnanswered = ({ status, data, error }) =>
  status === 'rejected' && !data && !(error.status < 500);

/**
 * The cache forgets an answer that is off screen once it is old or outdated. The saved copy does
 * not, and stands in whenever the server cannot give a new one.
 */
export function keepSavedLists(store) {
  let timer;

  function save() {
    timer = undefined;
    const state = store.getState();
    store.dispatch(
      slice.actions.listsSaved(chooseListsToSave(state.api.queries, state.savedLists)),
    );
  }

  function standIn(queries) {
    const saved = store.getState().savedLists;
    const restored = Object.entries(queries)
      .filter(([key, query]) => saved[key] && wentUnanswered(query))
      .map(([key, query]) => [key, { ...saved[key], ...query, data: saved[key].data }]);
    if (restored.length > 0)
      store.dispatch(savedListsRestored({ savedLists: Object.fromEntries(restored) }));
  }

  const stop = watch(
    store,
    (state) => state.api.queries,
    (queries) => {
      timer ??= setTimeout(save, SAVE_AFTER_MS);
      standIn(queries);
    },
  );
  return () => {
    stop();
    clearTimeout(timer);
  };
}
