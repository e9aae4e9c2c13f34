import { create } from 'zustand';
import type { SyncState } from './syncState';

/** The signed-in user's view of the books and their queue, as the sync engine last published them. */
export const useBooksStore = create<{ books: SyncState | null }>(() => ({ books: null }));
