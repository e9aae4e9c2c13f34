import type { BusinessSetup, SignedIn } from '@butcher/domain';
import Toast from 'react-native-toast-message';
import { currentLanguage, type Language } from '@/locales';
import { isSignedIn, useSessionStore, type Person, type PinLock, type SessionState } from '@/stores/sessionStore';
import type { Ending, SyncState } from '@/stores/syncState';
import { builtInServer } from '../device/builtInServer';
import { discardStorage } from '../device/deviceStorage';
import { forgetDocuments } from '../device/documents';
import { mayHoldOldSignIns, noteInstalled } from '../device/installation';
import { secureStorage } from '../device/secureStorage';
import { becomeSoleInstance } from '../device/soleInstance';
import { readStored } from '../sync/storedJson';
import { RequestFailure } from '../sync/surroundings';
import type { SyncListener } from '../sync/syncEngine';
import { keepKeyInStep } from './approvers';
import { handInLeftovers, stopHandingIn } from './handIn';
import { historyCache } from './historyCache';
import { request } from './http';
import { speak } from './language';
import { closeBooks, openBooks, showBooks } from './openBooks';
import { changePerson, forgetPerson, loadPeople, personOf, personWith, savePerson } from './people';
import { lockWith, tryPin } from './pins';

const SERVER_KEY = 'server';
/** Who had just given their PIN when the app restarted to face the other way, and when. */
const RESUMING_KEY = 'resuming';
const RESTART_MS = 30_000;

/** The opening of each person's books at the start, which a quick PIN may overtake. */
const starting = new Map<string, Promise<void>>();

const noteUnreadable = (): void => useSessionStore.setState({ obstacle: 'storage' });
const frontId = (): string | undefined => useSessionStore.getState().session?.userId;
const othersThan = (userId: string): Person[] =>
  useSessionStore.getState().people.filter((person) => isSignedIn(person) && person.userId !== userId);

/** Keeps what the list of people shows in step with the person's books. */
function followBooks(userId: string): SyncListener['onChange'] {
  let before: SyncState | undefined;
  return (books) => {
    const { actor, tables, syncedAt, reachable } = books;
    if (actor !== before?.actor || tables.members !== before.tables.members) {
      const own = [...tables.members.rows.values()].findLast((member) => member.userId === userId);
      if (own) changePerson(userId, { name: own.name, role: actor.role, branchIds: actor.branchIds });
    }
    if (syncedAt !== before?.syncedAt) keepKeyInStep(actor, reachable);
    if (before && actor.role !== before.actor.role && frontId() === userId) void historyCache.resetQueries();
    before = books;
  };
}

async function startSyncing(session: SignedIn): Promise<void> {
  const { businessId, userId, role, branchIds } = session;
  const { serverUrl } = useSessionStore.getState();
  await stopHandingIn(userId);
  handInLeftovers(serverUrl, session).catch(() => undefined);
  if (!businessId || !role) return;
  const listener = { onChange: followBooks(userId), onEnded: (ending: Ending) => void leave(userId, ending) };
  await openBooks(serverUrl, session, { businessId, userId, role, branchIds }, listener).catch(noteUnreadable);
}

/** `syncing` is the opening of the person's books, if that is still under way. */
async function comeForward(userId: string, syncing?: Promise<void>): Promise<void> {
  const { session = null, language = currentLanguage() } = personWith(userId) ?? {};
  // The PIN goes only now, or the last but one to sign out would find the other's books open.
  if (othersThan(userId).length === 0) changePerson(userId, { pin: null, approver: null });
  await speakFor(userId, language);
  useSessionStore.setState({ session, started: true, adding: false, newcomer: null, ending: null });
  await syncing;
  const { successor } = useSessionStore.getState();
  await showBooks(userId, successor?.userId === userId ? successor.branchId : null).catch(noteUnreadable);
}

function speakFor(userId: string, language: Language): Promise<void> {
  return speak(language, () => secureStorage.set(RESUMING_KEY, JSON.stringify({ userId, at: Date.now() })));
}

function enter(session: SignedIn, pin: PinLock | null): Promise<void> {
  savePerson(personOf(session, pin));
  return comeForward(session.userId, startSyncing(session));
}

