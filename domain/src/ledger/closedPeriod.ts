import { z } from 'zod';
import { alertId } from '../alerts/raiseAlert';
import type { Rows } from '../books/collections';
import type { Draft } from '../books/draft';
import { fields } from '../books/fields';
import { refuse, refuseField } from '../books/refusal';
import { defineRule } from '../books/rule';
import type { Worksheet } from '../books/worksheet';
import type { DayTotals, Facts, LedgerEntry, Stamp } from '../models';
import { sumBy } from '../money/arithmetic';
import { profitFigures } from '../reports/profitLoss';

export const closeBooks = defineRule({
  /** An earlier day reopens those after it, and null reopens all. */
  schema: z.object({ throughDay: fields.day.nullable() }),
  needs: 'manageBusiness',
  connectedOnly: true,
  apply(draft, { throughDay }) {
    if (throughDay && throughDay > draft.today) refuseField('throughDay', 'inFuture');
    draft.put('settings', { ...draft.settings, closedThroughDay: throughDay });
  },
});

/** For dating or correcting anything. */
export function requireOpenDay({ settings: { closedThroughDay: throughDay } }: Draft, day: string): void {
  if (throughDay && day <= throughDay) refuse('PERIOD_CLOSED', { throughDay });
}

/** The figures of closed days that the accountant has been given. */
export const CLOSED_FIGURES = [
  'revenueMinor',
  'resultMinor',
  'vatDueMinor',
  'stockMinor',
  'depositsMinor',
  'customersMinor',
  'suppliersMinor',
] as const;
type ClosedFigures = Record<(typeof CLOSED_FIGURES)[number], number>;

function figuresOf(days: DayTotals[], customers: LedgerEntry[], suppliers: LedgerEntry[]): ClosedFigures {
  const { revenueMinor, resultMinor, vatDueMinor } = profitFigures(days);
  return {
    ...{ revenueMinor, resultMinor, vatDueMinor },
    stockMinor: sumBy(days, (day) => day.stockChangeMinor),
    depositsMinor: sumBy(days, (day) => day.depositChangeMinor),
    customersMinor: sumBy(customers, (entry) => entry.changeMinor),
    suppliersMinor: sumBy(suppliers, (entry) => entry.changeMinor),
  };
}

/** What must still go into a closed period, such as a till's late sale, adds up in one alert. */
export function reportClosedChange(sheet: Worksheet, businessId: string, stamp: Omit<Stamp, 'createdBy'>): void {
  const throughDay = sheet.require('settings', businessId).closedThroughDay;
  if (!throughDay) return;
  const closedRows = <C extends 'dayTotals' | 'customerEntries' | 'supplierEntries'>(collection: C): Rows[C][] =>
    sheet.changedRows(collection).filter(({ day }) => day <= throughDay);
  // In a closed day an account's lines are only ever added, so none of these was there before.
  const [days, ...entries] = [
    closedRows('dayTotals'),
    closedRows('customerEntries'),
    closedRows('supplierEntries'),
  ] as const;
  const now = figuresOf(days, ...entries);
  const before = figuresOf(
    days.flatMap(({ id }) => sheet.books.get('dayTotals', id) ?? []),
    [],
    [],
  );
  if (CLOSED_FIGURES.every((name) => now[name] === before[name])) return;

  const id = alertId(throughDay, 'closedPeriodChanged');
  const earlier = sheet.get('alerts', id);
  const facts: Facts = { throughDay };
  for (const name of CLOSED_FIGURES) facts[name] = now[name] - before[name] + Number(earlier?.facts[name] ?? 0);
  // A payment on account belongs to no branch.
  const { branchId, note, createdAt, day } = earlier ?? { ...stamp, branchId: days[0]?.branchId ?? '', note: null };
  const status = CLOSED_FIGURES.some((name) => facts[name]) ? 'open' : 'dismissed';
  const about = { rule: 'closedPeriodChanged', refType: 'period', refId: throughDay, severity: 'high' } as const;
  sheet.put('alerts', {
    id,
    ...about,
    branchId,
    facts,
    status,
    note,
    records: [],
    earlier: earlier?.earlier ?? [],
    createdAt,
    day,
  });
}
