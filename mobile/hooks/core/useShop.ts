import {
  clockOf,
  dayAt,
  type Actor,
  type Branch,
  type Business,
  type Permission,
  type Settings,
  type Shift,
} from '@butcher/domain';
import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { shopTime } from '@/services/core/openBooks';
import { useSessionStore } from '@/stores/sessionStore';
import type { Formats } from '@/utils/format';
import { openShiftOf } from '@/utils/openShift';
import { useBooks, useRows } from './useBooks';

export interface Shop {
  actor: Actor;
  can(permission: Permission): boolean;
  business: Business;
  /** A cashier's holds only what selling and closing need. */
  settings: Settings;
  /** The branch that the user is working in. */
  branch: Branch;
  formats: Formats;
}

/** How far the user has come on the way into the shop. */
export type Stage =
  | {
      name: 'starting' | 'signedOut' | 'locked' | 'needsPin' | 'needsBusiness' | 'needsCopy' | 'needsBranch';
      shop?: never;
    }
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
  return openShiftOf(useRows('shifts'), actor.userId, branch.id);
}

/** Someone who is not in this user's books may still be known to the phone, as an approver is. */
export function usePersonName(): (userId: string | null | undefined) => string {
  const { t } = useTranslation();
  const members = useRows('members');
  const people = useSessionStore((state) => state.people);
  return (userId) =>
    [...members, ...people].find((person) => userId && person.userId === userId)?.name || t('common.formerMember');
}

/** The owner may put any record right, and a manager their own. */
export function useMayUndo({ createdBy }: { createdBy: string }): boolean {
  const { actor, can } = useShop();
  return can('correctAnything') || (can('handleStock') && createdBy === actor.userId);
}
