import type { PaymentMethod, Write } from '@butcher/domain';
import { useRecord } from '../core/useHistory';

/** The shift and the drawer move behind a payment, which a phone needs in order to put it right. */
export function useDrawerRecords({
  id,
  shiftId,
  method,
}: {
  id: string;
  shiftId: string | null;
  method: PaymentMethod | null;
}): Write[] {
  const shift = useRecord('shifts', shiftId);
  const move = useRecord('drawerMoves', shiftId && method === 'cash' ? id : null);
  return [...(shift.lookedUp ?? []), ...(move.lookedUp ?? [])];
}
