import type { Draft } from '../books/draft';
import type { Alert, AlertRule } from '../models';

export type AlertSubject = Pick<Alert, 'branchId' | 'refType' | 'refId'>;

/** Raising it again means that something new happened to the record, so the alert reopens with the new facts. */
export function raiseAlert(
  draft: Draft,
  rule: AlertRule,
  subject: AlertSubject,
  severity: Alert['severity'],
  facts: Alert['facts'],
): void {
  const { createdAt, day, createdBy } = draft.stamp;
  const { branchId, refType, refId } = subject;
  draft.put('alerts', {
    id: `${refId}:${rule}`,
    branchId,
    refType,
    refId,
    rule,
    severity,
    facts: { userId: createdBy, ...facts },
    status: 'open',
    note: null,
    createdAt,
    day,
  });
}
