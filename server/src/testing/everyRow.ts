import { sql } from 'kysely';
import type { Database } from '../db/database';

/** Every row of every table that the database says it has, as sorted lines of text. */
export async function everyRow({ queries }: Database): Promise<string[]> {
  const lines: string[] = [];
  for (const { name } of await queries.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(queries);
    lines.push(...rows.map((row) => `${name} ${JSON.stringify(row)}`));
  }
  return lines.sort();
}
