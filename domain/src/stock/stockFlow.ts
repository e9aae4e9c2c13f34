import { raiseAlert } from '../alerts/raiseAlert';
import type { Draft } from '../books/draft';
import { refuse } from '../books/refusal';
import type { AlertRefType, MovementKind, StockLevel } from '../models';
import { amountFor, perUnit } from '../money/quantity';
import { putBack, takeOut } from './costing';
import { stockLevelOf } from './levels';
import { moveLevel, writeMovement, type MovementCost, type StockEvent } from './movements';

const SEEN_BY_A_COUNT: MovementKind[] = ['sale', 'waste', 'void', 'return'];
const ALERT_REF_TYPES: Partial<Record<MovementKind, AlertRefType>> = { sale: 'sale', convertOut: 'conversion' };

/** What happened before the level's last count is already in that count. */
function alreadyCounted(draft: Draft, event: StockEvent, level: StockLevel): boolean {
  return (
    level.lastCountAt !== null && draft.stamp.createdAt < level.lastCountAt && SEEN_BY_A_COUNT.includes(event.kind)
  );
}

function offsetAgainstCount(draft: Draft, event: StockEvent, qty: number, cost: MovementCost): MovementCost {
  writeMovement(draft, event, qty, cost);
  writeMovement(draft, { ...event, kind: 'count' }, -qty, cost);
  return cost;
}

function reportShortage(draft: Draft, event: StockEvent, leftQty: number): void {
  const { branchId, product, kind, refId } = event;
  if (!draft.offline && !draft.circumstances.waiveStock) {
    // From the books, not the draft: earlier lines of this record have not happened.
    refuse('NOT_ENOUGH_STOCK', {
      productId: product.id,
      availableQty: stockLevelOf(draft.books, branchId, product.id).qty,
    });
  }
  const subject = { branchId, refId, refType: ALERT_REF_TYPES[kind] ?? 'adjustment' };
  raiseAlert(draft, 'negativeStock', subject, 'high', { productId: product.id, leftQty });
}

export function takeStockOut(draft: Draft, event: StockEvent, qty: number): MovementCost {
  const { unit } = event.product;
  const found = stockLevelOf(draft, event.branchId, event.product.id);
  const unitCostMinor = found.avgCostMinor;
  if (alreadyCounted(draft, event, found)) {
    return offsetAgainstCount(draft, event, -qty, { unitCostMinor, costMinor: amountFor(qty, unitCostMinor, unit) });
  }
  if (qty > found.qty) reportShortage(draft, event, found.qty - qty);
  const level = event.kind === 'sale' ? { ...found, timesSold: found.timesSold + 1 } : found;
  return moveLevel(draft, event, level, takeOut(level, qty, unit), unitCostMinor);
}

export function putStockBack(draft: Draft, event: StockEvent, qty: number, costMinor: number): void {
  const { unit } = event.product;
  const level = stockLevelOf(draft, event.branchId, event.product.id);
  const unitCostMinor = perUnit(costMinor, qty, unit);
  if (alreadyCounted(draft, event, level)) offsetAgainstCount(draft, event, qty, { unitCostMinor, costMinor });
  else moveLevel(draft, event, level, putBack(level, qty, costMinor, unit), unitCostMinor);
}
