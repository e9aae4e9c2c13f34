import type { Migration } from 'kysely';
import type { Engine } from '../database';
import { columnType, createIndex } from './createTable';

/** A conversion can be reversed, a batch names the one that corrected it, and shifts are listed by branch or cashier. */
export function corrections(engine: Engine): Migration {
  return {
    async up(db) {
      await db.schema.alterTable('conversions').addColumn('voidReason', columnType(engine, 'text')).execute();
      await db.schema.alterTable('batches').addColumn('replacedById', columnType(engine, 'text')).execute();
      await createIndex(db, 'shifts', 'businessId branchId day openedAt');
      await createIndex(db, 'shifts', 'businessId cashierId day openedAt');
    },
  };
}
