import type { CashierFigures } from '@butcher/domain';
import { fetchCashierFigures } from '@/services/entities/reports';
import type { PagedRows } from '../core/useHistory';
import type { DayRange } from '../core/usePeriod';
import { useServerList } from '../core/useServerAnswer';

export function useCashierFigures(range: DayRange, branchId: string | undefined): PagedRows<CashierFigures> {
  return useServerList({
    queryKey: ['cashiers', range, branchId],
    queryFn: () => fetchCashierFigures({ ...range, branchId }),
  });
}
