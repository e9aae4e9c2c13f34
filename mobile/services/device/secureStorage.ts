import * as SecureStore from 'expo-secure-store';

/** Small values that are needed before the first screen, the token among them. */
export const secureStorage = {
  get: (key: string): string | null => SecureStore.getItem(key),
  set: (key: string, value: string): void => SecureStore.setItem(key, value),
  remove: (key: string): Promise<void> => SecureStore.deleteItemAsync(key),
};
