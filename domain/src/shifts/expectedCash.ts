import type { Shift, ShiftTotals } from '../models';
import { sumBy } from '../money/arithmetic';

export const EMPTY_SHIFT_TOTALS: ShiftTotals = {
  cashSalesMinor: 0,
  voidedCashMinor: 0,
  cardSalesMinor: 0,
  transferSalesMinor: 0,
  creditSalesMinor: 0,
  depositSalesMinor: 0,
  cashDepositsMinor: 0,
  cardDepositsMinor: 0,
  transferDepositsMinor: 0,
  cashRepaymentsMinor: 0,
  cardRepaymentsMinor: 0,
  transferRepaymentsMinor: 0,
  cashExpensesMinor: 0,
  cashRefundsMinor: 0,
  paidInMinor: 0,
  paidOutMinor: 0,
  othersRepaymentsMinor: 0,
  othersExpensesMinor: 0,
  refundsMinor: 0,
  discountMinor: 0,
  soldG: 0,
  saleCount: 0,
  voidCount: 0,
  cashChangeCount: 0,
  returnCount: 0,
};

/** What changes the cash in a drawer, in the order that the sum is shown. */
export const CASH_TERMS = [
  { total: 'cashSalesMinor', sign: 1 },
  { total: 'voidedCashMinor', sign: -1 },
  { total: 'cashRepaymentsMinor', sign: 1 },
  { total: 'cashDepositsMinor', sign: 1 },
  { total: 'cashExpensesMinor', sign: -1 },
  { total: 'cashRefundsMinor', sign: -1 },
  { total: 'paidInMinor', sign: 1 },
  { total: 'paidOutMinor', sign: -1 },
] as const;

export function cashEffect(totals: Partial<ShiftTotals>): number {
  return sumBy(CASH_TERMS, ({ total, sign }) => sign * (totals[total] ?? 0));
}

export function expectedCash(shift: Pick<Shift, 'openingFloatMinor' | 'totals'>): number {
  return shift.openingFloatMinor + cashEffect(shift.totals);
}

export function exceedsVarianceLimit(varianceMinor: number, cashVarianceMinor: number): boolean {
  return Math.abs(varianceMinor) > cashVarianceMinor;
}
