import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Queries, Tables } from './schema';

export function openPostgres(url: string): Queries {
  // pg returns big integers and sums as text. Ours stay under 2^53.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);

  const pool = new pg.Pool({ connectionString: url, types, connectionTimeoutMillis: 5000 });
  // A dropped connection fails its own query, and the pool replaces it. Unheard, the event would end the process.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}
