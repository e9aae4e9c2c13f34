import type { Product } from '../models';
import { sumBy } from '../money/arithmetic';
import { costOfTaking, type Holding } from '../stock/holding';

type Goods = { product: Pick<Product, 'unit'>; qty: number };

/** What a conversion would take out of the stock's value. A product is listed once. */
export function inputsCostMinor(inputs: (Goods & { holding: Holding })[]): number {
  return sumBy(inputs, ({ holding, qty, product }) => costOfTaking(holding, qty, product.unit));
}

/** Weight in less weight out. Null when a side is empty or has pieces, whose weight is not known. */
export function conversionLossG(inputs: Goods[], outputs: Goods[]): number | null {
  const weighed = (side: Goods[]): boolean => side.length > 0 && side.every(({ product }) => product.unit === 'kg');
  if (!weighed(inputs) || !weighed(outputs)) return null;
  return sumBy(inputs, ({ qty }) => qty) - sumBy(outputs, ({ qty }) => qty);
}

/** Fat, onion and spice may add half again, and boning may take three quarters. Beyond that a figure has slipped. */
export function implausibleConversion(inputs: Goods[], outputs: Goods[]): { inG: number; outG: number } | null {
  const lossG = conversionLossG(inputs, outputs);
  const inG = sumBy(inputs, ({ qty }) => qty);
  return lossG !== null && (-lossG > inG / 2 || lossG > inG * 0.75) ? { inG, outG: inG - lossG } : null;
}
