import { useMemo } from 'react';
import { wordReport, type DatedReport, type WordedReport } from '@/utils/reportWording';
import { useRows } from '../core/useBooks';
import { useShop } from '../core/useShop';

export function useReportWording(dated: DatedReport | null): WordedReport | null {
  const { business, settings, formats } = useShop();
  const branches = useRows('branches');
  return useMemo(() => {
    const branchName = (branchId: string): string => branches.find(({ id }) => id === branchId)?.name ?? '';
    const hasBranches = branches.length > 1;
    return dated && wordReport(dated, { businessName: business.name, branchName, hasBranches, settings, formats });
  }, [dated, business.name, branches, settings, formats]);
}
