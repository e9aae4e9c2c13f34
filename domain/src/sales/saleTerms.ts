import { z } from 'zod';
import type { Draft } from '../books/draft';
import { fields, linesOf } from '../books/fields';
import { refuse } from '../books/refusal';
import { earlierTerms, onSaleTerm, termsOfItsTime } from '../catalog/pastTerms';
import { TENDER_METHODS, type Facts, type PricedLine, type Product, type Tender } from '../models';
import { sumBy } from '../money/arithmetic';
import { amountFitsLine, priceRefusal, roundToCashStep, tenderedBy } from './pricing';

/** The outdated term on which an offline sale rests, or null if it meets today's or those of its time. */
export type StaleTerm = (Facts & { term: 'product' | 'price' | 'discount' | 'cashStep' }) | null;

function checkListPrice(draft: Draft, { listPriceMinor }: PricedLine, product: Product): StaleTerm {
  const { id: productId, priceMinor } = product;
  if (product.archived && !draft.offline) refuse('PRODUCT_ARCHIVED', { productId });
  if (listPriceMinor !== priceMinor) {
    if (!earlierTerms(draft, productId).includes(listPriceMinor)) refuse('PRICE_CHANGED', { productId, priceMinor });
    if (!termsOfItsTime(draft, productId).includes(listPriceMinor))
      return { term: 'price', productId, listPriceMinor, priceMinor };
  }
  const wasOffSale = product.archived && termsOfItsTime(draft, onSaleTerm(productId)).length === 0;
  return wasOffSale ? { term: 'product', productId } : null;
}

function checkDiscount(draft: Draft, line: PricedLine, approved: boolean): StaleTerm {
  const limitPct = approved ? 100 : draft.settings.maxDiscountPct;
  const refusal = priceRefusal(line, limitPct);
  if (!refusal) return null;
  if (earlierTerms(draft, 'maxDiscountPct').every((pct) => priceRefusal(line, pct)))
    refuse(refusal.code, refusal.details);
  if (termsOfItsTime(draft, 'maxDiscountPct').some((pct) => !priceRefusal(line, pct))) return null;
  return { term: 'discount', productId: line.productId, unitPriceMinor: line.unitPriceMinor, limitPct };
}

export function checkLine(draft: Draft, line: PricedLine, product: Product, approved: boolean): StaleTerm {
  const staleList = checkListPrice(draft, line, product);
  const staleDiscount = draft.can('priceFreely') ? null : checkDiscount(draft, line, approved);
  if (!amountFitsLine(line, product.unit)) refuse('AMOUNT_MISMATCH', { field: 'lines', productId: product.id });
  return staleList ?? staleDiscount;
}

export function checkTenders(draft: Draft, tenders: Tender[], totalMinor: number, roundingMinor: number): StaleTerm {
  if (sumBy(tenders, (tender) => tender.amountMinor) !== totalMinor) refuse('AMOUNT_MISMATCH', { field: 'tenders' });
  if (roundingMinor === 0) return null;

  const cashMinor = tenderedBy(tenders, 'cash');
  const cashDueMinor = cashMinor - roundingMinor;
  const roundsTo = (stepMinor: number): boolean =>
    cashDueMinor > 0 && roundToCashStep(cashDueMinor, stepMinor) === cashMinor;
  const hasCashTender = tenders.some((tender) => tender.method === 'cash');
  if (hasCashTender && roundsTo(draft.settings.cashStepMinor)) return null;
  if (!hasCashTender || !earlierTerms(draft, 'cashStepMinor').some(roundsTo))
    refuse('AMOUNT_MISMATCH', { field: 'roundingMinor' });
  return termsOfItsTime(draft, 'cashStepMinor').some(roundsTo) ? null : { term: 'cashStep', roundingMinor };
}

export const tendersSchema = linesOf(z.object({ method: z.enum(TENDER_METHODS), amountMinor: fields.money }));

export function requireCustomer(draft: Draft, tenders: Tender[], customerId: string | null): void {
  if (customerId) draft.require('customers', customerId);
  else if (tenderedBy(tenders, 'credit') > 0) refuse('CUSTOMER_REQUIRED');
}
