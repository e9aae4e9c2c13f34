import { z } from 'zod';
import type { Draft } from '../books/draft';
import { fields, linesOf } from '../books/fields';
import { refuse } from '../books/refusal';
import { earlierTerms, onSaleTerm, ownPriceTerm, termsOfItsTime, vatTerm } from '../catalog/pastTerms';
import { priceFor } from '../catalog/productKinds';
import { TENDER_METHODS, type Customer, type Facts, type PricedLine, type Product, type Tender } from '../models';
import { sumBy } from '../money/arithmetic';
import { vatRateOf } from '../money/vat';
import { amountFitsLine, priceRefusal, roundToCashStep, tenderedBy } from './pricing';

/** The outdated term on which an offline sale rests, or null if it meets today's or those of its time. */
export type StaleTerm = (Facts & { term: 'product' | 'price' | 'discount' | 'cashStep' }) | null;

function checkListPrice(
  draft: Draft,
  { listPriceMinor }: PricedLine,
  product: Product,
  customer?: Customer,
): StaleTerm {
  const { id: productId } = product;
  const priceMinor = priceFor(product, customer);
  if (product.isLot || (product.archived && !draft.offline)) refuse('PRODUCT_ARCHIVED', { productId });
  if (listPriceMinor !== priceMinor) {
    const terms = customer ? [productId, ownPriceTerm(customer.id, productId)] : [productId];
    const isAmong = (valuesOf: typeof earlierTerms): boolean =>
      terms.some((term) => valuesOf(draft, term).includes(listPriceMinor));
    if (!isAmong(earlierTerms)) refuse('PRICE_CHANGED', { productId, priceMinor });
    if (!isAmong(termsOfItsTime)) return { term: 'price', productId, listPriceMinor, priceMinor };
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

export function checkLine(
  draft: Draft,
  line: PricedLine,
  product: Product,
  { customer, approved }: { customer?: Customer; approved: boolean },
): StaleTerm {
  const staleList = checkListPrice(draft, line, product, customer);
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

/** The rate that the till used, which offline may be an earlier one. */
export function vatRateOfLine(draft: Draft, { vatPct }: PricedLine, product: Product): number {
  const present = vatRateOf(product, draft.settings);
  if (vatPct === undefined || vatPct === present) return present;
  const shopRates = [draft.settings.vatPct, ...earlierTerms(draft, 'vatPct')];
  const ownRates = [product.vatPct, ...earlierTerms(draft, vatTerm(product.id)).map((pct) => (pct < 0 ? null : pct))];
  const wasInForce = shopRates.some((shop) =>
    ownRates.some((own) => vatRateOf({ vatPct: own }, { vatPct: shop }) === vatPct),
  );
  // A phone holds no earlier rates, and its queued sale met those of its time.
  if (!wasInForce && !(draft.offline && draft.circumstances.onPhone)) refuse('VAT_CHANGED', { productId: product.id });
  return vatPct;
}
