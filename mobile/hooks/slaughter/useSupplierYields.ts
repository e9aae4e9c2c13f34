import type { SupplierYield } from '@butcher/domain';
import { useQuery } from '@tanstack/react-query';
import { failureOf } from '@/services/core/http';
import { fetchPage } from '@/services/entities/history';
import { useFailureText } from '../core/useFailureText';
import type { PagedRows } from '../core/useHistory';
import type { DayRange } from '../core/usePeriod';

const PATH = '/reports/supplier-yields';

/** Over every branch, since a supplier's animals are the same wherever they are cut. It comes in one page. */
export function useSupplierYields(range: Partial<DayRange>): PagedRows<SupplierYield> {
  const failureText = useFailureText();
  const { data, error, isPending, refetch } = useQuery({
    queryKey: [PATH, range],
    queryFn: () => fetchPage<SupplierYield>(PATH, range),
  });
  return {
    rows: data?.data ?? [],
    loading: isPending,
    error: error && failureText(failureOf(error)),
    reload: () => void refetch(),
    loadMore: () => undefined,
  };
}
