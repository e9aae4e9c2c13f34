import { concernsShift, salesMatchingVariance, type MatchingSale, type Shift } from '@butcher/domain';
import { useBooksStore } from '@/stores/booksStore';
import { useRows } from '../core/useBooks';
import { useShop } from '../core/useShop';
import { useWholeHistory } from '../core/useWholeHistory';
import { useDraft } from '../core/useDraft';

interface LikelyCauses {
  matchingSales: MatchingSale[];
  rejectedCount: number;
  parkedCount: number;
}

export function useLikelyCauses(shift: Shift, varianceMinor: number): LikelyCauses {
  const { actor } = useShop();
  const sales = useWholeHistory('sales', { shiftId: shift.id }).rows;
  const queue = useBooksStore(({ books }) => books?.queue) ?? [];
  const parked = useDraft<unknown[]>(`parkedBaskets/${shift.branchId}`)[0] ?? [];
  const rejected = [
    ...useRows('rejections').filter(({ status }) => status === 'open'),
    ...queue.flatMap(({ clientId, command, rejection }) => (rejection ? [{ clientId, payload: command.payload }] : [])),
  ].filter(({ payload }) => concernsShift(payload, shift.id, sales));
  return {
    matchingSales: salesMatchingVariance(sales, varianceMinor),
    // The author's phone holds a rejected item twice: in its queue, and as the server keeps it.
    rejectedCount: new Set(rejected.map(({ clientId }) => clientId)).size,
    parkedCount: shift.cashierId === actor.userId ? parked.length : 0,
  };
}
