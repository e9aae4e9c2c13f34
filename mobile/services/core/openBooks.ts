import {
  Turns,
  type Actor,
  type CommandType,
  type Payload,
  type PullPage,
  type PushResult,
  type SignedIn,
  type Write,
} from '@butcher/domain';
import { AppState } from 'react-native';
import { useBooksStore } from '@/stores/booksStore';
import { useDraftStore } from '@/stores/draftStore';
import type { Ending, SyncState } from '@/stores/syncState';
import { openShiftOf } from '@/utils/openShift';
import { newId } from '../device/newId';
import { isDueMark } from '../photos/photoUploads';
import { keepPhotos, type RunningPhotos } from '../photos/userPhotos';
import type { KeyValueStore, Surroundings } from '../sync/surroundings';
import { SyncEngine, type SaveResult, type SyncListener } from '../sync/syncEngine';
import { isDraftKey, keepDrafts } from './drafts';
import { request, type Connection } from './http';
import { watchNetwork } from './network';
import { userStorage } from './userStorage';

/** One person's books. They stay in step with the server whoever is in front. */
interface OpenBooks {
  engine: SyncEngine;
  store: KeyValueStore;
  photos: RunningPhotos;
  latest(): SyncState | null;
  stopWatching(): void;
}

const opened = new Map<string, OpenBooks>();
let front: (OpenBooks & { userId: string; stopDrafts(): void }) | null = null;
/** Two engines on one store would tear its copy, so each makes its last write before the next opens. */
const turns = new Turns();

export function phoneSurroundings(store: KeyValueStore, connection: Connection): Surroundings {
  return {
    store,
    api: {
      push: async (items) =>
        (await request<{ results: PushResult[] }>({ method: 'POST', url: '/sync/push', data: { items } }, connection))
          .results,
      pull: (since) => request<PullPage>({ url: '/sync', params: { since } }, connection),
    },
    now: Date.now,
    after(delayMs, action) {
      const timer = setTimeout(action, delayMs);
      return () => clearTimeout(timer);
    },
    newId,
    random: Math.random,
  };
}

/** Loads a user's books from the device and keeps them in step with the server until `closeBooks`. */
export function openBooks(serverUrl: string, session: SignedIn, actor: Actor, listener: SyncListener): Promise<void> {
  const { userId, token } = session;
  return turns.take(async () => {
    await letGo(userId);
    const store = userStorage(serverUrl, session);
    const photos = await keepPhotos(store, session, { serverUrl, token });
    let latest: SyncState | null = null;
    const engine = await SyncEngine.open(phoneSurroundings(store, { serverUrl, token }), actor, {
      onChange(books) {
        latest = books;
        photos.follow(books);
        if (front?.userId === userId) useBooksStore.setState({ books });
        listener.onChange(books);
      },
      onEnded: (ending) => void photos.followWipe().finally(() => listener.onEnded(ending)),
    });
    const appState = AppState.addEventListener('change', (state) => engine.setInFront(state === 'active'));
    const stopNetwork = watchNetwork((connected) => (connected ? void engine.sync() : engine.noteDisconnected()));
    function stopWatching(): void {
      appState.remove();
      stopNetwork();
    }
    opened.set(userId, { engine, store, photos, latest: () => latest, stopWatching });
  });
}

async function clearFront(): Promise<void> {
  // A sale that is being saved must still clear its own basket, and not the next person's.
  await front?.engine.savesEnded();
  await new Promise((resume) => setTimeout(resume));
  front?.stopDrafts();
  front?.photos.setInFront(false);
  front = null;
  useBooksStore.setState({ books: null });
  useDraftStore.setState({}, true);
}

/** Gives the screens this person's books, drafts and photos. With null they have nobody's. */
export function showBooks(userId: string | null, branchId: string | null = null): Promise<void> {
  return turns.take(async () => {
    if (front) await clearFront();
    const books = userId && opened.get(userId);
    if (!books) return;
    front = { ...books, userId, stopDrafts: await keepDrafts(books.store) };
    if (branchId) useDraftStore.setState({ branchId });
    books.photos.setInFront(true);
    useBooksStore.setState({ books: books.latest() });
  });
}

/**
 * Removes the books from the device, all but unsent work. Drafts stay for someone who did not choose to go, and for
 * someone whose shift is open, since its baskets and a count that was handed in are among them.
 */
export function closeBooks(userId: string, ending: Ending | null): Promise<void> {
  return turns.take(async () => {
    const closing = opened.get(userId);
    const shifts = [...(closing?.latest()?.tables.shifts.rows.values() ?? [])];
    const isInShift = shifts.some(({ status, cashierId }) => status === 'open' && cashierId === userId);
    const keepingDrafts = ending ? ending === 'UNAUTHENTICATED' : isInShift;
    await letGo(userId);
    await closing?.engine.keepOnlyUnsent((key) => isDueMark(key) || (keepingDrafts && isDraftKey(key)));
  });
}

async function letGo(userId: string): Promise<void> {
  const books = opened.get(userId);
  opened.delete(userId);
  books?.stopWatching();
  books?.photos.stop();
  const stopping = books?.engine.stop();
  if (front?.userId === userId) await clearFront();
  await stopping;
}

/** Whether someone on this phone has a drawer of their own open in the branch. */
export function hasOpenShift(userId: string, branchId: string): boolean {
  const shifts = opened.get(userId)?.latest()?.tables.shifts.rows.values() ?? [];
  return !!openShiftOf(shifts, userId, branchId);
}

/** The one way in which the app changes the books. `lookedUp` is any row it names that came from the history. */
export async function saveCommand<Type extends CommandType>(
  type: Type,
  payload: Payload<Type>,
  lookedUp?: Write[],
): Promise<SaveResult> {
  return front ? front.engine.save(type, payload, lookedUp) : { ok: false, failure: { code: 'UNAUTHENTICATED' } };
}

export async function giveUpDamaged(): Promise<void> {
  await front?.engine.giveUpDamaged();
}

export async function syncNow(): Promise<boolean> {
  return (await front?.engine.sync()) ?? false;
}

export async function syncWithin(limitMs: number): Promise<void> {
  await front?.engine.syncWithin(limitMs);
}

/** The time by the server's clock. */
export function shopTime(): string {
  return front?.engine.now() ?? new Date().toISOString();
}
