import { addDays, DayRange, fields, firstOfMonth } from '@butcher/domain';
import { useState } from 'react';
import { i18n } from '@/locales';
import { useToday } from './useShop';

export type { DayRange };

export const PRESETS = ['today', 'yesterday', 'thisWeek', 'thisMonth', 'lastMonth'] as const;
export type Preset = (typeof PRESETS)[number];

export interface Period {
  /** Both days included. While `error` is set it is the last range that was valid. */
  range: DayRange;
  typed: DayRange;
  preset: Preset | null;
  error: string | undefined;
  choose(choice: Preset | DayRange): void;
}

const SATURDAY = 6;

function presetRange(preset: Preset, today: string): DayRange {
  const daysIntoWeek = (new Date(today).getUTCDay() + 7 - SATURDAY) % 7;
  const yesterday = addDays(today, -1);
  const lastMonthEnd = addDays(firstOfMonth(today), -1);
  return {
    today: { from: today, to: today },
    yesterday: { from: yesterday, to: yesterday },
    thisWeek: { from: addDays(today, -daysIntoWeek), to: today },
    thisMonth: { from: firstOfMonth(today), to: today },
    lastMonth: { from: firstOfMonth(lastMonthEnd), to: lastMonthEnd },
  }[preset];
}

function faultOf({ from, to }: DayRange): string | undefined {
  if (![from, to].every((day) => fields.day.safeParse(day).success)) return i18n.t('common.impossibleDay');
  return from > to ? i18n.t('common.reversedRange') : undefined;
}

/** The state of a `PeriodFilter`. A week starts on Saturday. */
export function usePeriod(initial: Preset): Period {
  const today = useToday();
  const [{ choice, valid }, setState] = useState<Record<'choice' | 'valid', Preset | DayRange>>({
    choice: initial,
    valid: initial,
  });
  const rangeOf = (chosen: Preset | DayRange): DayRange =>
    typeof chosen === 'string' ? presetRange(chosen, today) : chosen;
  return {
    range: rangeOf(valid),
    typed: rangeOf(choice),
    preset: typeof choice === 'string' ? choice : null,
    error: faultOf(rangeOf(choice)),
    choose: (next) => setState({ choice: next, valid: faultOf(rangeOf(next)) ? valid : next }),
  };
}

export interface OptionalPeriod extends Period {
  dated: boolean;
  /** Empty while any date will do. */
  limits: Partial<DayRange>;
  chooseAnyDate(): void;
}

/** For records so few that their list starts with all of them. */
export function useOptionalPeriod(): OptionalPeriod {
  const period = usePeriod('thisMonth');
  const [dated, setDated] = useState(false);
  return {
    ...period,
    dated,
    limits: dated ? period.range : {},
    choose(choice) {
      period.choose(choice);
      setDated(true);
    },
    chooseAnyDate: () => setDated(false),
  };
}
