import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Lanes } from './lanes';
import type { Queries, Tables } from './schema';

function connect(url: string, options: pg.PoolConfig): Queries {
  // pg returns big integers and sums as text. Ours stay under 2^53.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);

  const pool = new pg.Pool({
    connectionString: url,
    types,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    ...options,
  });
  // A dropped connection fails its own query, and the pool replaces it. Unheard, the event would end the process.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

export function openPostgres(url: string): Lanes {
  // Pushes that wait behind one business's lock must give their connections back to the other businesses.
  const writes = connect(url, { max: 10, lock_timeout: 10_000 });
  return {
    reads: connect(url, { max: 8 }),
    // For the locks of the upkeep and of a restore, and for reading a backup.
    longReads: connect(url, { max: 3 }),
    writes,
    longWrites: (work) => work(writes),
  };
}
