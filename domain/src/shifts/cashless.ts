import type { Shift } from '../models';
import { sumBy } from '../money/arithmetic';
import { amendedFigure, settledTotals } from './shiftFigures';

/** What the till says came by card or by transfer, beside what the terminal or the bank shows. */
export interface CashlessCheck {
  method: 'card' | 'transfer';
  field: 'terminalMinor' | 'transfersMinor';
  rungMinor: number;
  /** Null if nobody entered it. */
  foundMinor: number | null;
}

const FIELDS = { card: 'terminalMinor', transfer: 'transfersMinor' } as const;

/** Refunds are left out on both sides, since a terminal lists them apart. */
export function cashlessChecks(shift: Shift): CashlessCheck[] {
  const totals = settledTotals(shift);
  return (['card', 'transfer'] as const).map((method) => ({
    method,
    field: FIELDS[method],
    rungMinor: totals[`${method}SalesMinor`] + totals[`${method}RepaymentsMinor`] + totals[`${method}DepositsMinor`],
    foundMinor: amendedFigure(shift, FIELDS[method]),
  }));
}

/** Found minus rung up, over the totals that were entered. */
export function cashlessVariance(shift: Shift): number {
  return sumBy(cashlessChecks(shift), ({ rungMinor, foundMinor }) => (foundMinor ?? rungMinor) - rungMinor);
}
