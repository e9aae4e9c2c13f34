import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  sql,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type SqliteDatabase,
  type SqliteDialectConfig,
  type SqliteStatement,
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Lanes } from './lanes';
import type { Queries, Tables } from './schema';
import { rowMaker } from './sqliteRows';
import { ThreadConnection } from './sqliteThread';

const PRAGMAS = [
  'journal_mode = WAL',
  // Anything less lets an acknowledged sale vanish in a power cut.
  'synchronous = FULL',
  'fullfsync = ON',
  'secure_delete = ON',
  // Every sale rewrites the same totals, and a checkpoint copies each page once however often it changed.
  'wal_autocheckpoint = 4000',
  // The log swells while a backup reads, and would otherwise keep that size.
  `journal_size_limit = ${64 * 2 ** 20}`,
  // Else each multi-row statement writes its undo pages to a scratch file, which no recovery ever reads.
  'temp_store = MEMORY',
];

/** With a plain `begin`, a writer that meets another process's write fails at once instead of waiting its turn. */
class EagerLockDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection, settings?: TransactionSettings): Promise<void> {
    await connection.executeQuery(
      CompiledQuery.raw(settings?.accessMode === 'read only' ? 'begin' : 'begin immediate'),
    );
  }
}

/** Starts a thread for each transaction, and holds none between them. */
class ThreadDriver extends EagerLockDriver {
  constructor(
    config: SqliteDialectConfig,
    private readonly file: string,
  ) {
    super(config);
  }

  override async init(): Promise<void> {}

  override async acquireConnection(): Promise<ThreadConnection> {
    return new ThreadConnection(this.file, PRAGMAS);
  }

  /** Closing the connection rolls back, also where SQLite has done so already and `rollback` would fail. */
  override async rollbackTransaction(): Promise<void> {}

  override async releaseConnection(connection?: DatabaseConnection): Promise<void> {
    await (connection as ThreadConnection).close();
  }
}

function prepare(sqlite: Sqlite.Database, text: string): SqliteStatement {
  const statement = sqlite.prepare<unknown[], unknown[]>(text);
  if (!statement.reader) return statement;
  const toRow = rowMaker(statement.raw().columns());
  return {
    reader: true,
    all: (parameters) => statement.all(parameters).map(toRow),
    run: (parameters) => statement.run(parameters),
    iterate: (parameters) => statement.all(parameters).map(toRow).values(),
  };
}

function openFile(file: string): SqliteDatabase {
  const sqlite = new Sqlite(file);
  for (const pragma of PRAGMAS) sqlite.pragma(pragma);
  const statements = new LRUCache<string, SqliteStatement>({
    maxSize: 500_000,
    sizeCalculation: (_statement, text) => text.length,
    memoMethod: (text) => prepare(sqlite, text),
  });
  return {
    prepare: (text) => statements.get(text) ?? statements.memo(text),
    close: () => void sqlite.close(),
    // A full disk ends the transaction. Unless Kysely sees that, its failed rollback hides the cause.
    get inTransaction() {
      return sqlite.inTransaction;
    },
  };
}

function connect(file: string, Driver: typeof EagerLockDriver | typeof ThreadDriver): Queries {
  const config = { database: async () => openFile(file) };
  const dialect = new SqliteDialect(config);
  dialect.createDriver = () => new Driver(config, file);
  return new Kysely<Tables>({ dialect });
}

export function openSqlite(file: string): Lanes {
  const writes = connect(file, EagerLockDriver);
  // A second connection to memory would be a second database.
  if (file === ':memory:') return { reads: writes, longReads: writes, writes, longWrites: (work) => work(writes) };

  const threads = connect(file, ThreadDriver);
  return {
    reads: connect(file, EagerLockDriver),
    longReads: threads,
    writes,
    // Holding the usual connection makes other writers queue for it. Waiting on SQLite's own lock would block the process.
    longWrites: (work) =>
      writes.connection().execute(async () => {
        const result = await work(threads);
        // Or the next push would be left to copy the whole log into the books. The work stands even if this fails.
        await sql`pragma wal_checkpoint(truncate)`.execute(threads).catch(() => undefined);
        return result;
      }),
  };
}
