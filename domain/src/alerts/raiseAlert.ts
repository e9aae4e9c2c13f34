import type { Draft } from '../books/draft';
import type { Alert, AlertRule } from '../models';

export type AlertSubject = Pick<Alert, 'branchId' | 'refType' | 'refId'>;

export function alertId(refId: string, rule: AlertRule): string {
  return `${refId}:${rule}`;
}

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
    id: alertId(refId, rule),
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

/** A record that is undone leaves nothing to look into. */
export function dismissAlerts(draft: Draft, refId: string, rules: AlertRule[], note: string): void {
  for (const rule of rules) {
    const alert = draft.get('alerts', alertId(refId, rule));
    if (alert?.status === 'open') draft.put('alerts', { ...alert, status: 'dismissed', note });
  }
}
