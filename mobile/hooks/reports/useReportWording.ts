import { useMemo } from 'react';
import type { DatedReport } from '@/services/entities/reports';
import { wordReport, type WordedReport } from '@/utils/reportWording';
import { useRow } from '../core/useBooks';
import { useShop } from '../core/useShop';

export function useReportWording(dated: DatedReport | null): WordedReport | null {
  const { business, settings, formats } = useShop();
  const branch = useRow('branches', dated?.report.branchId);
  return useMemo(
    () => dated && wordReport(dated, { businessName: business.name, branchName: branch?.name, settings, formats }),
    [dated, business.name, branch?.name, settings, formats],
  );
}
