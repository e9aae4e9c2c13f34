import { clear, createStore, delMany, getMany, keys, set, type UseStore } from 'idb-keyval';
import type { KeyValueStore } from '../sync/surroundings';

// Not localStorage, which is full at 5 MB.
const database = createStore('butcher-shop', 'values');

/** By default a browser reports a write as done before it is on the disk. */
const durably: UseStore = (mode, work) =>
  database('readonly', ({ name, transaction }) =>
    work(transaction.db.transaction(name, mode, { durability: 'strict' }).objectStore(name)),
  );

export const deviceStorage: KeyValueStore = {
  keys: () => keys<string>(database),
  getMany: async (wanted) => (await getMany<string | undefined>(wanted, database)).map((value) => value ?? null),
  set: (key, value) => set(key, value, durably),
  remove: (unwanted) => delMany(unwanted, durably),
};

export const discardStorage = (): Promise<void> => clear(durably);
