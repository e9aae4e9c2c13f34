import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationsRow } from '@/components/alerts/ConfirmationsRow';
import { MenuRow } from '@/components/buttons/MenuRow';
import { byId, CardList } from '@/components/data/CardList';
import { TotalsStrip } from '@/components/data/TotalsStrip';
import { BranchFilter, ChoiceFilter } from '@/components/filters/ChoiceFilter';
import { FilterLine } from '@/components/filters/FilterLine';
import { PeriodFilter } from '@/components/filters/PeriodFilter';
import { Screen } from '@/components/layout/Screen';
import { ShiftCard } from '@/components/shifts/ShiftCard';
import { useRows } from '@/hooks/core/useBooks';
import { usePeriod } from '@/hooks/core/usePeriod';
import { usePersonName, useShop } from '@/hooks/core/useShop';
import { useShiftList } from '@/hooks/shifts/useShiftList';

export default function ShiftList(): ReactElement {
  const { t } = useTranslation();
  const { can } = useShop();
  const personName = usePersonName();
  const period = usePeriod('thisMonth');
  const [filtering, setFiltering] = useState(false);
  const [branchId, setBranchId] = useState<string>();
  const [cashierId, setCashierId] = useState<string>();
  const { shifts, totals } = useShiftList({ ...period.range, branchId, cashierId }, filtering);
  const people = useRows('members').flatMap(({ userId }) =>
    userId ? [{ value: userId, label: personName(userId) }] : [],
  );

  const header = (
    <>
      <TotalsStrip totals={totals} />
      {filtering && (
        <FilterLine>
          <PeriodFilter period={period} />
          <BranchFilter value={branchId} onChange={setBranchId} />
          <ChoiceFilter label={t('common.roles.cashier')} options={people} value={cashierId} onChange={setCashierId} />
        </FilterLine>
      )}
      {can('review') && <ConfirmationsRow />}
      {can('seeReports') && (
        <MenuRow icon="chart-line" label={t('cashiers.title')} onPress={() => router.navigate('/shifts/cashiers')} />
      )}
    </>
  );
  return (
    <Screen
      fixed
      title={t('menu.shifts')}
      actions={
        filtering ? [] : [{ icon: 'filter-variant', label: t('common.filter'), onPress: () => setFiltering(true) }]
      }
    >
      <CardList
        items={shifts}
        keyOf={byId}
        header={header}
        renderCard={(shift) => <ShiftCard shift={shift} />}
        empty={{
          icon: 'clock-outline',
          message: t('shifts.empty'),
          action: { label: t('shifts.open'), onPress: () => router.dismissTo('/shift') },
        }}
      />
    </Screen>
  );
}
