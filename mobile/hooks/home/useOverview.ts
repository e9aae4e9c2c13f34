import {
  compareText,
  dayTotalsId,
  takingsOf,
  totalBalances,
  weekBefore,
  type Branch,
  type Shift,
} from '@butcher/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchReport } from '@/services/entities/reports';
import { useIsReachable, useRows, useTable } from '../core/useBooks';
import { useDraft } from '../core/useDraft';
import { useToday } from '../core/useShop';

interface BranchToday {
  branch: Branch;
  takingsMinor: number;
  /** Of the whole day. Null until the server has said. */
  weekAgoMinor: number | null;
  openShifts: Shift[];
}

interface Overview {
  weekAgo: string;
  branches: BranchToday[];
  customersOweMinor: number;
  owedToSuppliersMinor: number;
}

interface DayTakings {
  day: string;
  byBranch: Record<string, number>;
}

async function fetchTakings(day: string): Promise<DayTakings> {
  const { report } = await fetchReport({ from: day, to: day, branchId: null });
  return { day, byBranch: Object.fromEntries(report.branches.map((branch) => [branch.branchId, takingsOf(branch)])) };
}

/** A phone holds no totals that old, so the server's answer is kept for the rest of the day. */
function useTakingsOn(day: string): DayTakings['byBranch'] | undefined {
  const [kept, keep] = useDraft<DayTakings>('weekAgoTakings');
  const reachable = useIsReachable();
  // A query that is enabled again asks again, so the connection coming back brings the answer.
  const { data } = useQuery({ queryKey: ['takings', day], queryFn: () => fetchTakings(day), enabled: reachable });
  useEffect(() => void (data && keep(data)), [data, keep]);
  return (data ?? (kept?.day === day ? kept : undefined))?.byBranch;
}

/** The whole business at a glance, for its owner. */
export function useOverview(): Overview {
  const day = useToday();
  const weekAgo = weekBefore(day);
  const earlier = useTakingsOn(weekAgo);
  const dayTotals = useTable('dayTotals');
  const shifts = useRows('shifts');
  const branches = useRows('branches')
    .filter(({ archived }) => !archived)
    .sort((a, b) => compareText(a.name, b.name))
    .map((branch): BranchToday => {
      const totals = dayTotals.rows.get(dayTotalsId({ branchId: branch.id, day }));
      return {
        branch,
        takingsMinor: totals ? takingsOf(totals) : 0,
        weekAgoMinor: earlier ? (earlier[branch.id] ?? 0) : null,
        openShifts: shifts.filter(({ status, branchId }) => status === 'open' && branchId === branch.id),
      };
    });
  return {
    weekAgo,
    branches,
    customersOweMinor: totalBalances(useRows('customers')).debtMinor,
    owedToSuppliersMinor: totalBalances(useRows('suppliers')).debtMinor,
  };
}
