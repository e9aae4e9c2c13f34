import { sql, type CreateTableBuilder, type Kysely } from 'kysely';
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

export async function createTable(
  db: Kysely<unknown>,
  engine: Engine,
  table: string,
  shape: TableShape,
): Promise<void> {
  // Byte order, so that both databases sort keys and times alike whatever the locale.
  const types = {
    text: engine === 'postgres' ? 'text collate "C"' : 'text',
    integer: 'bigint',
    real: 'double precision',
  };
  let builder: CreateTableBuilder<string, string> = db.schema.createTable(table);
  for (const kind of ['text', 'integer', 'real'] as const) {
    for (const name of names(shape[kind])) {
      builder = builder.addColumn(name.replace('?', ''), sql.raw(types[kind]), (column) =>
        name.endsWith('?') ? column : column.notNull(),
      );
    }
  }
  await builder.addPrimaryKeyConstraint(`${table}_key`, names(shape.key)).execute();

  for (const columns of (shape.indexes ?? []).map(names)) {
    await db.schema
      .createIndex([table, ...columns].join('_'))
      .on(table)
      .columns(columns)
      .execute();
  }
}
