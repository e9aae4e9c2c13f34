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
    // Not kept, or every spelling that anyone sends would stay in memory.
    Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

// Today every zone is whole quarter hours from UTC and changes its clocks on one, so a reading serves 15 minutes.
export const QUARTER_HOUR_MS = 15 * 60_000;
let lastReading = { quarter: NaN, timeZone: '', date: '', hour: 0, minute: 0 };

/** What the calendar and the clock on the shop's wall show at an instant. */
export function wallClock(at: string, timeZone: string): { date: string; hour: number; minute: number } {
  const instant = new Date(at);
  const quarter = Math.floor(instant.getTime() / QUARTER_HOUR_MS);
  if (quarter !== lastReading.quarter || timeZone !== lastReading.timeZone) {
    const text = formatterFor(timeZone).format(quarter * QUARTER_HOUR_MS);
    const [month, day, year, hour, minute] = text.match(/\d+/g) ?? [];
    // On iOS the phone's own 12-hour or 24-hour setting can overrule the one asked for.
    const half = /[AP]M/i.exec(text)?.[0].toUpperCase();
    lastReading = {
      quarter,
      timeZone,
      date: `${year}-${month}-${day}`,
      hour: half ? (Number(hour) % 12) + (half === 'PM' ? 12 : 0) : Number(hour) % 24,
      minute: Number(minute),
    };
  }
  const { date, hour, minute } = lastReading;
  return { date, hour, minute: minute + (instant.getUTCMinutes() % 15) };
}

export function addDays(day: string, days: number): string {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

/** Goes by the wall clock, so the day starts at the same hour when the clocks change. */
export function businessDay(at: string, timeZone: string, dayStartHour: number): string {
  const { date, hour } = wallClock(at, timeZone);
  return hour < dayStartHour ? addDays(date, -1) : date;
}
