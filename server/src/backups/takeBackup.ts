import { randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { changeStandingBooks } from '../account/standingBooks';
import type { ServerContext } from '../context';
import type { Queries } from '../db/schema';
import { writeBackupFile } from './backupFile';
import { backupPath, dropOldest, findBackup, selectBackups, type StoredBackup } from './backupList';
import type { ReportProgress } from './jobQueue';

export type BackupOrder = Pick<StoredBackup, 'businessId' | 'clientId' | 'kind' | 'createdBy'>;

/** Written to a draft file, and not yet on the list. */
type DraftBackup = Omit<StoredBackup, 'seq'> & { draft: string };

export async function draftBackup(
  { backupKey, now }: ServerContext,
  tx: Queries,
  { draft, ...order }: BackupOrder & { draft: string },
  report: ReportProgress,
): Promise<DraftBackup> {
  const about = { backupId: randomUUID(), businessId: order.businessId, createdAt: now().toISOString() };
  const { version } = await writeBackupFile(tx, { path: draft, key: backupKey }, about, report);
  const { size } = await stat(draft);
  return { ...order, draft, id: about.backupId, createdAt: about.createdAt, version, sizeBytes: size };
}

/** `tx` holds the business's lock. */
export async function listBackup(
  { files }: ServerContext,
  tx: Queries,
  { draft, ...backup }: DraftBackup,
): Promise<StoredBackup> {
  const newest = await selectBackups(tx, backup.businessId).executeTakeFirst();
  const row = { ...backup, seq: (newest?.seq ?? 0) + 1 };
  await tx.insertInto('backups').values(row).execute();
  await files.keep(draft, backupPath(files, row));
  return row;
}

/** The shop keeps selling meanwhile. A repeat of the order's clientId gets the first result. */
export function takeBackup(context: ServerContext, order: BackupOrder): Promise<StoredBackup> {
  const { database, files, jobs } = context;
  const { businessId, clientId, kind } = order;
  const earlier = (tx: Queries): Promise<StoredBackup | undefined> => findBackup(tx, businessId, 'clientId', clientId);

  async function take(draft: string, report: ReportProgress): Promise<StoredBackup> {
    const drafted = await database.longRead((tx) => draftBackup(context, tx, { ...order, draft }, report));
    const backup = await database.write((tx) =>
      // Another process may have had the same order.
      changeStandingBooks(tx, businessId, async () => (await earlier(tx)) ?? listBackup(context, tx, drafted)),
    );
    await dropOldest(context, businessId, kind);
    return backup;
  }

  return jobs.run(
    businessId,
    async (report) => (await earlier(database.queries)) ?? files.withDraft(businessId, (draft) => take(draft, report)),
  );
}
