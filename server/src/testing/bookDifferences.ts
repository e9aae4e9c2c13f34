import type { Difference } from '../check/audit';
import { checkBooks } from '../check/checkBooks';
import type { Database } from '../db/database';

/** What `butcher-shop check` would report. Clean books give an empty list. */
export async function bookDifferences(database: Database): Promise<Difference[]> {
  const differences: Difference[] = [];
  await checkBooks(database, (difference) => differences.push(difference));
  return differences;
}
