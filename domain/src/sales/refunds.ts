import type { ReturnLine, Sale, SaleLine } from '../models';
import { sumBy } from '../money/arithmetic';
import { returnedShare } from '../stock/holding';

export function returnShares(line: SaleLine, qty: number): Pick<ReturnLine, 'refundMinor' | 'costMinor'> {
  return {
    refundMinor: returnedShare(line.amountMinor, line, qty),
    costMinor: returnedShare(line.costMinor, line, qty),
  };
}

/** Cash rounding can leave a sale's total under its lines, and refunds never pass the total. */
export function refundDue(sale: Sale, lines: Pick<ReturnLine, 'refundMinor'>[]): number {
  return Math.min(
    sumBy(lines, (line) => line.refundMinor),
    sale.totalMinor - sale.refundedMinor,
  );
}

/** What a return of each line at most once would pay out. It needs no costs, which a cashier's phone lacks. */
export function refundFor(sale: Sale, wanted: Pick<ReturnLine, 'saleLineId' | 'qty'>[]): number {
  const shares = sale.lines.map((line) =>
    returnShares({ ...line, costMinor: 0 }, wanted.find(({ saleLineId }) => saleLineId === line.id)?.qty ?? 0),
  );
  return refundDue(sale, shares);
}
