import { searchIn } from '@butcher/domain';
import { useMemo, useState } from 'react';
import { useStockedProducts, type StockedProduct } from '../products/useProducts';

/** The products on sale that match, most sold first. The order is taken once, so that no sale moves a tile. */
export function useTiles(query: string): StockedProduct[] {
  const stocked = useStockedProducts();
  const [timesSold] = useState(() => new Map(stocked.map(({ product, level }) => [product.id, level?.timesSold])));
  return useMemo(() => {
    const rank = ({ product }: StockedProduct): number => timesSold.get(product.id) ?? 0;
    const onSale = stocked.filter(({ product }) => !product.archived).sort((a, b) => rank(b) - rank(a));
    return searchIn(onSale, query, ({ product }) => `${product.name} ${product.plu ?? ''}`);
  }, [stocked, timesSold, query]);
}
