import { raiseAlert, type AlertSubject } from '../alerts/raiseAlert';
import type { Draft } from '../books/draft';
import { refuse, refuseField } from '../books/refusal';
import type { Facts } from '../models';
import { isLateFor } from './shiftFigures';

/** The drawer that a record belongs to. It is late if the shift was closed, or unknown, when the record arrived. */
export interface Drawer {
  shiftId: string;
  branchId: string;
  cashierId: string;
  late: boolean;
}

type ShiftRecord = Omit<AlertSubject, 'branchId'> & { branchId?: string; facts?: Facts };

export function reportLateRecord(draft: Draft, subject: AlertSubject, facts: Facts): void {
  raiseAlert(draft, 'outsideShift', subject, 'high', { event: 'late', ...facts });
}

/** A sale, a return and anything a cashier records need the author's own open shift. */
export function enterOwnShift(draft: Draft, shiftId: string, record: ShiftRecord): Drawer {
  const shift = draft.get('shifts', shiftId);
  if (shift && shift.cashierId !== draft.actor.userId) refuse('FORBIDDEN');
  if (shift?.status !== 'open' && !draft.offline) refuse('NO_OPEN_SHIFT');

  // A repayment or drawer move names no branch, so in an unknown shift it falls to its author's first.
  const branchId = record.branchId ?? shift?.branchId ?? draft.actor.branchIds[0] ?? refuse('NO_OPEN_SHIFT');
  draft.requireBranch(branchId);
  if (shift && shift.branchId !== branchId) refuse('NO_OPEN_SHIFT');
  if (shift) draft.notBefore(shift.openedAt);
  const late = isLateFor(shift, draft.stamp.createdAt);
  if (late) reportLateRecord(draft, { ...record, branchId }, { shiftId, ...record.facts });
  return { shiftId, branchId, cashierId: draft.actor.userId, late };
}

/** For cash records other than sales and returns, where an owner may name any shift, or none. */
export function enterDrawer(draft: Draft, shiftId: string | null | undefined, record: ShiftRecord): Drawer | null {
  if (!draft.can('useAnyDrawer')) return enterOwnShift(draft, shiftId ?? refuse('NO_OPEN_SHIFT'), record);
  if (!shiftId) return null;
  if (draft.offline && record.branchId && !draft.get('shifts', shiftId)) return enterOwnShift(draft, shiftId, record);

  const shift = draft.require('shifts', shiftId);
  if (record.branchId && record.branchId !== shift.branchId) refuseField('shiftId', 'otherBranch');
  draft.notBefore(shift.openedAt);
  return {
    shiftId,
    branchId: shift.branchId,
    cashierId: shift.cashierId,
    late: isLateFor(shift, draft.stamp.createdAt),
  };
}
