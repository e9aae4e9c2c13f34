import * as SecureStore from 'expo-secure-store';

// By default iOS refuses to read while the phone is locked, and the app may start then.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Small values that are needed before the first screen, the token among them. */
export const secureStorage = {
  get: (key: string): string | null => SecureStore.getItem(key),
  set: (key: string, value: string): void => SecureStore.setItem(key, value, OPTIONS),
  remove: (key: string): Promise<void> => SecureStore.deleteItemAsync(key),
};
