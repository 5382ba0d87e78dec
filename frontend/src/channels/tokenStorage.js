import * as SecureStore from 'expo-secure-store';

// An upload can end while an iPhone is locked, and tokens out of reach then would end the sign-in.
const REACH = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const slot = (key) => ({
  load: async () => JSON.parse(await SecureStore.getItemAsync(key)),
  save: (tokens) => SecureStore.setItemAsync(key, JSON.stringify(tokens), REACH),
  clear: () => SecureStore.deleteItemAsync(key),
});

/** `abandoned` holds a sign-in that the member has left, until the server has been told. */
export const tokenStorage = {
  requestOptions: {},
  current: slot('tokens'),
  abandoned: slot('abandonedTokens'),
  exclusively: (work) => work(),
};
