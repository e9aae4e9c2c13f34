import type { Migration } from 'kysely';
import type { Engine } from '../lanes';
import { columnType, createIndex } from './createTable';

/** A conversion can be reversed, a batch names the one that corrected it, and some indexes change. */
export function corrections(engine: Engine): Migration {
  return {
    async up(db) {
      await db.schema.alterTable('conversions').addColumn('voidReason', columnType(engine, 'text')).execute();
      await db.schema.alterTable('batches').addColumn('replacedById', columnType(engine, 'text')).execute();
      await createIndex(db, 'shifts', 'businessId branchId day openedAt');
      await createIndex(db, 'shifts', 'businessId cashierId day openedAt');
      await createIndex(db, 'adjustments', 'businessId createdBy day createdAt');
      for (const filter of ['animalType', 'branchId animalType', 'status'])
        await createIndex(db, 'batches', `businessId ${filter} day createdAt`);
      for (const filter of ['branchId', 'rule']) await createIndex(db, 'alerts', `businessId ${filter} day createdAt`);
      // Codes are random, so each sale rewrites its own page of this index. Alone they fill a sixth as many pages.
      await db.schema.dropIndex('sales_businessId_code_day_createdAt').execute();
      await createIndex(db, 'sales', 'code');
    },
  };
}
