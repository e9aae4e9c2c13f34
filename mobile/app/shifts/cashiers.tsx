import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Spinner } from '@/components/layout/Screen';
import { CashierTable } from '@/components/reports/CashierTable';
import { ScopePickers } from '@/components/reports/ScopePickers';
import { EmptyState } from '@/components/ui/EmptyState';
import { useReportScope } from '@/hooks/reports/useReportScope';
import { useCashierFigures } from '@/hooks/shifts/useCashierFigures';

export default function CashierList(): ReactElement {
  const { t } = useTranslation();
  const chosen = useReportScope('thisMonth');
  const { rows, loading, error, reload } = useCashierFigures(chosen.period.range, chosen.scope.branchId ?? undefined);
  return (
    <Screen title={t('cashiers.title')}>
      <ScopePickers {...chosen} />
      {error ? (
        <EmptyState
          icon="alert-circle-outline"
          message={error}
          action={{ label: t('common.retry'), onPress: reload }}
        />
      ) : loading ? (
        <Spinner />
      ) : rows.length === 0 ? (
        <EmptyState icon="chart-line" message={t('cashiers.empty')} />
      ) : (
        <CashierTable cashiers={rows} />
      )}
    </Screen>
  );
}
