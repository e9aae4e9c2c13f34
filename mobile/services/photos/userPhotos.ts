import type { SignedIn } from '@butcher/domain';
import { usePhotoStore } from '@/stores/photoStore';
import { useSessionStore } from '@/stores/sessionStore';
import type { SyncState } from '@/stores/syncState';
import { isDraftKey } from '../core/drafts';
import { request, type Connection } from '../core/http';
import { newId } from '../device/newId';
import { photoShelf } from '../device/photoShelf';
import { shrinkPicture } from '../device/pictures';
import type { KeyValueStore } from '../sync/surroundings';
import { PhotoUploads } from './photoUploads';

/** Longer than other requests: this is a few hundred kilobytes over a bad connection. */
const UPLOAD_TIMEOUT_MS = 90_000;

let current: PhotoUploads | null = null;

function postFile(id: string, file: Blob, connection: Connection): Promise<unknown> {
  const data = new FormData();
  data.append('id', id);
  data.append('file', file);
  // Without the header, axios on Android labels the body as a URL-encoded form.
  const headers = { 'Content-Type': 'multipart/form-data' };
  return request({ method: 'POST', url: '/files', data, headers, timeout: UPLOAD_TIMEOUT_MS }, connection);
}

const isQueued = ({ queue }: SyncState, id: string): boolean =>
  queue.some(({ command: { payload } }) => 'photoFileId' in payload && payload.photoFileId === id);

export interface RunningPhotos {
  /** Call it with everything that the user's engine publishes. */
  follow(books: SyncState): void;
  setInFront(inFront: boolean): void;
  stop(): void;
  /** Call it when the engine ends: the photos go if it has emptied the user's store. */
  followWipe(): Promise<void>;
}

/** Sends a user's photos after each good sync, beside the loop and never inside it. Start it before the engine. */
export async function keepPhotos(
  store: KeyValueStore,
  { businessId, userId }: SignedIn,
  connection: Connection,
): Promise<RunningPhotos> {
  let refused: ReadonlyMap<string, string> = new Map();
  const uploads: PhotoUploads = await PhotoUploads.open(photoShelf(`${businessId}-${userId}`), store, {
    upload: (id, file) => postFile(id, file, connection),
    onRefusals(latest) {
      refused = latest;
      if (current === uploads) usePhotoStore.setState({ refused });
    },
  });
  async function dropUnsaved(): Promise<void> {
    if (!uploads.holdsUnsaved()) return;
    const drafts = (await store.getMany((await store.keys()).filter(isDraftKey))).join();
    await uploads.dropUnused((id) => drafts.includes(id));
  }
  let before: SyncState | undefined;
  return {
    follow(books) {
      const work = [uploads.markDue((id) => isQueued(books, id))];
      if (!before) work.push(dropUnsaved());
      else if (books.syncedAt !== before.syncedAt) work.push(uploads.sendDue());
      before = books;
      // A failing disk is reported by the save that it stops.
      void Promise.allSettled(work);
    },
    setInFront(inFront) {
      current = inFront ? uploads : null;
      usePhotoStore.setState({ refused: inFront ? refused : new Map() });
    },
    stop: () => uploads.stop(),
    async followWipe() {
      if ((await store.keys()).length === 0) await uploads.wipe();
    },
  };
}

/** Shrinks a picture and holds it on this phone. Resolves to the file id for a command's `photoFileId`. */
export async function holdPhoto(uri: string): Promise<string> {
  const id = newId();
  const picture = await shrinkPicture(uri);
  if (!current) throw new Error('Nobody is signed in');
  await current.hold(id, picture);
  return id;
}

export async function sendPhotoAgain(id: string): Promise<void> {
  await current?.sendAgain(id);
}

export async function discardPhoto(id: string): Promise<void> {
  await current?.release(id);
}

export interface PhotoSource {
  uri: string;
  headers?: Record<string, string>;
}

export async function photoSource(id: string): Promise<PhotoSource> {
  const heldUri = await current?.heldUri(id);
  if (heldUri) return { uri: heldUri };
  const { serverUrl, session } = useSessionStore.getState();
  return {
    uri: `${serverUrl}/files/${encodeURIComponent(id)}`,
    headers: { Authorization: `Bearer ${session?.token}` },
  };
}
