import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Lanes } from './database';
import type { Queries, Tables } from './schema';

/** With a plain `begin`, a writer that meets another process's write fails at once instead of waiting its turn. */
class EagerLockDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection, settings?: TransactionSettings): Promise<void> {
    await connection.executeQuery(
      CompiledQuery.raw(settings?.accessMode === 'read only' ? 'begin' : 'begin immediate'),
    );
  }
}

function connect(file: string): Queries {
  const sqlite = new Sqlite(file);
  sqlite.pragma('journal_mode = WAL');
  // Anything less lets an acknowledged sale vanish in a power cut.
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('fullfsync = ON');
  sqlite.pragma('secure_delete = ON');
  // A restore swells the log, which would otherwise keep that size.
  sqlite.pragma(`journal_size_limit = ${64 * 2 ** 20}`);
  // Else each multi-row statement writes its undo pages to a scratch file, which no recovery ever reads.
  sqlite.pragma('temp_store = MEMORY');

  const statements = new LRUCache<string, Sqlite.Statement>({
    maxSize: 500_000,
    sizeCalculation: (_statement, sql) => sql.length,
    memoMethod: (sql) => sqlite.prepare(sql),
  });
  const config = { database: { prepare: (sql: string) => statements.memo(sql), close: () => void sqlite.close() } };
  const dialect = new SqliteDialect(config);
  dialect.createDriver = () => new EagerLockDriver(config);
  return new Kysely<Tables>({ dialect });
}

export function openSqlite(file: string): Lanes {
  const reads = connect(file);
  // A second connection to memory would be a second database.
  if (file === ':memory:') return { reads, longReads: reads, writes: reads };
  return { reads, longReads: connect(file), writes: connect(file) };
}
