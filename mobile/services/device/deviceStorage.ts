import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../sync/surroundings';

export const deviceStorage: KeyValueStore = {
  keys: async () => [...(await AsyncStorage.getAllKeys())],
  getMany: async (keys) => (keys.length === 0 ? [] : (await AsyncStorage.multiGet(keys)).map(([, value]) => value)),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: async (keys) => (keys.length === 0 ? undefined : AsyncStorage.multiRemove(keys)),
};
