import type { SignedIn } from '@butcher/domain';
import { deviceStorage } from '../device/deviceStorage';
import type { KeyValueStore } from '../sync/surroundings';

/** The part of the device's storage that belongs to one user, business and server. */
export function userStorage(
  serverUrl: string,
  { businessId, userId }: Pick<SignedIn, 'businessId' | 'userId'>,
): KeyValueStore {
  const prefix = `${serverUrl} ${businessId} ${userId} `;
  const prefixed = (keys: string[]): string[] => keys.map((key) => prefix + key);
  return {
    keys: async () =>
      (await deviceStorage.keys()).flatMap((key) => (key.startsWith(prefix) ? [key.slice(prefix.length)] : [])),
    getMany: (keys) => deviceStorage.getMany(prefixed(keys)),
    set: (key, value) => deviceStorage.set(prefix + key, value),
    remove: (keys) => deviceStorage.remove(prefixed(keys)),
  };
}

/** The businesses of which this device holds anything for the user. */
export async function storedBusinessIds(serverUrl: string, userId: string): Promise<Set<string | undefined>> {
  const parts = (await deviceStorage.keys()).map((key) => key.split(' '));
  return new Set(parts.filter(([server, , user]) => server === serverUrl && user === userId).map(([, id]) => id));
}
