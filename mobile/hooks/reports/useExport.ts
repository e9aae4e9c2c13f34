import type { DayRange, ReportScope } from '@butcher/domain';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchExportProgress, shareExport, type ExportKind } from '@/services/entities/reports';
import { RequestFailure } from '@/services/sync/surroundings';
import { rangeText } from '@/utils/reportWording';
import { useRow } from '../core/useBooks';
import { useSave } from '../core/useSave';
import { useShop } from '../core/useShop';

export interface Exporting {
  /** The file that is being made. */
  making: ExportKind | null;
  /** From 0 to 1, or null while the server has not begun. */
  progress: number | null;
  error: string | null;
  /** The longest period that fits in a workbook, after a longer one was refused. */
  fitting: DayRange | null;
  share(kind: ExportKind): void;
}

/** The share of the progress bar that the server's work takes. The download takes the rest. */
const MAKING = 0.8;

export function useExport(scope: ReportScope): Exporting {
  const { t } = useTranslation();
  const { business, formats } = useShop();
  const branch = useRow('branches', scope.branchId);
  const { busy, error, run } = useSave();
  const [asked, setAsked] = useState<{ kind: ExportKind; scope: ReportScope } | null>(null);
  const [lastFittingDay, setLastFittingDay] = useState<string | null>(null);
  const [downloaded, setDownloaded] = useState<number | null>(null);
  const { data: made } = useQuery({
    queryKey: ['exportProgress', asked],
    queryFn: fetchExportProgress,
    enabled: busy && downloaded === null,
    refetchInterval: 500,
    gcTime: 0,
  });

  async function fetchAndShare(kind: ExportKind): Promise<void> {
    setAsked({ kind, scope });
    setLastFittingDay(null);
    setDownloaded(null);
    const name = [business.name, branch?.name, scope.from, scope.to].filter(Boolean).join(' ');
    await shareExport(kind, scope, name, setDownloaded).catch((failure: unknown) => {
      const longestTo = failure instanceof RequestFailure && failure.details?.longestTo;
      if (longestTo) setLastFittingDay(String(longestTo));
      throw failure;
    });
  }

  const isOfScope = JSON.stringify(asked?.scope) === JSON.stringify(scope);
  const fitting = isOfScope && lastFittingDay ? { from: scope.from, to: lastFittingDay } : null;
  return {
    making: busy && asked ? asked.kind : null,
    progress: downloaded === null ? (made ? MAKING * made : null) : MAKING + (1 - MAKING) * downloaded,
    error: fitting ? t('monthEnd.tooLong', { period: rangeText(fitting, formats) }) : isOfScope ? error : null,
    fitting,
    share: (kind) => void run(() => fetchAndShare(kind)),
  };
}
