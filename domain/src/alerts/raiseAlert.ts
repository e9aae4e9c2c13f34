import type { Collection, RowKey } from '../books/collections';
import type { Draft } from '../books/draft';
import type { Worksheet } from '../books/worksheet';
import type { Alert, AlertRefType, AlertRule, Facts, Stamp } from '../models';

export type AlertSubject = Pick<Alert, 'branchId' | 'refType' | 'refId'>;

export function alertId(refId: string, rule: AlertRule): string {
  return `${refId}:${rule}`;
}

const REF_TYPES = {
  sales: 'sale',
  returns: 'return',
  batches: 'batch',
  conversions: 'conversion',
  adjustments: 'adjustment',
  takes: 'take',
  vanLoads: 'vanLoad',
} satisfies Partial<Record<Collection, AlertRefType>>;

export function subjectOf(record: { collection: Collection; row: { id: string; branchId: string } }): AlertSubject {
  const { id: refId, branchId } = record.row;
  return { branchId, refId, refType: REF_TYPES[record.collection as keyof typeof REF_TYPES] };
}

function openAlert(
  rule: AlertRule,
  subject: AlertSubject,
  severity: Alert['severity'],
  facts: Facts,
  stamp: Stamp,
): Alert {
  const { createdAt, day, createdBy } = stamp;
  const { branchId, refType, refId } = subject;
  return {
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
  };
}

/** Raising it again means that something new happened to the record, so the alert reopens with the new facts. */
export function raiseAlert(
  draft: Draft,
  rule: AlertRule,
  subject: AlertSubject,
  severity: Alert['severity'],
  facts: Facts,
  stamp = draft.stamp,
): void {
  draft.put('alerts', openAlert(rule, subject, severity, facts, stamp));
}

/** One alert for all that a person hands in on one day in one branch. It shows the first record, and counts them. */
export function raiseCountedAlert(draft: Draft, rule: AlertRule, subject: AlertSubject, facts: Facts): void {
  const id = alertId(`${draft.actor.userId}:${subject.branchId}:${draft.today}`, rule);
  const alert = draft.get('alerts', id) ?? { ...openAlert(rule, subject, 'low', facts, draft.stamp), id };
  const recordCount = Number(alert.facts.recordCount ?? 0) + 1;
  draft.put('alerts', { ...alert, status: 'open', facts: { ...alert.facts, recordCount } });
}

/** The owner's own dismissal always has a note. */
export const closedByItself = ({ status, note }: Alert): boolean => status === 'dismissed' && note === null;

/** Opens, updates or closes an alert whose figures have changed. One that the owner has dealt with is left alone. */
export function keepAlertTrue(
  sheet: Worksheet,
  rule: AlertRule,
  subject: AlertSubject,
  severity: Alert['severity'],
  facts: Facts | null,
  stamp: Stamp,
): void {
  const before = sheet.get('alerts', alertId(subject.refId, rule));
  if (before && before.status !== 'open' && !closedByItself(before)) return;
  if (!facts) {
    if (before?.status === 'open') sheet.put('alerts', { ...before, status: 'dismissed', note: null });
    return;
  }
  const alert = openAlert(rule, subject, severity, facts, stamp);
  if (before?.status !== 'open' || JSON.stringify(before.facts) !== JSON.stringify(alert.facts))
    sheet.put('alerts', alert);
}

/** These say something about the record's own figures. The others are about someone's conduct, and outlast it. */
const ABOUT_FIGURES: AlertRule[] = [
  'lowYield',
  'lowCutYield',
  'lowCutShare',
  'stockShortage',
  'negativeStock',
  'belowCost',
];

/** A record that is undone leaves nothing to look into. */
export function dismissAlerts(sheet: Worksheet, refId: string, note: string): void {
  const ids = ABOUT_FIGURES.map((rule) => alertId(refId, rule));
  sheet.books.willRead(ids.map((id): RowKey => ['alerts', id]));
  for (const id of ids) {
    const alert = sheet.get('alerts', id);
    if (alert?.status === 'open') sheet.put('alerts', { ...alert, status: 'dismissed', note });
  }
}
