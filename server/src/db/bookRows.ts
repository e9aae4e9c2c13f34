import type { Collection, Rows } from '@butcher/domain';
import type { Kysely, SelectQueryBuilder } from 'kysely';
import { decodeRow, type Columns } from './rowCodec';
import type { Queries } from './schema';

/** For code that treats every collection alike, where Kysely cannot know the columns. */
type AnyTable = { book: Columns };
export type BookQuery = SelectQueryBuilder<AnyTable, 'book', Columns>;

const untyped = (tx: Queries): Kysely<AnyTable> => tx as unknown as Kysely<AnyTable>;

// Both databases limit a statement's parameters, SQLite to 32,766.
const ROWS_PER_STATEMENT = 500;

export function inChunks<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / ROWS_PER_STATEMENT) }, (_, index) =>
    items.slice(index * ROWS_PER_STATEMENT, (index + 1) * ROWS_PER_STATEMENT),
  );
}

export function selectBook(tx: Queries, businessId: string, collection: Collection): BookQuery {
  return untyped(tx)
    .selectFrom(collection as 'book')
    .selectAll()
    .where('businessId', '=', businessId);
}

export async function findRows<C extends Collection>(
  tx: Queries,
  businessId: string,
  collection: C,
  narrow: (query: BookQuery) => BookQuery = (query) => query,
): Promise<Rows[C][]> {
  const found = await narrow(selectBook(tx, businessId, collection)).execute();
  return found.map((columns) => decodeRow(collection, columns));
}

export async function findRow<C extends Collection>(
  tx: Queries,
  businessId: string,
  collection: C,
  id: string,
): Promise<Rows[C] | undefined> {
  return (await findRows(tx, businessId, collection, (query) => query.where('id', '=', id)))[0];
}

const FIXED_COLUMNS = ['businessId', 'id', 'seq'];

export async function upsertRows(tx: Queries, collection: Collection, rows: Columns[]): Promise<void> {
  const changeable = Object.keys(rows[0] ?? {}).filter((column) => !FIXED_COLUMNS.includes(column));
  for (const chunk of inChunks(rows)) {
    await untyped(tx)
      .insertInto(collection as 'book')
      .values(chunk)
      .onConflict((conflict) =>
        conflict
          .columns(['businessId', 'id'])
          .doUpdateSet((set) =>
            Object.fromEntries(changeable.map((column) => [column, set.ref(`excluded.${column}`)])),
          ),
      )
      .execute();
  }
}
