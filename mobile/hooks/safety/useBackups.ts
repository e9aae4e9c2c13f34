import type { BackupDetail } from '@butcher/domain';
import { useQuery } from '@tanstack/react-query';
import { failureOf } from '@/services/core/http';
import { fetchBackupDetail, fetchBackupProgress } from '@/services/entities/safety';
import { useFailureText } from '../core/useFailureText';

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
export function useRollback(backupId: string): { changedSince?: BackupDetail['changedSince']; error: string | null } {
  const failureText = useFailureText();
  const { data, error } = useQuery({
    queryKey: ['rollback', backupId],
    queryFn: () => fetchBackupDetail(backupId),
    gcTime: 0,
  });
  return { changedSince: data?.changedSince, error: error && failureText(failureOf(error)) };
}
