import { useCallback } from 'react';
import { useDraftStore } from '@/stores/draftStore';

type SetDraft<Value> = (next: Value | null | ((current: Value | null) => Value | null)) => void;

/** State that survives a restart and a language switch, kept for this user alone. Null means there is none. */
export function useDraft<Value>(name: string): [Value | null, SetDraft<Value>] {
  const draft = useDraftStore((drafts) => (drafts[name] ?? null) as Value | null);
  const setDraft = useCallback<SetDraft<Value>>(
    (next) =>
      useDraftStore.setState((drafts) => ({
        [name]: next instanceof Function ? next((drafts[name] ?? null) as Value | null) : next,
      })),
    [name],
  );
  return [draft, setDraft];
}
