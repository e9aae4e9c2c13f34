import { z } from 'zod';
import { alertId } from '../alerts/raiseAlert';
import type { Draft } from '../books/draft';
import { fields } from '../books/fields';
import { refuse, refuseField } from '../books/refusal';
import { defineRule } from '../books/rule';
import type { Worksheet } from '../books/worksheet';
import type { Stamp } from '../models';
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

/** What must still go into a closed period, such as a till's late sale, adds up in one alert. */
export function reportClosedChange(sheet: Worksheet, businessId: string, stamp: Omit<Stamp, 'createdBy'>): void {
  const throughDay = sheet.require('settings', businessId).closedThroughDay;
  const after = throughDay ? sheet.changedRows('dayTotals').filter(({ day }) => day <= throughDay) : [];
  if (!throughDay || !after[0]) return;
  const [now, before] = [after, after.flatMap(({ id }) => sheet.books.get('dayTotals', id) ?? [])].map(profitFigures);
  const revenueMinor = (now?.revenueMinor ?? 0) - (before?.revenueMinor ?? 0);
  const resultMinor = (now?.resultMinor ?? 0) - (before?.resultMinor ?? 0);
  if (!revenueMinor && !resultMinor) return;

  const id = alertId(throughDay, 'closedPeriodChanged');
  const earlier = sheet.get('alerts', id);
  const facts = {
    throughDay,
    revenueMinor: revenueMinor + Number(earlier?.facts.revenueMinor ?? 0),
    resultMinor: resultMinor + Number(earlier?.facts.resultMinor ?? 0),
  };
  const { branchId, note, createdAt, day } = earlier ?? { ...stamp, branchId: after[0].branchId, note: null };
  const status = facts.revenueMinor || facts.resultMinor ? 'open' : 'dismissed';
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
