import * as SecureStore from 'expo-secure-store';

const KEY = 'tokens';

export const tokenStorage = {
  requestOptions: {},
  load: async () => JSON.parse(await SecureStore.getItemAsync(KEY)),
  save: (tokens) => SecureStore.setItemAsync(KEY, JSON.stringify(tokens)),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
