import { Migrator, sql } from 'kysely';
import { OperatorError } from '../operatorError';
import type { Engine } from './lanes';
import { firstRelease } from './migrations/001-first-release';
import { corrections } from './migrations/002-corrections';
import { timelines } from './migrations/003-timelines';
import { recovery } from './migrations/004-recovery';
import { team } from './migrations/005-team';
import { trade } from './migrations/006-trade';
import { watch } from './migrations/007-watch';
import { takings } from './migrations/008-takings';
import type { Queries } from './schema';

const MIGRATIONS = {
  '001-first-release': firstRelease,
  '002-corrections': corrections,
  '003-timelines': timelines,
  '004-recovery': recovery,
  '005-team': team,
  '006-trade': trade,
  '007-watch': watch,
  '008-takings': takings,
};

/** The last migration's name. A backup carries it too. */
export const SCHEMA: keyof typeof MIGRATIONS = '008-takings';

export function isKnownSchema(schema: string): boolean {
  return Object.hasOwn(MIGRATIONS, schema);
}

export async function migrate(db: Queries, engine: Engine): Promise<void> {
  const migrations = Object.fromEntries(Object.entries(MIGRATIONS).map(([name, make]) => [name, make(engine)]));
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });

  // Kysely takes a lock and a transaction on PostgreSQL only. Without them a kill would leave half the tables.
  if (engine === 'sqlite') await sql`begin immediate`.execute(db);
  const { error } = await migrator.migrateToLatest();
  if (engine === 'sqlite') await sql.raw(error ? 'rollback' : 'commit').execute(db);

  if (/previously executed migration .* is missing/.test(String(error)))
    throw new OperatorError('the database was written by a newer version. Upgrade butcher-shop.');
  if (error) throw error;
}
