import { sql, type CreateTableBuilder, type Kysely, type RawBuilder } from 'kysely';
import type { Engine } from '../lanes';

/** Each list is column names separated by spaces. A name that ends in `?` may be null. */
export interface TableShape {
  text?: string;
  integer?: string;
  real?: string;
  key: string;
  indexes?: string[];
}

const names = (list = ''): string[] => list.split(' ').filter(Boolean);

export function columnType(engine: Engine, kind: 'text' | 'integer' | 'real'): RawBuilder<unknown> {
  // Byte order, so that both databases sort keys and times alike whatever the locale.
  const text = engine === 'postgres' ? 'text collate "C"' : 'text';
  return sql.raw({ text, integer: 'bigint', real: 'double precision' }[kind]);
}

export function createIndex(db: Kysely<unknown>, table: string, columns: string): Promise<void> {
  return db.schema
    .createIndex([table, ...names(columns)].join('_'))
    .on(table)
    .columns(names(columns))
    .execute();
}

export async function createTable(
  db: Kysely<unknown>,
  engine: Engine,
  table: string,
  shape: TableShape,
): Promise<void> {
  let builder: CreateTableBuilder<string, string> = db.schema.createTable(table);
  for (const kind of ['text', 'integer', 'real'] as const) {
    for (const name of names(shape[kind])) {
      builder = builder.addColumn(name.replace('?', ''), columnType(engine, kind), (column) =>
        name.endsWith('?') ? column : column.notNull(),
      );
    }
  }
  await builder.addPrimaryKeyConstraint(`${table}_key`, names(shape.key)).execute();

  for (const columns of shape.indexes ?? []) await createIndex(db, table, columns);
}

/** A table of one business's books. Its key and every index start with the business's id. */
export function book({ text = '', integer = '', real, indexes = [] }: Omit<TableShape, 'key'>): TableShape {
  return {
    text: `businessId id ${text}`,
    integer: `version seq ${integer}`,
    real,
    key: 'businessId id',
    indexes: indexes.map((columns) => `businessId ${columns}`),
  };
}

/** Each new column's type, and what the rows that are already there get. A column without that may be null. */
export type NewColumns = Record<string, Record<string, [kind: 'text' | 'integer' | 'real', filled?: string | number]>>;

export async function addColumns(db: Kysely<unknown>, engine: Engine, tables: NewColumns): Promise<void> {
  for (const [table, columns] of Object.entries(tables)) {
    for (const [name, [kind, filled]] of Object.entries(columns)) {
      await db.schema
        .alterTable(table)
        .addColumn(name, columnType(engine, kind), (column) =>
          filled === undefined ? column : column.notNull().defaultTo(filled),
        )
        .execute();
    }
  }
}
