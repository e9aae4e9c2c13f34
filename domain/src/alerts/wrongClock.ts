import type { Draft } from '../books/draft';
import { alertId, raiseAlert, type AlertSubject } from './raiseAlert';

/** The author's shift, or without one the author on this day. */
function subjectOf(draft: Draft): AlertSubject | null {
  const { userId, branchIds } = draft.actor;
  const shift = [...draft.changedRows('shifts'), ...draft.books.openShifts()].find((row) => row.cashierId === userId);
  if (shift) return { branchId: shift.branchId, refType: 'shift', refId: shift.id };
  const [branchId] = branchIds;
  return branchId ? { branchId, refType: 'user', refId: `${userId}:${draft.today}` } : null;
}

/** Once for a shift, however many of its items bear the wrong time. */
export function reportWrongClock(draft: Draft): void {
  const { clockFault: event, circumstances } = draft;
  const subject = event && subjectOf(draft);
  if (!event || !subject || draft.get('alerts', alertId(subject.refId, 'wrongClock'))) return;
  // Under the day of arrival, where the owner looks.
  const stamp = { createdBy: draft.actor.userId, createdAt: circumstances.arrivedAt, day: draft.today };
  raiseAlert(draft, 'wrongClock', subject, 'high', { event, stampedAt: circumstances.at }, stamp);
}
