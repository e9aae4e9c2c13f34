import { isOnSale, stockLevelId, type Product } from '@butcher/domain';
import { useMemo, useState } from 'react';
import { useBooksStore } from '@/stores/booksStore';
import { useShop } from '../core/useShop';
import { useProducts } from '../products/useProducts';

/** The products on sale, most sold first. The order is taken once, so that no sale moves a tile. */
export function useTiles(): Product[] {
  const branchId = useShop().branch.id;
  const products = useProducts();
  const [levels] = useState(() => new Map(useBooksStore.getState().books?.tables.stockLevels.rows));
  return useMemo(() => {
    const timesSold = new Map(products.map(({ id }) => [id, levels.get(stockLevelId(branchId, id))?.timesSold]));
    const rank = ({ id }: Product): number => timesSold.get(id) ?? 0;
    return products.filter(isOnSale).sort((a, b) => rank(b) - rank(a));
  }, [products, levels, branchId]);
}
