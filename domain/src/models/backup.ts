export type BackupKind = 'manual' | 'nightly' | 'beforeRestore';

/** A new backup pushes out the oldest of its own kind. */
export const BACKUPS_KEPT: Record<BackupKind, number> = { manual: 30, nightly: 14, beforeRestore: 10 };

/** How long a deleted business's data outlives the request. */
export const ERASED_AFTER_DAYS = 14;

export interface Backup {
  id: string;
  businessId: string;
  kind: BackupKind;
  fileId: string;
  sizeBytes: number;
  createdAt: string;
  /** Null for a nightly one. */
  createdBy: string | null;
}

/** The records that a restore is said to roll back, counted. */
export const ROLLBACK_COUNTS = [
  'sales',
  'returns',
  'shifts',
  'expenses',
  'batches',
  'purchases',
  'adjustments',
  'supplierEntries',
  'customerEntries',
  'products',
] as const;

export interface BackupDetail extends Backup {
  /** Records of each kind that were added or changed after the backup. */
  changedSince: Record<(typeof ROLLBACK_COUNTS)[number], number>;
}
