import { shiftEntries, type ShiftEntry, type ShiftTerm } from '@butcher/domain';
import type { PagedRows } from '../core/useHistory';
import { useAllRecords } from '../core/useRecords';

export function useShiftEntries(shiftId: string, term: ShiftTerm): PagedRows<ShiftEntry> {
  const sales = useAllRecords('sales', { shiftId });
  const returns = useAllRecords('returns', { shiftId });
  const moves = useAllRecords('drawerMoves', { shiftId });
  const lists = [sales, returns, moves];
  return {
    rows: shiftEntries({ sales: sales.rows, returns: returns.rows, moves: moves.rows }, term),
    loading: lists.some((list) => list.loading),
    error: sales.error ?? returns.error ?? moves.error,
    reload: () => lists.forEach((list) => list.reload()),
    loadMore: () => undefined,
  };
}
