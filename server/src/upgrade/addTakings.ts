import { blankDayTotals, dayTotalsId, postingsOf, TAKINGS_TOTALS, Totals, type Write } from '@butcher/domain';
import { sql } from 'kysely';
import { TableRows } from '../db/businessTables';
import { LockedBooks } from '../db/lockedBooks';
import { decodeRow } from '../db/rowCodec';
import type { Queries } from '../db/schema';
import { STOCK_CHANGE } from '../reports/conditions';

async function postTills(tx: Queries, businessId: string): Promise<Totals> {
  const totals = new Totals();
  for (const collection of ['sales', 'returns'] as const) {
    for await (const { rows } of new TableRows(tx, businessId, collection).pages())
      for (const columns of rows) {
        const postings = postingsOf({ collection, row: decodeRow(collection, columns) } as Write, () => 'kg');
        totals.add(postings.filter(({ productId }) => !productId));
      }
  }
  return totals;
}

/** Earlier formats kept neither a day's takings by payment method nor the change in its stock's value. */
export async function addTakings(tx: Queries, businessId: string): Promise<void> {
  const takings = (await postTills(tx, businessId)).dayTotals;
  const moved = await tx
    .selectFrom('movements')
    .select(['day', 'branchId', sql<number>`sum(${STOCK_CHANGE})`.as('stockChangeMinor')])
    .where('businessId', '=', businessId)
    .where('voidReason', 'is', null)
    .groupBy(['day', 'branchId'])
    .execute();
  const stockChanges = new Map(moved.map((day) => [dayTotalsId(day), day.stockChangeMinor]));

  await LockedBooks.change(tx, businessId, async (books) => {
    const kept = new Map((await books.loadWhere('dayTotals', (query) => query)).map((row) => [row.id, row]));
    // A day on which goods only moved may have had no totals.
    for (const id of new Set([...kept.keys(), ...stockChanges.keys(), ...takings.keys()])) {
      const row = { ...(kept.get(id) ?? blankDayTotals(id)), stockChangeMinor: stockChanges.get(id) ?? 0 };
      for (const total of TAKINGS_TOTALS) row[total] = takings.get(id)?.[total] ?? 0;
      books.commitUnseen([{ collection: 'dayTotals', row }]);
    }
  });
}
