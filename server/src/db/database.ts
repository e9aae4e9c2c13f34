import { sql } from 'kysely';
import { openPostgres } from './postgres';
import type { Queries } from './schema';
import { openSqlite } from './sqlite';
import { migrate } from './migrate';

export type Engine = 'sqlite' | 'postgres';
export type DatabaseLocation = { engine: 'sqlite'; file: string } | { engine: 'postgres'; url: string };

export class Database {
  private constructor(
    readonly engine: Engine,
    readonly queries: Queries,
  ) {}

  static async open(location: DatabaseLocation): Promise<Database> {
    const queries = location.engine === 'sqlite' ? openSqlite(location.file) : openPostgres(location.url);
    await migrate(queries, location.engine);
    return new Database(location.engine, queries);
  }

  /** Resolves once the work is on disk. */
  write<Result>(work: (tx: Queries) => Promise<Result>): Promise<Result> {
    return this.queries.transaction().execute(work);
  }

  /** Every query of the work sees the same instant. */
  read<Result>(work: (tx: Queries) => Promise<Result>): Promise<Result> {
    return this.queries.transaction().setAccessMode('read only').setIsolationLevel('repeatable read').execute(work);
  }

  /** Makes transactions that name the same thing run one at a time, across processes. SQLite's writers always do. */
  async takeTurn(tx: Queries, name: string): Promise<void> {
    if (this.engine === 'postgres') await sql`select pg_advisory_xact_lock(hashtext(${name}))`.execute(tx);
  }

  close(): Promise<void> {
    return this.queries.destroy();
  }
}
