import { z } from 'zod';
import { raiseAlert, type AlertSubject } from '../alerts/raiseAlert';
import type { Draft } from '../books/draft';
import { fields, linesOf } from '../books/fields';
import { LIMITS } from '../books/limits';
import { refuse } from '../books/refusal';
import { defineRule } from '../books/rule';
import { earlierTerms } from '../catalog/pastTerms';
import { enterRecord } from '../ledger/records';
import {
  PAYMENT_METHODS,
  STANDING,
  TILL_METHODS,
  type ReturnLine,
  type Sale,
  type SaleReturn,
  type Tender,
} from '../models';
import { sumBy } from '../money/arithmetic';
import { vatIn } from '../money/vat';
import { enterOwnShift, reportLateRecord } from '../shifts/shiftAccess';
import { returnedShare } from '../stock/holding';
import { largestMethod, tenderedBy } from './pricing';
import { byMethod, isSameSplit, splitRefund, worthOfReturn } from './refunds';
import { requireCustomer, tendersSchema } from './saleTerms';

const returnSchema = z.object({
  id: fields.id,
  saleId: fields.id,
  shiftId: fields.id,
  lines: linesOf(z.object({ saleLineId: fields.id, qty: fields.qty, restock: z.boolean() })),
  method: z.enum(TILL_METHODS).nullish(),
  refunds: z
    .array(tendersSchema.element.refine(({ method }) => method !== 'deposit'))
    .max(LIMITS.lines)
    .nullish(),
  reason: fields.reason,
});
type Request = z.output<typeof returnSchema>;

/** In order, since one line may come back part restocked and part wasted. */
function linesOfReturn(sale: Sale, wanted: Request['lines']): ReturnLine[] {
  const takenQty = new Map<string, number>();
  return wanted.map(({ saleLineId, qty, restock }) => {
    const index = sale.lines.findIndex(({ id }) => id === saleLineId);
    const line = sale.lines[index] ?? refuse('NOT_FOUND', { id: saleLineId });
    const { productId } = line;
    const sold = { index, qty: line.qty, returnedQty: takenQty.get(saleLineId) ?? line.returnedQty };
    if (sold.returnedQty + qty > line.qty)
      refuse('RETURN_EXCEEDS_SALE', { productId, leftQty: line.qty - sold.returnedQty });
    takenQty.set(saleLineId, sold.returnedQty + qty);
    const [refundMinor, costMinor] = [
      returnedShare(line.amountMinor, sold, qty),
      returnedShare(line.costMinor, sold, qty),
    ];
    const returned: ReturnLine = { saleLineId, productId, qty, restock, sold, refundMinor, costMinor };
    if (line.stockId !== undefined) returned.stockId = line.stockId;
    if (line.vatPct) returned.vatMinor = returnedShare(vatIn(line.amountMinor, line.vatPct), sold, qty);
    return returned;
  });
}

interface Split {
  refunds: Tender[];
  /** What the rule gives when no other method is chosen. */
  usual: Tender[];
  /** No choice of method gives it. Only an offline till can have done that. */
  odd: boolean;
}

function splitOf(draft: Draft, sale: Sale, { lines, method, refunds: given }: Request): Split {
  const owedMinor = sale.customerId ? draft.require('customers', sale.customerId).balanceMinor : 0;
  const { cashStepMinor } = draft.settings;
  const splitBy = (chosen?: Request['method']): Tender[] =>
    splitRefund(sale, lines, { owedMinor, cashStepMinor, method: chosen });
  const usual = splitBy();
  const worthMinor = worthOfReturn(sale, lines);
  // A till that sends no split has paid it all by one method.
  const made = given ?? (draft.offline && method ? [{ method, amountMinor: worthMinor }] : splitBy(method));
  const odd = ![usual, ...TILL_METHODS.map(splitBy)].some((allowed) => isSameSplit(made, allowed));
  if (odd && !draft.offline) refuse('REFUND_CHANGED');

  const totalOf = (tenders: Tender[]): number => sumBy(tenders, ({ amountMinor }) => amountMinor);
  const slackMinor = odd ? Math.max(cashStepMinor, ...earlierTerms(draft, 'cashStepMinor')) : Infinity;
  if ([worthMinor, totalOf(usual)].every((dueMinor) => Math.abs(totalOf(made) - dueMinor) > slackMinor))
    refuse('AMOUNT_MISMATCH', { field: 'refunds' });
  return { refunds: byMethod((way) => tenderedBy(made, way)), usual, odd };
}

