import type { BusinessSetup, SignedIn } from '@butcher/domain';
import { currentLanguage } from '@/locales';
import { useSessionStore } from '@/stores/sessionStore';
import { builtInServer } from '../device/builtInServer';
import { discardStorage } from '../device/deviceStorage';
import { secureStorage } from '../device/secureStorage';
import { becomeSoleInstance } from '../device/soleInstance';
import { RequestFailure } from '../sync/surroundings';
import type { Ending } from '../sync/syncLoop';
import { handInLeftovers, stopHandingIn } from './handIn';
import { historyCache } from './historyCache';
import { request } from './http';
import { closeBooks, openBooks } from './openBooks';

const SESSION_KEY = 'session';
const SERVER_KEY = 'server';

const noteUnreadable = (): void => useSessionStore.setState({ obstacle: 'storage' });

async function enter(session: SignedIn): Promise<void> {
  useSessionStore.setState({ session, started: true, ending: null });
  const { businessId, userId, role, branchIds } = session;
  const { serverUrl } = useSessionStore.getState();
  await stopHandingIn();
  handInLeftovers(serverUrl, session).catch(() => undefined);
  if (!businessId || !role) return;
  await openBooks(serverUrl, session, { businessId, userId, role, branchIds }, (ending) => void leave(ending)).catch(
    noteUnreadable,
  );
}

function remember(session: SignedIn): Promise<void> {
  // The secure store is meant for small values, and each pull brings the branches anyway.
  secureStorage.set(SESSION_KEY, JSON.stringify({ ...session, branchIds: [] }));
  return enter(session);
}

/** The queue stays on the device for when this user signs in again. */
async function leave(ending: Ending | null): Promise<void> {
  await secureStorage.remove(SESSION_KEY);
  useSessionStore.setState({ session: null, ending, handedInTo: [] });
  historyCache.clear();
  await stopHandingIn();
  await closeBooks({ keepingDrafts: ending === 'UNAUTHENTICATED' });
}

async function enterCachedSession(): Promise<void> {
  useSessionStore.setState({ serverUrl: builtInServer ?? secureStorage.get(SERVER_KEY) ?? '' });
  const cached = secureStorage.get(SESSION_KEY);
  if (cached) await enter(JSON.parse(cached) as SignedIn);
  else useSessionStore.setState({ started: true });
}

/** Starts from the cached sign-in, so it needs no connection. */
export async function resumeSession(): Promise<void> {
  await becomeSoleInstance(() => useSessionStore.setState({ obstacle: 'otherTab' }));
  useSessionStore.setState({ obstacle: null });
  await enterCachedSession().catch(noteUnreadable);
}

export async function startAfresh(): Promise<void> {
  await discardStorage();
  await resumeSession();
}

export async function requestSignInCode(serverUrl: string, email: string): Promise<void> {
  await request({ method: 'POST', url: '/auth/request', data: { email, language: currentLanguage() } }, { serverUrl });
  secureStorage.set(SERVER_KEY, serverUrl);
  useSessionStore.setState({ serverUrl });
}

export async function signIn(email: string, code: string): Promise<void> {
  await remember(await request<SignedIn>({ method: 'POST', url: '/auth/verify', data: { email, code } }));
}

/** After a lost answer, or a set-up on another phone, the user already has a business and enters that one. */
export async function setUpBusiness(session: SignedIn, setup: BusinessSetup): Promise<'created' | 'existing'> {
  try {
    const { businessId } = await request<{ businessId: string }>({ method: 'POST', url: '/business', data: setup });
    await remember({ ...session, businessId, role: 'owner' });
    return 'created';
  } catch (error) {
    if (!(error instanceof RequestFailure && error.code === 'ALREADY_EXISTS')) throw error;
    await remember({ ...session, ...(error.details as Pick<SignedIn, 'businessId' | 'role'>) });
    return 'existing';
  }
}

/** Someone who has only just joined can still decline. */
export async function answerInvitation(businessId: string, accept: boolean): Promise<void> {
  const joined = useSessionStore.getState().session?.businessId;
  const session = await request<SignedIn>({
    method: 'POST',
    url: `/account/invitations/${businessId}`,
    data: { accept },
  });
  if (joined) await leave(null);
  await remember(session);
}

export async function signOut(): Promise<void> {
  // Offline the token cannot be revoked, but it is forgotten here and lapses by itself.
  request({ method: 'POST', url: '/auth/sign-out', data: {} }).catch(() => undefined);
  await leave(null);
}