/** Takes everything of the person in front off the screens. Their books stay open, and keep syncing. */
export async function lockPhone(
  next: Pick<SessionState, 'adding'> | Pick<SessionState, 'successor'> | null = null,
): Promise<void> {
  useSessionStore.setState({ session: null, handedInTo: [], successor: null, ...next });
  Toast.hide();
  historyCache.clear();
  forgetDocuments();
  await showBooks(null);
}

export async function unlockPhone(userId: string, pin: string): Promise<boolean> {
  if (!tryPin(userId, pin)) return false;
  await comeForward(userId, starting.get(userId));
  return true;
}

/** The queue stays on the device for when this user signs in again. */
async function leave(userId: string, ending: Ending | null): Promise<void> {
  const wasInFront = frontId() === userId;
  const forgetting = forgetPerson(userId);
  if (wasInFront) useSessionStore.setState({ ending });
  const locking = wasInFront && lockPhone();
  await stopHandingIn(userId);
  await Promise.all([forgetting, locking, closeBooks(userId, ending)]);
}

async function enterCachedSessions(): Promise<void> {
  if (await mayHoldOldSignIns()) {
    for (const { userId } of loadPeople()) await forgetPerson(userId);
    await noteInstalled();
  }
  useSessionStore.setState({ serverUrl: builtInServer ?? secureStorage.get(SERVER_KEY) ?? '' });
  const people = loadPeople().filter(isSignedIn);
  const resuming = readStored<{ userId: string; at: number }>(secureStorage.get(RESUMING_KEY));
  if (resuming) await secureStorage.remove(RESUMING_KEY);
  const resumedId = resuming && Math.abs(Date.now() - resuming.at) < RESTART_MS ? resuming.userId : frontId();
  const front = people.find(({ userId, pin }) => userId === resumedId || (!pin && people.length === 1));
  for (const { userId, session } of people) if (session) starting.set(userId, startSyncing(session));
  if (front) await comeForward(front.userId, starting.get(front.userId));
  else useSessionStore.setState({ started: true });
}

/** Starts from the cached sign-ins, so it needs no connection. */
export async function resumeSession(): Promise<void> {
  await becomeSoleInstance(() => useSessionStore.setState({ obstacle: 'otherTab' }));
  useSessionStore.setState({ obstacle: null });
  await enterCachedSessions().catch(noteUnreadable);
}

export async function startAfresh(): Promise<void> {
  await discardStorage();
  await noteInstalled();
  await resumeSession();
}

export function rememberServer(serverUrl: string): void {
  secureStorage.set(SERVER_KEY, serverUrl);
  useSessionStore.setState({ serverUrl });
}

/** Beside others a person first chooses a PIN. So does one who forgot theirs, and their queue is as they left it. */
export async function admit(session: SignedIn): Promise<void> {
  if (othersThan(session.userId).length === 0) await enter(session, null);
  else useSessionStore.setState({ newcomer: session });
}

export async function admitNewcomer(pin: string): Promise<void> {
  const { newcomer } = useSessionStore.getState();
  if (newcomer) await enter(newcomer, lockWith(pin));
}

export function chooseOwnPin(pin: string): void {
  changePerson(frontId(), { pin: lockWith(pin) });
}

/** After a lost answer, or a set-up on another phone, the user already has a business and enters that one. */
export async function setUpBusiness(session: SignedIn, setup: BusinessSetup): Promise<'created' | 'existing'> {
  const pin = personWith(session.userId)?.pin ?? null;
  try {
    const { businessId } = await request<{ businessId: string }>({ method: 'POST', url: '/business', data: setup });
    await enter({ ...session, businessId, role: 'owner' }, pin);
    return 'created';
  } catch (error) {
    if (!(error instanceof RequestFailure && error.code === 'ALREADY_EXISTS')) throw error;
    await enter({ ...session, ...(error.details as Pick<SignedIn, 'businessId' | 'role'>) }, pin);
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
  const pin = personWith(session.userId)?.pin ?? null;
  if (joined) await leave(session.userId, null);
  await enter(session, pin);
}

export async function signOut(): Promise<void> {
  const userId = frontId();
  // Offline the token cannot be revoked, but it is forgotten here and lapses by itself.
  request({ method: 'POST', url: '/auth/sign-out', data: {} }).catch(() => undefined);
  if (userId) await leave(userId, null);
}

export function chooseLanguage(language: Language): Promise<void> {
  const userId = frontId();
  changePerson(userId, { language });
  return userId ? speakFor(userId, language) : speak(language);
}
