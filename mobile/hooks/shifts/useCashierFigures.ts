import type { CashierFigures } from '@butcher/domain';
import { useQuery } from '@tanstack/react-query';
import { failureOf } from '@/services/core/http';
import { fetchCashierFigures } from '@/services/entities/cashiers';
import { useFailureText } from '../core/useFailureText';
import type { PagedRows } from '../core/useHistory';
import type { DayRange } from '../core/usePeriod';

export function useCashierFigures(range: DayRange, branchId: string | undefined): PagedRows<CashierFigures> {
  const failureText = useFailureText();
  const { data, error, isPending, refetch } = useQuery({
    queryKey: ['cashiers', range, branchId],
    queryFn: () => fetchCashierFigures({ ...range, branchId }),
  });
  return {
    rows: data ?? [],
    loading: isPending,
    error: error && failureText(failureOf(error)),
    reload: () => void refetch(),
    loadMore: () => undefined,
  };
}
