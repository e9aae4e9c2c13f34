import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodPicker } from '@/components/dashboard/PeriodPicker';
import { CardList } from '@/components/data/CardList';
import { BranchFilter } from '@/components/form/FilterBox';
import { Screen } from '@/components/layout/Screen';
import { CashierCard } from '@/components/shifts/CashierCard';
import { usePeriod } from '@/hooks/core/usePeriod';
import { useCashierFigures } from '@/hooks/shifts/useCashierFigures';

export default function CashierList(): ReactElement {
  const { t } = useTranslation();
  const period = usePeriod('thisMonth');
  const [branchId, setBranchId] = useState<string>();
  const cashiers = useCashierFigures(period.range, branchId);
  return (
    <Screen fixed title={t('cashiers.title')}>
      <CardList
        items={cashiers}
        keyOf={({ cashierId }) => cashierId}
        header={
          <>
            <PeriodPicker period={period} />
            <BranchFilter value={branchId} onChange={setBranchId} />
          </>
        }
        renderCard={(figures) => <CashierCard figures={figures} />}
        empty={{ icon: 'chart-line', message: t('cashiers.empty') }}
      />
    </Screen>
  );
}
