import * as SecureStore from 'expo-secure-store';

// By default iOS refuses to read while the phone is locked, and the app may start then.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Android's Keystore can fail for good, and a crash would send people to clear the app's data, queue and all. */
function unlessFailing<Result>(work: () => Result): Result | null {
  try {
    return work();
  } catch {
    return null;
  }
}

/** Small values that are needed before the first screen, the token among them. Losing them costs only a sign-in. */
export const secureStorage = {
  get: (key: string): string | null => unlessFailing(() => SecureStore.getItem(key)),
  set: (key: string, value: string): void => void unlessFailing(() => SecureStore.setItem(key, value, OPTIONS)),
  remove: (key: string): Promise<void> => SecureStore.deleteItemAsync(key).catch(() => undefined),
};
