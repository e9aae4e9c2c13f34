import { disableBusiness, forgetMembers } from '../account/erasure';
import type { ServerContext } from '../context';
import { LockedBooks } from '../db/lockedBooks';
import type { Queries } from '../db/schema';

type Storage = Pick<ServerContext, 'database' | 'files' | 'now'>;

/** The lost server may have numbered a backlog at once, and a sale a second after that. */
const BACKLOG_NUMBERS = 10_000;

/** For books that are a copy made at `copiedAt` of books that went on without it. */
export async function carryOnFromCopy(
  { files, now }: Storage,
  tx: Queries,
  businessId: string,
  copiedAt: string,
): Promise<void> {
  const skipped = BACKLOG_NUMBERS + Math.max(Math.ceil((now().getTime() - Date.parse(copiedAt)) / 1000), 0);
  if (Number.isNaN(skipped)) throw new Error(`heads.copiedAt is not a time: ${copiedAt}`);
  await LockedBooks.change(tx, businessId, async (books) => {
    for (const { id, lastNumber } of await books.loadWhere('saleCounters', (query) => query))
      books.commit([{ collection: 'saleCounters', row: { id, lastNumber: lastNumber + skipped } }]);

    const erased = await files.erasures();
    const members = await books.consult(() => books.members());
    const at = now().toISOString();
    await forgetMembers(
      books,
      members.filter(({ id }) => erased.has(`${businessId}.${id}`)),
      at,
    );
    if (erased.has(businessId)) await disableBusiness(books, at);
  });
  // The time makes an epoch that no phone can have seen, whatever the lost server did after the copy.
  const head = { epoch: now().getTime(), copiedAt: null };
  await tx.updateTable('heads').set(head).where('businessId', '=', businessId).execute();
}

/** Takes a snapshot or a dump into use, if the database is one. */
export function recoverCopies(storage: Storage): Promise<void> {
  return storage.database.write(async (tx) => {
    await storage.database.takeTurn(tx, 'recovery');
    for (const { businessId, copiedAt } of await tx
      .selectFrom('heads')
      .selectAll()
      .where('copiedAt', 'is not', null)
      .execute())
      if (copiedAt) await carryOnFromCopy(storage, tx, businessId, copiedAt);
  });
}
