import { z } from 'zod';
import { raiseCountedAlert, type AlertSubject } from '../alerts/raiseAlert';
import type { Draft } from '../books/draft';
import { fields, linesOf } from '../books/fields';
import { requireDistinct } from '../books/refusal';
import { defineRule } from '../books/rule';
import { claimProduct } from '../catalog/claimProduct';
import { enterRecord } from '../ledger/records';
import type { PricedLine, Sale, SaleLine } from '../models';
import { sumBy } from '../money/arithmetic';
import { enterOwnShift } from '../shifts/shiftAccess';
import { approvalSchema, approverOf } from './approval';
import { largestMethod, priceRefusal, saleCode } from './pricing';
import { checkLine, checkTenders, requireCustomer, tendersSchema } from './saleTerms';

/** Only the server holds the counter, so a sale has no number until it arrives there. */
function takeSaleNumber(draft: Draft, branchId: string): number {
  const counter = draft.get('saleCounters', branchId);
  if (!counter) return 0;
  draft.put('saleCounters', { id: branchId, lastNumber: counter.lastNumber + 1 });
  return counter.lastNumber + 1;
}

/** A manager needs nobody's PIN, and a sale of theirs that passes the limit names them. */
function ownApproval(draft: Draft, lines: PricedLine[]): string | null {
  if (!draft.can('approve') || draft.can('priceFreely')) return null;
  return lines.some((line) => priceRefusal(line, draft.settings.maxDiscountPct)) ? draft.actor.userId : null;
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
      }),
    ),
    tenders: tendersSchema,
    roundingMinor: fields.signedMoney.optional(),
    customerId: fields.id.nullish(),
    approval: approvalSchema.nullish(),
  }),
  needs: 'sell',
  creates: 'sales',
  apply(draft, { id, branchId, shiftId, lines: pricedLines, tenders, roundingMinor = 0, customerId = null, approval }) {
    const subject: AlertSubject = { branchId, refType: 'sale', refId: id };
    draft.requireBranch(branchId);
    requireDistinct(
      'lines',
      pricedLines.map((line) => line.id),
    );
    const totalMinor = sumBy(pricedLines, (line) => line.amountMinor) + roundingMinor;
    const { late } = enterOwnShift(draft, shiftId, { ...subject, facts: { amountMinor: totalMinor } });

    const approvedBy = approval
      ? approverOf(draft, approval, { id, sellerId: draft.actor.userId, lines: pricedLines }, branchId)
      : ownApproval(draft, pricedLines);
    const staleTerm = [
      ...pricedLines.map((line) => checkLine(draft, line, claimProduct(draft, line.productId), approvedBy !== null)),
      checkTenders(draft, tenders, totalMinor, roundingMinor),
    ].find(Boolean);

    requireCustomer(draft, tenders, customerId);

    // Spelt out, since V8 is several times slower with a spread beside other fields.
    const lines = pricedLines.map(
      ({ id: lineId, productId, qty, unitPriceMinor, listPriceMinor, amountMinor }): SaleLine => ({
        id: lineId,
        productId,
        qty,
        unitPriceMinor,
        listPriceMinor,
        amountMinor,
        returnedQty: 0,
        unitCostMinor: 0,
        costMinor: 0,
      }),
    );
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
