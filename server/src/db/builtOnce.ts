import { CompiledQuery, type Compilable } from 'kysely';
import { LRUCache } from 'lru-cache';
import { deepStrictEqual } from 'node:assert';
import type { Queries } from './schema';

const sqlTexts = new LRUCache<string, string>({ maxSize: 2_000_000, sizeCalculation: (text) => text.length });

// Each count of rows is a statement of its own to build and keep, and larger ones are no faster.
const ROWS_PER_STATEMENT = 100;

export function inChunks<Item>(items: Item[]): Item[][] {
  const chunks: Item[][] = [];
  for (let start = 0; start < items.length; start += ROWS_PER_STATEMENT)
    chunks.push(items.slice(start, start + ROWS_PER_STATEMENT));
  return chunks;
}

/**
 * For the queries of every push and pull, which take longer to build than SQLite takes to run them.
 * `shape` must name all that the SQL text depends on, and `parameters` lists the query's values in order.
 */
export async function runBuiltOnce<Row>(
  tx: Queries,
  shape: string,
  parameters: unknown[],
  build: () => Compilable<Row>,
): Promise<Row[]> {
  const key = `${tx.getExecutor().adapter.constructor.name} ${shape}`;
  let text = sqlTexts.get(key);
  if (!text) {
    const compiled = build().compile();
    deepStrictEqual(parameters, compiled.parameters, `The parameters do not match the query "${shape}"`);
    sqlTexts.set(key, (text = compiled.sql));
  }
  return (await tx.executeQuery<Row>(CompiledQuery.raw(text, parameters))).rows;
}
