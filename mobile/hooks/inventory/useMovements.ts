import type { StockMovement } from '@butcher/domain';
import { useEffect } from 'react';
import { useHistory, type PagedRows } from '../core/useHistory';
import type { StockedProduct } from '../products/useProducts';

/** Phones hold no movements, so the list is asked for again whenever the level's row is replaced. */
export function useMovements({ product, level }: StockedProduct, branchId: string): PagedRows<StockMovement> {
  const movements = useHistory<StockMovement>('/movements', { branchId, productId: product.id });
  const { reload } = movements;
  useEffect(() => reload(), [level, reload]);
  return movements;
}
