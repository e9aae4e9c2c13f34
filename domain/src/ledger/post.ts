import { noteDebtStart } from '../accounts/debtAge';
import type { Collection, RowKey, Rows, Write } from '../books/collections';
import { requireWithinLimit } from '../books/draft';
import type { Worksheet } from '../books/worksheet';
import type { ShiftTotals } from '../models';
import { addFigures } from '../money/arithmetic';
import { blankDayTotals, blankProductDay, blankSellerDay } from '../reports/dailyTotals';
import { cashEffect, EMPTY_SHIFT_TOTALS, expectedCash } from '../shifts/expectedCash';
import { isCounted } from '../shifts/shiftFigures';
import { postingsOf } from './postings';
import { Totals } from './totals';

const KEPT_IN_ROWS = ['dayTotals', 'productDays', 'sellerDays', 'suppliers', 'customers'] as const;

const BLANKS: { [C in Collection]?: (id: string) => Rows[C] } = {
  dayTotals: blankDayTotals,
  productDays: blankProductDay,
  sellerDays: blankSellerDay,
};

/** A counted shift's figures never change, so what comes later is summed beside them. */
function addToShift(sheet: Worksheet, shiftId: string, changes: Partial<ShiftTotals>): void {
  const shift = sheet.get('shifts', shiftId);
  if (shift && isCounted(shift)) {
    const lateTotals = addFigures(shift.lateTotals, changes);
    post(sheet, [{ collection: 'shifts', row: { ...shift, lateTotals, lateCashMinor: cashEffect(lateTotals) } }]);
    return;
  }

  const totals = addFigures((shift ?? sheet.get('strayTotals', shiftId))?.totals ?? EMPTY_SHIFT_TOTALS, changes);
  requireWithinLimit(totals);
  if (!shift) return sheet.put('strayTotals', { id: shiftId, totals });
  // Past the limit the shift could never be closed.
  requireWithinLimit({ expectedCashMinor: expectedCash({ openingFloatMinor: shift.openingFloatMinor, totals }) });
  sheet.put('shifts', { ...shift, totals });
}

function addToRows(sheet: Worksheet, totals: Totals, day: string | null): void {
  const changes = KEPT_IN_ROWS.flatMap((collection) =>
    totals[collection].changes().map(([id, figures]) => ({ collection, id, figures })),
  );
  sheet.books.willRead(changes.map(({ collection, id }): RowKey => [collection, id]));
  for (const { collection, id, figures } of changes) {
    const row = sheet.get(collection, id) ?? BLANKS[collection]?.(id) ?? sheet.require(collection, id);
    sheet.put(collection, addFigures(row, figures));
  }
  for (const [id] of totals.customers.changes()) noteDebtStart(sheet, id, day);
  for (const [id, figures] of totals.orders.changes()) {
    // A phone may void a sale whose order it has let go.
    const order = sheet.get('orders', id);
    if (order) sheet.put('orders', addFigures(order, figures));
  }
  for (const [shiftId, figures] of totals.shifts.changes()) addToShift(sheet, shiftId, figures);
}

/** A row, and what it replaces. That is null for a new row, and looked up if left out. */
export type RowChange = Write & { before?: object | null };

/**
 * The one way in which totals and balances change: each row is written, the postings of what it was are taken away,
 * and those of what it is are added. Returns the difference.
 */
export function post(sheet: Worksheet, changes: RowChange[]): Totals {
  const totals = new Totals();
  for (const change of changes) {
    const { collection, row, before = sheet.get(collection, row.id) } = change;
    if (before) totals.add(postingsOf({ collection, row: before } as Write, sheet.unitOf), -1);
    totals.add(postingsOf(change, sheet.unitOf));
    sheet.put(collection, row);
  }
  const record = changes[0]?.row;
  addToRows(sheet, totals, record && 'day' in record ? record.day : null);
  return totals;
}
