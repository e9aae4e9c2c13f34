import type { Rows, SyncedCollection } from '@butcher/domain';
import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useMemo, useSyncExternalStore } from 'react';
import { useBooksStore } from '@/stores/booksStore';
import type { QueuedCommand, SyncState, Tables } from '@/stores/syncState';

const NO_ROWS = { rows: new Map() };

/** Part of the books. A screen behind another is not redrawn for a change until it comes to the front. */
export function useBooks<Part>(select: (books: SyncState | null) => Part): Part {
  const screen = useContext(NavigationContext);
  const subscribe = useCallback(
    (redraw: () => void) => {
      const stops = [
        useBooksStore.subscribe(() => screen?.isFocused() !== false && redraw()),
        screen?.addListener('focus', redraw),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [screen],
  );
  return useSyncExternalStore(subscribe, () => select(useBooksStore.getState().books));
}

/** A collection by id, with queued commands applied. Depend on the result itself: its `rows` is changed in place. */
export function useTable<C extends SyncedCollection>(collection: C): Tables[C] {
  return useBooks((books) => books?.tables[collection] ?? (NO_ROWS as Tables[C]));
}

export function useRows<C extends SyncedCollection>(collection: C): Rows[C][] {
  const table = useTable(collection);
  return useMemo(() => [...table.rows.values()] as Rows[C][], [table]);
}

export function useRow<C extends SyncedCollection>(collection: C, id: string | null | undefined): Rows[C] | undefined {
  return useBooks((books) => (id ? (books?.tables[collection].rows.get(id) as Rows[C] | undefined) : undefined));
}

export function useIsReachable(): boolean {
  return useBooks((books) => books?.reachable ?? false);
}

const NO_QUEUE: QueuedCommand[] = [];
// Every card of a list asks, and the queue may be thousands long.
const pendingIdsByQueue = new WeakMap<QueuedCommand[], Set<string>>();

/** The ids of the records that are waiting in the queue. */
export function usePendingIds(): ReadonlySet<string> {
  const queue = useBooks((books) => books?.queue ?? NO_QUEUE);
  const ids =
    pendingIdsByQueue.get(queue) ??
    new Set(
      queue.flatMap(({ command: { payload }, rejection }) => ('id' in payload && !rejection ? [payload.id] : [])),
    );
  pendingIdsByQueue.set(queue, ids);
  return ids;
}
