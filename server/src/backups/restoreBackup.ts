import { SALE_TERM_SETTINGS, withRetiredValue, type Actor, type Product, type Settings } from '@butcher/domain';
import { changeStandingBooks } from '../account/standingBooks';
import type { ServerContext } from '../context';
import { settleCosts } from '../costing/settledBooks';
import { findRows } from '../db/bookRows';
import type { BusinessTable } from '../db/businessTables';
import type { LockedBooks } from '../db/lockedBooks';
import { HttpProblem } from '../http/errors';
import { unreadable, withBackupFile, type OpenedBackup } from './backupFile';
import { backupPath, dropOldest, findBackup } from './backupList';
import type { ReportProgress } from './jobQueue';
import { draftBackup, listBackup } from './takeBackup';

/** A restore must not let a dismissed cashier back in, reuse a sale's number or revive a discarded command. */
const NOT_ROLLED_BACK: BusinessTable[] = ['business', 'members', 'rejections', 'saleCounters', 'pastTerms', 'photos'];

interface Terms {
  products: Product[];
  settings: Settings | undefined;
}

async function readTerms({ tx, businessId }: LockedBooks): Promise<Terms> {
  const [settings] = await findRows(tx, businessId, 'settings');
  return { settings, products: await findRows(tx, businessId, 'products') };
}

/** Phones that are offline keep selling on the terms from before the restore, and those sales must still be booked. */
async function honourTerms(books: LockedBooks, before: Terms, now: string): Promise<void> {
  const after = await readTerms(books);
  async function retire(id: string, value: number | undefined, restored: number | undefined): Promise<void> {
    if (value === undefined || value === restored) return;
    const terms = await books.consult(() => books.get('pastTerms', id));
    books.commit([{ collection: 'pastTerms', row: withRetiredValue(terms, id, value, now) }]);
  }

  for (const term of SALE_TERM_SETTINGS) await retire(term, before.settings?.[term], after.settings?.[term]);
  const prices = new Map(after.products.map((product) => [product.id, product.priceMinor]));
  for (const product of before.products) {
    if (prices.has(product.id)) await retire(product.id, product.priceMinor, prices.get(product.id));
    // Newer than the backup, so it counts as deleted: an offline sale brings it back as archived.
    else books.commit([{ collection: 'products', row: { ...product, deleted: true, used: false } }]);
  }
}

async function dropLostBranches(books: LockedBooks): Promise<void> {
  const branches = new Set((await findRows(books.tx, books.businessId, 'branches')).map((branch) => branch.id));
  for (const member of await books.consult(() => books.members())) {
    const branchIds = member.branchIds.filter((id) => branches.has(id));
    if (branchIds.length < member.branchIds.length)
      books.commit([{ collection: 'members', row: { ...member, branchIds } }]);
  }
}

async function rollBack(books: LockedBooks, file: OpenedBackup, now: string, report: ReportProgress): Promise<void> {
  const terms = await readTerms(books);
  await file.copyInto(books.tx, { except: NOT_ROLLED_BACK, report });
  await honourTerms(books, terms, now);
  await dropLostBranches(books);
}

/**
 * One transaction under the business's lock backs up the present and then rolls the books back, so no sale can fall
 * between the two. Resolves to the id of that safety backup.
 */
export function restoreBackup(
  context: ServerContext,
  { businessId, userId }: Actor,
  { backupId, clientId }: { backupId: string; clientId: string },
): Promise<string> {
  const { database, files, jobs, backupKey, now } = context;
  const order = { businessId, clientId: `restore ${clientId}`, kind: 'beforeRestore', createdBy: userId } as const;

  async function restore(books: LockedBooks, draft: string, report: ReportProgress): Promise<string> {
    const { tx } = books;
    const earlier = await findBackup(tx, businessId, 'clientId', order.clientId);
    if (earlier) return earlier.id;
    const backup = await findBackup(tx, businessId, 'id', backupId);
    if (!backup) throw new HttpProblem('NOT_FOUND', 'No such backup');

    return withBackupFile({ path: backupPath(files, backup), key: backupKey }, async (file) => {
      if (file.header.backupId !== backupId) throw unreadable('file holds some other backup');
      const safety = await draftBackup(context, tx, { ...order, draft }, (done) => report(done / 2));
      await rollBack(books, file, now().toISOString(), (done) => report((1 + done) / 2));
      return (await listBackup(context, tx, safety)).id;
    });
  }

  return jobs.run(businessId, async (report) => {
    const safetyBackupId = await files.withDraft(businessId, (draft) =>
      database.longWrite((tx) => changeStandingBooks(tx, businessId, (books) => restore(books, draft, report))),
    );
    await settleCosts(database, businessId);
    await dropOldest(context, businessId, order.kind);
    return safetyBackupId;
  });
}
