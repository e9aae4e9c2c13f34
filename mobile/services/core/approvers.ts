import { can, type Actor, type Approver, type SignedIn } from '@butcher/domain';
import { currentLanguage } from '@/locales';
import { useSessionStore, type PinLock } from '@/stores/sessionStore';
import { RequestFailure } from '../sync/surroundings';
import { failureOf, request } from './http';
import { changePerson, forgetPerson, personWith, savePerson } from './people';

const fetchKey = (token: string): Promise<Approver> =>
  request(
    { method: 'POST', url: '/approval-keys', data: {} },
    { serverUrl: useSessionStore.getState().serverUrl, token },
  );

/** Trades a sign-in for an approval key, and ends the sign-in. The phone never opens that person's books. */
export async function tradeForKey({ token, businessId }: SignedIn): Promise<Approver> {
  const { serverUrl, session } = useSessionStore.getState();
  try {
    if (businessId !== session?.businessId) throw new RequestFailure('FORBIDDEN');
    return await fetchKey(token);
  } catch (error) {
    throw failureOf(error).code === 'FORBIDDEN' ? new RequestFailure('NOT_AN_APPROVER') : error;
  } finally {
    request({ method: 'POST', url: '/auth/sign-out', data: {} }, { serverUrl, token }).catch(() => undefined);
  }
}

export function keepApprover(approver: Approver, pin: PinLock): void {
  const { userId, name, role, branchIds } = approver;
  savePerson({
    session: null,
    language: currentLanguage(),
    ...personWith(userId),
    userId,
    name,
    role,
    branchIds,
    pin,
    approver,
  });
}

const asking = new Set<string>();

/** An owner or manager with a PIN on this phone approves with the same one, for as long as they have the role. */
export function keepKeyInStep(actor: Actor, reachable: boolean): void {
  const { userId } = actor;
  const { session, pin, approver } = personWith(userId) ?? {};
  if (!can(actor, 'approve')) return changePerson(userId, { approver: null });
  if (!session || !pin || approver || !reachable || asking.has(userId)) return;
  asking.add(userId);
  fetchKey(session.token)
    .then((key) => changePerson(userId, { approver: key }))
    // The next sync asks again.
    .catch(() => undefined)
    .finally(() => asking.delete(userId));
}

/** Ends the person's keys on every phone. */
export async function withdrawOwnKeys(): Promise<void> {
  await request({ method: 'POST', url: '/approval-keys/withdrawal', data: {} });
  changePerson(useSessionStore.getState().session?.userId, { approver: null });
}

/** For a key that the server no longer takes. Someone who is signed in here gets a new one at their next sync. */
export function dropKeyOf(userId: string): void {
  if (personWith(userId)?.session) changePerson(userId, { approver: null });
  else void forgetPerson(userId);
}
