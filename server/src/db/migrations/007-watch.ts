import type { Migration } from 'kysely';
import type { Engine } from '../lanes';
import { addColumns, book, createTable } from './createTable';

/** Card and transfer totals, what was taken off the till, the owner's confirmations, and alerts about patterns. */
export function watch(engine: Engine): Migration {
  return {
    async up(db) {
      await addColumns(db, engine, {
        shifts: {
          terminalMinor: ['integer'],
          transfersMinor: ['integer'],
          baskets: ['text', '{"emptiedCount":0,"emptiedMinor":0,"removedCount":0,"removedMinor":0}'],
        },
        drawerMoves: { destination: ['text'] },
        alerts: { records: ['text', '[]'], earlier: ['text', '[]'] },
      });
      const confirmations = book({
        text: 'branchId kind refType refId shiftId? customerId? reason status answeredAt? supplierId? createdBy createdAt day',
        integer: 'amountMinor',
        indexes: ['version', 'day', 'kind status'],
      });
      await createTable(db, engine, 'confirmations', confirmations);
    },
  };
}
