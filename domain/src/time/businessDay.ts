export const DAY_MS = 86_400_000;

// dayjs's timezone plugin is wrong on Hermes, and building a formatter is slow, so one is kept per zone.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

export function isTimeZone(timeZone: string): boolean {
  try {
    formatterFor(timeZone);
    return true;
  } catch {
    return false;
  }
}

/** What the calendar and the clock on the shop's wall show at an instant. */
export function wallClock(at: string, timeZone: string): { date: string; hour: number; minute: number } {
  const [month, day, year, hour, minute] = formatterFor(timeZone).format(new Date(at)).match(/\d+/g) ?? [];
  return { date: `${year}-${month}-${day}`, hour: Number(hour) % 24, minute: Number(minute) };
}

export function addDays(day: string, days: number): string {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

/** Goes by the wall clock, so the day starts at the same hour when the clocks change. */
export function businessDay(at: string, timeZone: string, dayStartHour: number): string {
  const { date, hour } = wallClock(at, timeZone);
  return hour < dayStartHour ? addDays(date, -1) : date;
}
