import { sql, type Migration } from 'kysely';
import type { Engine } from '../lanes';
import { addColumns, book, createIndex, createTable, type NewColumns } from './createTable';

const UNDONE_BY = { voidedBy: ['text'], voidedAt: ['text'] } satisfies NewColumns[string];
const VOIDABLE = { voidReason: ['text'], ...UNDONE_BY } satisfies NewColumns[string];

const PARTY = {
  openingBalanceMinor: ['integer', 0],
  openingDay: ['text'],
  archived: ['integer', 0],
} satisfies NewColumns[string];
const ENTRY = { note: ['text'], ...UNDONE_BY } satisfies NewColumns[string];

const ADDED: NewColumns = {
  business: { amendments: ['text', '[]'] },
  settings: { earlierClock: ['text', 'null'] },
  suppliers: PARTY,
  customers: PARTY,
  sales: { refunds: ['text', '[]'], earlierPayments: ['text', '[]'] },
  shifts: { lateTotals: ['text', '{}'], amendments: ['text', '[]'] },
  sellerDays: { refundsMinor: ['integer', 0] },
  heads: { stale: ['integer', 0], format: ['text', '002-corrections'] },
  movements: {
    position: ['text', ''],
    basis: ['text', 'null'],
    voidReason: ['text'],
    stale: ['integer', 0],
    guessedMinor: ['integer'],
    qtyAfter: ['integer', 0],
    valueAfterMinor: ['integer', 0],
    avgAfterMinor: ['integer'],
  },
  stockLevels: { hasAverage: ['integer', 0], lastPosition: ['text'] },
  dayTotals: {
    refundsMinor: ['integer', 0],
    guessCount: ['integer', 0],
    guessedCostMinor: ['integer', 0],
    wasteRefId: ['text'],
  },
  adjustments: { costMinor: ['integer', 0], countedQty: ['integer'], unitCostMinor: ['integer'], ...VOIDABLE },
  returns: { customerId: ['text'], refunds: ['text', '[]'], ...VOIDABLE },
  batches: UNDONE_BY,
  purchases: UNDONE_BY,
  conversions: UNDONE_BY,
  expenses: UNDONE_BY,
  drawerMoves: UNDONE_BY,
  supplierEntries: ENTRY,
  customerEntries: ENTRY,
};

/** What an older backup holds and the tables no longer do. */
export const DROPPED_BY_TIMELINES: { tables: string[]; columns: Record<string, string[]> } = {
  tables: ['receipts'],
  columns: { stockLevels: ['lastReceiptId', 'undoneSinceReceipt'], dayTotals: ['wasteAlerted'] },
};

/** Cost is a walk along each product's timeline, and every record can be put right. `upgrade/toTimelines.ts` then rebuilds each business's rows. */
export function timelines(engine: Engine): Migration {
  return {
    async up(db) {
      await addColumns(db, engine, ADDED);
      for (const table of DROPPED_BY_TIMELINES.tables) await db.schema.dropTable(table).execute();
      for (const [table, columns] of Object.entries(DROPPED_BY_TIMELINES.columns))
        for (const column of columns) await db.schema.alterTable(table).dropColumn(column).execute();

      for (const columns of ['day_createdAt', 'branchId_productId_day_createdAt'])
        await db.schema.dropIndex(`movements_businessId_${columns}`).execute();
      await createIndex(db, 'movements', 'businessId position');
      await createIndex(db, 'movements', 'businessId branchId productId position');
      await createIndex(db, 'sales', 'businessId branchId number');
      // Nearly always empty, so it costs a sale nothing.
      await sql`create index "movements_stale" on movements ("businessId", stale, position) where stale = 1`.execute(
        db,
      );

      const corrections = book({
        text: 'status days createdBy createdAt day',
        integer: 'stockValueMinor adjustmentsMinor',
        indexes: ['version', 'status'],
      });
      await createTable(db, engine, 'corrections', corrections);
    },
  };
}
