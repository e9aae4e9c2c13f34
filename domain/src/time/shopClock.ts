import type { Business, EarlierClock, Settings } from '../models';
import { addDays, businessDay, DAY_MS, QUARTER_HOUR_MS } from './businessDay';

/** All that says which business day an instant belongs to. */
export type ShopClock = Pick<Business, 'timeZone'> &
  Pick<Settings, 'dayStartHour'> &
  Partial<Pick<Settings, 'earlierClock'>>;

export function clockOf({ timeZone }: Business, { dayStartHour, earlierClock }: Settings): ShopClock {
  return { timeZone, dayStartHour, earlierClock };
}

export function dayAt(time: string, { timeZone, dayStartHour, earlierClock: earlier }: ShopClock): string {
  if (!earlier || time >= earlier.until) return businessDay(time, timeZone, dayStartHour);
  const day = businessDay(time, earlier.timeZone, earlier.dayStartHour);
  return day < earlier.lastDay ? day : earlier.lastDay;
}

/** Found by halving, since a day may start in an hour that a change of the clocks skips or repeats. */
export function startOfDay(day: string, clock: ShopClock): string {
  const timeOf = (quarter: number): string => new Date(quarter * QUARTER_HOUR_MS).toISOString();
  let before = (Date.parse(day) - 2 * DAY_MS) / QUARTER_HOUR_MS;
  let within = (Date.parse(day) + 3 * DAY_MS) / QUARTER_HOUR_MS;
  while (within - before > 1) {
    const middle = Math.floor((before + within) / 2);
    if (dayAt(timeOf(middle), clock) < day) before = middle;
    else within = middle;
  }
  return timeOf(within);
}

export function shiftedBy(time: string, ms: number): string {
  return new Date(Date.parse(time) + ms).toISOString();
}

export function endOfDay(day: string, clock: ShopClock): string {
  return shiftedBy(startOfDay(addDays(day, 1), clock), -1);
}

/** A new time zone or starting hour applies from the next day, so that today stays today. */
export function clockUntilTomorrow(clock: ShopClock, next: Omit<ShopClock, 'earlierClock'>, now: string): EarlierClock {
  const lastDay = dayAt(now, clock);
  const tomorrow = addDays(lastDay, 1);
  const newStart = startOfDay(tomorrow, { timeZone: next.timeZone, dayStartHour: next.dayStartHour });
  const { timeZone, dayStartHour } = clock.earlierClock && now < clock.earlierClock.until ? clock.earlierClock : clock;
  return { timeZone, dayStartHour, lastDay, until: newStart > now ? newStart : startOfDay(tomorrow, clock) };
}
