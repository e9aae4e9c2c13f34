import { basisPoints, mulDiv } from '../money/arithmetic';

/** Rounded half up to the smallest coin. A negative percentage lowers the price. */
export function priceChangedBy(priceMinor: number, pct: number): number {
  return mulDiv(priceMinor, 10_000 + basisPoints(pct), 10_000);
}
