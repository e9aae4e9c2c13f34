import { raiseAlert } from '../alerts/raiseAlert';
import type { Draft } from '../books/draft';
import { comparePct, sumBy } from '../money/arithmetic';
import { dayTotalsOf } from '../reports/dailyTotals';
import { addDays } from '../time/businessDay';

const PERIOD_DAYS = 7;

export function checkWasteRate(draft: Draft, branchId: string, refId: string): void {
  const { day } = draft.stamp;
  const today = dayTotalsOf(draft, { branchId, day });
  if (today.wasteAlerted) return;

  const period = Array.from({ length: PERIOD_DAYS }, (_, back) =>
    dayTotalsOf(draft, { branchId, day: addDays(day, -back) }),
  );
  const wastedG = sumBy(period, (totals) => totals.wastedG);
  const receivedG = sumBy(period, (totals) => totals.receivedG);
  const limitPct = draft.settings.wasteAlertPct;
  if (comparePct(wastedG, receivedG, limitPct) <= 0) return;

  draft.put('dayTotals', { ...today, wasteAlerted: true });
  raiseAlert(draft, 'highWaste', { branchId, refType: 'adjustment', refId }, 'low', { wastedG, receivedG, limitPct });
}
