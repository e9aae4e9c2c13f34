import type { ReportScope } from '@butcher/domain';
import { useState } from 'react';
import { usePeriod, type Period, type Preset } from '../core/usePeriod';

export interface ChosenScope {
  scope: ReportScope;
  period: Period;
  chooseBranch(branchId: string | null): void;
}

/** The state of `ScopePickers`. It starts with every branch. */
export function useReportScope(initial: Preset): ChosenScope {
  const [branchId, chooseBranch] = useState<string | null>(null);
  const period = usePeriod(initial);
  return { scope: { ...period.range, branchId }, period, chooseBranch };
}
