import { CompiledQuery, type Compilable } from 'kysely';
import { LRUCache } from 'lru-cache';
import { deepStrictEqual } from 'node:assert';
import type { Queries } from './schema';

const sqlTexts = new LRUCache<string, string>({ maxSize: 2_000_000, sizeCalculation: (text) => text.length });

/**
 * For the queries of every push, which take longer to build than SQLite takes to run them.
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
