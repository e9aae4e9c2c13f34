import type { Product } from '../models';
import { shareOut } from '../money/arithmetic';
import { SCALE } from '../money/quantity';

export interface YieldedGoods {
  product: Pick<Product, 'unit' | 'priceMinor'>;
  qty: number;
  /** What the share goes by when nothing has a price. */
  fallbackWeight: number;
}

/** Shares a cost by unrounded sales value, so that every cut starts with the same margin. */
export function shareCostByValue(costMinor: number, goods: YieldedGoods[]): number[] {
  const values = goods.map(
    ({ product, qty }) => BigInt(qty) * BigInt(product.priceMinor) * BigInt(SCALE.kg / SCALE[product.unit]),
  );
  const anyPriced = values.some((value) => value > 0n);
  return shareOut(costMinor, anyPriced ? values : goods.map((item) => BigInt(item.fallbackWeight)));
}
