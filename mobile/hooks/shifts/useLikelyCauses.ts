import { concernsShift, salesMatchingVariance, type Shift } from '@butcher/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Action } from '@/utils/screenParts';
import { useBooks, useRows } from '../core/useBooks';
import { useAllRecords } from '../core/useRecords';
import { useShop } from '../core/useShop';
import { useParkedBaskets } from '../sales/useParkedBaskets';

/** What in this shift could explain a variance, each with the way to it. */
export function useLikelyCauses(shift: Shift, varianceMinor: number): Required<Action>[] {
  const { t } = useTranslation();
  const { actor, branch, formats } = useShop();
  const sales = useAllRecords('sales', { shiftId: shift.id }).rows;
  const queue = useBooks((books) => books?.queue) ?? [];
  const rejections = useRows('rejections');
  const { parked } = useParkedBaskets();
  if (varianceMinor === 0) return [];

  const amount = formats.amount(Math.abs(varianceMinor));
  const causes = salesMatchingVariance(sales, varianceMinor).map(({ sale, rungAs }): Required<Action> => {
    const question = rungAs === 'cash' || rungAs === 'voided' ? rungAs : varianceMinor < 0 ? 'short' : 'over';
    const finding = t(`closing.rungAs.${rungAs}`, { amount, time: formats.time(sale.createdAt) });
    return {
      icon: 'receipt-text-outline',
      label: `${finding} ${t(`closing.ask.${question}`)}`,
      onPress: () => router.navigate(`/sales/${sale.id}`),
    };
  });

  const rejected = [
    ...rejections.filter(({ status }) => status === 'open'),
    ...queue.flatMap(({ command, rejection }) => (rejection ? [command] : [])),
  ];
  if (rejected.some(({ payload }) => concernsShift(payload, shift.id, sales)))
    causes.push({
      icon: 'cloud-alert-outline',
      label: t('closing.rejected'),
      onPress: () => router.navigate('/queue'),
    });
  if (parked.length > 0 && shift.cashierId === actor.userId && shift.branchId === branch.id)
    causes.push({ icon: 'basket-outline', label: t('closing.parked'), onPress: () => router.dismissTo('/sale') });
  return causes;
}
