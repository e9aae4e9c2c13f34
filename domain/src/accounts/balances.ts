import type { Party, Tender } from '../models';
import { sumBy } from '../money/arithmetic';
import { tenderedBy } from '../sales/pricing';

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
export function totalBalances(parties: Pick<Party, 'balanceMinor'>[]): { debtMinor: number; advanceMinor: number } {
  return {
    debtMinor: sumBy(parties, (party) => Math.max(party.balanceMinor, 0)),
    advanceMinor: sumBy(parties, (party) => Math.max(-party.balanceMinor, 0)),
  };
}

/** What the customer owes once these are booked, or null if none of them is credit. */
export function balanceWith(customer: Party | undefined, tenders: Tender[]): number | null {
  const creditMinor = tenderedBy(tenders, 'credit');
  return customer && creditMinor > 0 ? customer.balanceMinor + creditMinor : null;
}
