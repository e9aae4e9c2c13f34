import type { Write } from '../books/collections';
import type { CountedCollection } from '../books/restoring';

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

export interface BackupDetail extends Backup {
  /** Records of each kind that were added or changed after the backup. */
  changedSince: Record<CountedCollection, number>;
}

/** A record that a restore removed, held in case a phone's queue still names it. */
export interface SetAside {
  /** `<collection>:<id>` */
  id: string;
  record: Extract<Write, { collection: 'shifts' | 'customers' | 'suppliers' | 'products' | 'branches' | 'orders' }>;
  /** When the restore ran. */
  at: string;
}
