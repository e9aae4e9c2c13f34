import { findRow } from '../db/bookRows';
import { LockedBooks } from '../db/lockedBooks';
import type { Queries } from '../db/schema';
import { HttpProblem } from '../http/errors';

/** Locks the books for work that took long enough to get here for the business to have been deleted meanwhile. */
export function changeStandingBooks<Result>(
  tx: Queries,
  businessId: string,
  work: (books: LockedBooks) => Promise<Result>,
): Promise<Result> {
  return LockedBooks.change(tx, businessId, async (books) => {
    if ((await findRow(tx, businessId, 'business', businessId))?.deletionRequestedAt)
      throw new HttpProblem('BUSINESS_DISABLED', 'This business was deleted');
    return work(books);
  });
}
