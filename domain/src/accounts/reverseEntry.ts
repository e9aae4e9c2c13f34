import { z } from 'zod';
import type { Rows } from '../books/collections';
import type { Draft } from '../books/draft';
import { fields } from '../books/fields';
import { refuse } from '../books/refusal';
import { defineRule } from '../books/rule';
import { addToDay } from '../reports/dailyTotals';
import { applyDrawerMove } from '../shifts/drawer';
import { undoConversion } from '../slaughter/convertStock';
import { undoPurchase } from '../stock/recordPurchase';
import { postToCustomer, postToSupplier } from './ledgers';

type Reversible = 'purchases' | 'conversions' | 'supplierEntries' | 'customerEntries' | 'expenses' | 'drawerMoves';

function markReversed<C extends Reversible>(
  draft: Draft,
  collection: C,
  id: string,
  reason: string,
): Rows[C] | undefined {
  const record = draft.get(collection, id);
  if (record?.voidReason) refuse('ALREADY_VOIDED');
  if (record) draft.put(collection, { ...record, voidReason: reason });
  return record;
}

export const reverseEntry = defineRule({
  schema: z.object({ id: fields.id, refId: fields.id, reason: fields.reason }),
  creates: 'reversals',
  apply(draft, { id, refId, reason }) {
    const purchase = markReversed(draft, 'purchases', refId, reason);
    if (purchase) undoPurchase(draft, purchase, reason);

    const conversion = markReversed(draft, 'conversions', refId, reason);
    if (conversion) undoConversion(draft, conversion, reason);

    const payment = markReversed(draft, 'supplierEntries', refId, reason);
    const paid = payment?.kind === 'payment';
    if (paid) postToSupplier(draft, payment.supplierId, 'reversal', payment.amountMinor, { refId });

    const repayment = markReversed(draft, 'customerEntries', refId, reason);
    const repaid = repayment?.kind === 'repayment';
    if (repaid) postToCustomer(draft, repayment.customerId, 'reversal', repayment.amountMinor, { refId });

    const expense = markReversed(draft, 'expenses', refId, reason);
    if (expense) addToDay(draft, expense, { expensesMinor: expense.amountMinor }, -1);

    // A payment, repayment or expense made from a drawer has a drawer move under the same id.
    const move = markReversed(draft, 'drawerMoves', refId, reason);
    if (move) applyDrawerMove(draft, move, -1);

    if (!purchase && !conversion && !paid && !repaid && !expense && !move) refuse('NOT_FOUND', { id: refId });
    draft.put('reversals', { id, refId, reason, ...draft.stamp });
  },
});
