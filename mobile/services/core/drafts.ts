import { useDraftStore } from '@/stores/draftStore';
import { readStored } from '../sync/storedJson';
import type { KeyValueStore } from '../sync/surroundings';

const PREFIX = 'draft/';
let lastWrite: Promise<unknown> = Promise.resolve();

export const isDraftKey = (key: string): boolean => key.startsWith(PREFIX);

export function draftsSaved(): Promise<unknown> {
  return lastWrite;
}

/** Loads a user's unfinished work and writes each change back. Returns a function that stops doing so. */
export async function keepDrafts(store: KeyValueStore): Promise<() => void> {
  const keys = (await store.keys()).filter(isDraftKey);
  const values = await store.getMany(keys);
  useDraftStore.setState(
    Object.fromEntries(keys.map((key, index) => [key.slice(PREFIX.length), readStored(values[index])])),
    true,
  );

  return useDraftStore.subscribe((drafts, before) => {
    for (const [name, draft] of Object.entries(drafts)) {
      // A draft that cannot be written is still in memory, and saving it will say that the disk is full.
      if (draft !== before[name]) lastWrite = store.set(PREFIX + name, JSON.stringify(draft)).catch(() => undefined);
    }
  });
}
