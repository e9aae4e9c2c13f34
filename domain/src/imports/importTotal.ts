import { sumBy } from '../money/arithmetic';
import { amountFor } from '../money/quantity';
import type { ImportedRow } from './importContract';

/** What the rows add to the stock's value or to the debts, for the owner to hold against their own total. */
export function importTotalMinor(rows: ImportedRow[]): number {
  return sumBy(rows, (row) => {
    if ('unit' in row) return amountFor(row.openingQty ?? 0, row.costMinor ?? 0, row.unit);
    const { action, before, openingBalanceMinor = 0 } = row;
    return openingBalanceMinor - (action === 'add' ? 0 : (before.openingBalanceMinor ?? openingBalanceMinor));
  });
}
