import type { Basket } from '@butcher/domain';
import { useDraft } from '../core/useDraft';
import { useShop } from '../core/useShop';

export type ParkedBasket = Basket & { parkedAt: string };

/** The baskets that this user has set aside in this branch, oldest first. */
export function useParkedBaskets(): { parked: ParkedBasket[]; setParked(parked: ParkedBasket[]): void } {
  const [parked, setParked] = useDraft<ParkedBasket[]>(`parkedBaskets/${useShop().branch.id}`);
  return { parked: parked ?? [], setParked };
}
