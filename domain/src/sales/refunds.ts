import type { ReturnLine, Sale, SaleLine } from '../models';
import { mulDiv, sumBy } from '../money/arithmetic';

/** Worked out on all that has come back so far, so that part returns add up to the whole line. */
export function returnShares(line: SaleLine, qty: number): Pick<ReturnLine, 'refundMinor' | 'costMinor'> {
  const shareOf = (figure: number): number =>
    mulDiv(figure, line.returnedQty + qty, line.qty) - mulDiv(figure, line.returnedQty, line.qty);
  return { refundMinor: shareOf(line.amountMinor), costMinor: shareOf(line.costMinor) };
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
