import type { Actor, CommandType, Payload, PullPage, PushResult, SignedIn, Write } from '@butcher/domain';
import { AppState } from 'react-native';
import { useBooksStore } from '@/stores/booksStore';
import { newId } from '../device/newId';
import { isDueMark } from '../photos/photoUploads';
import { keepPhotos } from '../photos/userPhotos';
import type { KeyValueStore, Surroundings } from '../sync/surroundings';
import { SyncEngine, type SaveResult } from '../sync/syncEngine';
import type { Ending } from '../sync/syncLoop';
import { Turns } from '../sync/turns';
import { isDraftKey, keepDrafts } from './drafts';
import { request, type Connection } from './http';
import { watchNetwork } from './network';
import { userStorage } from './userStorage';

let engine: SyncEngine | null = null;
const cleanUps: (() => void)[] = [];
/** Two engines on one store would tear its copy, so each makes its last write before the next opens. */
const handovers = new Turns();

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
export function openBooks(
  serverUrl: string,
  session: SignedIn,
  actor: Actor,
  onEnded: (ending: Ending) => void,
): Promise<void> {
  return handovers.take(async () => {
    await letGo();
    const store = userStorage(serverUrl, session);
    const connection = { serverUrl, token: session.token };
    cleanUps.push(await keepDrafts(store));
    const photos = await keepPhotos(store, session, connection);
    cleanUps.push(photos.stop);
    const opened = await SyncEngine.open(phoneSurroundings(store, connection), actor, {
      onChange: (books) => useBooksStore.setState({ books }),
      onEnded: (ending) => void photos.followWipe().finally(() => onEnded(ending)),
    });
    engine = opened;
    const appState = AppState.addEventListener('change', (state) => opened.setInFront(state === 'active'));
    cleanUps.push(
      () => appState.remove(),
      watchNetwork((connected) => (connected ? void opened.sync() : opened.noteDisconnected())),
    );
  });
}

/** Removes the books from the device, all but unsent work. Half-typed forms stay for someone who did not choose to go. */
export function closeBooks({ keepingDrafts }: { keepingDrafts: boolean }): Promise<void> {
  return handovers.take(async () => {
    const closing = engine;
    await letGo();
    await closing?.keepOnlyUnsent((key) => isDueMark(key) || (keepingDrafts && isDraftKey(key)));
  });
}

async function letGo(): Promise<void> {
  const stopping = engine?.stop();
  engine = null;
  for (const cleanUp of cleanUps.splice(0)) cleanUp();
  useBooksStore.setState({ books: null });
  await stopping;
}

/** The one way in which the app changes the books. `lookedUp` is any row it names that came from the history. */
export async function saveCommand<Type extends CommandType>(
  type: Type,
  payload: Payload<Type>,
  lookedUp?: Write[],
): Promise<SaveResult> {
  return engine ? engine.save(type, payload, lookedUp) : { ok: false, failure: { code: 'UNAUTHENTICATED' } };
}

export async function giveUpDamaged(): Promise<void> {
  await engine?.giveUpDamaged();
}

export async function syncNow(): Promise<boolean> {
  return (await engine?.sync()) ?? false;
}

/** The time by the server's clock. */
export function shopTime(): string {
  return engine?.now() ?? new Date().toISOString();
}
