import { create } from 'zustand';

/** The held photos that the server has refused since the app started, by file id, with each refusal's code. */
export const usePhotoStore = create<{ refused: ReadonlyMap<string, string> }>(() => ({ refused: new Map() }));
