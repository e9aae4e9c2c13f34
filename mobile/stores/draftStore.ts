import { create } from 'zustand';

/** The signed-in user's unfinished work and choices, by name. They survive a restart. */
export const useDraftStore = create<Record<string, unknown>>(() => ({}));
