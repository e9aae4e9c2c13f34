import { z } from 'zod';
import { postToCustomer } from '../accounts/ledgers';
import { raiseAlert } from '../alerts/raiseAlert';
import { fields } from '../books/fields';
import { refuse } from '../books/refusal';
import { defineRule } from '../books/rule';
import { checkVoidCount } from '../shifts/voidAlert';
import { putStockBack } from '../stock/stockFlow';
import { tenderedBy } from './pricing';
import { postSaleTotals } from './saleTotals';

export const voidSale = defineRule({
  schema: z.object({ id: fields.id, reason: fields.reason }),
  cashierMay: true,
  apply(draft, { id, reason }) {
    const sale = draft.require('sales', id);
    const { branchId, shiftId, customerId } = sale;
    if (!draft.byOwner && sale.createdBy !== draft.actor.userId) refuse('FORBIDDEN');
    draft.requireBranch(branchId);
    if (sale.status === 'voided') refuse('ALREADY_VOIDED');
    if (sale.lines.some((line) => line.returnedQty > 0)) refuse('HAS_RETURNS');
    const late = draft.get('shifts', shiftId)?.status !== 'open';
    if (late && !draft.offline) refuse('SHIFT_CLOSED');

    draft.notBefore(sale.createdAt);
    const { createdBy: voidedBy, createdAt: voidedAt } = draft.stamp;
    draft.put('sales', { ...sale, status: 'voided', voidReason: reason, voidedBy, voidedAt });
    for (const { productId, qty, costMinor } of sale.lines) {
      putStockBack(
        draft,
        { branchId, product: draft.require('products', productId), kind: 'void', refId: id, reason },
        qty,
        costMinor,
      );
    }
    const creditMinor = tenderedBy(sale.tenders, 'credit');
    if (customerId && creditMinor > 0)
      postToCustomer(draft, customerId, 'reversal', -creditMinor, { refId: id, shiftId });
    postSaleTotals(draft, sale, -1);

    const shift = draft.get('shifts', shiftId);
    if (shift) checkVoidCount(draft, shift);
    if (late)
      raiseAlert(draft, 'outsideShift', { branchId, refType: 'sale', refId: id }, 'high', {
        shiftId,
        event: 'lateVoid',
        amountMinor: sale.totalMinor,
      });
  },
});
