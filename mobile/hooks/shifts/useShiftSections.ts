import type { Shift } from '@butcher/domain';
import { useTranslation } from 'react-i18next';
import { figureSections, type ShiftSection } from '@/utils/shiftWording';
import { useRow } from '../core/useBooks';
import { usePersonName, useShop } from '../core/useShop';
import { useBlindCount } from './useBlindCount';

/** What this user may see of a shift: who and when, and its figures unless a blind count hides them. */
export function useShiftSections(shift: Shift): { details: ShiftSection; figures: ShiftSection[]; blind: boolean } {
  const { t } = useTranslation();
  const { formats } = useShop();
  const personName = usePersonName();
  const branch = useRow('branches', shift.branchId);
  const blind = useBlindCount()(shift);
  const { cashierId, closedAt, closedBy } = shift;
  const lines = [
    { label: t('common.branch'), value: branch?.name ?? '' },
    { label: t('common.roles.cashier'), value: personName(cashierId) },
    { label: t('shifts.businessDay'), value: formats.day(shift.day) },
    { label: t('shifts.openedAt'), value: formats.dateTime(shift.openedAt) },
    { label: t('shifts.closedAt'), value: closedAt ? formats.dateTime(closedAt) : '' },
    { label: t('shifts.closedBy'), value: closedBy && closedBy !== cashierId ? personName(closedBy) : '' },
    { label: t('auth.currency'), value: formats.currency },
  ];
  return {
    details: { title: t('menu.shift'), lines: lines.filter(({ value }) => value) },
    figures: blind ? [] : figureSections(shift, formats),
    blind,
  };
}
