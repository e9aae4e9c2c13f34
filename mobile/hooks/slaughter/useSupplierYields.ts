import type { SupplierYield } from '@butcher/domain';
import { fetchSupplierYields } from '@/services/entities/reports';
import type { PagedRows } from '../core/useHistory';
import type { DayRange } from '../core/usePeriod';
import { useServerList } from '../core/useServerAnswer';

/** Over every branch, since a supplier's animals are the same wherever they are cut.  */
export function useSupplierYields(range: Partial<DayRange>): PagedRows<SupplierYield> {
  return useServerList({ queryKey: ['supplierYields', range], queryFn: () => fetchSupplierYields(range) });
}
