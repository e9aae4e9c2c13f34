import { closedByItself, findAlert, keepAlertTrue } from '../alerts/raiseAlert';
import type { RowKey } from '../books/collections';
import type { Draft } from '../books/draft';
import type { Totals } from '../ledger/totals';
import type { Adjustment, Alert, DayTotals } from '../models';
import { comparePct, sumBy } from '../money/arithmetic';
import { dayTotalsId } from '../reports/dailyTotals';
import { addDays } from '../time/businessDay';

const PERIOD_DAYS = 7;

/** The branch's totals for a period that starts or ends with this day. */
function periodFrom(draft: Draft, { branchId, day }: DayTotals, direction: 1 | -1): DayTotals[] {
  const { today } = draft;
  const ids = Array.from({ length: PERIOD_DAYS }, (_, offset) => addDays(day, direction * offset))
    .filter((other) => other <= day || other <= today)
    .map((other) => dayTotalsId({ branchId, day: other }));
  draft.books.willRead(ids.map((id): RowKey => ['dayTotals', id]));
  return ids.flatMap((id) => draft.get('dayTotals', id) ?? []);
}

const alertOf = (draft: Draft, refId: string): Alert | undefined =>
  findAlert(draft, 'highWaste', { refType: 'adjustment', refId }).before;

/** A day's alerts form a chain, from its latest back. The newest whose record stands follows the week's figures. */
function reviewDay(draft: Draft, totals: DayTotals, follows?: string): void {
  const { branchId, wasteRefId } = totals;
  if (!wasteRefId) return;
  const period = periodFrom(draft, totals, -1);
  const wastedG = sumBy(period, (day) => day.wastedG);
  const receivedG = sumBy(period, (day) => day.receivedG);
  const limitPct = draft.settings.wasteAlertPct;
  const high = totals.wastedG > 0 && comparePct(wastedG, receivedG, limitPct) > 0;

  for (let refId: string | undefined = wasteRefId; refId;) {
    const record: Adjustment | undefined = draft.get('adjustments', refId);
    const earlierId: string | undefined =
      alertOf(draft, refId)?.facts.earlierId?.toString() ?? (refId === wasteRefId ? follows : undefined);
    const stands: boolean = high && !(record?.voidReason && earlierId);
    const facts = { wastedG, receivedG, limitPct, stakeMinor: totals.wasteMinor, ...(earlierId && { earlierId }) };
    const subject = { branchId, refType: 'adjustment', refId } as const;
    if (stands && earlierId && alertOf(draft, earlierId)?.status === 'open') facts.stakeMinor = record?.costMinor ?? 0;
    keepAlertTrue(draft, 'highWaste', subject, 'low', stands ? facts : null, record ?? draft.stamp);
    refId = stands ? undefined : earlierId;
  }
}

/** The week's waste is news again at this many times what the owner has read. */
const NEWS_FACTOR = 1.25;

/** Whether the day's alert would hide this waste: it names a smaller record, or the owner has already read it. */
function wouldHide(draft: Draft, alert: Alert, wasteId: string, totals: DayTotals): boolean {
  const costOf = (id: string): number => draft.get('adjustments', id)?.costMinor ?? 0;
  if (alert.status === 'open') return costOf(wasteId) > 2 * costOf(alert.refId);
  const weekG = sumBy(periodFrom(draft, totals, -1), (day) => day.wastedG);
  return closedByItself(alert) || weekG > NEWS_FACTOR * Number(alert.facts.wastedG);
}

/**
 * A day with waste has an alert while the week up to it wasted too much of its weight in. So weight that joins or
 * leaves a day bears on the days after it too. `wasteId` names the waste that is being recorded, if any.
 */
export function reviewWasteRate(draft: Draft, changes: Totals, wasteId: string | null): void {
  for (const [id, { wastedG, receivedG }] of changes.dayTotals) {
    if (!wastedG && !receivedG) continue;
    const totals = draft.require('dayTotals', id);
    const alert = wasteId && totals.wasteRefId ? alertOf(draft, totals.wasteRefId) : undefined;
    const isNews = wasteId && (!alert || wouldHide(draft, alert, wasteId, totals));
    if (isNews) draft.put('dayTotals', { ...totals, wasteRefId: wasteId });
    const follows = isNews && alert && !closedByItself(alert) ? alert.refId : undefined;
    for (const day of periodFrom(draft, totals, 1)) reviewDay(draft, day, day.id === id ? follows : undefined);
  }
}
