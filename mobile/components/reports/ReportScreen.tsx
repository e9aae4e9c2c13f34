import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { usePeriod } from '@/hooks/core/usePeriod';
import { useShop } from '@/hooks/core/useShop';
import { useReport } from '@/hooks/reports/useReport';
import { useReportWording } from '@/hooks/reports/useReportWording';
import { PeriodPicker } from '../dashboard/PeriodPicker';
import { Screen, Spinner } from '../layout/Screen';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { BranchChips } from './BranchChips';
import { ReportSheet } from './ReportSheet';
import { ShareReport } from './ShareReport';

export default function ReportScreen(): ReactElement {
  const { t } = useTranslation();
  const [branchId, setBranchId] = useState<string | null>(useShop().branch.id);
  const period = usePeriod('thisMonth');
  const { shown, stale, unsent, error, reload } = useReport({ ...period.range, branchId });
  const report = useReportWording(period.error ? null : shown);
  const sheet = useRef<View>(null);

  return (
    <Screen title={t('menu.reports')} footer={report && <ShareReport report={report} sheet={sheet} />}>
      <BranchChips branchId={branchId} onChange={setBranchId} />
      <PeriodPicker period={period} />
      {report && (
        <>
          <Notice tone="warning" message={stale && t('reports.stale', { time: report.madeAt })} />
          <Notice tone="info" message={unsent && t('reports.unsent')} />
          <ReportSheet ref={sheet} report={report} />
        </>
      )}
      {!shown && !error && <Spinner />}
      {!shown && error && (
        <EmptyState
          icon="alert-circle-outline"
          message={error}
          action={{ label: t('common.retry'), onPress: reload }}
        />
      )}
    </Screen>
  );
}
