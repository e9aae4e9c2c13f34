import { clockOf, dayAt, type Actor, type Branch, type Business, type Settings, type Shift } from '@butcher/domain';
import { createContext, useContext } from 'react';
import { t } from '@/locales';
import { shopTime } from '@/services/core/openBooks';
import type { Formats } from '@/utils/format';
import { useBooks, useRows } from './useBooks';

export interface Shop {
  actor: Actor;
  isOwner: boolean;
  business: Business;
  /** A cashier's holds only what selling and closing need. */
  settings: Settings;
  /** The branch that the user is working in. */
  branch: Branch;
  formats: Formats;
}

/** How far the user has come on the way into the shop. */
export type Stage =
  | { name: 'starting' | 'signedOut' | 'needsBusiness' | 'needsCopy' | 'needsBranch'; shop?: never }
  | { name: 'ready'; shop: Shop };

export const StageContext = createContext<Stage>({ name: 'starting' });

/** Who is working where. The route guard provides it to every screen outside `(auth)`. */
export function useShop(): Shop {
  const { shop } = useContext(StageContext);
  if (!shop) throw new Error('useShop is only for screens behind the route guard');
  return shop;
}

export function useToday(): string {
  const { business, settings } = useShop();
  // Read on every publication of the books, so that a screen left open moves on to the new day.
  return useBooks(() => dayAt(shopTime(), clockOf(business, settings)));
}

/** The user's own open shift in this branch. */
export function useOpenShift(): Shift | undefined {
  const { actor, branch } = useShop();
  return useRows('shifts').find(
    (shift) => shift.status === 'open' && shift.cashierId === actor.userId && shift.branchId === branch.id,
  );
}

/** Names a user by their address, which is all that the books know of them. */
export function usePersonName(): (userId: string | null | undefined) => string {
  const members = useRows('members');
  return (userId) => members.find((member) => userId && member.userId === userId)?.email || t('common.formerMember');
}
