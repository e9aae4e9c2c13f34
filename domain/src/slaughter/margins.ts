import type { Product } from '../models';
import { percentOf, sumBy } from '../money/arithmetic';
import { amountFor, perUnit } from '../money/quantity';
import { shareCostByValue, type YieldedGoods } from './costShares';

export interface Margin {
  costMinor: number;
  /** What it fetches at today's prices. */
  valueMinor: number;
  profitMinor: number;
  /** Profit as a share of that value. Null for what has no price. */
  marginPct: number | null;
}

export type CutMargin = Margin & { unitCostMinor: number };

function marginOn(valueMinor: number, costMinor: number): Margin {
  const profitMinor = valueMinor - costMinor;
  return { costMinor, valueMinor, profitMinor, marginPct: valueMinor > 0 ? percentOf(profitMinor, valueMinor) : null };
}

export function cutMargin(
  { unit, priceMinor }: Pick<Product, 'unit' | 'priceMinor'>,
  qty: number,
  costMinor: number,
): CutMargin {
  return { ...marginOn(amountFor(qty, priceMinor, unit), costMinor), unitCostMinor: perUnit(costMinor, qty, unit) };
}

export function totalMargin(margins: Margin[]): Margin {
  return marginOn(
    sumBy(margins, (margin) => margin.valueMinor),
    sumBy(margins, (margin) => margin.costMinor),
  );
}

/** What saving would give each of the goods, in their order. `sharedAs` are the same goods at the prices that share the cost. */
export function previewMargins(costMinor: number, goods: YieldedGoods[], sharedAs = goods): CutMargin[] {
  const shares = shareCostByValue(costMinor, sharedAs);
  return goods.map(({ product, qty }, index) => cutMargin(product, qty, shares[index] ?? 0));
}
