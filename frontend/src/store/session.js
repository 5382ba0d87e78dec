import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { identityApi } from '../api/identity';
import { profilesApi } from '../api/profiles';

const { me, changeAccount, confirmAddress, changeAddress } = identityApi.endpoints;
const accountArrived = isAnyOf(
  ...[me, changeAccount, confirmAddress, changeAddress].map((call) => call.matchFulfilled),
);

const { saveProfile, setPhoto } = profilesApi.endpoints;
const profileArrived = isAnyOf(saveProfile.matchFulfilled, setPhoto.matchFulfilled);

const replaceUser = (state, { payload }) =>
  state.user?.id === payload.id ? { user: payload } : state;

function replaceProfile(state, { payload }) {
  if (state.user?.id === payload.userId) state.user.profile = payload;
}

const slice = createSlice({
  name: 'session',
  initialState: { user: null },
  reducers: {
    signedIn: (state, { payload }) => ({ user: payload.user }),
    signedOut: () => ({ user: null }),
    accountChanged: replaceUser,
  },
  extraReducers: (builder) =>
    builder.addMatcher(accountArrived, replaceUser).addMatcher(profileArrived, replaceProfile),
});

export const session = slice.reducer;
export const { signedIn, signedOut, accountChanged } = slice.actions;
export const selectUser = (state) => state.session.user;
