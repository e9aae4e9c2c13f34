import {
  addFigures,
  EMPTY_SHIFT_TOTALS,
  isCounted,
  postingsOf,
  Totals,
  type ShiftTotals,
  type Write,
} from '@butcher/domain';
import { sql } from 'kysely';
import { ACCOUNTS } from '../db/accountTables';
import { findRows } from '../db/bookRows';
import { TableRows } from '../db/businessTables';
import { LockedBooks } from '../db/lockedBooks';
import { decodeRow } from '../db/rowCodec';
import type { Queries } from '../db/schema';

const OF_SHIFTS = ['sales', 'returns', 'drawerMoves', 'customerEntries'] as const;

async function completeAccounts(tx: Queries, businessId: string): Promise<void> {
  for (const [parties, entries, partyId] of ACCOUNTS) {
    await tx
      .updateTable(entries)
      .set({ day: sql`date` })
      .where('businessId', '=', businessId)
      .execute();
    const own = sql`${sql.table(entries)} where "businessId" = ${businessId} and ${sql.ref(partyId)} = ${sql.table(parties)}.id`;
    await tx
      .updateTable(parties)
      .set({
        openingBalanceMinor: sql`(select coalesce(sum("changeMinor"), 0) from ${own} and kind = 'opening')`,
        openingDay: sql`(select min(day) from ${own})`,
      })
      .where('businessId', '=', businessId)
      .execute();
  }
}

async function postAll(tx: Queries, businessId: string): Promise<Totals> {
  const units = new Map((await findRows(tx, businessId, 'products')).map(({ id, unit }) => [id, unit]));
  const totals = new Totals();
  for (const collection of OF_SHIFTS) {
    for await (const { rows } of new TableRows(tx, businessId, collection).pages())
      for (const columns of rows)
        totals.add(
          postingsOf({ collection, row: decodeRow(collection, columns) } as Write, (id) => units.get(id) ?? 'kg'),
        );
  }
  return totals;
}

/** A counted shift kept only the cash of its late records, and no shift kept repayments by card or transfer. */
async function completeShifts(books: LockedBooks, { shifts }: Totals): Promise<void> {
  const whole = (id: string): ShiftTotals => ({ ...EMPTY_SHIFT_TOTALS, ...shifts.get(id) });
  for (const shift of await books.loadWhere('shifts', (query) => query)) {
    const counted = isCounted(shift);
    const totals = { ...whole(shift.id), ...(counted && shift.totals) };
    const day = (counted && shift.closedDay) || shift.day;
    books.commitUnseen([
      { collection: 'shifts', row: { ...shift, day, totals, lateTotals: addFigures(whole(shift.id), totals, -1) } },
    ]);
  }
  for (const { id } of await books.loadWhere('strayTotals', (query) => query))
    books.commitUnseen([{ collection: 'strayTotals', row: { id, totals: whole(id) } }]);
}

/** Fills in the totals and opening balances that format 002 did not keep. */
export async function completeTotals(tx: Queries, businessId: string): Promise<void> {
  await completeAccounts(tx, businessId);
  const totals = await postAll(tx, businessId);
  await LockedBooks.change(tx, businessId, (books) => completeShifts(books, totals));
  for (const table of ['dayTotals', 'sellerDays'] as const) {
    for (const [id, { refundsMinor }] of totals[table])
      if (refundsMinor)
        await tx
          .updateTable(table)
          .set({ refundsMinor })
          .where('businessId', '=', businessId)
          .where('id', '=', id)
          .execute();
  }
}
