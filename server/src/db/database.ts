import { sql } from 'kysely';
import type { Engine, Lanes, Work } from './lanes';
import { migrate } from './migrate';
import { openPostgres } from './postgres';
import type { Queries } from './schema';
import { openSqlite } from './sqlite';

export type DatabaseLocation = { engine: 'sqlite'; file: string } | { engine: 'postgres'; url: string };

const atOneInstant = <Result>(lane: Queries, work: Work<Result>): Promise<Result> =>
  lane.transaction().setAccessMode('read only').setIsolationLevel('repeatable read').execute(work);

export class Database {
  /** For single reads. Every change goes through `write`. */
  readonly queries: Queries;
  private longWrites = 0;

  private constructor(
    readonly engine: Engine,
    private readonly lanes: Lanes,
  ) {
    this.queries = lanes.reads;
  }

  static async open(location: DatabaseLocation): Promise<Database> {
    const lanes = location.engine === 'sqlite' ? openSqlite(location.file) : openPostgres(location.url);
    const database = new Database(location.engine, lanes);
    try {
      await migrate(lanes.reads, location.engine);
    } catch (error) {
      await database.close();
      throw error;
    }
    return database;
  }

  /** Resolves once the work is on disk. */
  write<Result>(work: Work<Result>): Promise<Result> {
    return this.lanes.writes.transaction().execute(work);
  }

  /** Whether a write begun now might wait for minutes, so that one which can be left out should be. */
  get writesMayWait(): boolean {
    return this.longWrites > 0;
  }

  /** Every query of the work sees the same instant. */
  read<Result>(work: Work<Result>): Promise<Result> {
    return atOneInstant(this.lanes.reads, work);
  }

  /** A read that may take minutes. */
  longRead<Result>(work: Work<Result>): Promise<Result> {
    return atOneInstant(this.lanes.longReads, work);
  }

  /** Makes transactions that name the same thing run one at a time, across processes. SQLite's writers always do. */
  async takeTurn(tx: Queries, name: string): Promise<void> {
    if (this.engine === 'postgres') await sql`select pg_advisory_xact_lock(hashtext(${name}))`.execute(tx);
  }

  /** Skips the work while another process on the same PostgreSQL is doing it. */
  async unlessUnderWay(name: string, work: () => Promise<void>): Promise<void> {
    if (this.engine === 'sqlite') return work();
    await this.lanes.longReads.transaction().execute(async (tx) => {
      const { rows } = await sql<{
        ours: boolean;
      }>`select pg_try_advisory_xact_lock(hashtext(${name})) as ours`.execute(tx);
      if (rows[0]?.ours) await work();
    });
  }

  /** Rewrites SQLite's file. Every other write waits for it. */
  async vacuum(): Promise<void> {
    this.longWrites += 1;
    await this.lanes
      .longWrites((lane) =>
        lane.connection().execute(async (connection) => {
          // A vacuum makes a whole scratch copy of the books, which must not be in memory.
          await sql`pragma temp_store = FILE`.execute(connection);
          await sql`vacuum`.execute(connection);
        }),
      )
      .finally(() => (this.longWrites -= 1));
  }

  async close(): Promise<void> {
    const { reads, longReads, writes } = this.lanes;
    for (const lane of new Set([reads, longReads, writes])) await lane.destroy();
  }
}
