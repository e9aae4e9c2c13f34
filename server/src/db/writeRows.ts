import type { Collection } from '@butcher/domain';
import { untyped } from './bookRows';
import { inChunks, runBuiltOnce } from './builtOnce';
import { fieldEncoder, type Columns } from './rowCodec';
import type { Queries, Tables } from './schema';

/** A row of the books on its way to its table. */
export interface ChangedRow {
  row: object;
  /** As it was read. A new row has none, nor has one that was written unread. */
  before: object | undefined;
  version: number;
  seq: number;
  /** A stored row keeps the version that it has. */
  unseen: boolean;
}

/** Each column's name, and how to get its value from a row. */
type Cells<Row> = [column: string, valueIn: (row: Row) => unknown][];

/** `updated` names the columns that change where the id is taken. With none, a taken key fails. */
async function write<Row>(
  tx: Queries,
  table: string,
  rows: Row[],
  cells: Cells<Row>,
  updated: string[],
): Promise<void> {
  const shape = `insert ${table} ${cells.map(([column]) => column).join()} or update ${updated.join()}`;
  for (const chunk of inChunks(rows)) {
    const values: unknown[] = [];
    for (const row of chunk) for (const cell of cells) values.push(cell[1](row));
    await runBuiltOnce(tx, `${shape} ${chunk.length}`, values, () => {
      const insert = untyped(tx)
        .insertInto(table as 'book')
        .values(chunk.map((row) => Object.fromEntries(cells.map(([column, valueIn]) => [column, valueIn(row)]))));
      if (updated.length === 0) return insert;
      return insert.onConflict((conflict) =>
        conflict
          .columns(['businessId', 'id'])
          .doUpdateSet((set) => Object.fromEntries(updated.map((column) => [column, set.ref(`excluded.${column}`)]))),
      );
    });
  }
}

/** For rows that are already as their table holds them. */
export function insertRows(tx: Queries, table: keyof Tables, rows: Columns[]): Promise<void> {
  const cells: Cells<Columns> = Object.keys(rows[0] ?? {}).map((column) => [column, (row) => row[column]]);
  return write(tx, table, rows, cells, []);
}

function saveAlike(tx: Queries, businessId: string, collection: Collection, rows: ChangedRow[]): Promise<void> {
  const fields = Object.keys(rows[0]?.row ?? {}).filter((field) => field !== 'businessId');
  const cells: Cells<ChangedRow> = [
    ['businessId', () => businessId],
    ['version', ({ version }) => version],
    ['seq', ({ seq }) => seq],
  ];
  for (const field of fields) {
    const encode = fieldEncoder(collection, field);
    cells.push([field, ({ row }) => encode(row as Columns)]);
  }
  // SQLite rewrites the indexes of every column that an update names, changed or not.
  const changed = fields.filter(
    (field) =>
      field !== 'id' &&
      rows.some(({ row, before }) => !before || (row as Columns)[field] !== (before as Columns)[field]),
  );
  if (!rows[0]?.unseen) changed.push('version');
  return changed.length > 0 ? write(tx, collection, rows, cells, changed) : Promise.resolve();
}

export async function saveRows(
  tx: Queries,
  businessId: string,
  collection: Collection,
  rows: ChangedRow[],
): Promise<void> {
  for (const unseen of [false, true]) {
    const alike = rows.filter((row) => row.unseen === unseen);
    if (alike.length > 0) await saveAlike(tx, businessId, collection, alike);
  }
}
