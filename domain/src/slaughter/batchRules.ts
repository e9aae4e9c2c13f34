import { z } from 'zod';
import { postToSupplier } from '../accounts/ledgers';
import { dismissAlerts } from '../alerts/raiseAlert';
import type { Draft } from '../books/draft';
import { fields, linesOf } from '../books/fields';
import { refuse, refuseField, requireDistinct } from '../books/refusal';
import { defineRule } from '../books/rule';
import { claimProduct } from '../catalog/claimProduct';
import { ANIMAL_TYPES, type BatchCut, type SlaughterBatch } from '../models';
import type { StockEvent } from '../stock/movements';
import { handOverReceipt, receiveStock, undoStockReceipt } from '../stock/receipts';
import { shareCostByValue } from './costShares';
import { stockedQty, weightFaults } from './weights';
import { checkYields } from './yieldAlerts';

const cutSchema = z.object({
  productId: fields.id,
  weightG: fields.qty,
  pieces: fields.qty.nullish(),
  byProduct: z.boolean().optional(),
});

function costCuts(draft: Draft, cuts: z.output<typeof cutSchema>[], costMinor: number): BatchCut[] {
  const goods = cuts.map((cut, index) => {
    const product = claimProduct(draft, cut.productId);
    if (product.unit === 'piece' && !cut.pieces) refuseField(`cuts.${index}.pieces`, 'piecesNeeded');
    if (product.unit === 'kg' && cut.pieces) refuseField(`cuts.${index}.pieces`, 'piecesUnwanted');
    return { cut, product, qty: stockedQty(cut), fallbackWeight: cut.weightG };
  });
  const shares = shareCostByValue(costMinor, goods);
  return goods.map(({ cut, product }, index) => ({
    productId: product.id,
    weightG: cut.weightG,
    pieces: cut.pieces ?? null,
    byProduct: cut.byProduct ?? false,
    priceMinor: product.priceMinor,
    allocatedCostMinor: shares[index] ?? 0,
  }));
}

function cutEvent(draft: Draft, batch: SlaughterBatch, cut: BatchCut): StockEvent {
  return {
    branchId: batch.branchId,
    product: draft.require('products', cut.productId),
    kind: 'batch',
    refId: batch.id,
  };
}

function undoBatch(draft: Draft, batch: SlaughterBatch, reason: string, cuts = batch.cuts): void {
  draft.put('batches', { ...batch, status: 'voided', voidReason: reason });
  for (const cut of cuts)
    undoStockReceipt(
      draft,
      { ...cutEvent(draft, batch, cut), reason },
      stockedQty(cut),
      cut.allocatedCostMinor,
      batch.day,
    );
  postToSupplier(draft, batch.supplierId, 'reversal', 0 - batch.costMinor, { refId: batch.id });
  dismissAlerts(draft, batch.id, ['lowYield', 'lowCutYield'], reason);
}

function stocksTheSame(a: BatchCut, b: BatchCut): boolean {
  return (
    a.productId === b.productId && stockedQty(a) === stockedQty(b) && a.allocatedCostMinor === b.allocatedCostMinor
  );
}

/** Voids `old` if it still stands, and returns the cuts of its replacement that are not in stock yet. */
function replaceBatch(draft: Draft, old: SlaughterBatch, batch: SlaughterBatch, reason?: string | null): BatchCut[] {
  if (old.replacedById) refuse('ALREADY_VOIDED');
  const replaced = { ...old, replacedById: batch.id };
  if (old.status === 'voided') {
    draft.put('batches', replaced);
    return batch.cuts;
  }

  // Undoing a cut and receiving it again would revalue today's stock at that batch's cost.
  const changed = (cuts: BatchCut[], others: BatchCut[]): BatchCut[] =>
    cuts.filter((cut) => old.branchId !== batch.branchId || !others.some((other) => stocksTheSame(cut, other)));
  const undone = changed(old.cuts, batch.cuts);
  undoBatch(draft, replaced, reason || refuse('NOTE_REQUIRED'), undone);
  for (const cut of old.cuts) if (!undone.includes(cut)) handOverReceipt(draft, cutEvent(draft, old, cut), batch.id);
  return changed(batch.cuts, old.cuts);
}

export const recordBatch = defineRule({
  schema: z.object({
    id: fields.id,
    branchId: fields.id,
    supplierId: fields.id,
    animalType: z.enum(ANIMAL_TYPES),
    headCount: fields.qty,
    liveWeightG: fields.qty,
    carcassWeightG: fields.qty,
    costMinor: fields.money,
    cuts: linesOf(cutSchema),
    photoFileId: fields.id.nullish(),
    notes: fields.note.nullish(),
    replacesId: fields.id.nullish(),
    /** Why, if the replaced batch is not voided yet. */
    voidReason: fields.note.nullish(),
  }),
  creates: 'batches',
  apply(draft, { replacesId, voidReason, ...input }) {
    draft.requireBranch(input.branchId);
    requireDistinct(
      'cuts',
      input.cuts.map((cut) => cut.productId),
    );
    for (const fault of weightFaults(input)) refuse(fault.code, fault.details);

    const cuts = costCuts(draft, input.cuts, input.costMinor);
    const old = replacesId ? draft.require('batches', replacesId) : null;
    const batch: SlaughterBatch = {
      ...input,
      cuts,
      photoFileId: input.photoFileId ?? null,
      notes: input.notes ?? '',
      status: 'completed',
      voidReason: null,
      replacedById: null,
      ...draft.stamp,
      // The animal was slaughtered then, whatever was mistyped.
      ...(old && { createdAt: old.createdAt, day: old.day }),
    };
    const unstocked = old ? replaceBatch(draft, old, batch, voidReason) : cuts;
    draft.put('batches', batch);
    draft.put('cutLists', {
      id: batch.animalType,
      cuts: cuts.map(({ productId, byProduct }) => ({ productId, byProduct })),
    });
    for (const cut of unstocked)
      receiveStock(draft, cutEvent(draft, batch, cut), stockedQty(cut), cut.allocatedCostMinor, batch.day);
    postToSupplier(draft, batch.supplierId, 'purchase', batch.costMinor, { refId: batch.id, date: batch.day });
    checkYields(draft, batch);
  },
});

export const voidBatch = defineRule({
  schema: z.object({ id: fields.id, reason: fields.reason }),
  apply(draft, { id, reason }) {
    const batch = draft.require('batches', id);
    if (batch.status === 'voided') refuse('ALREADY_VOIDED');
    undoBatch(draft, batch, reason);
  },
});
