import type { Rows, SyncedCollection } from '@butcher/domain';
import { useMemo } from 'react';
import type { Tables } from '@/services/sync/liveView';
import { useBooksStore } from '@/stores/booksStore';

const NO_ROWS = { rows: new Map() };

/** A collection by id, with queued commands applied. Depend on the result itself: its `rows` is changed in place. */
export function useTable<C extends SyncedCollection>(collection: C): Tables[C] {
  return useBooksStore(({ books }) => books?.tables[collection] ?? (NO_ROWS as Tables[C]));
}

export function useRows<C extends SyncedCollection>(collection: C): Rows[C][] {
  const table = useTable(collection);
  return useMemo(() => [...table.rows.values()] as Rows[C][], [table]);
}

export function useRow<C extends SyncedCollection>(collection: C, id: string | null | undefined): Rows[C] | undefined {
  return useBooksStore(({ books }) =>
    id ? (books?.tables[collection].rows.get(id) as Rows[C] | undefined) : undefined,
  );
}

export function useIsReachable(): boolean {
  return useBooksStore(({ books }) => books?.reachable ?? false);
}

/** The ids of the records that are waiting in the queue. */
export function usePendingIds(): Set<string> {
  const queue = useBooksStore(({ books }) => books?.queue);
  return useMemo(
    () =>
      new Set(
        queue?.flatMap(({ command: { payload }, rejection }) => ('id' in payload && !rejection ? [payload.id] : [])),
      ),
    [queue],
  );
}
