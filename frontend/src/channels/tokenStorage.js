import * as SecureStore from 'expo-secure-store';

const slot = (key) => ({
  load: async () => JSON.parse(await SecureStore.getItemAsync(key)),
  save: (tokens) => SecureStore.setItemAsync(key, JSON.stringify(tokens)),
  clear: () => SecureStore.deleteItemAsync(key),
});

/** `abandoned` holds a sign-in that the member has left, until the server has been told. */
export const tokenStorage = {
  requestOptions: {},
  current: slot('tokens'),
  abandoned: slot('abandonedTokens'),
  exclusively: (work) => work(),
};
