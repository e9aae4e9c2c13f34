import { BACKUPS_KEPT, ROLLBACK_COUNTS, type Backup, type BackupDetail, type BackupKind } from '@butcher/domain';
import type { SelectQueryBuilder } from 'kysely';
import { rm } from 'node:fs/promises';
import type { ServerContext } from '../context';
import { selectBook } from '../db/bookRows';
import type { Queries, Tables } from '../db/schema';
import type { FileStore } from '../files/fileStore';

export type StoredBackup = Tables['backups'];

export function selectBackups(tx: Queries, businessId: string): SelectQueryBuilder<Tables, 'backups', StoredBackup> {
  return tx.selectFrom('backups').selectAll().where('businessId', '=', businessId).orderBy('seq', 'desc');
}

export function findBackup(
  tx: Queries,
  businessId: string,
  column: 'id' | 'clientId',
  value: string,
): Promise<StoredBackup | undefined> {
  return selectBackups(tx, businessId).where(column, '=', value).executeTakeFirst();
}

export function backupPath(files: FileStore, { businessId, id }: Pick<Backup, 'businessId' | 'id'>): string {
  return files.pathOf(businessId, 'backups', `${id}.age`);
}

export function shownBackup({ id, businessId, kind, sizeBytes, createdAt, createdBy }: StoredBackup): Backup {
  return { id, businessId, kind, fileId: id, sizeBytes, createdAt, createdBy };
}

export async function describeBackup(tx: Queries, backup: StoredBackup): Promise<BackupDetail> {
  const changedSince = {} as BackupDetail['changedSince'];
  for (const collection of ROLLBACK_COUNTS) {
    const { rows } = await selectBook(tx, backup.businessId, collection)
      .clearSelect()
      .select(({ fn }) => fn.countAll<number>().as('rows'))
      .where('version', '>', backup.version)
      // A product that came and went since the backup is gone either way.
      .$if(collection === 'products', (query) =>
        query.where((row) => row('deleted', '=', 0).or('seq', '<=', backup.version)),
      )
      .executeTakeFirstOrThrow();
    changedSince[collection] = rows;
  }
  return { ...shownBackup(backup), changedSince };
}

export async function dropOldest(
  { database, files }: ServerContext,
  businessId: string,
  kind: BackupKind,
): Promise<void> {
  const all = await selectBackups(database.queries, businessId).where('kind', '=', kind).execute();
  for (const backup of all.slice(BACKUPS_KEPT[kind])) {
    await database.write((tx) =>
      tx.deleteFrom('backups').where('businessId', '=', businessId).where('id', '=', backup.id).execute(),
    );
    await rm(backupPath(files, backup), { force: true });
  }
}
