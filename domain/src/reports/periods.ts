import { addDays, DAY_MS } from '../time/businessDay';

/** Both days are included. */
export interface DayRange {
  from: string;
  to: string;
}

const FIRST_DAY = '0001-01-01';

export const firstOfMonth = (day: string): string => `${day.slice(0, 8)}01`;

export const daysBetween = (first: string, last: string): number => (Date.parse(last) - Date.parse(first)) / DAY_MS;

export const weekBefore = (day: string): string => addDays(day, -7);

const monthNumber = (day: string): number => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));

function monthsEarlier({ from, to }: DayRange): DayRange {
  const start = new Date(from);
  start.setUTCMonth(start.getUTCMonth() - (monthNumber(to) - monthNumber(from) + 1));
  const monthEnd = addDays(from, -1);
  const sameDate = monthEnd.slice(0, 8) + to.slice(8);
  const endsMonth = addDays(to, 1).endsWith('-01');
  return { from: start.toISOString().slice(0, 10), to: endsMonth || sameDate > monthEnd ? monthEnd : sameDate };
}

/**
 * What a period is compared with. One that starts a month goes against the same dates of the months before, and up to
 * a week against the same weekdays, since a Friday is nothing like a Monday. Null if the calendar has no room for it.
 */
export function periodBefore({ from, to }: DayRange): DayRange | null {
  const length = Math.max(daysBetween(from, to) + 1, 7);
  if (daysBetween(FIRST_DAY, from) < length + 31) return null;
  if (from === firstOfMonth(from) && from !== to) return monthsEarlier({ from, to });
  return { from: addDays(from, -length), to: addDays(to, -length) };
}
