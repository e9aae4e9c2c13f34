import { Migrator } from 'kysely';
import type { Engine } from './database';
import { firstRelease } from './migrations/001-first-release';
import type { Queries } from './schema';

export async function migrate(db: Queries, engine: Engine): Promise<void> {
  const migrations = { '001-first-release': firstRelease(engine) };
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateToLatest();
  if (error) throw error;
}
