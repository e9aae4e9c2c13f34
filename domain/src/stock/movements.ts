import type { Draft } from '../books/draft';
import { LIMITS } from '../books/limits';
import { refuseField } from '../books/refusal';
import type { MovementKind, Product, StockLevel } from '../models';
import { gramsOf } from '../money/quantity';
import { addToDay } from '../reports/dailyTotals';
import type { Costed } from './costing';

/** Which stock moves, and for which record. */
export interface StockEvent {
  branchId: string;
  product: Product;
  kind: MovementKind;
  refId: string;
  reason?: string;
  photoFileId?: string | null;
}

export interface MovementCost {
  unitCostMinor: number;
  costMinor: number;
}

/** Writes a ledger row and carries its losses and gains to the day's totals. The level is the caller's business. */
export function writeMovement(
  draft: Draft,
  event: StockEvent,
  qty: number,
  cost: MovementCost,
  correctionMinor = 0,
): void {
  const { branchId, product, kind, refId, reason = null, photoFileId = null } = event;
  const { unitCostMinor, costMinor } = cost;
  draft.put('movements', {
    id: draft.circumstances.newId(),
    branchId,
    productId: product.id,
    kind,
    qty,
    unitCostMinor,
    costMinor,
    correctionMinor,
    refId,
    reason,
    photoFileId,
    ...draft.stamp,
  });

  const place = { branchId, day: draft.stamp.day };
  if (kind === 'waste') addToDay(draft, place, { wasteMinor: costMinor, wastedG: gramsOf(-qty, product.unit) });
  if (kind === 'count') addToDay(draft, place, { countCorrectionMinor: Math.sign(qty) * costMinor });
  if (correctionMinor !== 0) addToDay(draft, place, { costCorrectionMinor: correctionMinor });
}

/** Brings a level to its costed state, with the ledger row that explains the change. */
export function moveLevel(
  draft: Draft,
  event: StockEvent,
  level: StockLevel,
  costed: Costed,
  unitCostMinor: number,
): MovementCost {
  if (Math.abs(costed.holding.qty) > LIMITS.qty) refuseField('qty', 'overLimit');
  const cost = { unitCostMinor, costMinor: costed.costMinor };
  draft.put('stockLevels', { ...level, ...costed.holding });
  writeMovement(draft, event, costed.holding.qty - level.qty, cost, costed.correctionMinor);
  return cost;
}
