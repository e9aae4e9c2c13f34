import { createStore, del, get, keys, set } from 'idb-keyval';
import type { PhotoShelf } from '../photos/photoUploads';

const database = createStore('butcher-shop-photos', 'photos');

export function photoShelf(owner: string): PhotoShelf {
  const prefix = `${owner} `;
  const base64Of = async (id: string): Promise<string> => (await get<string>(prefix + id, database)) ?? '';
  return {
    ids: async () =>
      (await keys<string>(database)).flatMap((key) => (key.startsWith(prefix) ? [key.slice(prefix.length)] : [])),
    put: (id, { base64 }) => set(prefix + id, base64, database),
    uriOf: async (id) => `data:image/jpeg;base64,${await base64Of(id)}`,
    async uploadPart(id) {
      const bytes = Uint8Array.from(atob(await base64Of(id)), (byte) => byte.charCodeAt(0));
      return new File([bytes], `${id}.jpg`, { type: 'image/jpeg' });
    },
    remove: (id) => del(prefix + id, database),
  };
}
