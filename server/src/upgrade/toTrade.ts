import { sampleOf, SAMPLES_KEPT } from '@butcher/domain';
import { debtAgeChanges } from '../accounts/debtAges';
import { findRows, findRowsBy } from '../db/bookRows';
import { LockedBooks } from '../db/lockedBooks';
import type { Queries } from '../db/schema';

/** A batch is marked as low only if it raised an alert in its day. */
async function keepYieldLimits({ tx, businessId }: LockedBooks): Promise<void> {
  for (const [rule, column] of [
    ['lowYield', 'minYieldPct'],
    ['lowCutYield', 'minCutYieldPct'],
  ] as const) {
    for (const { refId, facts } of await findRowsBy(tx, businessId, 'alerts', 'rule', [rule]))
      await tx
        .updateTable('batches')
        .set({ [column]: Number(facts.limitPct) })
        .where('businessId', '=', businessId)
        .where('id', '=', refId)
        .execute();
  }
}

async function rememberBatches(books: LockedBooks): Promise<void> {
  for (const list of await books.loadWhere('cutLists', (query) => query)) {
    const newest = await findRows(books.tx, books.businessId, 'batches', (query) =>
      query
        .where('animalType', '=', list.id)
        .where('status', '=', 'completed')
        .orderBy('day', 'desc')
        .orderBy('createdAt', 'desc')
        .limit(SAMPLES_KEPT),
    );
    books.commitUnseen([{ collection: 'cutLists', row: { ...list, recent: newest.reverse().map(sampleOf) } }]);
  }
}

/** Fills in what earlier formats did not keep: usual yields, each batch's thresholds, and the age of each debt. */
export function toTrade(tx: Queries, businessId: string): Promise<void> {
  return LockedBooks.change(tx, businessId, async (books) => {
    await keepYieldLimits(books);
    await rememberBatches(books);
    books.commitUnseen(await debtAgeChanges(books, await books.loadWhere('customers', (query) => query)));
  });
}
