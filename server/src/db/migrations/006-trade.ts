import type { Migration } from 'kysely';
import type { Engine } from '../lanes';
import { addColumns, book, createIndex, createTable, type NewColumns, type TableShape } from './createTable';

const ADDED: NewColumns = {
  settings: { shortageAlertPct: ['real', 5], vatPct: ['real'], taxNumber: ['text'], closedThroughDay: ['text'] },
  branches: { address: ['text'], phone: ['text'] },
  products: {
    category: ['text'],
    barcode: ['text'],
    stocked: ['integer', 1],
    takesFromId: ['text'],
    vatPct: ['real'],
    isLot: ['integer', 0],
  },
  customers: { creditLimitMinor: ['integer'], prices: ['text', '[]'], owingSince: ['text'] },
  sales: { orderId: ['text'], handedMinor: ['integer'], balanceAfterMinor: ['integer'] },
  batches: { vatMinor: ['integer', 0], lotId: ['text'], minYieldPct: ['real', 0], minCutYieldPct: ['real'] },
  cutLists: { recent: ['text', '[]'] },
  expenses: { vatMinor: ['integer', 0] },
  adjustments: { shortageAlertPct: ['real'] },
  movements: { ofMany: ['integer', 0], soldAsId: ['text'] },
  dayTotals: { vatCollectedMinor: ['integer', 0], vatPaidMinor: ['integer', 0] },
};

const STAMP = 'branchId createdBy createdAt day';
const RECORD = `${STAMP} voidReason? voidedBy? voidedAt?`;
const LISTED = ['version', 'day createdAt'];

const TABLES: Record<string, TableShape> = {
  lots: book({
    text: `${RECORD} supplierId animalType amendments`,
    integer: 'headCount liveWeightG costMinor vatMinor',
    indexes: LISTED,
  }),
  takes: book({ text: `${RECORD} lines`, real: 'shortageAlertPct', indexes: LISTED }),
  vanLoads: book({ text: `${RECORD} toBranchId lines reason`, indexes: LISTED }),
  orders: book({
    text: `${STAMP} customerId dueDay lines note status saleId? cancelReason?`,
    integer: 'heldMinor',
    indexes: [...LISTED, 'status', 'heldMinor'],
  }),
  deposits: book({
    text: `${RECORD} orderId customerId shiftId? kind method?`,
    integer: 'amountMinor overpaidMinor',
    indexes: [...LISTED, 'orderId', 'shiftId'],
  }),
};

/** Services and barcodes, customers' terms and orders, live animals, count sheets, van loads, VAT and closed periods. */
export function trade(engine: Engine): Migration {
  return {
    async up(db) {
      await addColumns(db, engine, ADDED);
      for (const [table, shape] of Object.entries(TABLES)) await createTable(db, engine, table, shape);
      for (const table of ['customerEntries', 'supplierEntries']) await createIndex(db, table, 'businessId day');
    },
  };
}
