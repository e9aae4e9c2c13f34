import type { Collection, Rows } from '@butcher/domain';
import { sql, type InsertQueryBuilder, type Kysely, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { runBuiltOnce } from './builtOnce';
import { decodeRow, type Columns } from './rowCodec';
import type { Queries, Tables } from './schema';

/** For code that treats every collection alike, where Kysely cannot know the columns. */
type AnyTable = { book: Columns };
export type BookQuery = SelectQueryBuilder<AnyTable, 'book', Columns>;

const untyped = (tx: Queries): Kysely<AnyTable> => tx as unknown as Kysely<AnyTable>;

// Each count of rows is a statement of its own to build and keep, and larger ones are no faster.
const ROWS_PER_STATEMENT = 100;

function inChunks<Item>(items: Item[]): Item[][] {
  const chunks: Item[][] = [];
  for (let start = 0; start < items.length; start += ROWS_PER_STATEMENT)
    chunks.push(items.slice(start, start + ROWS_PER_STATEMENT));
  return chunks;
}

/** SQLite takes all indexes to be equally good, so a column that is not the narrowest is kept from using its own. */
export const unindexed = (column: string): RawBuilder<string> => sql`${sql.ref(column)} || ''`;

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

/** The rows whose `column` holds one of the values. */
export async function findRowsBy<C extends Collection>(
  tx: Queries,
  businessId: string,
  collection: C,
  column: keyof Rows[C] & string,
  values: string[],
): Promise<Rows[C][]> {
  const rows: Rows[C][] = [];
  for (const chunk of inChunks(values)) {
    const found = await runBuiltOnce(tx, `find ${collection} ${column} ${chunk.length}`, [businessId, ...chunk], () =>
      selectBook(tx, businessId, collection).where(column as string, 'in', chunk),
    );
    for (const columns of found) rows.push(decodeRow(collection, columns));
  }
  return rows;
}

export async function findRow<C extends Collection>(
  tx: Queries,
  businessId: string,
  collection: C,
  id: string,
): Promise<Rows[C] | undefined> {
  return (await findRowsBy(tx, businessId, collection, 'id', [id]))[0];
}

type Insert = InsertQueryBuilder<AnyTable, 'book', unknown>;

async function writeRows(tx: Queries, table: keyof Tables, rows: Columns[], ifTaken: 'update' | 'fail'): Promise<void> {
  for (const chunk of inChunks(rows)) {
    const columns = Object.keys(chunk[0] ?? {});
    const values: unknown[] = [];
    for (const row of chunk) for (const column of columns) values.push(row[column]);
    await runBuiltOnce(tx, `insert or ${ifTaken} ${table} ${columns.join()} ${chunk.length}`, values, () => {
      const insert = untyped(tx)
        .insertInto(table as 'book')
        .values(chunk);
      return ifTaken === 'update' ? orUpdate(insert, columns) : insert;
    });
  }
}

const FIXED_COLUMNS = ['businessId', 'id', 'seq'];

function orUpdate(insert: Insert, columns: string[]): Insert {
  const changeable = columns.filter((column) => !FIXED_COLUMNS.includes(column));
  return insert.onConflict((conflict) =>
    conflict
      .columns(['businessId', 'id'])
      .doUpdateSet((set) => Object.fromEntries(changeable.map((column) => [column, set.ref(`excluded.${column}`)]))),
  );
}

export function upsertRows(tx: Queries, collection: Collection, rows: Columns[]): Promise<void> {
  return writeRows(tx, collection, rows, 'update');
}

export function insertRows<Table extends keyof Tables>(
  tx: Queries,
  table: Table,
  rows: Tables[Table][],
): Promise<void> {
  return writeRows(tx, table, rows as Columns[], 'fail');
}
