import type { Collection, RowKey } from '../books/collections';
import type { Draft } from '../books/draft';
import { LIMITS } from '../books/limits';
import type { Worksheet } from '../books/worksheet';
import { RECORD_RULES, type Alert, type AlertRefType, type AlertRule, type Facts, type Stamp } from '../models';

export type AlertSubject = Pick<Alert, 'branchId' | 'refType' | 'refId'>;

export function alertId(refId: string, rule: AlertRule): string {
  return `${refId}:${rule}`;
}

const REF_TYPES = {
  sales: 'sale',
  returns: 'return',
  batches: 'batch',
  purchases: 'purchase',
  conversions: 'conversion',
  adjustments: 'adjustment',
  expenses: 'expense',
  drawerMoves: 'drawerMove',
  deposits: 'deposit',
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
    records: [],
    earlier: [],
    createdAt,
    day,
  };
}

/** Records of two kinds may share an id. The second one's alert then has the kind in its id too. */
export function findAlert(
  sheet: Worksheet,
  rule: AlertRule,
  { refType, refId }: Omit<AlertSubject, 'branchId'>,
): { id: string; before?: Alert } {
  const plain = alertId(refId, rule);
  const holder = sheet.get('alerts', plain);
  if (!holder || holder.refType === refType) return { id: plain, before: holder };
  const id = `${plain}:${refType}`;
  return { id, before: sheet.get('alerts', id) };
}

/** The alert's history with its present words added, for when they are about to be replaced. */
export function withPresentWords({ earlier, facts, note }: Alert): Alert['earlier'] {
  return [...earlier, { facts, note }].slice(-LIMITS.lines);
}

function keepingWhatItSaid(alert: Alert, before: Alert | undefined): Alert {
  if (!before) return alert;
  const wasDealtWith = before.status !== 'open' && !closedByItself(before);
  const isNews = wasDealtWith || before.facts.event !== alert.facts.event;
  return { ...alert, note: before.note, earlier: isNews ? withPresentWords(before) : before.earlier };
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
  const { id, before } = findAlert(draft, rule, subject);
  draft.put('alerts', keepingWhatItSaid({ ...openAlert(rule, subject, severity, facts, stamp), id }, before));
}

const countedId = (rule: AlertRule, userId: string, branchId: string, day: string): string =>
  alertId(`${userId}:${branchId}:${day}`, rule);

/** One alert for all that a person hands in on one day in one branch. It shows the first record, and counts them. */
export function raiseCountedAlert(draft: Draft, rule: AlertRule, subject: AlertSubject, facts: Facts): void {
  const id = countedId(rule, draft.actor.userId, subject.branchId, draft.today);
  const alert = draft.get('alerts', id) ?? { ...openAlert(rule, subject, 'low', facts, draft.stamp), id };
  const recordCount = Number(alert.facts.recordCount ?? 0) + 1;
  draft.put('alerts', { ...alert, status: 'open', facts: { ...alert.facts, recordCount } });
}

/** The owner's own dismissal always has a note. */
export const closedByItself = ({ status, note }: Alert): boolean => status === 'dismissed' && note === null;

function dismissed(alert: Alert, note: string | null): Alert {
  return { ...alert, status: 'dismissed', note, earlier: alert.note ? withPresentWords(alert) : alert.earlier };
}

export const closedAsPutRight = (alert: Alert): Alert => dismissed(alert, null);

/** Opens, updates or closes an alert whose figures have changed. One that the owner has dealt with is left alone. */
export function keepAlertTrue(
  sheet: Worksheet,
  rule: AlertRule,
  subject: AlertSubject,
  severity: Alert['severity'],
  facts: Facts | null,
  stamp: Stamp,
): void {
  const { id, before } = findAlert(sheet, rule, subject);
  if (before && before.status !== 'open' && !closedByItself(before)) return;
  if (!facts) {
    if (before?.status === 'open') sheet.put('alerts', closedAsPutRight(before));
    return;
  }
  const alert = { ...openAlert(rule, subject, severity, facts, stamp), id };
  if (before?.status !== 'open' || JSON.stringify(before.facts) !== JSON.stringify(alert.facts))
    sheet.put('alerts', keepingWhatItSaid(alert, before));
}

/** A day's waste is more than the record that its alert names, so that one closes by its figures. */
const CLOSED_BY_UNDOING = RECORD_RULES.filter((rule) => rule !== 'highWaste');

/** The kinds of record that this worksheet has undone under that id. An expense takes its drawer move along. */
function undoneUnder(sheet: Worksheet, refId: string): { refType: AlertRefType; row: Stamp & { branchId?: string } }[] {
  return sheet.writes().flatMap(({ collection, row }) => {
    if (row.id !== refId || !('voidedAt' in row) || !row.voidReason) return [];
    const refType =
      collection === 'customerEntries' ? (row.kind as AlertRefType) : REF_TYPES[collection as keyof typeof REF_TYPES];
    return refType ? [{ refType, row }] : [];
  });
}

/** A record that is undone leaves nothing to look into. */
export function dismissAlerts(sheet: Worksheet, refId: string, note: string): void {
  sheet.books.willRead(CLOSED_BY_UNDOING.map((rule): RowKey => ['alerts', alertId(refId, rule)]));
  for (const { refType, row } of undoneUnder(sheet, refId)) {
    const own = CLOSED_BY_UNDOING.map((rule) => findAlert(sheet, rule, { refType, refId }).before);
    const counted =
      refType === 'sale' && sheet.get('alerts', countedId('staleTerms', row.createdBy, row.branchId ?? '', row.day));
    if (counted && counted.refId === refId && counted.facts.recordCount === 1) own.push(counted);
    for (const alert of own) if (alert?.status === 'open') sheet.put('alerts', dismissed(alert, note));
  }
}
