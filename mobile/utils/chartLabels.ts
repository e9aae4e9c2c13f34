import { daysBetween } from '@butcher/domain';
import { t } from '@/locales';

const weekdayIn = (names: string, day: string): string => names.split(',')[new Date(day).getUTCDay()] ?? '';

export const weekdayName = (day: string): string => weekdayIn(t('reports.weekdays'), day);

/** Within one week the weekday says it all. */
export function dayLabels(days: string[]): string[] {
  const weekday = (day: string): string => weekdayIn(t('reports.shortWeekdays'), day);
  if (daysBetween(days[0] ?? '', days.at(-1) ?? '') < 7) return days.map(weekday);
  return days.map((day) => `${weekday(day)} ${Number(day.slice(8))}/${Number(day.slice(5, 7))}`);
}

export const monthLabels = (days: string[]): string[] =>
  days.map((day) => `${Number(day.slice(5, 7))}/${day.slice(0, 4)}`);
