import {
  isOneOf,
  KEPT_BY_RESTORE,
  retiredOfCustomer,
  retiredOfProduct,
  retiredOfSettings,
  retireTerms,
  SET_ASIDE_BY_RESTORE,
  setAsideId,
  type SetAside,
  type Term,
} from '@butcher/domain';
import { TableRows, type BusinessTable, type Replaced } from '../db/businessTables';
import type { Database } from '../db/database';
import { inSlices } from '../db/inSlices';
import type { LockedBooks } from '../db/lockedBooks';
import { decodeRow } from '../db/rowCodec';
import { HttpProblem } from '../http/errors';
import { upgradeBooks } from '../upgrade/upgradeBooks';
import type { OpenedBackup, TablePage } from './backupFile';
import type { ReportProgress } from './jobQueue';

const NOT_ROLLED_BACK: BusinessTable[] = [...KEPT_BY_RESTORE, 'photos'];

function retiredBy(
  books: LockedBooks,
  table: 'settings' | 'products' | 'customers',
  before: Replaced[0],
  after: Replaced[0],
): Term[] {
  // An older backup's row lacks the newer columns, which the restore empties.
  const restored = {
    ...Object.fromEntries(Object.keys(before).map((column) => [column, null])),
    prices: '[]',
    ...after,
  };
  if (table === 'settings') return retiredOfSettings(decodeRow(table, before), decodeRow(table, restored));
  if (table === 'products') return retiredOfProduct(decodeRow(table, before), decodeRow(table, restored));
  return retiredOfCustomer(books, decodeRow(table, before), decodeRow(table, restored));
}

/** Phones that are offline keep selling on the terms and records from before the restore, and those sales must be booked. */
async function rememberForQueues(
  books: LockedBooks,
  table: BusinessTable,
  [before, after]: Replaced,
  now: string,
): Promise<void> {
  if (after) {
    if (!isOneOf(['settings', 'products', 'customers'] as const, table)) return;
    const sheet = await books.workOut((fresh) => retireTerms(fresh, retiredBy(books, table, before, after), now));
    if (sheet.writes().length > 0) books.commit(sheet.writes());
    return;
  }
  if (!isOneOf(SET_ASIDE_BY_RESTORE, table)) return;
  const record = { collection: table, row: decodeRow(table, before) } as SetAside['record'];
  // A lot's hidden product means nothing without its lot.
  if (record.collection === 'products' && record.row.isLot) return;
  books.commit([{ collection: 'setAside', row: { id: setAsideId([table, record.row.id]), record, at: now } }]);
}

/** A retry that was rolled back is open again, and one that is back in the books is not. */
async function squareRejections({ tx, businessId }: LockedBooks): Promise<void> {
  for (const [from, status] of [
    ['retried', 'open'],
    ['open', 'retried'],
    ['discarded', 'retried'],
  ] as const) {
    await tx
      .updateTable('rejections')
      .set({ status })
      .where('businessId', '=', businessId)
      .where('status', '=', from)
      .where(({ exists, not, selectFrom }) => {
        const applied = exists(
          selectFrom('appliedCommands')
            .select('clientId')
            .where('appliedCommands.businessId', '=', businessId)
            .whereRef('appliedCommands.clientId', '=', 'rejections.id'),
        );
        return status === 'retried' ? applied : not(applied);
      })
      .execute();
  }
}

/** Makes the books the backup's, and opens them again. Cut short, it can be run again from the start. */
export async function rollBack(
  database: Database,
  file: OpenedBackup,
  { order, now }: { order: string; now: string },
  report: ReportProgress,
): Promise<void> {
  const { businessId, schema } = file.header;
  const pages = file.pages(report);
  let page: TablePage | null = null;

  await inSlices(database, businessId, async (books) => {
    if (books.restoring !== order) throw new HttpProblem('UNAVAILABLE', 'Another process has ended this restore');
    page ??= (await pages.next()).value ?? null;
    if (page) {
      const { table }: TablePage = page;
      const done = NOT_ROLLED_BACK.includes(table)
        ? null
        : await new TableRows(books.tx, businessId, table).replaceStart(page);
      for (const replaced of done?.replaced ?? []) await rememberForQueues(books, table, replaced, now);
      page = done?.rest ? { ...done.rest, table } : null;
      return true;
    }
    await squareRejections(books);
    await upgradeBooks(books.tx, businessId, schema);
    await books.tx.updateTable('heads').set({ restoring: null }).where('businessId', '=', businessId).execute();
    return false;
  });
}
