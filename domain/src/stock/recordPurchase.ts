import { z } from 'zod';
import { postToSupplier } from '../accounts/ledgers';
import { fields, linesOf } from '../books/fields';
import { defineRule } from '../books/rule';
import { claimProduct } from '../catalog/claimProduct';
import type { CostedQty } from '../models';
import { addFigures, sumBy } from '../money/arithmetic';
import { receiveStock } from './receipts';

export function mergeByProduct(lines: CostedQty[]): CostedQty[] {
  const merged = new Map<string, CostedQty>();
  for (const { productId, qty, costMinor } of lines) {
    merged.set(productId, addFigures(merged.get(productId) ?? { productId, qty: 0, costMinor: 0 }, { qty, costMinor }));
  }
  return [...merged.values()];
}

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
