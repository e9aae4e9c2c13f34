import { z } from 'zod';
import type { Draft } from '../books/draft';
import { fields } from '../books/fields';
import { refuseField } from '../books/refusal';
import { defineRule } from '../books/rule';
import { claimProduct } from '../catalog/claimProduct';
import type { Adjustment } from '../models';
import { amountFor } from '../money/quantity';
import { stockLevelOf } from './levels';
import type { StockEvent } from './movements';
import { receiveStock } from './receipts';
import { putStockBack, takeStockOut } from './stockFlow';
import { checkWasteRate } from './wasteAlert';

const adjustmentSchema = z.object({
  id: fields.id,
  branchId: fields.id,
  productId: fields.id,
  qty: fields.qty,
  reason: fields.reason,
});
type AdjustmentInput = z.output<typeof adjustmentSchema> & { toBranchId?: string; photoFileId?: string | null };

function beginAdjustment(draft: Draft, kind: Adjustment['kind'], input: AdjustmentInput): Omit<StockEvent, 'kind'> {
  const { id, branchId, reason, toBranchId = null, photoFileId = null } = input;
  draft.requireBranch(branchId);
  const product = claimProduct(draft, input.productId);
  draft.put('adjustments', { ...input, kind, toBranchId, photoFileId, ...draft.stamp });
  return { branchId, product, refId: id, reason, photoFileId };
}

export const wasteStock = defineRule({
  schema: adjustmentSchema.extend({ photoFileId: fields.id.nullish() }),
  cashierMay: true,
  creates: 'adjustments',
  apply(draft, waste) {
    const event = beginAdjustment(draft, 'waste', waste);
    takeStockOut(draft, { ...event, kind: 'waste' }, waste.qty);
    if (event.product.unit === 'kg') checkWasteRate(draft, waste.branchId, waste.id);
  },
});

export const countStock = defineRule({
  schema: adjustmentSchema.extend({ qty: fields.signedQty }),
  creates: 'adjustments',
  connectedOnly: true,
  apply(draft, count) {
    const event: StockEvent = { ...beginAdjustment(draft, 'count', count), kind: 'count' };
    const level = stockLevelOf(draft, count.branchId, count.productId);
    const { createdAt } = draft.stamp;
    if (createdAt > (level.lastCountAt ?? '')) draft.put('stockLevels', { ...level, lastCountAt: createdAt });
    if (count.qty < 0) takeStockOut(draft, event, -count.qty);
    if (count.qty > 0)
      putStockBack(draft, event, count.qty, amountFor(count.qty, level.avgCostMinor, event.product.unit));
  },
});

export const transferStock = defineRule({
  schema: adjustmentSchema.extend({ toBranchId: fields.id }),
  creates: 'adjustments',
  apply(draft, transfer) {
    if (transfer.toBranchId === transfer.branchId) refuseField('toBranchId', 'sameBranch');
    draft.requireBranch(transfer.toBranchId);
    const event = beginAdjustment(draft, 'transfer', transfer);
    const { costMinor } = takeStockOut(draft, { ...event, kind: 'transferOut' }, transfer.qty);
    receiveStock(draft, { ...event, kind: 'transferIn', branchId: transfer.toBranchId }, transfer.qty, costMinor);
  },
});
