import {
  PAYMENT_METHODS,
  TENDER_METHODS,
  type ReturnLine,
  type Sale,
  type Tender,
  type TenderMethod,
  type TillMethod,
} from '../models';
import { sumBy } from '../money/arithmetic';
import { returnedShare } from '../stock/holding';
import { roundToCashStep, tenderedBy } from './pricing';

export type Wanted = Pick<ReturnLine, 'saleLineId' | 'qty'>;

/** One for each method that has any money, in a fixed order. */
export function byMethod(amountOf: (method: TenderMethod) => number): Tender[] {
  return TENDER_METHODS.map((method) => ({ method, amountMinor: amountOf(method) })).filter(
    ({ amountMinor }) => amountMinor > 0,
  );
}

export function isSameSplit(a: Tender[], b: Tender[]): boolean {
  return TENDER_METHODS.every((method) => tenderedBy(a, method) === tenderedBy(b, method));
}

const qtyOf = (wanted: Wanted[], lineId: string): number =>
  sumBy(wanted, ({ saleLineId, qty }) => (saleLineId === lineId ? qty : 0));

/** What the goods were sold for, before any rounding of cash, and never more than is left of the sale's total. */
export function worthOfReturn(sale: Sale, wanted: Wanted[]): number {
  const linesMinor = sumBy(sale.lines, (line) => returnedShare(line.amountMinor, line, qtyOf(wanted, line.id)));
  return Math.max(Math.min(linesMinor, sale.totalMinor - sale.refundedMinor), 0);
}

export interface RefundTerms {
  /** The customer's balance now. */
  owedMinor: number;
  cashStepMinor: number;
  /** How the part that was really paid goes back, if not as it came. */
  method?: TillMethod | null;
}

/**
 * A refund first comes off what the customer still owes, up to the sale's credit part. The rest goes back as it came,
 * cash first. A deposit, and credit that was repaid meanwhile, become an advance.
 */
export function splitRefund(sale: Sale, wanted: Wanted[], { owedMinor, cashStepMinor, method }: RefundTerms): Tender[] {
  const unrefundedMinor = Math.max(sale.totalMinor - sale.refundedMinor, 0);
  const leftBy = (way: TenderMethod): number =>
    Math.max(tenderedBy(sale.tenders, way) - tenderedBy(sale.refunds, way), 0);
  // The last of a sale gives back exactly what is left of what was paid.
  const isLast = sale.lines.every((line) => line.returnedQty + qtyOf(wanted, line.id) >= line.qty);
  const dueMinor = isLast ? unrefundedMinor : worthOfReturn(sale, wanted);

  const parts = {
    cash: 0,
    card: 0,
    transfer: 0,
    deposit: 0,
    credit: Math.min(dueMinor, Math.max(owedMinor, 0), leftBy('credit')),
  };
  let restMinor = dueMinor - parts.credit;
  for (const way of method ? [] : PAYMENT_METHODS) restMinor -= parts[way] = Math.min(restMinor, leftBy(way));
  parts[method ?? 'credit'] += restMinor;

  const mostCashMinor = Math.min(
    unrefundedMinor - parts.card - parts.transfer - parts.credit,
    method ? Infinity : leftBy('cash'),
  );
  if (!isLast) parts.cash = Math.min(roundToCashStep(parts.cash, cashStepMinor), mostCashMinor);
  return byMethod((way) => parts[way]);
}

/** Of an amount put on a customer's account, what clears debt and what becomes an advance. */
export function onAccount(creditMinor: number, owedMinor: number): { debtMinor: number; advanceMinor: number } {
  const debtMinor = Math.min(creditMinor, Math.max(owedMinor, 0));
  return { debtMinor, advanceMinor: creditMinor - debtMinor };
}
