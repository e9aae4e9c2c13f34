import { program } from 'commander';
import { existsSync } from 'node:fs';
import { checkBooks } from '../check/checkBooks';
import { openConfiguredDatabase } from './openStorage';
import { storageSettings } from './settings';

/** Exits with 2, since 1 means that the books differ. */
const cannotCheck = (why: string): never => program.error(why, { exitCode: 2 });

export async function check(): Promise<void> {
  const location = storageSettings().database;
  // Opening would create an empty database, and a mistyped folder would pass as clean books.
  if (location.engine === 'sqlite' && !existsSync(location.file))
    cannotCheck(`There are no books at ${location.file}. Set DATA_DIR or DATABASE_URL.`);

  const database = await openConfiguredDatabase(location).catch((error: Error) => cannotCheck(error.message));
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
