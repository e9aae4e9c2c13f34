import type { Draft } from '../books/draft';
import type { Worksheet } from '../books/worksheet';
import { compareText } from '../catalog/textOrder';
import type { Correction } from '../models';
import { blankDayTotals } from '../reports/dailyTotals';
import { profitFigures } from '../reports/profitLoss';

/** Starts noting what this command, and the costing that follows it, does to the books. */
export function openCorrection(draft: Draft, id: string): void {
  draft.put('corrections', { id, status: 'open', stockValueMinor: 0, days: [], adjustmentsMinor: 0, ...draft.stamp });
}

/** Adds what the worksheet changes. */
export function addToCorrection(sheet: Worksheet, correction: Correction): void {
  let { stockValueMinor, adjustmentsMinor } = correction;
  for (const { id, valueMinor } of sheet.changedRows('stockLevels'))
    stockValueMinor += valueMinor - (sheet.books.get('stockLevels', id)?.valueMinor ?? 0);

  const profits = new Map(correction.days.map(({ day, netProfitMinor }) => [day, netProfitMinor]));
  for (const totals of sheet.changedRows('dayTotals')) {
    const before = profitFigures([sheet.books.get('dayTotals', totals.id) ?? blankDayTotals(totals.id)]);
    const after = profitFigures([totals]);
    const profitMinor = after.netProfitMinor - before.netProfitMinor;
    profits.set(totals.day, (profits.get(totals.day) ?? 0) + profitMinor);
    adjustmentsMinor += after.resultMinor - before.resultMinor - profitMinor;
  }
  const days = [...profits]
    .flatMap(([day, netProfitMinor]) => (netProfitMinor === 0 ? [] : [{ day, netProfitMinor }]))
    .sort((a, b) => compareText(a.day, b.day));
  sheet.put('corrections', { ...correction, stockValueMinor, days, adjustmentsMinor });
}
