import type { BackupDetail } from '@butcher/domain';
import { useQuery } from '@tanstack/react-query';
import { fetchBackupDetail, fetchBackupProgress } from '@/services/entities/safety';
import type { Loadable } from '../core/useHistory';
import { useServerAnswer } from '../core/useServerAnswer';

/** How far the running backup or restore has come, or null while that is not known. */
export function useBackupProgress(): number | null {
  const { data } = useQuery({
    queryKey: ['backupProgress'],
    queryFn: fetchBackupProgress,
    refetchInterval: 1000,
    gcTime: 0,
  });
  return data ?? null;
}

/** Counted afresh each time, since the owner decides on these figures. */
export function useRollback(backupId: string): Loadable & { answer: BackupDetail | undefined } {
  return useServerAnswer({ queryKey: ['rollback', backupId], queryFn: () => fetchBackupDetail(backupId), gcTime: 0 });
}
