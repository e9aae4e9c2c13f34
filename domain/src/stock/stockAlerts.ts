import { keepAlertTrue, raiseAlert, subjectOf } from '../alerts/raiseAlert';
import type { Draft } from '../books/draft';
import type { Worksheet } from '../books/worksheet';
import type { Facts, SaleLine, StockMovement } from '../models';
import { vatIn } from '../money/vat';
import { takesStock } from './holding';
import type { StockRecord } from './moves';

export const isShort = (movement: StockMovement): boolean => takesStock(movement) && movement.qtyAfter < 0;

function shortage(movements: StockMovement[]): Facts | null {
  const short = movements.findLast(isShort);
  return short ? { productId: short.productId, leftQty: short.qtyAfter } : null;
}

export function saleBelowCost(lines: SaleLine[]): Facts | null {
  const line = lines.find(
    ({ unitPriceMinor, unitCostMinor, vatPct }) => unitPriceMinor - vatIn(unitPriceMinor, vatPct) < unitCostMinor,
  );
  return line
    ? {
        productId: line.productId,
        unitPriceMinor: line.unitPriceMinor - vatIn(line.unitPriceMinor, line.vatPct),
        unitCostMinor: line.unitCostMinor,
      }
    : null;
}

/** For a new record. Its stale movements are judged once they have been costed again. */
export function raiseStockAlerts(draft: Draft, record: StockRecord, movements: StockMovement[]): void {
  const short = shortage(movements.filter(({ stale }) => !stale));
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
  keepAlertTrue(sheet, 'negativeStock', subjectOf(record), 'high', shortage(movements), row);
  if (collection === 'sales')
    keepAlertTrue(sheet, 'belowCost', subjectOf(record), 'low', saleBelowCost(row.lines), row);
}
