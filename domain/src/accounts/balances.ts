import type { Party } from '../models';
import { sumBy } from '../money/arithmetic';

type BalanceKind = 'debt' | 'advance' | 'settled';

/** A balance without its sign, which people read as words. */
export function standingOf(balanceMinor: number): { standing: BalanceKind; amountMinor: number } {
  const standing = balanceMinor > 0 ? 'debt' : balanceMinor < 0 ? 'advance' : 'settled';
  return { standing, amountMinor: Math.abs(balanceMinor) };
}

export function balanceAfterPaying(party: Party, paidMinor: number): number {
  return party.balanceMinor - paidMinor;
}

/** Kept apart, because one party's advance does not settle another's debt. */
export function totalBalances(parties: Party[]): { debtMinor: number; advanceMinor: number } {
  return {
    debtMinor: sumBy(parties, (party) => Math.max(party.balanceMinor, 0)),
    advanceMinor: sumBy(parties, (party) => Math.max(-party.balanceMinor, 0)),
  };
}
