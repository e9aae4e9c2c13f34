import { cashEffect, EMPTY_SHIFT_TOTALS, expectedCash, postingsOf, settledTotals, type Totals } from '@butcher/domain';
import type { Audit } from './audit';

const SHIFT_TOTALS = Object.keys(EMPTY_SHIFT_TOTALS);

/** Also adds each counted shift's variance, as recomputed, to the totals. */
export async function checkShifts(audit: Audit, totals: Totals): Promise<void> {
  const strays = new Map(totals.shifts);
  for await (const shift of audit.rows('shifts')) {
    const { id, countedCashMinor } = shift;
    const recomputed = totals.shifts.get(id) ?? {};
    strays.delete(id);
    if (countedCashMinor === null) {
      audit.compare('shifts', id, SHIFT_TOTALS, shift.totals, recomputed);
      continue;
    }

    // Its totals stopped at the count, so whatever else its records add up to came late.
    const expectedCashMinor = expectedCash(shift);
    const figures = {
      expectedCashMinor,
      varianceMinor: countedCashMinor - expectedCashMinor,
      lateCashMinor: cashEffect(recomputed) - cashEffect(shift.totals),
    };
    audit.compare('shifts', id, Object.keys(figures), shift, figures);
    audit.compare('shifts', id, SHIFT_TOTALS, settledTotals(shift), recomputed);
    totals.add(postingsOf({ collection: 'shifts', row: { ...shift, ...figures } }, audit.unitOf));
  }

  // Once its shift has arrived, the shift holds a stray's totals.
  for await (const { id, totals: kept } of audit.rows('strayTotals'))
    if (strays.has(id)) audit.compare('strayTotals', id, SHIFT_TOTALS, kept, strays.get(id));
}
