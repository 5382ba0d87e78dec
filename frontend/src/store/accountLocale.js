import { identityApi } from '../api/identity';
import { selectOnline } from './connection';
import { preferencesChanged } from './preferences';
import { selectUser } from './session';
import { watch } from './watch';

/** The app changes at once. The account, which decides the language of mail, follows when it can. */
export const chooseLocale = (locale) => preferencesChanged({ locale, unsentLocale: locale });

/** A device takes the account's language, unless the member has just chosen one on it. */
export const adoptLocaleOf = (user) => (dispatch, getState) => {
  if (!getState().preferences.unsentLocale) dispatch(preferencesChanged({ locale: user.locale }));
};

export const dropUnsentLocale = () => preferencesChanged({ unsentLocale: null });

const selectLocaleToSend = (state) =>
  selectOnline(state) && selectUser(state)?.status === 'active' && state.preferences.unsentLocale;

export const sendChosenLocale = (store) =>
  watch(store, selectLocaleToSend, async (locale) => {
    if (!locale) return;
    const { data } = await store.dispatch(identityApi.endpoints.changeAccount.initiate({ locale }));
    if (data && store.getState().preferences.unsentLocale === locale)
      store.dispatch(dropUnsentLocale());
  });
