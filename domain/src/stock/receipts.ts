import type { Draft } from '../books/draft';
import type { CostedQty, StockLevel, StockReceipt } from '../models';
import { addFigures } from '../money/arithmetic';
import { gramsOf, perUnit } from '../money/quantity';
import { addToDay } from '../reports/dailyTotals';
import { receive, undoReceipt } from './costing';
import { stockLevelOf } from './levels';
import { moveLevel, type StockEvent } from './movements';

function receiptId({ refId, kind, product }: StockEvent): string {
  return `${refId}:${kind}:${product.id}`;
}

/** What counts toward the weight in, against which waste is measured. A conversion brings nothing new. */
function addToWeightIn(draft: Draft, event: StockEvent, qty: number, day: string, sign: 1 | -1): void {
  const { branchId, product, kind } = event;
  if (kind !== 'convertIn') addToDay(draft, { branchId, day }, { receivedG: gramsOf(qty, product.unit) }, sign);
}

/** A record receives each product once, so that the receipt can be undone as one. */
export function receiveStock(
  draft: Draft,
  event: StockEvent,
  qty: number,
  costMinor: number,
  receivedDay = draft.stamp.day,
): void {
  const { branchId, product } = event;
  const level = stockLevelOf(draft, branchId, product.id);
  const id = receiptId(event);
  const unitCostMinor = perUnit(costMinor, qty, product.unit);
  draft.put('receipts', {
    id,
    previousId: level.lastReceiptId,
    unitCostMinor,
    avgBeforeMinor: level.avgCostMinor,
    undone: false,
  });

  const linked = { ...level, lastReceiptId: id, undoneSinceReceipt: false };
  moveLevel(draft, event, linked, receive(level, qty, costMinor, product.unit), unitCostMinor);
  addToWeightIn(draft, event, qty, receivedDay, 1);
}

function averageWithout(draft: Draft, level: StockLevel, undone: StockReceipt): number {
  if (level.lastReceiptId === undone.id && !level.undoneSinceReceipt) return undone.avgBeforeMinor;
  let id = level.lastReceiptId;
  while (id !== null) {
    const receipt = draft.require('receipts', id);
    if (!receipt.undone && id !== undone.id) return receipt.unitCostMinor;
    id = receipt.previousId;
  }
  return 0;
}

/** Takes back the whole of the receipt that `event` made on `receivedDay`, even if it has been sold. */
export function undoStockReceipt(
  draft: Draft,
  event: StockEvent,
  qty: number,
  costMinor: number,
  receivedDay: string,
): void {
  const { branchId, product } = event;
  const level = stockLevelOf(draft, branchId, product.id);
  // Phones hold no receipts, and show the old average until the server answers.
  const receipt = draft.get('receipts', receiptId(event));
  const avgCostMinor = receipt ? averageWithout(draft, level, receipt) : level.avgCostMinor;
  if (receipt) draft.put('receipts', { ...receipt, undone: true });

  const costed = undoReceipt(level, qty, costMinor, avgCostMinor, product.unit);
  moveLevel(
    draft,
    { ...event, kind: 'reversal' },
    { ...level, undoneSinceReceipt: true },
    costed,
    perUnit(costMinor, qty, product.unit),
  );
  addToWeightIn(draft, event, qty, receivedDay, -1);
}

/** Makes the receipt of `event` another record's, at the same place in the level's chain. No stock moves. */
export function handOverReceipt(draft: Draft, event: StockEvent, refId: string): void {
  const receipt = draft.get('receipts', receiptId(event));
  if (!receipt) return;
  const id = receiptId({ ...event, refId });
  draft.put('receipts', { ...receipt, id });
  // A later receipt still links to the old one, so that leads on to the new.
  draft.put('receipts', { ...receipt, previousId: id, undone: true });
  const level = stockLevelOf(draft, event.branchId, event.product.id);
  if (level.lastReceiptId === receipt.id) draft.put('stockLevels', { ...level, lastReceiptId: id });
}

export function mergeByProduct(lines: CostedQty[]): CostedQty[] {
  const merged = new Map<string, CostedQty>();
  for (const { productId, qty, costMinor } of lines) {
    merged.set(productId, addFigures(merged.get(productId) ?? { productId, qty: 0, costMinor: 0 }, { qty, costMinor }));
  }
  return [...merged.values()];
}
