import { deviceStorage } from './deviceStorage';

const SIGN_OUT_OWED = 'signOutOwed';
const nothing = async () => null;

/** The server keeps the refresh token in an HttpOnly cookie, and the access token never leaves memory. */
export const tokenStorage = {
  requestOptions: { withCredentials: true, headers: { 'X-Client': 'web' } },
  current: { load: nothing, save: nothing, clear: nothing },
  abandoned: {
    load: () => deviceStorage.read(SIGN_OUT_OWED),
    save: () => deviceStorage.write(SIGN_OUT_OWED, {}),
    clear: () => deviceStorage.remove(SIGN_OUT_OWED),
  },
  // Tabs share the cookie, and a refresh that two others overtook would look like a stolen token.
  // Browsers have locks only on https and localhost.
  exclusively: (work) => navigator.locks?.request('refreshCookie', work) ?? work(),
};
