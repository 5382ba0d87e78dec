import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    draftChanged(state, { payload: { key, values } }) {
      state[key] = values;
    },
    draftDropped(state, { payload: key }) {
      delete state[key];
    },
  },
});

export const drafts = slice.reducer;
export const { draftChanged, draftDropped } = slice.actions;
