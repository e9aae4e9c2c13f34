import { isCounted, settledVariance, sumBy } from '@butcher/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { MenuRow } from '@/components/buttons/MenuRow';
import { PeriodPicker } from '@/components/dashboard/PeriodPicker';
import { byId, CardList } from '@/components/data/CardList';
import { TotalsStrip } from '@/components/data/TotalsStrip';
import { BranchFilter, FilterBox } from '@/components/form/FilterBox';
import { Screen } from '@/components/layout/Screen';
import { SideBySide } from '@/components/layout/SideBySide';
import { ShiftCard } from '@/components/shifts/ShiftCard';
import { useRows } from '@/hooks/core/useBooks';
import { usePeriod } from '@/hooks/core/usePeriod';
import { useAllRecords } from '@/hooks/core/useRecords';
import { usePersonName, useShop } from '@/hooks/core/useShop';
import { t } from '@/locales';
import { signed } from '@/utils/format';
import { varianceVerdict } from '@/utils/shiftWording';
import { onceKnown } from '@/utils/unknownFigure';

export default function ShiftList(): ReactElement {
  const { isOwner, formats } = useShop();
  const personName = usePersonName();
  const period = usePeriod('thisMonth');
  const [filtering, setFiltering] = useState(false);
  const [branchId, setBranchId] = useState<string>();
  const [cashierId, setCashierId] = useState<string>();
  const shifts = useAllRecords('shifts', { ...period.range, branchId, cashierId });
  // A forgotten shift must not drop out of sight when the month turns.
  const forgotten = useRows('shifts').filter(
    (shift) => !filtering && !isCounted(shift) && shift.day < period.range.from,
  );
  const rows = [...forgotten, ...shifts.rows];
  const people = useRows('members').flatMap(({ userId }) =>
    userId ? [{ value: userId, label: personName(userId) }] : [],
  );
  const varianceMinor = sumBy(rows, settledVariance);

  const header = (
    <>
      <TotalsStrip
        totals={onceKnown(shifts, [
          { label: t(filtering ? 'menu.shifts' : 'common.thisMonth'), value: String(shifts.rows.length) },
          { label: t('shifts.toCount'), value: String(rows.filter((shift) => !isCounted(shift)).length) },
          {
            label: t('shifts.variance'),
            value: signed(varianceMinor, formats.amount),
            tone: varianceVerdict(varianceMinor, formats).tone,
          },
        ])}
      />
      {filtering && (
        <>
          <PeriodPicker period={period} />
          <SideBySide>
            <BranchFilter grow value={branchId} onChange={setBranchId} />
            <FilterBox
              grow
              label={t('common.roles.cashier')}
              options={people}
              value={cashierId}
              onChange={setCashierId}
            />
          </SideBySide>
        </>
      )}
      {isOwner && (
        <MenuRow icon="chart-line" label={t('cashiers.title')} onPress={() => router.push('/shifts/cashiers')} />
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
        items={{ ...shifts, rows }}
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
