import { keepAlertTrue } from '../alerts/raiseAlert';
import type { Draft } from '../books/draft';
import type { Shift } from '../models';
import { amendedFigure, leftInDrawer } from './shiftFigures';

function compareFloat(draft: Draft, earlier: Shift | undefined, later: Shift | undefined): void {
  if (!earlier || earlier.nextShiftId !== later?.id || earlier.branchId !== later.branchId) return;
  const [leftMinor, floatMinor] = [leftInDrawer(earlier), amendedFigure(later, 'openingFloatMinor')];
  if (leftMinor === null || floatMinor === null) return;
  const facts = floatMinor === leftMinor ? null : { fromUserId: earlier.cashierId, leftMinor, floatMinor };
  const subject = { branchId: later.branchId, refType: 'shift', refId: later.id } as const;
  const stamp = { createdBy: later.cashierId, createdAt: later.openedAt, day: later.day };
  keepAlertTrue(draft, 'floatMismatch', subject, floatMinor < leftMinor ? 'high' : 'low', facts, stamp);
}

/** Tells the owner when a shift took over another float than the one before it left. A correction of either can end that. */
export function reviewHandOvers(draft: Draft): void {
  for (const shift of draft.changedRows('shifts')) {
    const { id, previousShiftId, nextShiftId, amendments } = shift;
    const before = draft.books.get('shifts', id);
    if (before?.nextShiftId === nextShiftId && before.amendments.length === amendments.length) continue;
    if (previousShiftId) compareFloat(draft, draft.get('shifts', previousShiftId), shift);
    if (nextShiftId) compareFloat(draft, shift, draft.get('shifts', nextShiftId));
  }
}
