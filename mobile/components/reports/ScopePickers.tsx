import type { ReactElement } from 'react';
import type { ChosenScope } from '@/hooks/reports/useReportScope';
import { BranchFilter } from '../filters/ChoiceFilter';
import { FilterLine } from '../filters/FilterLine';
import { PeriodFilter } from '../filters/PeriodFilter';

export function ScopePickers({ scope, period, chooseBranch }: ChosenScope): ReactElement {
  return (
    <FilterLine>
      <PeriodFilter period={period} />
      <BranchFilter value={scope.branchId ?? undefined} onChange={(branchId) => chooseBranch(branchId ?? null)} />
    </FilterLine>
  );
}
