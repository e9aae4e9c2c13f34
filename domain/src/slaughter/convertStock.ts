import { z } from 'zod';
import { dismissAlerts } from '../alerts/raiseAlert';
import type { Draft } from '../books/draft';
import { fields, linesOf } from '../books/fields';
import { defineRule } from '../books/rule';
import { claimProduct } from '../catalog/claimProduct';
import type { Conversion } from '../models';
import { sumBy } from '../money/arithmetic';
import type { StockEvent } from '../stock/movements';
import { mergeByProduct, receiveStock, undoStockReceipt } from '../stock/receipts';
import { putStockBack, takeStockOut } from '../stock/stockFlow';
import { shareCostByValue } from './costShares';

const goodsSchema = linesOf(z.object({ productId: fields.id, qty: fields.qty }));

export const convertStock = defineRule({
  schema: z.object({ id: fields.id, branchId: fields.id, inputs: goodsSchema, outputs: goodsSchema }),
  creates: 'conversions',
  apply(draft, conversion) {
    const { id, branchId } = conversion;
    draft.requireBranch(branchId);
    const inputs = conversion.inputs.map(({ productId, qty }) => {
      const product = claimProduct(draft, productId);
      return {
        productId,
        qty,
        costMinor: takeStockOut(draft, { branchId, product, kind: 'convertOut', refId: id }, qty).costMinor,
      };
    });

    const goods = conversion.outputs.map(({ productId, qty }) => ({
      product: claimProduct(draft, productId),
      qty,
      fallbackWeight: qty,
    }));
    const shares = shareCostByValue(
      sumBy(inputs, (input) => input.costMinor),
      goods,
    );
    const outputs = conversion.outputs.map((output, index) => ({ ...output, costMinor: shares[index] ?? 0 }));
    for (const { productId, qty, costMinor } of mergeByProduct(outputs)) {
      receiveStock(
        draft,
        { branchId, product: draft.require('products', productId), kind: 'convertIn', refId: id },
        qty,
        costMinor,
      );
    }
    draft.put('conversions', { id, branchId, inputs, outputs, voidReason: null, ...draft.stamp });
  },
});

/** What was made leaves the stock, even if it was sold, and what it was made from comes back at its own cost. */
export function undoConversion(draft: Draft, conversion: Conversion, reason: string): void {
  const { id: refId, branchId, day } = conversion;
  const eventOf = (productId: string, kind: StockEvent['kind']): StockEvent => ({
    branchId,
    product: draft.require('products', productId),
    kind,
    refId,
    reason,
  });
  for (const { productId, qty, costMinor } of mergeByProduct(conversion.outputs))
    undoStockReceipt(draft, eventOf(productId, 'convertIn'), qty, costMinor, day);
  for (const { productId, qty, costMinor } of conversion.inputs)
    putStockBack(draft, eventOf(productId, 'reversal'), qty, costMinor);
  dismissAlerts(draft, refId, ['negativeStock'], reason);
}
