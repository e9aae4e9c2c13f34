import { z } from 'zod';
import { creditRefusal, enforceCreditLimit } from '../accounts/creditLimit';
import { keepAlertTrue, raiseAlert } from '../alerts/raiseAlert';
import type { Draft } from '../books/draft';
import { fields } from '../books/fields';
import { LIMITS } from '../books/limits';
import { refuse, refuseField } from '../books/refusal';
import { defineRule } from '../books/rule';
import { listInAccounts } from '../ledger/accountEntries';
import { requireOpenDay } from '../ledger/closedPeriod';
import { post } from '../ledger/post';
import { undoRecord } from '../ledger/records';
import type { Sale } from '../models';
import { sumBy } from '../money/arithmetic';
import { reopenOrderOf } from '../orders/collecting';
import { checkVoidCount } from '../shifts/shiftAlerts';
import { isLateFor } from '../shifts/shiftFigures';
import { largestMethod, tenderedBy } from './pricing';
import { checkTenders, requireCustomer, tendersSchema } from './saleTerms';

/** A sale may be changed by its seller or the owner while its shift is open, and offline also later. */
function amend(
  draft: Draft,
  saleId: string,
  lateEvent: 'lateVoid' | 'lateRetender',
  change: (sale: Sale) => void,
): void {
  const sale = draft.require('sales', saleId);
  const { branchId, shiftId } = sale;
  draft.demandOwn(sale);
  if (sale.status === 'voided') refuse('ALREADY_VOIDED');
  // An offline till has changed the payment all the same, and a return since then leaves that true.
  const outranksReturns = draft.offline && lateEvent === 'lateRetender';
  if (sale.lines.some((line) => line.returnedQty > 0) && !outranksReturns) refuse('HAS_RETURNS');
  const shift = draft.get('shifts', shiftId);
  if (shift?.status !== 'open' && !draft.offline) refuse('SHIFT_CLOSED');

  draft.notBefore(sale.createdAt);
  const late = isLateFor(shift, draft.stamp.createdAt);
  change(sale);
  checkVoidCount(draft, shiftId);
  const facts = { shiftId, event: lateEvent, amountMinor: sale.totalMinor };
  if (late) raiseAlert(draft, 'outsideShift', { branchId, refType: 'sale', refId: saleId }, 'high', facts);
}

export const voidSale = defineRule({
  schema: z.object({ id: fields.id, reason: fields.reason }),
  needs: 'sell',
  changes: 'sales',
  apply: (draft, { id, reason }) =>
    amend(draft, id, 'lateVoid', (row) => {
      undoRecord(draft, { collection: 'sales', row }, reason);
      reopenOrderOf(draft, row);
    }),
});

export const retenderSale = defineRule({
  schema: z.object({
    id: fields.id,
    saleId: fields.id,
    tenders: tendersSchema,
    customerId: fields.id.nullish(),
    reason: fields.reason,
  }),
  needs: 'sell',
  apply: (draft, { id, saleId, tenders, customerId: given, reason }) =>
    amend(draft, saleId, 'lateRetender', (sale) => {
      if (sale.earlierPayments.some((earlier) => earlier.id === id)) refuse('ALREADY_EXISTS');
      if (sale.earlierPayments.length >= LIMITS.lines) refuseField('saleId', 'overLimit');
      // Only cash is rounded, so the total may change with the method.
      const totalMinor = sumBy(tenders, (tender) => tender.amountMinor);
      const roundingMinor = totalMinor - sumBy(sale.lines, (line) => line.amountMinor);
      if (totalMinor !== sale.totalMinor) checkTenders(draft, tenders, totalMinor, roundingMinor);
      const customerId = given === undefined ? sale.customerId : given;
      requireCustomer(draft, tenders, customerId);
      if (tenderedBy(tenders, 'deposit') !== tenderedBy(sale.tenders, 'deposit'))
        refuse('AMOUNT_MISMATCH', { field: 'tenders' });
      if (sale.orderId && customerId !== sale.customerId) refuseField('customerId', 'onlyWhenCreating');
      if (!draft.offline) requireOpenDay(draft, sale.day);
      const customer = customerId ? draft.require('customers', customerId) : undefined;
      const alreadyOwedMinor = customerId === sale.customerId ? tenderedBy(sale.tenders, 'credit') : 0;
      const overLimit = creditRefusal(customer, tenderedBy(tenders, 'credit') - alreadyOwedMinor);
      const subject = { branchId: sale.branchId, refType: 'sale', refId: saleId } as const;
      const withoutSale = customer && { ...customer, balanceMinor: customer.balanceMinor - alreadyOwedMinor };
      if (!creditRefusal(withoutSale, tenderedBy(tenders, 'credit')))
        keepAlertTrue(draft, 'overCreditLimit', subject, 'high', null, draft.stamp);
      enforceCreditLimit(draft, subject, overLimit);

      const { createdBy: changedBy, createdAt: changedAt } = draft.stamp;
      const tookCash = tenderedBy(tenders, 'cash') < tenderedBy(sale.tenders, 'cash');
      const earlier = {
        id,
        tenders: sale.tenders,
        customerId: sale.customerId,
        tookCash,
        reason,
        changedBy,
        changedAt,
      };
      const paid = { tenders, totalMinor, roundingMinor, customerId, method: largestMethod(tenders) };
      // The first receipt's change and balance no longer hold.
      const row = {
        ...sale,
        ...paid,
        handedMinor: null,
        balanceAfterMinor: null,
        earlierPayments: [...sale.earlierPayments, earlier],
      };
      const details = { ...draft.stamp, day: sale.day, refId: saleId, shiftId: sale.shiftId };
      listInAccounts(draft, post(draft, [{ collection: 'sales', row }]), 'changed', details);
    }),
});
