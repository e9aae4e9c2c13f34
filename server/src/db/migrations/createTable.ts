import { sql, type CreateTableBuilder, type Kysely, type RawBuilder } from 'kysely';
import type { Engine } from '../database';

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
