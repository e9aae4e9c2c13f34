import type { Actor, Approver, Role, SignedIn } from '@butcher/domain';
import { create } from 'zustand';
import type { Language } from '@/locales';
import type { Ending } from './syncState';

export interface PinLock {
  salt: string;
  hash: string;
  wrongTries: number;
}

/** Someone who is signed in on this phone, may approve sales on it, or both. */
export interface Person extends Pick<Actor, 'userId' | 'branchIds'> {
  name: string;
  role: Role | null;
  language: Language;
  session: SignedIn | null;
  /** Null for someone who is alone on the phone. */
  pin: PinLock | null;
  approver: Approver | null;
}

export const isSignedIn = (person: Person): boolean => person.session !== null;

export interface SessionState {
  /** The cached sign-in has been looked for. */
  started: boolean;
  /** Why the books on this device cannot be opened yet. */
  obstacle: 'otherTab' | 'storage' | null;
  serverUrl: string;
  people: Person[];
  /** Of the person in front. Null while the phone is locked. */
  session: SignedIn | null;
  /** The sign-in screen shows in place of the list of people. */
  adding: boolean;
  /** Signed in beside others. Nothing of theirs is stored until they have chosen a PIN. */
  newcomer: SignedIn | null;
  /** Who was chosen to take over a drawer. */
  successor: { userId: string; branchId: string } | null;
  /** Why the server ended the last sign-in, to tell the user. */
  ending: Ending | null;
  /** The names of the businesses, since left, that this phone has just sent its last work to. */
  handedInTo: string[];
}

export const useSessionStore = create<SessionState>(() => ({
  started: false,
  obstacle: null,
  serverUrl: '',
  people: [],
  session: null,
  adding: false,
  newcomer: null,
  successor: null,
  ending: null,
  handedInTo: [],
}));

export const useIsShared = (): boolean => useSessionStore(({ people }) => people.filter(isSignedIn).length > 1);
