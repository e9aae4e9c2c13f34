import { compareText, hasOwnStock, isLowStock, stockLevelId, type Product, type StockLevel } from '@butcher/domain';
import { useMemo } from 'react';
import { useRows, useTable } from '../core/useBooks';
import { useShop } from '../core/useShop';

/** By name, archived ones included. */
export function useProducts(): Product[] {
  const products = useRows('products');
  return useMemo(
    () => products.filter((product) => !product.deleted && !product.isLot).sort((a, b) => compareText(a.name, b.name)),
    [products],
  );
}

export interface StockedProduct {
  product: Product;
  /** Missing until the product first moves in this branch. */
  level: StockLevel | undefined;
  qty: number;
  low: boolean;
}

/** Every product with what the active branch has of it. */
export function useStockedProducts(): StockedProduct[] {
  const branchId = useShop().branch.id;
  const products = useProducts();
  const levels = useTable('stockLevels');
  return useMemo(
    () =>
      products.map((product) => {
        const level = levels.rows.get(stockLevelId(branchId, product.id));
        const qty = level?.qty ?? 0;
        return { product, level, qty, low: !product.archived && hasOwnStock(product) && isLowStock(product, qty) };
      }),
    [products, levels, branchId],
  );
}

export function useStockedProduct(id: string): StockedProduct | undefined {
  return useStockedProducts().find(({ product }) => product.id === id);
}
