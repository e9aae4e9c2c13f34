import type { Refusal } from '../books/refusal';
import type { PricedLine, Tender, TenderMethod, Unit } from '../models';
import { basisPoints, mulDiv, sumBy } from '../money/arithmetic';
import { amountFor, SCALE } from '../money/quantity';

/** Rounded up, so a price exactly at the limit passes and none below it does. */
export function lowestAllowedPrice(listPriceMinor: number, maxDiscountPct: number): number {
  return listPriceMinor - Number((BigInt(listPriceMinor) * BigInt(basisPoints(maxDiscountPct))) / 10_000n);
}

/** Why a cashier may not ask this price, or null if they may. */
export function priceRefusal(
  { productId, unitPriceMinor, listPriceMinor }: PricedLine,
  limitPct: number,
): Refusal | null {
  if (unitPriceMinor > listPriceMinor) return { code: 'PRICE_ABOVE_LIST', details: { productId, listPriceMinor } };
  const lowestPriceMinor = lowestAllowedPrice(listPriceMinor, limitPct);
  return unitPriceMinor < lowestPriceMinor
    ? { code: 'DISCOUNT_TOO_HIGH', details: { productId, limitPct, lowestPriceMinor } }
    : null;
}

/** By weight, an amount may be off by half a gram's price, so that "100 worth" comes to exactly 100. */
export function amountFitsLine(line: Pick<PricedLine, 'qty' | 'unitPriceMinor' | 'amountMinor'>, unit: Unit): boolean {
  if (line.amountMinor === amountFor(line.qty, line.unitPriceMinor, unit)) return true;
  const price = BigInt(line.unitPriceMinor);
  const twiceTheGap = 2n * (BigInt(line.amountMinor) * BigInt(SCALE.kg) - BigInt(line.qty) * price);
  return unit === 'kg' && twiceTheGap <= price && -twiceTheGap <= price;
}

export function roundToCashStep(amountMinor: number, cashStepMinor: number): number {
  return mulDiv(amountMinor, 1, cashStepMinor) * cashStepMinor;
}

/**
 * A small bill that so large a cash step would change out of all proportion, or null if the step is like a coin.
 * It goes by the shop's own middle price, since a coin is 0.05 in one currency and 250 in another.
 */
export function billSwampedBy(cashStepMinor: number, pricesMinor: number[], wholeUnitMinor: number): number | null {
  const priced = pricesMinor.filter((priceMinor) => priceMinor > 0).sort((a, b) => a - b);
  const usualMinor = priced[Math.floor(priced.length / 2)] ?? 10 * wholeUnitMinor;
  return cashStepMinor * 10 > usualMinor ? Math.floor(cashStepMinor * 0.4) : null;
}

export function tenderedBy(tenders: Tender[], method: TenderMethod): number {
  return sumBy(tenders, (tender) => (tender.method === method ? tender.amountMinor : 0));
}

/** The receipt's code comes from the id, so it is the same offline. */
export function saleCode(saleId: string): string {
  return saleId.slice(-8);
}

export function largestMethod(tenders: Tender[]): TenderMethod {
  return tenders.reduce((largest, tender) => (tender.amountMinor > largest.amountMinor ? tender : largest)).method;
}
