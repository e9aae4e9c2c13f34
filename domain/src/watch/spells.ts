import type { AlertRecord, Shift } from '../models';
import { sumBy } from '../money/arithmetic';
import { settledTotals, shiftTakings } from '../shifts/shiftFigures';
import { DAY_MS } from '../time/businessDay';
import { isWatched, type Evidence } from './evidence';

/** A record that counts toward a pattern. A `cleared` one has been vouched for, and only shows what is usual. */
export type Mark = AlertRecord & { cleared?: boolean };

/** One person's day, or the stretch between two counts. */
export interface Spell {
  /** Empty where the records cannot tell who. */
  userId: string;
  day: string;
  takingsMinor: number;
  shiftCount: number;
  marks: Mark[];
}

export const marksOf = (spells: Spell[]): Mark[] => spells.flatMap(({ marks }) => marks);
export const amountOf = (marks: AlertRecord[]): number => sumBy(marks, ({ amountMinor }) => amountMinor);
export const casesIn = (marks: AlertRecord[]): number => sumBy(marks, ({ count = 1 }) => count);
export const takingsOverSpells = (spells: Spell[]): number => sumBy(spells, ({ takingsMinor }) => takingsMinor);
export const takingsIn = (shift: Shift): number => shiftTakings(settledTotals(shift));

/** Half a shift is not judged, since the ice is bought before the takings come in. One that is never closed is. */
const isRipe = ({ status, openedAt }: Shift, { now }: Evidence): boolean =>
  status === 'closed' || Date.parse(now) - Date.parse(openedAt) > DAY_MS;

/** Sums a person's shifts by day, so that closing and opening again changes nothing. */
export function spellsAtTheTill(evidence: Evidence, marksIn: (shift: Shift) => Mark[]): Spell[] {
  const spells = new Map<string, Spell>();
  for (const shift of evidence.shifts) {
    const { cashierId: userId } = shift;
    if (!isRipe(shift, evidence) || !isWatched(evidence, userId)) continue;
    const day = shift.status === 'open' ? evidence.today : shift.day;
    const spell = spells.get(userId + day) ?? { userId, day, takingsMinor: 0, shiftCount: 0, marks: [] };
    spell.takingsMinor += takingsIn(shift);
    spell.shiftCount += 1;
    spell.marks.push(...marksIn(shift));
    spells.set(userId + day, spell);
  }
  return [...spells.values()];
}

/** For what is recorded outside a shift too. Each day is held against the whole branch's takings. */
export function spellsInTheBranch(evidence: Evidence, records: { userId: string; day: string; mark: Mark }[]): Spell[] {
  const takings = new Map<string, number>();
  for (const shift of evidence.shifts) takings.set(shift.day, (takings.get(shift.day) ?? 0) + takingsIn(shift));
  // Today is not over, so it counts as at least a usual day.
  const usualMinor = Math.round(sumBy([...takings.values()], (minor) => minor) / Math.max(takings.size, 1));
  takings.set(evidence.today, Math.max(takings.get(evidence.today) ?? 0, usualMinor));

  const spells = new Map<string, Spell>();
  const present = evidence.shifts.map(({ cashierId: userId, day }) => ({ userId, day, mark: null }));
  for (const { userId, day, mark } of [...present, ...records]) {
    if (!isWatched(evidence, userId)) continue;
    const takingsMinor = takings.get(day) ?? usualMinor;
    const spell = spells.get(userId + day) ?? { userId, day, takingsMinor, shiftCount: 0, marks: [] };
    if (mark) spell.marks.push(mark);
    spells.set(userId + day, spell);
  }
  return [...spells.values()];
}
