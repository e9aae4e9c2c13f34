import { refuseField } from '../books/refusal';
import type { Product, Settings } from '../models';
import { basisPoints, mulDiv } from './arithmetic';

/** The VAT that an amount includes, rounded half up. */
export function vatIn(amountMinor: number, vatPct = 0): number {
  return vatPct ? mulDiv(amountMinor, basisPoints(vatPct), 10_000 + basisPoints(vatPct)) : 0;
}

/** A product's own rate counts only while the shop charges VAT. */
export function vatRateOf(product: Pick<Product, 'vatPct'>, shop: Pick<Settings, 'vatPct'>): number {
  return shop.vatPct ? (product.vatPct ?? shop.vatPct) : 0;
}

/** The product at the price that the shop keeps, for margins. */
export function withoutVat(product: Product, shop: Pick<Settings, 'vatPct'>): Product {
  const vatMinor = vatIn(product.priceMinor, vatRateOf(product, shop));
  return vatMinor ? { ...product, priceMinor: product.priceMinor - vatMinor } : product;
}

export function netCost({ costMinor, vatMinor = 0 }: { costMinor: number; vatMinor?: number }): number {
  return costMinor - vatMinor;
}

export function requireVatWithin(amountMinor: number, vatMinor = 0): void {
  if (vatMinor > amountMinor) refuseField('vatMinor', 'vatOverAmount');
}
