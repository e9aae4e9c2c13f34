import { createStore, delMany, getMany, keys, set } from 'idb-keyval';
import type { KeyValueStore } from '../sync/surroundings';

// AsyncStorage's web build is localStorage, which is full at 5 MB.
const database = createStore('butcher-shop', 'values');

export const deviceStorage: KeyValueStore = {
  keys: () => keys<string>(database),
  getMany: async (wanted) => (await getMany<string | undefined>(wanted, database)).map((value) => value ?? null),
  set: (key, value) => set(key, value, database),
  remove: (unwanted) => delMany(unwanted, database),
};
