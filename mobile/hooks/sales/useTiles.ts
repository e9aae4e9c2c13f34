import { searchIn, stockLevelId, type Product } from '@butcher/domain';
import { useMemo, useState } from 'react';
import { useBooksStore } from '@/stores/booksStore';
import { useShop } from '../core/useShop';
import { useProducts } from '../products/useProducts';

/** The products on sale that match, most sold first. The order is taken once, so that no sale moves a tile. */
export function useTiles(query: string): Product[] {
  const branchId = useShop().branch.id;
  const products = useProducts();
  const [levels] = useState(() => new Map(useBooksStore.getState().books?.tables.stockLevels.rows));
  const onSale = useMemo(() => {
    const timesSold = new Map(products.map(({ id }) => [id, levels.get(stockLevelId(branchId, id))?.timesSold]));
    const rank = ({ id }: Product): number => timesSold.get(id) ?? 0;
    return products.filter(({ archived }) => !archived).sort((a, b) => rank(b) - rank(a));
  }, [products, levels, branchId]);
  return useMemo(() => searchIn(onSale, query, ({ name, plu }) => `${name} ${plu ?? ''}`), [onSale, query]);
}
