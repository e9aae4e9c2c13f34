import { randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { changeStandingBooks } from '../account/standingBooks';
import type { ServerContext } from '../context';
import type { Queries } from '../db/schema';
import { flushToDisk } from '../files/fileStore';
import { writeBackupFile } from './backupFile';
import { backupPath, dropOldest, findBackup, selectBackups, type StoredBackup } from './backupList';
import type { ReportProgress } from './jobQueue';
import { beingRestored, restoreUnderWay } from './restoreUnderWay';

type BackupOrder = Pick<StoredBackup, 'businessId' | 'clientId' | 'kind' | 'createdBy'>;

async function writeDraft(
  { database, backupKey, now }: ServerContext,
  order: BackupOrder,
  draft: string,
  report: ReportProgress,
): Promise<Omit<StoredBackup, 'seq'>> {
  const { businessId, kind } = order;
  const about = { backupId: randomUUID(), businessId, createdAt: now().toISOString() };
  const { version } = await database.longRead(async (tx) => {
    if (kind !== 'beforeRestore' && (await restoreUnderWay(tx, businessId))) throw beingRestored();
    return writeBackupFile(tx, { path: draft, key: backupKey }, about, report);
  });
  return { ...order, id: about.backupId, createdAt: about.createdAt, version, sizeBytes: (await stat(draft)).size };
}

/** A repeat of the order's clientId gets the first result. */
export async function addBackup(
  context: ServerContext,
  order: BackupOrder,
  report: ReportProgress,
): Promise<StoredBackup> {
  const { database, files } = context;
  const { businessId, clientId } = order;
  const earlier = (tx: Queries): Promise<StoredBackup | undefined> => findBackup(tx, businessId, 'clientId', clientId);

  async function add(draft: string): Promise<StoredBackup> {
    const drafted = await writeDraft(context, order, draft, report);
    // Before the lock is taken, since it may be many megabytes.
    await flushToDisk(draft);
    return database.write((tx) =>
      changeStandingBooks(tx, businessId, async () => {
        // Another process may have had the same order.
        const found = await earlier(tx);
        if (found) return found;
        const row = { ...drafted, seq: ((await selectBackups(tx, businessId).executeTakeFirst())?.seq ?? 0) + 1 };
        await tx.insertInto('backups').values(row).execute();
        await files.keep(draft, backupPath(files, row));
        return row;
      }),
    );
  }
  return (await earlier(database.queries)) ?? files.withDraft(businessId, add);
}

/** The shop keeps selling meanwhile. */
export function takeBackup(context: ServerContext, order: BackupOrder): Promise<StoredBackup> {
  return context.jobs.run(order.businessId, async (report) => {
    const backup = await addBackup(context, order, report);
    await dropOldest(context, order.businessId, order.kind);
    return backup;
  });
}
