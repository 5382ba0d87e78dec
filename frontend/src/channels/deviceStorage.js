import AsyncStorage from '@react-native-async-storage/async-storage';

export const deviceStorage = {
  read: async (key) => JSON.parse(await AsyncStorage.getItem(key)) ?? undefined,
  write: (key, value) => AsyncStorage.setItem(key, JSON.stringify(value)),
  remove: (...keys) => AsyncStorage.multiRemove(keys),
};
