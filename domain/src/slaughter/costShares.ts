import type { BatchCut, Product, SlaughterBatch } from '../models';
import { shareOut } from '../money/arithmetic';
import { SCALE } from '../money/quantity';
import { stockedQty } from './weights';

export interface YieldedGoods {
  product: Pick<Product, 'unit' | 'priceMinor'>;
  qty: number;
  /** What the share goes by when nothing has a price. */
  fallbackWeight: number;
}

/** Unrounded sales values, by which a cost is shared so that every cut starts with the same margin. */
export function worthOf(goods: YieldedGoods[]): bigint[] {
  const values = goods.map(
    ({ product, qty }) => BigInt(qty) * BigInt(product.priceMinor) * BigInt(SCALE.kg / SCALE[product.unit]),
  );
  return values.some((value) => value > 0n) ? values : goods.map((item) => BigInt(item.fallbackWeight));
}

export function shareCostByValue(costMinor: number, goods: YieldedGoods[]): number[] {
  return shareOut(costMinor, worthOf(goods));
}

type PricedCut = Omit<BatchCut, 'allocatedCostMinor'>;

/** By the price that each cut carries. */
export function worthOfCuts(cuts: PricedCut[]): bigint[] {
  return worthOf(
    cuts.map((cut): YieldedGoods => {
      const product = { unit: cut.pieces ? 'piece' : 'kg', priceMinor: cut.priceMinor } as const;
      return { product, qty: stockedQty(cut), fallbackWeight: cut.weightG };
    }),
  );
}

export function withCostShares(costMinor: number, cuts: PricedCut[]): BatchCut[] {
  const shares = shareOut(costMinor, worthOfCuts(cuts));
  return cuts.map((cut, index) => ({ ...cut, allocatedCostMinor: shares[index] ?? 0 }));
}

/** A corrected batch shares its cost by the prices of the one that it replaces. A cut that is new uses `todayMinor`. */
export function sharingPrice(
  replaced: Pick<SlaughterBatch, 'cuts'> | undefined,
  productId: string,
  todayMinor: number,
): number {
  return replaced?.cuts.find((cut) => cut.productId === productId)?.priceMinor ?? todayMinor;
}
