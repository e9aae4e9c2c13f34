import { z } from 'zod';
import { postToCustomer } from '../accounts/ledgers';
import { raiseAlert, type AlertSubject } from '../alerts/raiseAlert';
import type { Draft } from '../books/draft';
import { fields, linesOf } from '../books/fields';
import { refuse } from '../books/refusal';
import { defineRule } from '../books/rule';
import { TENDER_METHODS, type ReturnLine, type SaleReturn } from '../models';
import { sumBy } from '../money/arithmetic';
import { gramsOf, perUnit } from '../money/quantity';
import { addToDay, addToProductDay, addToSellerDay } from '../reports/dailyTotals';
import { addToShift } from '../shifts/drawer';
import { enterOwnShift, reportLateRecord } from '../shifts/shiftAccess';
import { writeMovement, type StockEvent } from '../stock/movements';
import { putStockBack } from '../stock/stockFlow';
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
  return { ...wanted, productId, ...returnShares(line, wanted.qty) };
}

function moveGoods(draft: Draft, event: StockEvent, { qty, costMinor, restock }: ReturnLine): void {
  if (restock) return putStockBack(draft, event, qty, costMinor);
  const cost = { costMinor, unitCostMinor: perUnit(costMinor, qty, event.product.unit) };
  writeMovement(draft, event, qty, cost);
  writeMovement(draft, { ...event, kind: 'waste' }, -qty, cost);
}

function postReturn(draft: Draft, saleReturn: SaleReturn): void {
  const { id: refId, branchId, reason, refundMinor, lines } = saleReturn;
  let soldG = 0;
  for (const line of lines) {
    const product = draft.require('products', line.productId);
    soldG += gramsOf(line.qty, product.unit);
    moveGoods(draft, { branchId, product, kind: 'return', refId, reason }, line);
    addToProductDay(
      draft,
      saleReturn,
      product.id,
      { qty: line.qty, revenueMinor: line.refundMinor, cogsMinor: line.costMinor },
      -1,
    );
  }
  const takings = { revenueMinor: refundMinor, soldG };
  addToDay(draft, saleReturn, { ...takings, cogsMinor: sumBy(lines, (line) => line.costMinor) }, -1);
  addToSellerDay(draft, saleReturn, saleReturn.createdBy, takings, -1);
  const cashRefundsMinor = saleReturn.method === 'cash' ? refundMinor : 0;
  addToShift(draft, saleReturn.shiftId, { refundsMinor: refundMinor, cashRefundsMinor, returnCount: 1 });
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
    const saleReturn: SaleReturn = { ...input, branchId, lines, refundMinor, late, ...draft.stamp };
    draft.put('returns', saleReturn);
    draft.put('sales', { ...draft.require('sales', saleId), refundedMinor: sale.refundedMinor + refundMinor });
    if (method === 'credit')
      postToCustomer(draft, sale.customerId ?? refuse('CUSTOMER_REQUIRED'), 'refund', 0 - refundMinor, {
        refId: saleId,
        shiftId,
      });
    postReturn(draft, saleReturn);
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
