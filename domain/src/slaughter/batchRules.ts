import { z } from 'zod';
import type { Draft } from '../books/draft';
import { fields, linesOf } from '../books/fields';
import { refuse, refuseField, requireDistinct } from '../books/refusal';
import { defineRule } from '../books/rule';
import { claimProduct } from '../catalog/claimProduct';
import { openCorrection } from '../ledger/corrections';
import { enterRecord, undoRecord } from '../ledger/records';
import { ANIMAL_TYPES, STANDING, type BatchCut, type SlaughterBatch } from '../models';
import { movementId } from '../stock/moves';
import { sharingPrice, withCostShares } from './costShares';
import { weightFaults } from './weights';
import { checkYields } from './yieldAlerts';

const cutSchema = z.object({
  productId: fields.id,
  weightG: fields.qty,
  pieces: fields.qty.nullish(),
  byProduct: z.boolean().optional(),
});

function pricedCuts(
  draft: Draft,
  cuts: z.output<typeof cutSchema>[],
  replaced?: SlaughterBatch,
): Omit<BatchCut, 'allocatedCostMinor'>[] {
  return cuts.map(({ productId, weightG, pieces = null, byProduct = false }, index) => {
    const { unit, priceMinor } = claimProduct(draft, productId);
    if (unit === 'piece' && !pieces) refuseField(`cuts.${index}.pieces`, 'piecesNeeded');
    if (unit === 'kg' && pieces) refuseField(`cuts.${index}.pieces`, 'piecesUnwanted');
    return { productId, weightG, pieces, byProduct, priceMinor: sharingPrice(replaced, productId, priceMinor) };
  });
}

/** Voids `old` if it still stands. */
function giveWay(draft: Draft, old: SlaughterBatch, replacedById: string, reason: string | null | undefined): void {
  draft.demandOwn(old);
  if (old.replacedById) refuse('ALREADY_VOIDED');
  const row = { ...old, replacedById };
  if (old.voidReason) draft.put('batches', row);
  else undoRecord(draft, { collection: 'batches', row }, reason || refuse('NOTE_REQUIRED'));
  openCorrection(draft, replacedById);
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
    happenedAt: fields.time.nullish(),
  }),
  needs: 'handleStock',
  creates: 'batches',
  apply(draft, { replacesId, voidReason, happenedAt, ...input }) {
    draft.requireBranch(input.branchId);
    draft.require('suppliers', input.supplierId);
    requireDistinct(
      'cuts',
      input.cuts.map((cut) => cut.productId),
    );
    for (const fault of weightFaults(input)) refuse(fault.code, fault.details);

    const old = replacesId ? draft.require('batches', replacesId) : undefined;
    const cuts = withCostShares(input.costMinor, pricedCuts(draft, input.cuts, old));
    const batch: SlaughterBatch = {
      ...input,
      cuts,
      photoFileId: input.photoFileId ?? null,
      notes: input.notes ?? '',
      status: 'completed',
      replacedById: null,
      ...STANDING,
      ...draft.stampFor(happenedAt),
      // The animal was slaughtered then, unless the date is what was mistyped.
      ...(old && !happenedAt && { createdAt: old.createdAt, day: old.day }),
    };
    if (old) giveWay(draft, old, batch.id, voidReason);
    enterRecord(
      draft,
      { collection: 'batches', row: batch },
      old && draft.get('movements', movementId(old.id, 'batch', 0)),
    );
    draft.put('cutLists', {
      id: batch.animalType,
      cuts: cuts.map(({ productId, byProduct }) => ({ productId, byProduct })),
    });
    checkYields(draft, batch);
  },
});

export const voidBatch = defineRule({
  schema: z.object({ id: fields.id, reason: fields.reason }),
  needs: 'handleStock',
  changes: 'batches',
  apply(draft, { id, reason }) {
    const row = draft.require('batches', id);
    draft.demandOwn(row);
    undoRecord(draft, { collection: 'batches', row }, reason);
  },
});
