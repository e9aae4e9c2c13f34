import { settledTotals, shiftTakings, type Shift } from '@butcher/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRow } from '@/hooks/core/useBooks';
import { usePersonName, useShop } from '@/hooks/core/useShop';
import { useBlindCount } from '@/hooks/shifts/useBlindCount';
import { leftToRight, signed } from '@/utils/format';
import { cashlessPill, shiftVerdict } from '@/utils/shiftWording';
import { RecordCard } from '../data/RecordCard';

export function ShiftCard({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const { formats, can, branch: current } = useShop();
  const personName = usePersonName();
  const branch = useRow('branches', shift.branchId);
  const blind = useBlindCount()(shift);
  const { openedAt, closedAt, lateCashMinor } = shift;
  const hours = leftToRight([openedAt, closedAt].flatMap((at) => (at ? [formats.time(at)] : [])).join('–'));
  return (
    <RecordCard
      title={`${formats.day(shift.day)} · ${hours}`}
      figure={blind ? undefined : formats.amount(shiftTakings(settledTotals(shift)))}
      facts={[
        can('closeAnyShift') && { icon: 'account-outline', text: personName(shift.cashierId) },
        branch &&
          (!can('closeAnyShift') || branch.id !== current.id) && { icon: 'storefront-outline', text: branch.name },
        shift.firstVarianceMinor !== null && { icon: 'refresh', text: t('shifts.recounted') },
        lateCashMinor !== 0 && {
          icon: 'clock-alert-outline',
          text: `${t('shifts.lateCash')} ${signed(lateCashMinor, formats.amount)}`,
        },
      ]}
      pills={[shiftVerdict(shift, formats), cashlessPill(shift, formats)]}
      onPress={() => router.navigate(`/shifts/${shift.id}`)}
    />
  );
}
