import { alertId, keepAlertTrue } from '../alerts/raiseAlert';
import type { RowKey } from '../books/collections';
import type { Draft } from '../books/draft';
import type { Totals } from '../ledger/totals';
import type { DayTotals } from '../models';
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

function reviewDay(draft: Draft, totals: DayTotals): void {
  const { branchId, wasteRefId: refId } = totals;
  if (!refId) return;
  const period = periodFrom(draft, totals, -1);
  const wastedG = sumBy(period, (day) => day.wastedG);
  const receivedG = sumBy(period, (day) => day.receivedG);
  const limitPct = draft.settings.wasteAlertPct;
  const high = totals.wastedG > 0 && comparePct(wastedG, receivedG, limitPct) > 0;
  const subject = { branchId, refType: 'adjustment', refId } as const;
  const facts = high ? { wastedG, receivedG, limitPct } : null;
  keepAlertTrue(draft, 'highWaste', subject, 'low', facts, draft.get('adjustments', refId) ?? draft.stamp);
}

/**
 * A day with waste has one alert while the week up to it wasted too much of its weight in. So weight that joins or
 * leaves a day bears on the days after it too. `wasteId` names the waste that is being recorded, if any.
 */
export function reviewWasteRate(draft: Draft, changes: Totals, wasteId: string | null): void {
  for (const [id, { wastedG, receivedG }] of changes.dayTotals) {
    if (!wastedG && !receivedG) continue;
    const totals = draft.require('dayTotals', id);
    if (wasteId && !(totals.wasteRefId && draft.get('alerts', alertId(totals.wasteRefId, 'highWaste'))))
      draft.put('dayTotals', { ...totals, wasteRefId: wasteId });
    for (const day of periodFrom(draft, totals, 1)) reviewDay(draft, day);
  }
}
