import type { Shift } from '@butcher/domain';
import { useMemo } from 'react';
import { useRows } from '../core/useBooks';
import { useShop } from '../core/useShop';

/** The open shifts of the active branch. */
export function useOpenDrawers(): Shift[] {
  const branchId = useShop().branch.id;
  const shifts = useRows('shifts');
  return useMemo(
    () => shifts.filter((shift) => shift.status === 'open' && shift.branchId === branchId),
    [shifts, branchId],
  );
}
