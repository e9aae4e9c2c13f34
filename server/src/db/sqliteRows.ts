import type { Columns } from './rowCodec';

/** Names the values of a raw row. better-sqlite3 takes twice as long when it makes the objects itself. */
export function rowMaker(columns: { name: string }[]): (values: unknown[]) => Columns {
  const blank: Columns = Object.fromEntries(columns.map(({ name }) => [name, null]));
  return (values) => {
    const row = { ...blank };
    columns.forEach(({ name }, index) => (row[name] = values[index]));
    return row;
  };
}
