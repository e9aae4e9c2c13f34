import { compareText } from '../catalog/textOrder';
import type { DrawerMove, Shift, ShiftTotals } from '../models';
import { expectedCash } from './expectedCash';

/** What the shift's standing sales came to, by every method. */
export function shiftTakings(totals: ShiftTotals): number {
  return cashTakings(totals) + totals.cardSalesMinor + totals.creditSalesMinor;
}

export function cashTakings(totals: ShiftTotals): number {
  return totals.cashSalesMinor - totals.voidedCashMinor;
}

export function isCashIn(move: Pick<DrawerMove, 'kind'>): boolean {
  return move.kind === 'payIn' || move.kind === 'repayment';
}

export function isCounted(shift: Pick<Shift, 'countedCashMinor'>): boolean {
  return shift.countedCashMinor !== null;
}

/** The variance once late cash is allowed for: a sale that arrives late was already in the drawer that was counted. */
export function settledVariance({ varianceMinor, lateCashMinor }: Shift): number {
  return (varianceMinor ?? 0) - lateCashMinor;
}

export function countVariance(shift: Shift, countedCashMinor: number): number {
  return countedCashMinor - expectedCash(shift);
}

/** The latest count among a branch's shifts, which is what the drawer holds unless someone has emptied it. */
export function lastCount(shifts: Shift[]): number | null {
  const counted = shifts.filter(isCounted).sort((a, b) => compareText(b.openedAt, a.openedAt));
  return counted[0]?.countedCashMinor ?? null;
}
