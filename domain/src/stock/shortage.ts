import { keepAlertTrue, subjectOf } from '../alerts/raiseAlert';
import type { RowKey } from '../books/collections';
import type { Worksheet } from '../books/worksheet';
import type { CostedQty, Unit } from '../models';
import { comparePct, sumBy } from '../money/arithmetic';
import type { StockRecord } from './moves';

type Counted = CostedQty & { countedQty: number };

/** Drip and the scale account for less than this. */
const LEAST_MISSING_QTY: Record<Unit, number> = { kg: 1000, piece: 1 };

export function countedLines({ collection, row }: StockRecord): Counted[] {
  if (collection === 'takes') return row.lines;
  return collection === 'adjustments' && row.countedQty !== null ? [{ ...row, countedQty: row.countedQty }] : [];
}

export const bookedQty = ({ countedQty, qty }: Counted): number => countedQty - qty;

/** A count's gain or loss in money, with gains positive. */
export const countedMinor = ({ qty, costMinor }: CostedQty): number => (qty < 0 ? 0 - costMinor : costMinor);

/** Tells the owner of a count that found too much of any product missing, and names the one that cost most. */
export function reviewShortage(sheet: Worksheet, record: StockRecord): void {
  const limitPct = 'shortageAlertPct' in record.row ? record.row.shortageAlertPct : null;
  if (limitPct === null) return;
  const lines = countedLines(record);
  sheet.books.willRead(lines.map(({ productId }): RowKey => ['products', productId]));
  const short = lines
    .filter(
      (line) =>
        -line.qty >= LEAST_MISSING_QTY[sheet.unitOf(line.productId)] &&
        comparePct(-line.qty, bookedQty(line), limitPct) > 0,
    )
    .sort((a, b) => b.costMinor - a.costMinor);
  const [worst] = short;
  const facts = worst && {
    productId: worst.productId,
    countedQty: worst.countedQty,
    bookQty: bookedQty(worst),
    productCount: short.length,
    amountMinor: sumBy(short, (line) => line.costMinor),
    limitPct,
  };
  keepAlertTrue(sheet, 'stockShortage', subjectOf(record), 'high', facts ?? null, record.row);
}
