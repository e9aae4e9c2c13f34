import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoShelf } from '../photos/photoUploads';

const EXTENSION = '.jpg';

/** In the documents folder, since the system may empty the cache before a photo is sent. */
export function photoShelf(owner: string): PhotoShelf {
  const folder = (): Directory => new Directory(Paths.document, 'photos', owner);
  const fileOf = (id: string): File => new File(folder(), id + EXTENSION);
  return {
    async ids() {
      const entries = folder().exists ? folder().list() : [];
      return entries.map(({ name }) => name.replace(EXTENSION, ''));
    },
    async put(id, { uri }) {
      folder().create({ intermediates: true, idempotent: true });
      new File(uri).move(fileOf(id));
    },
    uriOf: async (id) => fileOf(id).uri,
    // React Native's FormData streams a file that is described like this.
    uploadPart: async (id) => ({ uri: fileOf(id).uri, name: id + EXTENSION, type: 'image/jpeg' }) as unknown as Blob,
    remove: async (id) => fileOf(id).delete(),
  };
}
