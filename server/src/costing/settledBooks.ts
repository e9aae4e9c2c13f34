import { setImmediate as letOthersIn } from 'node:timers/promises';
import { awaitRestore } from '../backups/restoreUnderWay';
import { runBuiltOnce } from '../db/builtOnce';
import type { Database } from '../db/database';
import { LockedBooks } from '../db/lockedBooks';
import type { Queries, Tables } from '../db/schema';
import { costNextSlice } from './costNextSlice';

/**
 * Finishes costing again, a short transaction at a time, so that other businesses keep selling. What is left to do
 * is in the database, so whoever needs the books next carries on after a crash.
 */
export async function settleCosts(database: Database, businessId: string): Promise<void> {
  let span: number | undefined;
  for (let stale = true; stale;) {
    await letOthersIn();
    stale = await database.write((tx) =>
      LockedBooks.change(tx, businessId, async (books) => {
        if (books.restoring) return false;
        if (books.stale) span = await costNextSlice(books, span);
        return books.stale;
      }),
    );
  }
}

/** Reads at one instant, and never one at which only half of the past has been costed again or restored. */
export async function readBooks<Result>(
  database: Database,
  businessId: string,
  work: (tx: Queries, head: Tables['heads']) => Promise<Result>,
  lane: 'read' | 'longRead' = 'read',
): Promise<Result> {
  for (;;) {
    const read = await database[lane](async (tx) => {
      const [head] = await runBuiltOnce(tx, 'head', [businessId], () =>
        tx.selectFrom('heads').selectAll().where('businessId', '=', businessId),
      );
      if (!head) throw new Error(`There is no business ${businessId}`);
      return head.stale || head.restoring ? null : { result: await work(tx, head) };
    });
    if (read) return read.result;
    await awaitRestore(database, businessId);
    await settleCosts(database, businessId);
  }
}
