import { z } from 'zod';
import type { Draft } from '../books/draft';
import { fields } from '../books/fields';
import { refuse, refuseField } from '../books/refusal';
import { defineRule } from '../books/rule';
import { claimProduct } from '../catalog/claimProduct';
import { enterRecord } from '../ledger/records';
import { STANDING, type Adjustment, type Stamp } from '../models';
import { takeFromLot } from '../slaughter/takeFromLot';
import { stockLevelOf } from './levels';

const adjustmentSchema = z.object({ id: fields.id, branchId: fields.id, productId: fields.id, reason: fields.reason });
const datedSchema = adjustmentSchema.extend({ qty: fields.qty, happenedAt: fields.time.nullish() });

const UNUSED = { toBranchId: null, photoFileId: null, countedQty: null, unitCostMinor: null, shortageAlertPct: null };

type AdjustmentInput = z.output<typeof adjustmentSchema> & Pick<Adjustment, 'kind' | 'qty'> & Partial<Adjustment>;

function enterAdjustment(draft: Draft, input: AdjustmentInput, stamp: Stamp): void {
  draft.requireBranch(input.branchId);
  const { isLot } = claimProduct(draft, input.productId);
  if (isLot && input.kind !== 'waste') refuse('NOT_STOCKED', { productId: input.productId });
  if (isLot) stamp = takeFromLot(draft, input.productId, { ...input, headCount: input.qty }, stamp).stamp;
  enterRecord(draft, { collection: 'adjustments', row: { ...UNUSED, ...input, costMinor: 0, ...STANDING, ...stamp } });
}

export const wasteStock = defineRule({
  schema: datedSchema.extend({ photoFileId: fields.id.nullish() }),
  needs: 'sell',
  creates: 'adjustments',
  apply(draft, { happenedAt, photoFileId = null, ...waste }) {
    enterAdjustment(draft, { ...waste, kind: 'waste', photoFileId }, draft.stampFor(happenedAt));
  },
});

/** A difference is from the stock as the server has it, so such a count happens when it arrives. */
function countedByDifference(draft: Draft, branchId: string, productId: string, qty: number): number {
  draft.notBefore(draft.circumstances.arrivedAt);
  const availableQty = stockLevelOf(draft, branchId, productId).qty;
  if (availableQty + qty < 0 && !draft.offline) refuse('NOT_ENOUGH_STOCK', { productId, availableQty });
  return Math.max(availableQty + qty, 0);
}

export const countStock = defineRule({
  schema: adjustmentSchema
    .extend({
      countedQty: fields.qtyOrZero.optional(),
      qty: fields.signedQty.optional(),
      unitCostMinor: fields.money.nullish(),
    })
    .refine(({ countedQty, qty }) => (countedQty === undefined) !== (qty === undefined), {
      path: ['countedQty'],
      message: 'Give either countedQty or qty',
    }),
  needs: 'handleStock',
  creates: 'adjustments',
  apply(draft, { qty = 0, unitCostMinor = null, ...count }) {
    const countedQty = count.countedQty ?? countedByDifference(draft, count.branchId, count.productId, qty);
    enterAdjustment(
      draft,
      { ...count, kind: 'count', qty, countedQty, unitCostMinor, shortageAlertPct: draft.settings.shortageAlertPct },
      draft.stamp,
    );
  },
});

export const transferStock = defineRule({
  schema: datedSchema.extend({ toBranchId: fields.id }),
  needs: 'handleStock',
  creates: 'adjustments',
  apply(draft, { happenedAt, ...transfer }) {
    if (transfer.toBranchId === transfer.branchId) refuseField('toBranchId', 'sameBranch');
    draft.require('branches', transfer.toBranchId);
    enterAdjustment(draft, { ...transfer, kind: 'transfer' }, draft.stampFor(happenedAt));
  },
});
