import type { Shift } from '@butcher/domain';

export function openShiftOf(shifts: Iterable<Shift>, userId: string, branchId: string): Shift | undefined {
  return [...shifts].find(
    (shift) => shift.status === 'open' && shift.cashierId === userId && shift.branchId === branchId,
  );
}
