import {
  AFTER_ALL,
  businessDay,
  dayTotalsId,
  momentAt,
  movesOf,
  positionIn,
  post,
  STOCK_RECORDS,
  undoingOf,
  unwalked,
  type StockMovement,
  type StockRecord,
} from '@butcher/domain';
import { findRows } from '../db/bookRows';
import { TableRows } from '../db/businessTables';
import { LockedBooks } from '../db/lockedBooks';
import { decodeRow } from '../db/rowCodec';
import type { Queries } from '../db/schema';
import { completeRecords } from './completeRecords';
import { completeTotals } from './completeTotals';

/** Forgets every figure that the old costing gave. */
async function clearCosts(tx: Queries, businessId: string): Promise<void> {
  await tx.deleteFrom('movements').where('businessId', '=', businessId).execute();
  const costs = { cogsMinor: 0, wasteMinor: 0, countCorrectionMinor: 0, costCorrectionMinor: 0 };
  await tx
    .updateTable('dayTotals')
    .set({ ...costs, wastedG: 0, receivedG: 0 })
    .where('businessId', '=', businessId)
    .execute();
  await tx.updateTable('productDays').set({ cogsMinor: 0 }).where('businessId', '=', businessId).execute();
  await tx.updateTable('stockLevels').set({ lastPosition: AFTER_ALL }).where('businessId', '=', businessId).execute();
  // Costing opens again those that are still true.
  await tx
    .updateTable('alerts')
    .set({ status: 'dismissed' })
    .where('businessId', '=', businessId)
    .where('status', '=', 'open')
    .where('rule', 'in', ['negativeStock', 'belowCost'])
    .execute();
}

async function linkWasteAlerts(tx: Queries, businessId: string): Promise<void> {
  const alerts = tx
    .selectFrom('alerts')
    .selectAll()
    .where('businessId', '=', businessId)
    .where('rule', '=', 'highWaste');
  for (const { day, branchId, refId: wasteRefId } of await alerts.execute()) {
    await tx
      .updateTable('dayTotals')
      .set({ wasteRefId })
      .where('businessId', '=', businessId)
      .where('id', '=', dayTotalsId({ day, branchId }))
      .execute();
  }
}

interface Placing {
  /** The versions in which the record arrived, and in which it last changed. */
  arrival: number;
  undoneIn: number;
  dayOf(time: string): string;
}

function movementsOf(record: StockRecord, { arrival, undoneIn, dayOf }: Placing): StockMovement[] {
  const { createdAt, voidReason, voidedBy, voidedAt } = record.row;
  return movesOf(record).flatMap((move, line) => {
    const movement = { ...unwalked(move, positionIn(momentAt(createdAt, arrival), line)), voidReason };
    if (!voidReason || !voidedBy || !voidedAt) return [movement];
    const position = positionIn(momentAt(voidedAt, undoneIn), line);
    return [
      movement,
      undoingOf(movement, { createdBy: voidedBy, createdAt: voidedAt, day: dayOf(voidedAt) }, position),
    ];
  });
}

/** Makes each record's movements afresh, all stale. */
export async function toTimelines(tx: Queries, businessId: string): Promise<void> {
  const arrivals = await completeRecords(tx, businessId);
  await completeTotals(tx, businessId);
  await clearCosts(tx, businessId);
  await linkWasteAlerts(tx, businessId);
  const [business] = await findRows(tx, businessId, 'business');
  const [settings] = await findRows(tx, businessId, 'settings');
  if (!business || !settings) return;
  const dayOf = (time: string): string => businessDay(time, business.timeZone, settings.dayStartHour);

  for (const collection of STOCK_RECORDS) {
    for await (const { rows } of new TableRows(tx, businessId, collection).pages()) {
      const movements = rows.flatMap((columns) => {
        const record = { collection, row: decodeRow(collection, columns) } as StockRecord;
        const arrival = (collection === 'batches' && arrivals.get(record.row.id)) || Number(columns.seq);
        return movementsOf(record, { arrival, undoneIn: Number(columns.version), dayOf });
      });
      await LockedBooks.change(tx, businessId, async (books) => {
        await books.load(
          'products',
          movements.map(({ productId }) => productId),
        );
        const changes = movements.map((row) => ({ collection: 'movements', row, before: null }) as const);
        const sheet = await books.workOut((fresh) => post(fresh, changes));
        books.commitUnseen(sheet.writes());
      });
    }
  }
}
