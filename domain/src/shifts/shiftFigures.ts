import { compareText } from '../catalog/textOrder';
import type { DrawerMove, Shift, ShiftAmendment, ShiftTotals } from '../models';
import { addFigures, sumBy } from '../money/arithmetic';
import { expectedCash } from './expectedCash';

/** What the shift's standing sales came to, by every method. */
export function shiftTakings(totals: ShiftTotals): number {
  const { cardSalesMinor, transferSalesMinor, creditSalesMinor, depositSalesMinor } = totals;
  return cashTakings(totals) + cardSalesMinor + transferSalesMinor + creditSalesMinor + depositSalesMinor;
}

export function cashTakings(totals: ShiftTotals): number {
  return totals.cashSalesMinor - totals.voidedCashMinor;
}

export function isCashIn(move: Pick<DrawerMove, 'kind'>): boolean {
  return move.kind === 'payIn' || move.kind === 'repayment' || move.kind === 'deposit';
}

export function isCounted(shift: Pick<Shift, 'countedCashMinor'>): boolean {
  return shift.countedCashMinor !== null;
}

/** The totals with whatever was recorded or undone after the count. */
export function settledTotals({ totals, lateTotals }: Shift): ShiftTotals {
  return addFigures(totals, lateTotals);
}

/** A shift's float or count, as last corrected. */
export function amendedFigure(shift: Shift, field: ShiftAmendment['field']): number | null {
  return shift.amendments.findLast((amendment) => amendment.field === field)?.to ?? shift[field];
}

const EFFECT_ON_CASH = {
  countedCashMinor: 1,
  openingFloatMinor: -1,
  toSafeMinor: 0,
  terminalMinor: 0,
  transfersMinor: 0,
};

/**
 * The variance once late cash and the owner's corrections are allowed for. A sale that arrives late was already in
 * the drawer that was counted.
 */
export function settledVariance({ varianceMinor, lateCashMinor, amendments }: Shift): number {
  const amendedMinor = sumBy(amendments, ({ field, from, to, afterCount }) =>
    afterCount ? EFFECT_ON_CASH[field] * (to - from) : 0,
  );
  return (varianceMinor ?? 0) - lateCashMinor + amendedMinor;
}

export function countVariance(shift: Shift, countedCashMinor: number): number {
  return countedCashMinor - expectedCash(shift);
}

/** As last corrected. */
export function sentToSafe(shift: Shift | undefined): number {
  return (shift && amendedFigure(shift, 'toSafeMinor')) ?? 0;
}

/** What the count left in the drawer, or null before the count. */
export function leftInDrawer(shift: Shift): number | null {
  const countedMinor = amendedFigure(shift, 'countedCashMinor');
  return countedMinor === null ? null : Math.max(countedMinor - sentToSafe(shift), 0);
}

/** What the latest of a branch's counts left, which is what the drawer holds unless someone has emptied it. */
export function lastCount(shifts: Shift[]): number | null {
  const counted = shifts.filter(isCounted).sort((a, b) => compareText(b.openedAt, a.openedAt));
  return counted[0] ? leftInDrawer(counted[0]) : null;
}

/** A shift that a later opening closed uncounted was still running until then, whenever its records arrive. */
export function isLateFor(shift: Shift | undefined, time: string): boolean {
  return !shift || isCounted(shift) || (shift.closedAt !== null && time >= shift.closedAt);
}
