import { z } from 'zod';
import { postToSupplier } from '../accounts/ledgers';
import type { Draft } from '../books/draft';
import { fields, linesOf } from '../books/fields';
import { defineRule } from '../books/rule';
import { claimProduct } from '../catalog/claimProduct';
import type { Purchase } from '../models';
import { sumBy } from '../money/arithmetic';
import type { StockEvent } from './movements';
import { mergeByProduct, receiveStock, undoStockReceipt } from './receipts';

export const recordPurchase = defineRule({
  schema: z.object({
    id: fields.id,
    branchId: fields.id,
    supplierId: fields.id.nullish(),
    lines: linesOf(z.object({ productId: fields.id, qty: fields.qty, costMinor: fields.money })),
  }),
  creates: 'purchases',
  apply(draft, { id, branchId, supplierId = null, lines }) {
    draft.requireBranch(branchId);
    const totalMinor = sumBy(lines, (line) => line.costMinor);
    draft.put('purchases', { id, branchId, supplierId, lines, totalMinor, voidReason: null, ...draft.stamp });
    for (const { productId, qty, costMinor } of mergeByProduct(lines)) {
      receiveStock(
        draft,
        { branchId, product: claimProduct(draft, productId), kind: 'purchase', refId: id },
        qty,
        costMinor,
      );
    }
    if (supplierId) postToSupplier(draft, supplierId, 'purchase', totalMinor, { refId: id });
  },
});

export function undoPurchase(draft: Draft, purchase: Purchase, reason: string): void {
  const { id: refId, branchId, supplierId } = purchase;
  for (const { productId, qty, costMinor } of mergeByProduct(purchase.lines)) {
    const event: StockEvent = {
      branchId,
      product: draft.require('products', productId),
      kind: 'purchase',
      refId,
      reason,
    };
    undoStockReceipt(draft, event, qty, costMinor, purchase.day);
  }
  if (supplierId) postToSupplier(draft, supplierId, 'reversal', 0 - purchase.totalMinor, { refId });
}
