import type { SignedIn, Standing } from '@butcher/domain';
import { useSessionStore } from '@/stores/sessionStore';
import { photoShelf } from '../device/photoShelf';
import { SyncEngine } from '../sync/syncEngine';
import { request, type Connection } from './http';
import { phoneSurroundings } from './openBooks';
import { storedBusinessIds, userStorage } from './userStorage';

let running: { userId: string; opening: Promise<SyncEngine> }[] = [];

/** The engine finds that its user was removed, hands the queue to the owner and wipes what it held, as it always does. */
async function handIn(connection: Connection, { businessId, businessName }: Standing['former'][number]): Promise<void> {
  const { serverUrl } = connection;
  const { token, userId, role } = await request<SignedIn>(
    { method: 'POST', url: `/account/hand-in/${businessId}`, data: {} },
    connection,
  );
  const store = userStorage(serverUrl, { businessId, userId });
  async function onEnded(ending: string): Promise<void> {
    if ((await store.keys()).length > 0) return;
    if (ending === 'MEMBER_REMOVED')
      useSessionStore.setState(({ handedInTo }) => ({ handedInTo: [...handedInTo, businessName] }));
    const shelf = photoShelf(`${businessId}-${userId}`);
    for (const id of await shelf.ids()) await shelf.remove(id);
  }
  const actor = { businessId, userId, role: role ?? 'cashier', branchIds: [] };
  const listener = {
    onChange: () => undefined,
    onEnded: (ending: string) => void onEnded(ending).catch(() => undefined),
  };
  const opening = SyncEngine.open(phoneSurroundings(store, { serverUrl, token }), actor, listener);
  running.push({ userId, opening });
  await opening;
}

/** Sends what this phone still holds of businesses that the user has left. If it fails, the next start tries again. */
export async function handInLeftovers(serverUrl: string, { token, userId, businessId }: SignedIn): Promise<void> {
  const stored = await storedBusinessIds(serverUrl, userId);
  stored.delete(businessId ?? undefined);
  if (stored.size === 0) return;
  const { former } = await request<Standing>({ url: '/account' }, { serverUrl, token });
  for (const business of former) if (stored.has(business.businessId)) await handIn({ serverUrl, token }, business);
}

/** Before the user's books are opened, since two engines must never share a store. */
export async function stopHandingIn(userId: string): Promise<void> {
  const theirs = running.filter((other) => other.userId === userId);
  running = running.filter((other) => other.userId !== userId);
  await Promise.allSettled(theirs.map(async ({ opening }) => (await opening).stop()));
}
