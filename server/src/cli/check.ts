import { program } from 'commander';
import { existsSync } from 'node:fs';
import { checkBooks } from '../check/checkBooks';
import { Database } from '../db/database';
import { storageSettings } from './settings';

export async function check(): Promise<void> {
  const location = storageSettings().database;
  // Opening would create an empty database, and a mistyped folder would pass as clean books.
  if (location.engine === 'sqlite' && !existsSync(location.file))
    program.error(`There are no books at ${location.file}. Set DATA_DIR or DATABASE_URL.`, { exitCode: 2 });

  const database = await Database.open(location);
  let differences = 0;
  const businesses = await checkBooks(database, ({ businessId, collection, id, figure, kept, recomputed }) => {
    differences += 1;
    console.log(
      `Business ${businessId}: ${collection} ${id} has ${figure} ${kept}, but the ledgers give ${recomputed}`,
    );
  }).finally(() => database.close());
  console.log(`Businesses checked: ${businesses}. Differences: ${differences}.`);
  if (differences > 0) process.exitCode = 1;
}
