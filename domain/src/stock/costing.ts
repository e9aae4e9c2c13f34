import type { StockLevel, Unit } from '../models';
import { mulDiv } from '../money/arithmetic';
import { amountFor, perUnit } from '../money/quantity';

export type Holding = Pick<StockLevel, 'qty' | 'valueMinor' | 'avgCostMinor'>;

/** A holding after a movement, what moved cost, and what revaluing added or took away. */
export interface Costed {
  holding: Holding;
  costMinor: number;
  correctionMinor: number;
}

function revalued(qty: number, bookValueMinor: number, avgCostMinor: number, costMinor: number, unit: Unit): Costed {
  const valueMinor = amountFor(qty, avgCostMinor, unit);
  return { holding: { qty, valueMinor, avgCostMinor }, costMinor, correctionMinor: valueMinor - bookValueMinor };
}

export function putBack(before: Holding, addedQty: number, costMinor: number, unit: Unit): Costed {
  const qty = before.qty + addedQty;
  const valueMinor = before.valueMinor + costMinor;
  if (before.qty < 0) return revalued(qty, valueMinor, before.avgCostMinor, costMinor, unit);
  return { holding: { qty, valueMinor, avgCostMinor: perUnit(valueMinor, qty, unit) }, costMinor, correctionMinor: 0 };
}

/** Below zero the old average means nothing, so the new goods set it. */
export function receive(before: Holding, qty: number, costMinor: number, unit: Unit): Costed {
  const start = before.qty < 0 ? { ...before, avgCostMinor: perUnit(costMinor, qty, unit) } : before;
  return putBack(start, qty, costMinor, unit);
}

/** Costs a share of the value rather than of the rounded average, so that selling it all costs exactly what it cost. */
export function takeOut(before: Holding, qty: number, unit: Unit): Costed {
  const inStock = Math.max(before.qty, 0);
  const costMinor =
    qty <= inStock
      ? mulDiv(before.valueMinor, qty, inStock)
      : (inStock > 0 ? before.valueMinor : 0) + amountFor(qty - inStock, before.avgCostMinor, unit);
  const holding = {
    qty: before.qty - qty,
    valueMinor: before.valueMinor - costMinor,
    avgCostMinor: before.avgCostMinor,
  };
  return { holding, costMinor, correctionMinor: 0 };
}

export function undoReceipt(before: Holding, qty: number, costMinor: number, avgCostMinor: number, unit: Unit): Costed {
  return revalued(before.qty - qty, before.valueMinor - costMinor, avgCostMinor, costMinor, unit);
}
