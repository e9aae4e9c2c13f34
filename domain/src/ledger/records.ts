import { dismissAlerts } from '../alerts/raiseAlert';
import type { Write } from '../books/collections';
import type { Draft } from '../books/draft';
import { refuse } from '../books/refusal';
import type { StockMovement, Voidable } from '../models';
import { isStockRecord, movesOf, withCosts } from '../stock/moves';
import { addMovements, withdrawMovements } from '../stock/moveStock';
import { reviewShortage } from '../stock/shortage';
import { raiseStockAlerts } from '../stock/stockAlerts';
import { reviewWasteRate } from '../stock/wasteAlert';
import { listInAccounts } from './accountEntries';
import { requireOpenDay } from './closedPeriod';
import { openCorrection } from './corrections';
import { post, type RowChange } from './post';

/** Something that happened in the shop, and can be undone. */
export type BookedRecord = Extract<Write, { row: Voidable }>;

const shiftIdOf = ({ row }: BookedRecord): string | null => ('shiftId' in row ? row.shiftId : null);

/** What a till does is not a correction of the books, however late it arrives. */
const isOfTheTill = ({ collection }: BookedRecord): boolean => collection === 'sales' || collection === 'returns';

/** Books a new record with all that follows from it. `inPlaceOf` is a movement whose moment it takes over. */
export function enterRecord(draft: Draft, given: BookedRecord, inPlaceOf?: StockMovement): void {
  // What is booked at its own time has happened, closed books or not.
  if (given.row.createdAt !== draft.stamp.createdAt || given.row.day !== draft.stamp.day)
    requireOpenDay(draft, given.row.day);
  const movements = isStockRecord(given) ? addMovements(draft, movesOf(given), inPlaceOf) : [];
  const record = isStockRecord(given) ? withCosts(given, movements) : given;
  const totals = post(draft, [
    { collection: record.collection, row: record.row, before: null } as RowChange,
    ...movements.map((row): RowChange => ({ collection: 'movements', row, before: null })),
  ]);

  const { collection, row } = record;
  if (collection !== 'supplierEntries' && collection !== 'customerEntries') {
    const { createdBy, createdAt, day } = row;
    const refId = collection === 'returns' ? row.saleId : collection === 'deposits' ? row.orderId : row.id;
    listInAccounts(draft, totals, collection === 'deposits' ? 'deposit' : 'entered', {
      createdBy,
      createdAt,
      day,
      refId,
      shiftId: shiftIdOf(record),
    });
  }
  if (!isStockRecord(record)) return;
  raiseStockAlerts(draft, record, movements);
  if (movements.every(({ stale }) => !stale)) reviewShortage(draft, record);
  reviewWasteRate(draft, totals, record.collection === 'adjustments' && record.row.kind === 'waste' ? row.id : null);
  if (draft.can('backdate') && !isOfTheTill(record) && movements.some(({ stale }) => stale))
    openCorrection(draft, row.id);
}

/** Leaves the books as if the record had never been entered. It stays on view, marked. */
export function undoRecord(draft: Draft, record: BookedRecord, voidReason: string): void {
  const { row } = record;
  if (row.voidReason) refuse('ALREADY_VOIDED');
  const moves = isStockRecord(record) ? movesOf(record) : [];
  // A count sheet's lines may be of the day before its own.
  if (!draft.offline || record.collection !== 'sales')
    for (const { day } of [row, ...moves]) requireOpenDay(draft, day);
  const { createdBy: voidedBy, createdAt: voidedAt } = draft.stamp;
  const undone = { ...row, voidReason, voidedBy, voidedAt, ...('status' in row && { status: 'voided' }) };
  const movements = withdrawMovements(draft, moves, voidReason);
  const totals = post(draft, [{ ...record, row: undone } as BookedRecord, ...movements]);

  // On the record's own day, so that the balance of every day since is right too.
  const details = {
    ...draft.stamp,
    day: row.day,
    refId: row.id,
    shiftId: isOfTheTill(record) ? shiftIdOf(record) : null,
  };
  listInAccounts(draft, totals, 'undone', details);
  dismissAlerts(draft, row.id, voidReason);
  if (!isStockRecord(record)) return;
  reviewWasteRate(draft, totals, null);
  if (!isOfTheTill(record)) openCorrection(draft, row.id);
}
