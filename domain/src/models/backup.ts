import type { Branch } from './business';
import type { Order } from './order';
import type { Customer, Party } from './party';
import type { Product } from './product';
import type { Shift } from './shift';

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

interface Nameable {
  shifts: Shift;
  customers: Customer;
  suppliers: Party;
  products: Product;
  branches: Branch;
  orders: Order;
}

/** A record that a restore removed, held in case a phone's queue still names it. */
export interface SetAside {
  /** `<collection>:<id>` */
  id: string;
  record: { [Name in keyof Nameable]: { collection: Name; row: Nameable[Name] } }[keyof Nameable];
  /** When the restore ran. */
  at: string;
}
