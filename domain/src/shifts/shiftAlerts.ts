import { alertId, keepAlertTrue, raiseAlert, type AlertSubject } from '../alerts/raiseAlert';
import type { Draft } from '../books/draft';
import type { Shift } from '../models';
import { exceedsVarianceLimit } from './expectedCash';
import { isCounted, settledTotals, settledVariance } from './shiftFigures';

const subjectOf = ({ id: refId, branchId }: Shift): AlertSubject => ({ branchId, refType: 'shift', refId });

/** Changing a payment away from cash takes cash from the drawer just as a void does, so it counts as one. */
export function checkVoidCount(draft: Draft, shiftId: string): void {
  const shift = draft.get('shifts', shiftId);
  if (!shift) return;
  const { voidCount: voids, cashChangeCount, voidedCashMinor } = settledTotals(shift);
  const voidCount = voids + cashChangeCount;
  const limit = draft.settings.maxVoidsPerShift;
  // The close checks again, which must not reopen an alert that the owner has dealt with.
  if (voidCount <= limit || draft.get('alerts', alertId(shift.id, 'manyVoids'))?.facts.voidCount === voidCount) return;
  raiseAlert(draft, 'manyVoids', subjectOf(shift), 'high', {
    userId: shift.cashierId,
    voidCount,
    cashChangeCount,
    limit,
    stakeMinor: voidedCashMinor,
  });
}

/** After any command, since a late record or a correction can explain a shortage, or make one. */
export function reviewVariances(draft: Draft): void {
  for (const shift of draft.changedRows('shifts').filter(isCounted)) {
    const varianceMinor = settledVariance(shift);
    const before = draft.books.get('shifts', shift.id);
    if (before && isCounted(before) && settledVariance(before) === varianceMinor) continue;

    const limitMinor = draft.settings.cashVarianceMinor;
    const facts = exceedsVarianceLimit(varianceMinor, limitMinor) ? { varianceMinor, limitMinor } : null;
    const stamp = { createdBy: shift.cashierId, createdAt: shift.closedAt ?? shift.openedAt, day: shift.day };
    keepAlertTrue(draft, 'cashVariance', subjectOf(shift), varianceMinor < 0 ? 'high' : 'low', facts, stamp);
  }
}