/** Notes on the sale what has come back, or with a sign of −1 that it never did. */
export function noteOnSale(draft: Draft, { saleId, lines, refunds, refundMinor }: SaleReturn, sign: 1 | -1): void {
  // A phone may hold a return whose sale it has let go.
  const sale = draft.get('sales', saleId);
  if (!sale) return;
  draft.put('sales', {
    ...sale,
    lines: sale.lines.map((line) => ({
      ...line,
      returnedQty: line.returnedQty + sign * sumBy(lines, ({ saleLineId, qty }) => (saleLineId === line.id ? qty : 0)),
    })),
    refunds: byMethod((method) => tenderedBy(sale.refunds, method) + sign * tenderedBy(refunds, method)),
    refundedMinor: sale.refundedMinor + sign * refundMinor,
  });
}

function raiseReturnAlerts(draft: Draft, subject: AlertSubject, saleReturn: SaleReturn, { usual, odd }: Split): void {
  const { saleId, shiftId, lines, refunds, refundMinor, method } = saleReturn;
  if (saleReturn.late) reportLateRecord(draft, subject, { shiftId, saleId, amountMinor: refundMinor });
  if (odd) {
    const paidOutMinor = refundMinor - tenderedBy(refunds, 'credit');
    const dueMinor = sumBy(PAYMENT_METHODS, (way) => tenderedBy(usual, way));
    raiseAlert(draft, 'oddRefund', subject, paidOutMinor > dueMinor ? 'high' : 'low', {
      saleId,
      paidOutMinor,
      dueMinor,
    });
  }
  if (draft.can('review')) return;
  const restocked = lines.every((line) => line.restock);
  const sameMethod = refunds.every((refund) => refund.amountMinor <= tenderedBy(usual, refund.method));
  const facts = { saleId, refundMinor, method, restocked, sameMethod };
  raiseAlert(draft, 'cashierReturn', subject, restocked && sameMethod ? 'low' : 'high', facts);
}

export const returnSale = defineRule({
  schema: returnSchema,
  needs: 'sell',
  creates: 'returns',
  apply(draft, request) {
    const { id, saleId, shiftId, reason } = request;
    const sale = draft.require('sales', saleId);
    const { branchId, customerId } = sale;
    const subject: AlertSubject = { branchId, refType: 'return', refId: id };
    draft.requireBranch(branchId);
    draft.notBefore(sale.createdAt);
    const { late } = enterOwnShift(draft, shiftId, subject);
    if (sale.status === 'voided') refuse('ALREADY_VOIDED');

    const lines = linesOfReturn(sale, request.lines);
    const split = splitOf(draft, sale, request);
    const { refunds } = split;
    requireCustomer(draft, refunds, customerId);
    const refundMinor = sumBy(refunds, ({ amountMinor }) => amountMinor);
    const money = {
      customerId,
      refunds,
      refundMinor,
      method: refunds.length > 0 ? largestMethod(refunds) : sale.method,
    };
    const row: SaleReturn = {
      id,
      saleId,
      shiftId,
      branchId,
      lines,
      reason,
      late,
      ...money,
      ...STANDING,
      ...draft.stamp,
    };
    enterRecord(draft, { collection: 'returns', row });
    noteOnSale(draft, row, 1);
    raiseReturnAlerts(draft, subject, row, split);
  },
});
