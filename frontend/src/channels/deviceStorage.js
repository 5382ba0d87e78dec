import AsyncStorage from '@react-native-async-storage/async-storage';

export const deviceStorage = {
  read: async (key) => JSON.parse(await AsyncStorage.getItem(key)) ?? undefined,
  write: (key, value) => AsyncStorage.setItem(key, JSON.stringify(value)),
  remove: (...keys) => AsyncStorage.multiRemove(keys),
  keysUnder: async (prefix) =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),

  /** Calls `react` with each key that another browser tab changes. Gives a function that stops it. */
  onChangeElsewhere(react) {
    const listener = ({ key }) => react(key);
    globalThis.addEventListener?.('storage', listener);
    return () => globalThis.removeEventListener?.('storage', listener);
  },
};
