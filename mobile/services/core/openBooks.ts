import type { Actor, CommandType, Payload, PullPage, PushResult, SignedIn, Write } from '@butcher/domain';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { useBooksStore } from '@/stores/booksStore';
import { keepPhotos } from '../photos/userPhotos';
import type { KeyValueStore, Surroundings } from '../sync/surroundings';
import { SyncEngine, type SaveResult } from '../sync/syncEngine';
import type { Ending } from '../sync/syncLoop';
import { keepDrafts } from './drafts';
import { request, type Connection } from './http';
import { watchNetwork } from './network';
import { userStorage } from './userStorage';

let open: { engine: SyncEngine; cleanUps: (() => void)[] } | null = null;

function phoneSurroundings(store: KeyValueStore, connection: Connection): Surroundings {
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
    newId: randomUUID,
    random: Math.random,
  };
}

/** Loads a user's books from the device and keeps them in step with the server until `closeBooks`. */
export async function openBooks(
  serverUrl: string,
  session: SignedIn,
  actor: Actor,
  onEnded: (ending: Ending) => void,
): Promise<void> {
  const store = userStorage(serverUrl, session);
  const stopDrafts = await keepDrafts(store);
  const connection = { serverUrl, token: session.token };
  const photos = await keepPhotos(store, session, connection);
  const engine = await SyncEngine.open(phoneSurroundings(store, connection), actor, {
    onChange: (books) => useBooksStore.setState({ books }),
    onEnded: (ending) => void photos.followWipe().finally(() => onEnded(ending)),
  });
  const appState = AppState.addEventListener('change', (state) => engine.setInFront(state === 'active'));
  const stopNetwork = watchNetwork((connected) => (connected ? void engine.sync() : engine.noteDisconnected()));
  open = { engine, cleanUps: [stopDrafts, photos.stop, stopNetwork, () => appState.remove()] };
}

export async function closeBooks(): Promise<void> {
  const closing = open;
  open = null;
  closing?.cleanUps.forEach((cleanUp) => cleanUp());
  useBooksStore.setState({ books: null });
  await closing?.engine.stop();
}

/** The one way in which the app changes the books. `lookedUp` is any row it names that came from the history. */
export async function saveCommand<Type extends CommandType>(
  type: Type,
  payload: Payload<Type>,
  lookedUp?: Write[],
): Promise<SaveResult> {
  return open ? open.engine.save(type, payload, lookedUp) : { ok: false, failure: { code: 'UNAUTHENTICATED' } };
}

export async function syncNow(): Promise<boolean> {
  return (await open?.engine.sync()) ?? false;
}

/** The time by the server's clock. */
export function shopTime(): string {
  return open?.engine.now() ?? new Date().toISOString();
}
