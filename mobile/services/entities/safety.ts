import type { Backup, BackupDetail } from '@butcher/domain';
import { useBooksStore } from '@/stores/booksStore';
import { historyCache } from '../core/historyCache';
import { request } from '../core/http';
import { syncNow } from '../core/openBooks';
import { newId } from '../device/newId';
import { saveServerFile } from '../device/serverFiles';
import { RequestFailure } from '../sync/surroundings';

/** Years of books take minutes. */
const WHOLE_BOOKS_TIMEOUT_MS = 30 * 60_000;

/** What the phone still holds would be missing from a backup, and would land on top of a restore. */
export async function handInQueue(): Promise<void> {
  await syncNow();
  const { reachable, pendingCount } = useBooksStore.getState().books ?? {};
  if (pendingCount) throw new RequestFailure(reachable ? 'QUEUE_NOT_EMPTY' : 'NO_CONNECTION');
}

export async function backUpNow(): Promise<void> {
  await handInQueue();
  await request({ method: 'POST', url: '/backups', data: { clientId: newId() }, timeout: WHOLE_BOOKS_TIMEOUT_MS });
  await historyCache.invalidateQueries({ queryKey: ['/backups'] });
}

export async function fetchBackupProgress(): Promise<number | null> {
  return (await request<{ fraction: number | null }>({ url: '/backups/progress' })).fraction;
}

export async function fetchBackupDetail(id: string): Promise<BackupDetail> {
  await handInQueue();
  return request({ url: `/backups/${id}` });
}

/** Trying again with the same `clientId` after a lost answer does not restore twice. */
export async function restoreBackup(id: string, clientId: string): Promise<void> {
  await handInQueue();
  await request({ method: 'POST', url: `/backups/${id}/restore`, data: { clientId }, timeout: WHOLE_BOOKS_TIMEOUT_MS });
  await syncNow();
  // Pages read before the restore may show records that no longer exist.
  historyCache.removeQueries({ type: 'inactive' });
  await historyCache.invalidateQueries({ queryKey: ['/backups'] });
}

export function saveBackupFile({ fileId, createdAt }: Backup): Promise<void> {
  const name = `butcher-shop-${createdAt.slice(0, 16).replace(':', '')}Z.age`;
  return saveServerFile(`/files/${fileId}`, name, WHOLE_BOOKS_TIMEOUT_MS);
}

export async function deleteAccount(confirm: string): Promise<void> {
  await handInQueue();
  await request({ method: 'POST', url: '/account/deletion', data: { confirm } });
  // The server now turns this phone away, and on hearing that it wipes itself like any other.
  await syncNow();
}
