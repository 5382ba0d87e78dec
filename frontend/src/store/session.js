import { createSlice } from '@reduxjs/toolkit';
import { identityApi } from '../api/identity';

const replaceUser = (state, { payload }) =>
  state.user?.id === payload.id ? { user: payload } : state;

const slice = createSlice({
  name: 'session',
  initialState: { user: null },
  reducers: {
    signedIn: (state, { payload }) => ({ user: payload.user }),
    signedOut: () => ({ user: null }),
    accountChanged: replaceUser,
  },
  extraReducers: (builder) =>
    builder.addMatcher(identityApi.endpoints.me.matchFulfilled, replaceUser),
});

export const session = slice.reducer;
export const { signedIn, signedOut, accountChanged } = slice.actions;
export const selectUser = (state) => state.session.user;
