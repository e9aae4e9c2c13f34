import { addDays } from '../time/businessDay';
import { daysBetween, firstOfMonth } from './periods';
import type { ProfitLoss } from './profitLoss';

const MOST_DAILY_POINTS = 92;

export interface RevenueTrend {
  step: 'day' | 'month';
  /** Oldest first, with quiet steps as zero. A month goes by its first day. */
  points: { day: string; revenueMinor: number }[];
}

/** Runs from the first day with records to the last, since the range asked for may reach far past the shop's life. */
export function revenueTrend({ days }: Pick<ProfitLoss, 'days'>): RevenueTrend {
  const [first, last] = [days[0]?.day, days.at(-1)?.day];
  if (!first || !last) return { step: 'day', points: [] };

  const step = daysBetween(first, last) < MOST_DAILY_POINTS ? 'day' : 'month';
  const startOf = (day: string): string => (step === 'day' ? day : firstOfMonth(day));
  const revenue = new Map<string, number>();
  for (let day = startOf(first); day <= last; day = startOf(addDays(day, step === 'day' ? 1 : 31))) revenue.set(day, 0);
  for (const { day, revenueMinor } of days) revenue.set(startOf(day), (revenue.get(startOf(day)) ?? 0) + revenueMinor);
  return { step, points: [...revenue].map(([day, revenueMinor]) => ({ day, revenueMinor })) };
}
