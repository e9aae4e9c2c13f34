import type { Basket } from '@butcher/domain';
import useLatestCallback from 'use-latest-callback';
import { useShallow } from 'zustand/react/shallow';
import { shopTime } from '@/services/core/openBooks';
import type { Failure } from '@/services/sync/syncEngine';
import { useBooksStore } from '@/stores/booksStore';
import type { SyncState } from '@/stores/syncState';
import { useBooks } from '../core/useBooks';
import { useDraft } from '../core/useDraft';
import { useShop } from '../core/useShop';

export type ParkedBasket = Basket & {
  parkedAt: string;
  /** Why its sale was not saved, if the next basket had been begun by then. */
  refusal?: Failure;
};

const NONE: ParkedBasket[] = [];

/** A sale that the server rejected is in the queue alone, where it waits for the owner. */
export function isSold({ tables, queue }: SyncState, id: string): boolean {
  return (
    tables.sales.rows.has(id) ||
    queue.some(({ command }) => command.type === 'sale.record' && command.payload.id === id)
  );
}

interface Parking {
  /** Oldest first. */
  parked: ParkedBasket[];
  park(basket: Basket, refusal?: Failure): void;
  unpark(id: string): void;
}

/** The baskets that this user has set aside in this branch. */
export function useParkedBaskets(): Parking {
  const [stored, setStored] = useDraft<ParkedBasket[]>(`parkedBaskets/${useShop().branch.id}`);
  // One that is being paid for waits here too, and the app may stop before it is cleared.
  const parked = useBooks(useShallow((books) => stored?.filter(({ id }) => !books || !isSold(books, id)) ?? NONE));
  const without = (id: string, baskets: ParkedBasket[] | null): ParkedBasket[] => {
    const { books } = useBooksStore.getState();
    return (baskets ?? []).filter((other) => other.id !== id && !(books && isSold(books, other.id)));
  };
  return {
    parked,
    park: useLatestCallback((basket: Basket, refusal?: Failure) =>
      setStored((baskets) => [...without(basket.id, baskets), { ...basket, parkedAt: shopTime(), refusal }]),
    ),
    unpark: useLatestCallback((id: string) =>
      setStored((baskets) => (baskets?.length ? without(id, baskets) : baskets)),
    ),
  };
}
