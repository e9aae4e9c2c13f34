import { addDays, businessDay, DAY_MS, QUARTER_HOUR_MS } from './businessDay';

/** Found by halving, since a day may start in an hour that a change of the clocks skips or repeats. */
export function startOfDay(day: string, timeZone: string, dayStartHour: number): string {
  const timeOf = (quarter: number): string => new Date(quarter * QUARTER_HOUR_MS).toISOString();
  let before = (Date.parse(day) - DAY_MS) / QUARTER_HOUR_MS;
  let within = (Date.parse(day) + 2 * DAY_MS) / QUARTER_HOUR_MS;
  while (within - before > 1) {
    const middle = Math.floor((before + within) / 2);
    if (businessDay(timeOf(middle), timeZone, dayStartHour) < day) before = middle;
    else within = middle;
  }
  return timeOf(within);
}

export function shiftedBy(time: string, ms: number): string {
  return new Date(Date.parse(time) + ms).toISOString();
}

export function endOfDay(day: string, timeZone: string, dayStartHour: number): string {
  return shiftedBy(startOfDay(addDays(day, 1), timeZone, dayStartHour), -1);
}
