import { z } from 'zod';
import { raiseAlert } from '../alerts/raiseAlert';
import { fields } from '../books/fields';
import { refuse } from '../books/refusal';
import { defineRule } from '../books/rule';
import { undoRecord } from '../ledger/records';
import { checkVoidCount } from '../shifts/voidAlert';

export const voidSale = defineRule({
  schema: z.object({ id: fields.id, reason: fields.reason }),
  cashierMay: true,
  apply(draft, { id, reason }) {
    const sale = draft.require('sales', id);
    const { branchId, shiftId } = sale;
    if (!draft.byOwner && sale.createdBy !== draft.actor.userId) refuse('FORBIDDEN');
    draft.requireBranch(branchId);
    if (sale.status === 'voided') refuse('ALREADY_VOIDED');
    if (sale.lines.some((line) => line.returnedQty > 0)) refuse('HAS_RETURNS');
    const late = draft.get('shifts', shiftId)?.status !== 'open';
    if (late && !draft.offline) refuse('SHIFT_CLOSED');

    draft.notBefore(sale.createdAt);
    undoRecord(draft, { collection: 'sales', row: sale }, reason);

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
