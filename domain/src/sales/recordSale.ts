import { z } from 'zod';
import { balanceWith } from '../accounts/balances';
import { creditRefusal, enforceCreditLimit } from '../accounts/creditLimit';
import { raiseCountedAlert, type AlertSubject } from '../alerts/raiseAlert';
import type { Draft } from '../books/draft';
import { fields, linesOf } from '../books/fields';
import { refuseField, requireDistinct } from '../books/refusal';
import { defineRule } from '../books/rule';
import { claimProduct } from '../catalog/claimProduct';
import { hasOwnStock, stockIdOf } from '../catalog/productKinds';
import { enterRecord } from '../ledger/records';
import type { PricedLine, Sale, SaleLine } from '../models';
import { sumBy } from '../money/arithmetic';
import { collectOrder } from '../orders/collecting';
import { enterOwnShift } from '../shifts/shiftAccess';
import { stockLevelOf } from '../stock/levels';
import { approvalSchema, approverOf } from './approval';
import { largestMethod, priceRefusal, saleCode, tenderedBy } from './pricing';
import { checkLine, checkTenders, requireCustomer, tendersSchema, vatRateOfLine } from './saleTerms';

/** Only the server holds the counter, so a sale has no number until it arrives there. */
function takeSaleNumber(draft: Draft, branchId: string): number {
  const counter = draft.get('saleCounters', branchId);
  if (!counter) return 0;
  draft.put('saleCounters', { id: branchId, lastNumber: counter.lastNumber + 1 });
  return counter.lastNumber + 1;
}

/** A manager needs nobody's PIN, and a sale of theirs that passes a limit names them. */
function ownApproval(draft: Draft, lines: PricedLine[], overLimit: boolean): string | null {
  if (!draft.can('approve') || draft.can('priceFreely')) return null;
  return overLimit || lines.some((line) => priceRefusal(line, draft.settings.maxDiscountPct))
    ? draft.actor.userId
    : null;
}

function saleLineOf(draft: Draft, branchId: string, priced: PricedLine): SaleLine {
  const { id, productId, qty, unitPriceMinor, listPriceMinor, amountMinor } = priced;
  const product = draft.require('products', productId);
  // Spelt out, since V8 is several times slower with a spread beside other fields.
  const line: SaleLine = {
    id,
    productId,
    qty,
    unitPriceMinor,
    listPriceMinor,
    amountMinor,
    returnedQty: 0,
    unitCostMinor: 0,
    costMinor: 0,
  };
  const vatPct = vatRateOfLine(draft, priced, product);
  if (vatPct) line.vatPct = vatPct;
  if (hasOwnStock(product)) return line;
  // It makes no movement of its own to count it, and its tile is ordered by that count too.
  const level = stockLevelOf(draft, branchId, productId);
  draft.put('stockLevels', { ...level, timesSold: level.timesSold + 1 });
  return { ...line, stockId: stockIdOf(product) };
}

export const recordSale = defineRule({
  schema: z.object({
    id: fields.id,
    branchId: fields.id,
    shiftId: fields.id,
    lines: linesOf(
      z.object({
        id: fields.id,
        productId: fields.id,
        qty: fields.qty,
        unitPriceMinor: fields.money,
        listPriceMinor: fields.money,
        amountMinor: fields.money,
        vatPct: fields.percent.optional(),
      }),
    ),
    tenders: tendersSchema,
    roundingMinor: fields.signedMoney.optional(),
    customerId: fields.id.nullish(),
    orderId: fields.id.nullish(),
    handedMinor: fields.money.nullish(),
    approval: approvalSchema.nullish(),
  }),
  needs: 'sell',
  creates: 'sales',
  apply(draft, given) {
    const { id, branchId, shiftId, lines: pricedLines, roundingMinor = 0, orderId = null, approval } = given;
    const subject: AlertSubject = { branchId, refType: 'sale', refId: id };
    draft.requireBranch(branchId);
    requireDistinct(
      'lines',
      pricedLines.map((line) => line.id),
    );
    const totalMinor = sumBy(pricedLines, (line) => line.amountMinor) + roundingMinor;
    const { late } = enterOwnShift(draft, shiftId, { ...subject, facts: { amountMinor: totalMinor } });

    const order = orderId ? draft.require('orders', orderId) : undefined;
    const customerId = given.customerId ?? order?.customerId ?? null;
    if (order && order.customerId !== customerId) refuseField('customerId', 'onlyWhenCreating');
    if (!order && tenderedBy(given.tenders, 'deposit') > 0) refuseField('orderId', 'missing');
    const customer = customerId ? draft.require('customers', customerId) : undefined;

    const creditMinor = tenderedBy(given.tenders, 'credit');
    const overLimit = creditRefusal(customer, creditMinor);
    const approvedBy = approval
      ? approverOf(draft, approval, { id, sellerId: draft.actor.userId, customerId, lines: pricedLines }, branchId)
      : ownApproval(draft, pricedLines, !!overLimit);
    const terms = { customer, approved: approvedBy !== null };
    const staleTerm = [
      ...pricedLines.map((line) => checkLine(draft, line, claimProduct(draft, line.productId), terms)),
      checkTenders(draft, given.tenders, totalMinor, roundingMinor),
    ].find(Boolean);
    requireCustomer(draft, given.tenders, customerId);
    if (creditMinor > (approval?.creditMinor ?? 0)) enforceCreditLimit(draft, subject, overLimit);

    const tenders = order ? collectOrder(draft, order, subject, given.tenders) : given.tenders;
    const lines = pricedLines.map((line) => saleLineOf(draft, branchId, line));
    const { createdBy, createdAt, day } = draft.stamp;
    const sale: Sale = {
      id,
      branchId,
      shiftId,
      number: takeSaleNumber(draft, branchId),
      code: saleCode(id),
      lines,
      tenders,
      roundingMinor,
      totalMinor,
      refundedMinor: 0,
      refunds: [],
      earlierPayments: [],
      method: largestMethod(tenders),
      customerId,
      status: 'completed',
      late,
      orderId,
      handedMinor: (given.handedMinor ?? 0) > tenderedBy(tenders, 'cash') ? (given.handedMinor ?? null) : null,
      balanceAfterMinor: balanceWith(customer, tenders),
      approvedBy,
      voidReason: null,
      voidedBy: null,
      voidedAt: null,
      clientId: draft.circumstances.clientId,
      createdBy,
      createdAt,
      day,
    };
    enterRecord(draft, { collection: 'sales', row: sale });
    if (staleTerm) raiseCountedAlert(draft, 'staleTerms', subject, staleTerm);
  },
});
