import { setImmediate as letOthersIn } from 'node:timers/promises';
import type { Database } from './database';
import { LockedBooks } from './lockedBooks';

const SLICE_MS = 25;

/** Repeats `step` while it says that there is more, in short transactions, so that other businesses keep selling. */
export async function inSlices(
  database: Database,
  businessId: string,
  step: (books: LockedBooks) => Promise<boolean>,
): Promise<void> {
  for (let more = true; more;) {
    await letOthersIn();
    more = await database.write((tx) =>
      LockedBooks.change(tx, businessId, async (books) => {
        const until = performance.now() + SLICE_MS;
        while (await step(books)) if (performance.now() > until) return true;
        return false;
      }),
    );
  }
}
