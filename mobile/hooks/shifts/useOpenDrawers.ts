import type { Shift } from '@butcher/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { isolate } from '@/utils/format';
import { useRows } from '../core/useBooks';
import { usePersonName, useShop } from '../core/useShop';

/** The open shifts of the active branch. */
export function useOpenDrawers(): Shift[] {
  const branchId = useShop().branch.id;
  const shifts = useRows('shifts');
  return useMemo(
    () => shifts.filter((shift) => shift.status === 'open' && shift.branchId === branchId),
    [shifts, branchId],
  );
}

/** Those drawers, as places that a payment can come from. */
export function useDrawerChoices(): { value: string; label: string }[] {
  const { t } = useTranslation();
  const personName = usePersonName();
  return useOpenDrawers().map(({ id, cashierId }) => ({
    value: id,
    label: t('expenses.drawerOf', { name: isolate(personName(cashierId)) }),
  }));
}
