import type { ReportScope } from '@butcher/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { failureOf } from '@/services/core/http';
import { fetchReport } from '@/services/entities/reports';
import type { DatedReport } from '@/utils/reportWording';
import { useBooks, useIsReachable, useTable } from '../core/useBooks';
import { useDraft } from '../core/useDraft';
import { useFailureText } from '../core/useFailureText';

// Drafts are read at every start, and Android cannot read back a value of about 2 MB.
const MOST_KEPT_CHARACTERS = 250_000;

interface ShownReport {
  /** Always of the branch and days asked for. Null while the first answer is on its way, or none is at hand. */
  shown: DatedReport | null;
  /** The server did not answer, so `shown` is from earlier. */
  stale: boolean;
  /** The branch and days of the report that this phone has kept. */
  kept: ReportScope | null;
  /** This phone holds records that the server has not seen. */
  unsent: boolean;
  error: string | null;
  reload(): void;
}

/** The server's report. The last one is kept on the phone for when the server cannot be reached. */
export function useReport(scope: ReportScope): ShownReport {
  const failureText = useFailureText();
  const reachable = useIsReachable();
  const unsent = useBooks((books) => (books?.pendingCount ?? 0) > 0);
  const [last, keepLast] = useDraft<DatedReport>('lastReport');
  // One that an earlier release kept lacks half of the figures.
  const kept = last?.report.atEnd ? last.report : null;
  const fits = kept?.from === scope.from && kept.to === scope.to && kept.branchId === scope.branchId;
  const { data, error, refetch } = useQuery({ queryKey: ['report', scope], queryFn: () => fetchReport(scope) });

  const dayTotals = useTable('dayTotals');
  // A sync that changed the totals, or the connection coming back, is the moment to ask again.
  useEffect(() => void (reachable && refetch({ cancelRefetch: false })), [dayTotals, reachable, refetch]);
  useEffect(() => {
    if (data && JSON.stringify(data).length <= MOST_KEPT_CHARACTERS) keepLast(data);
  }, [data, keepLast]);

  const stale = error !== null || !reachable;
  return {
    shown: data ?? (stale && fits ? last : null),
    kept,
    stale,
    unsent,
    error: error && failureText(failureOf(error)),
    reload: () => void refetch(),
  };
}
