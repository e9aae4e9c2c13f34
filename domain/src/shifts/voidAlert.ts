import { alertId, raiseAlert } from '../alerts/raiseAlert';
import type { Draft } from '../books/draft';
import type { Shift } from '../models';

export function checkVoidCount(draft: Draft, shift: Shift): void {
  const { voidCount } = shift.totals;
  const limit = draft.settings.maxVoidsPerShift;
  // The close checks again, which must not reopen an alert that the owner has dealt with.
  if (voidCount <= limit || draft.get('alerts', alertId(shift.id, 'manyVoids'))?.facts.voidCount === voidCount) return;
  const subject = { branchId: shift.branchId, refType: 'shift', refId: shift.id } as const;
  raiseAlert(draft, 'manyVoids', subject, 'high', { userId: shift.cashierId, voidCount, limit });
}
