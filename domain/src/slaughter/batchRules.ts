import { z } from 'zod';
import { paidNowSchema, payNow } from '../accounts/payments';
import type { Draft } from '../books/draft';
import { fields, linesOf } from '../books/fields';
import { refuse, refuseField, required, requireDistinct } from '../books/refusal';
import { defineRule } from '../books/rule';
import { claimForStock } from '../catalog/claimProduct';
import { openCorrection } from '../ledger/corrections';
import { enterRecord, undoRecord } from '../ledger/records';
import { ANIMAL_TYPES, STANDING, type BatchCut, type SlaughterBatch, type Stamp } from '../models';
import { netCost, requireVatWithin } from '../money/vat';
import { movementId } from '../stock/moves';
import { sharingPrice, withCostShares } from './costShares';
import { forgetBatch, rememberBatch } from './cutLists';
import { takeFromLot } from './takeFromLot';
import { weightFaults, yieldLimitsOf } from './weights';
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
    const { unit, priceMinor } = claimForStock(draft, productId);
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
  forgetBatch(draft, old);
  openCorrection(draft, replacedById);
}

type Source = Pick<SlaughterBatch, 'supplierId' | 'lotId' | 'costMinor' | 'vatMinor'>;

function fromSupplier(
  draft: Draft,
  bill: { supplierId?: string | null; costMinor?: number | null; vatMinor?: number },
): Source {
  const { id: supplierId } = draft.require('suppliers', required('supplierId', bill.supplierId ?? undefined));
  const costMinor = required('costMinor', bill.costMinor ?? undefined);
  requireVatWithin(costMinor, bill.vatMinor);
  return { supplierId, lotId: null, costMinor, vatMinor: bill.vatMinor ?? 0 };
}

/** Its cost is whatever its animals take from the lot's stock. */
function fromLot(
  draft: Draft,
  lotId: string,
  taken: Pick<SlaughterBatch, 'branchId' | 'headCount' | 'animalType'>,
  dated: Stamp,
): Source & Stamp {
  const { lot, stamp } = takeFromLot(draft, lotId, taken, dated);
  if (lot.animalType !== taken.animalType) refuseField('animalType', 'notWithLot');
  return { supplierId: lot.supplierId, lotId, costMinor: 0, vatMinor: 0, ...stamp };
}

export const recordBatch = defineRule({
  schema: z.object({
    id: fields.id,
    branchId: fields.id,
    /** A batch names its supplier and cost, or the lot that its animals come from. */
    supplierId: fields.id.nullish(),
    lotId: fields.id.nullish(),
    animalType: z.enum(ANIMAL_TYPES),
    headCount: fields.qty,
    liveWeightG: fields.qty,
    carcassWeightG: fields.qty,
    costMinor: fields.money.nullish(),
    vatMinor: fields.money.optional(),
    paidNow: paidNowSchema.nullish(),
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
  apply(draft, { replacesId, voidReason, happenedAt, paidNow, lotId, supplierId, costMinor, vatMinor, ...input }) {
    draft.requireBranch(input.branchId);
    requireDistinct(
      'cuts',
      input.cuts.map((cut) => cut.productId),
    );
    for (const fault of weightFaults(input)) refuse(fault.code, fault.details);

    const old = replacesId ? draft.require('batches', replacesId) : undefined;
    const priced = pricedCuts(draft, input.cuts, old);
    if (old) giveWay(draft, old, input.id, voidReason);
    // The animal was slaughtered then, unless the date is what was mistyped.
    const dated = {
      ...draft.stampFor(happenedAt),
      ...(old && !happenedAt && { createdAt: old.createdAt, day: old.day }),
    };
    if (lotId && (costMinor || vatMinor || paidNow)) refuseField('costMinor', 'notWithLot');
    const source = lotId
      ? fromLot(draft, lotId, input, dated)
      : { ...fromSupplier(draft, { supplierId, costMinor, vatMinor }), ...dated };
    const sameAnimal = old?.animalType === input.animalType ? old : undefined;
    const batch: SlaughterBatch = {
      ...input,
      ...source,
      ...yieldLimitsOf(sameAnimal ?? input, draft.settings),
      cuts: withCostShares(netCost(source), priced),
      photoFileId: input.photoFileId ?? null,
      notes: input.notes ?? '',
      status: 'completed',
      replacedById: null,
      ...STANDING,
    };
    enterRecord(
      draft,
      { collection: 'batches', row: batch },
      old && draft.get('movements', movementId(old.id, 'batch', 0)),
    );
    checkYields(draft, batch);
    rememberBatch(draft, batch);
    if (paidNow) payNow(draft, paidNow, batch);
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
    forgetBatch(draft, row);
  },
});
