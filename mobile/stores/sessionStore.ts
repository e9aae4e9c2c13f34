import type { SignedIn } from '@butcher/domain';
import { create } from 'zustand';
import type { Ending } from '@/services/sync/syncLoop';

interface SessionState {
  /** The cached sign-in has been looked for. */
  started: boolean;
  /** Why the books on this device cannot be opened yet. */
  obstacle: 'otherTab' | 'storage' | null;
  serverUrl: string;
  session: SignedIn | null;
  /** Why the server ended the last sign-in, to tell the user. */
  ending: Ending | null;
  /** The names of the businesses, since left, that this phone has just sent its last work to. */
  handedInTo: string[];
}

export const useSessionStore = create<SessionState>(() => ({
  started: false,
  obstacle: null,
  serverUrl: '',
  session: null,
  ending: null,
  handedInTo: [],
}));
