import { compareText } from '../catalog/textOrder';
import type { Shift, ShiftTotals } from '../models';
import { percentOf, sumBy } from '../money/arithmetic';
import { isCounted, settledTotals, settledVariance, shiftTakings } from './shiftFigures';

export interface CashierFigures {
  cashierId: string;
  shiftCount: number;
  countedCount: number;
  shortCount: number;
  takingsMinor: number;
  /** Late cash is allowed for. */
  varianceMinor: number;
  /** Voids and returns are per hundred sales, and discounts per hundred of the list price. */
  voidPct: number;
  returnPct: number;
  discountPct: number;
  /** Short so often that chance is a poor explanation, even if no single shift passed the threshold. */
  steadilyShort: boolean;
  /** The variance so far at the end of each day with a count, oldest first. A steady shortage is a slope. */
  trend: { day: string; runningVarianceMinor: number }[];
}

const STEADY_SHORTS = 5;
const SHORTS_PER_OVER = 4;

function varianceTrend(counted: Shift[]): CashierFigures['trend'] {
  const byDay = new Map<string, number>();
  let runningMinor = 0;
  for (const shift of [...counted].sort((a, b) => compareText(a.day, b.day))) {
    runningMinor += settledVariance(shift);
    byDay.set(shift.day, runningMinor);
  }
  return [...byDay].map(([day, runningVarianceMinor]) => ({ day, runningVarianceMinor }));
}

function figuresOf(cashierId: string, shifts: Shift[]): CashierFigures {
  const total = (name: keyof ShiftTotals): number => sumBy(shifts, (shift) => settledTotals(shift)[name]);
  const counted = shifts.filter(isCounted);
  const shortCount = counted.filter((shift) => settledVariance(shift) < 0).length;
  const overCount = counted.filter((shift) => settledVariance(shift) > 0).length;
  const varianceMinor = sumBy(counted, settledVariance);
  const takingsMinor = sumBy(shifts, (shift) => shiftTakings(settledTotals(shift)));
  return {
    cashierId,
    shiftCount: shifts.length,
    countedCount: counted.length,
    shortCount,
    takingsMinor,
    varianceMinor,
    voidPct: percentOf(total('voidCount'), total('saleCount')),
    returnPct: percentOf(total('returnCount'), total('saleCount')),
    discountPct: percentOf(total('discountMinor'), takingsMinor + total('discountMinor')),
    steadilyShort: varianceMinor < 0 && shortCount >= Math.max(STEADY_SHORTS, SHORTS_PER_OVER * overCount),
    trend: varianceTrend(counted),
  };
}

/** One row for each person who ran any of these shifts, the largest shortage first. */
export function cashierFigures(shifts: Shift[]): CashierFigures[] {
  return [...new Set(shifts.map((shift) => shift.cashierId))]
    .map((cashierId) =>
      figuresOf(
        cashierId,
        shifts.filter((shift) => shift.cashierId === cashierId),
      ),
    )
    .sort((a, b) => a.varianceMinor - b.varianceMinor || compareText(a.cashierId, b.cashierId));
}
