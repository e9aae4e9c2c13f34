import type { Collection, Rows } from '@butcher/domain';
import { sql, type Kysely, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { inChunks, runBuiltOnce } from './builtOnce';
import { decodeRow, type Columns } from './rowCodec';
import type { Queries, Tables } from './schema';

/** For code that treats every collection alike, where Kysely cannot know the columns. */
type AnyTable = { book: Columns };
export type BookQuery = SelectQueryBuilder<AnyTable, 'book', Columns>;

export const untyped = (tx: Queries): Kysely<AnyTable> => tx as unknown as Kysely<AnyTable>;

/** SQLite takes all indexes to be equally good, so a column that is not the narrowest is kept from using its own. */
export const unindexed = (column: string): RawBuilder<string> => sql`${sql.ref(column)} || ''`;

export function selectBook(tx: Queries, businessId: string, table: keyof Tables): BookQuery {
  return untyped(tx)
    .selectFrom(table as 'book')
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

/** The rows whose `column` holds one of the values, as their table holds them. */
export async function findStored<Table extends keyof Tables>(
  tx: Queries,
  businessId: string,
  table: Table,
  column: string,
  values: string[],
): Promise<Tables[Table][]> {
  const rows: Columns[] = [];
  for (const chunk of inChunks(values)) {
    const build = (): BookQuery => selectBook(tx, businessId, table).where(column, 'in', chunk);
    rows.push(...(await runBuiltOnce(tx, `find ${table} ${column} ${chunk.length}`, [businessId, ...chunk], build)));
  }
  return rows as Tables[Table][];
}

export async function findRowsBy<C extends Collection>(
  tx: Queries,
  businessId: string,
  collection: C,
  column: keyof Rows[C] & string,
  values: string[],
): Promise<Rows[C][]> {
  const found = await findStored(tx, businessId, collection, column, values);
  return found.map((columns) => decodeRow(collection, columns));
}

export async function findRow<C extends Collection>(
  tx: Queries,
  businessId: string,
  collection: C,
  id: string,
): Promise<Rows[C] | undefined> {
  return (await findRowsBy(tx, businessId, collection, 'id', [id]))[0];
}
