import { z } from 'zod';
import { raiseAlert, type AlertSubject } from '../alerts/raiseAlert';
import type { Draft } from '../books/draft';
import { fields, linesOf } from '../books/fields';
import { refuse } from '../books/refusal';
import { defineRule } from '../books/rule';
import { enterRecord } from '../ledger/records';
import { STANDING, TENDER_METHODS, type ReturnLine, type SaleReturn } from '../models';
import { enterOwnShift, reportLateRecord } from '../shifts/shiftAccess';
import { refundDue, returnShares } from './refunds';

const wantedLineSchema = z.object({ saleLineId: fields.id, qty: fields.qty, restock: z.boolean() });

/** Marks the quantity as returned at once, since one line may come back part restocked and part wasted. */
function takeBack(draft: Draft, saleId: string, wanted: z.output<typeof wantedLineSchema>): ReturnLine {
  const sale = draft.require('sales', saleId);
  const line = sale.lines.find(({ id }) => id === wanted.saleLineId) ?? refuse('NOT_FOUND', { id: wanted.saleLineId });
  const { productId, returnedQty } = line;
  if (returnedQty + wanted.qty > line.qty)
    refuse('RETURN_EXCEEDS_SALE', { productId, leftQty: line.qty - returnedQty });
  const lines = sale.lines.map((other) =>
    other === line ? { ...line, returnedQty: returnedQty + wanted.qty } : other,
  );
  draft.put('sales', { ...sale, lines });
  const sold = { index: sale.lines.indexOf(line), qty: line.qty, returnedQty };
  return { ...wanted, productId, sold, ...returnShares(line, wanted.qty) };
}

export const returnSale = defineRule({
  schema: z.object({
    id: fields.id,
    saleId: fields.id,
    shiftId: fields.id,
    lines: linesOf(wantedLineSchema),
    method: z.enum(TENDER_METHODS),
    reason: fields.reason,
  }),
  cashierMay: true,
  creates: 'returns',
  apply(draft, input) {
    const { id, saleId, shiftId, method } = input;
    const sale = draft.require('sales', saleId);
    const { branchId } = sale;
    const subject: AlertSubject = { branchId, refType: 'return', refId: id };
    draft.requireBranch(branchId);
    draft.notBefore(sale.createdAt);
    const { late } = enterOwnShift(draft, shiftId, subject);
    if (sale.status === 'voided') refuse('ALREADY_VOIDED');

    const lines = input.lines.map((wanted) => takeBack(draft, saleId, wanted));
    const refundMinor = refundDue(sale, lines);
    const { customerId } = sale;
    if (method === 'credit' && !customerId) refuse('CUSTOMER_REQUIRED');
    const refunds = [{ method, amountMinor: refundMinor }];
    const row: SaleReturn = {
      ...input,
      branchId,
      customerId,
      lines,
      refunds,
      refundMinor,
      late,
      ...STANDING,
      ...draft.stamp,
    };
    enterRecord(draft, { collection: 'returns', row });
    draft.put('sales', { ...draft.require('sales', saleId), refundedMinor: sale.refundedMinor + refundMinor });
    // The refund was not known yet when the shift was checked.
    if (late) reportLateRecord(draft, subject, { shiftId, saleId, amountMinor: refundMinor });

    if (draft.byOwner) return;
    const restocked = lines.every((line) => line.restock);
    const sameMethod = sale.tenders.some((tender) => tender.method === method && tender.amountMinor > 0);
    raiseAlert(draft, 'cashierReturn', subject, restocked && sameMethod ? 'low' : 'high', {
      saleId,
      refundMinor,
      method,
      restocked,
      sameMethod,
    });
  },
});
