import { keepAlertTrue, raiseAlert, subjectOf } from '../alerts/raiseAlert';
import type { Draft } from '../books/draft';
import type { Worksheet } from '../books/worksheet';
import type { Facts, SaleLine, StockMovement } from '../models';
import { sumBy } from '../money/arithmetic';
import { amountFor } from '../money/quantity';
import { vatIn } from '../money/vat';
import { takesStock } from './holding';
import type { StockRecord } from './moves';

export const isShort = (movement: StockMovement): boolean => takesStock(movement) && movement.qtyAfter < 0;

/** Names the product with the most money in it, and sums them all. */
function worstOf(cases: (Facts & { productId: string; stakeMinor: number })[]): Facts | null {
  const [worst] = cases.sort((a, b) => b.stakeMinor - a.stakeMinor);
  if (!worst) return null;
  const otherCount = new Set(cases.map(({ productId }) => productId)).size - 1;
  return { ...worst, stakeMinor: sumBy(cases, ({ stakeMinor }) => stakeMinor), ...(otherCount > 0 && { otherCount }) };
}

function shortage(sheet: Worksheet, movements: StockMovement[]): Facts | null {
  return worstOf(
    movements.filter(isShort).map(({ productId, qty, qtyAfter }) => {
      const { priceMinor, unit } = sheet.require('products', productId);
      const leftQty =
        movements.findLast((moved) => moved.productId === productId && isShort(moved))?.qtyAfter ?? qtyAfter;
      return { productId, leftQty, stakeMinor: amountFor(-Math.max(qty, qtyAfter), priceMinor, unit) };
    }),
  );
}

const withoutVat = (minor: number, vatPct: number | undefined): number => minor - vatIn(minor, vatPct);

export function saleBelowCost(lines: SaleLine[]): Facts | null {
  return worstOf(
    lines
      .filter((line) => withoutVat(line.unitPriceMinor, line.vatPct) < line.unitCostMinor)
      .map(({ productId, unitPriceMinor, unitCostMinor, amountMinor, costMinor, vatPct }) => ({
        productId,
        unitPriceMinor: withoutVat(unitPriceMinor, vatPct),
        unitCostMinor,
        stakeMinor: Math.max(costMinor - withoutVat(amountMinor, vatPct), 0),
      })),
  );
}

/** For a new record. Its stale movements are judged once they have been costed again. */
export function raiseStockAlerts(draft: Draft, record: StockRecord, movements: StockMovement[]): void {
  const short = shortage(
    draft,
    movements.filter(({ stale }) => !stale),
  );
  if (short) raiseAlert(draft, 'negativeStock', subjectOf(record), 'high', short, record.row);
  if (record.collection !== 'sales') return;
  const belowCost = saleBelowCost(
    record.row.lines.filter(
      ({ productId, stockId }) => !movements.some((moved) => moved.stale && moved.productId === (stockId ?? productId)),
    ),
  );
  if (belowCost) raiseAlert(draft, 'belowCost', subjectOf(record), 'low', belowCost);
}

/** For a record whose costs have changed. `movements` are all of its own. */
export function reviewStockAlerts(sheet: Worksheet, record: StockRecord, movements: StockMovement[]): void {
  const { collection, row } = record;
  keepAlertTrue(sheet, 'negativeStock', subjectOf(record), 'high', shortage(sheet, movements), row);
  if (collection === 'sales')
    keepAlertTrue(sheet, 'belowCost', subjectOf(record), 'low', saleBelowCost(row.lines), row);
}
