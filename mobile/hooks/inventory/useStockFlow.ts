import type { StockFlow } from '@butcher/domain';
import { fetchPage } from '@/services/entities/history';
import type { PagedRows } from '../core/useHistory';
import type { DayRange } from '../core/usePeriod';
import { useServerList } from '../core/useServerAnswer';
import { useShop } from '../core/useShop';

/** The active branch's products, with the most missing first. */
export function useStockFlow(range: DayRange): PagedRows<StockFlow> {
  const query = { ...range, branchId: useShop().branch.id };
  return useServerList({
    queryKey: ['stockFlow', query],
    queryFn: async () =>
      (await fetchPage<StockFlow>('/stock-flow', query)).data.sort((a, b) => b.missing - a.missing || b.sold - a.sold),
  });
}
