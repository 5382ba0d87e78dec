import { createSlice } from '@reduxjs/toolkit';

/** What the member has put aside. It is the account's and not the device's, so it goes at sign-out. */
const slice = createSlice({
  name: 'dismissals',
  initialState: {},
  reducers: { dismissalsChanged: (state, { payload }) => ({ ...state, ...payload }) },
});

export const dismissals = slice.reducer;
export const { dismissalsChanged } = slice.actions;
