import type { Backup, SetAside } from '../models';
import type { BooksView, Collection, RowKey } from './collections';
import type { Command } from './commands';

/**
 * What a restore does to each collection. The `counted` ones go back, and the owner is told how many rows that is.
 * The `derived` ones follow from those. The `kept` ones stay, since a restore must not let a dismissed cashier back
 * in, reuse a sale's number or revive a discarded command.
 */
const ON_RESTORE = {
  sales: 'counted',
  returns: 'counted',
  shifts: 'counted',
  expenses: 'counted',
  drawerMoves: 'counted',
  batches: 'counted',
  conversions: 'counted',
  purchases: 'counted',
  adjustments: 'counted',
  lots: 'counted',
  takes: 'counted',
  vanLoads: 'counted',
  orders: 'counted',
  deposits: 'counted',
  supplierEntries: 'counted',
  customerEntries: 'counted',
  products: 'counted',
  suppliers: 'counted',
  customers: 'counted',
  branches: 'counted',
  settings: 'counted',
  alerts: 'counted',
  confirmations: 'derived',
  stockLevels: 'derived',
  cutLists: 'derived',
  dayTotals: 'derived',
  sellerDays: 'derived',
  productDays: 'derived',
  strayTotals: 'derived',
  movements: 'derived',
  corrections: 'derived',
  reversals: 'derived',
  business: 'kept',
  members: 'kept',
  rejections: 'kept',
  saleCounters: 'kept',
  pastTerms: 'kept',
  setAside: 'kept',
  approvalKeys: 'kept',
} as const satisfies Record<Collection, 'counted' | 'derived' | 'kept'>;

export type CountedCollection = { [C in Collection]: (typeof ON_RESTORE)[C] extends 'counted' ? C : never }[Collection];

const whichAre = (fate: string): Collection[] =>
  (Object.keys(ON_RESTORE) as Collection[]).filter((collection) => ON_RESTORE[collection] === fate);

export const ROLLBACK_COUNTS = whichAre('counted') as CountedCollection[];
export const KEPT_BY_RESTORE = whichAre('kept');
export const SET_ASIDE_BY_RESTORE = ['shifts', 'customers', 'suppliers', 'products', 'branches', 'orders'] as const;

export const setAsideId = ([collection, id]: RowKey): string => `${collection}:${id}`;

/** The command that makes the record anew, with nothing of what the restore took back: a shift is empty and open. */
export function recreation(books: BooksView, { record, at }: SetAside): { command: Command; at: string; by?: string } {
  const { id } = record.row;
  switch (record.collection) {
    case 'shifts': {
      const { branchId, openingFloatMinor, openedAt, cashierId } = record.row;
      return {
        command: { type: 'shift.open', payload: { id, branchId, openingFloatMinor } },
        at: openedAt,
        by: cashierId,
      };
    }
    case 'products': {
      const { used: _used, isLot: _isLot, deleted, plu, barcode, ...product } = record.row;
      const others = books.products();
      const payload = {
        ...product,
        plu: others.some((other) => other.plu === plu) ? null : plu,
        barcode: others.some((other) => other.barcode === barcode) ? null : barcode,
        archived: product.archived || deleted,
      };
      return { command: { type: 'product.save', payload }, at };
    }
    case 'orders': {
      const { branchId, customerId, dueDay, lines, note } = record.row;
      return { command: { type: 'order.save', payload: { id, branchId, customerId, dueDay, lines, note } }, at };
    }
    case 'customers': {
      const { name, phone, archived, openingBalanceMinor, creditLimitMinor, prices } = record.row;
      const payload = { id, name, phone, archived, openingBalanceMinor, creditLimitMinor, prices };
      return { command: { type: 'customer.save', payload }, at };
    }
    case 'branches':
      return { command: { type: 'branch.save', payload: record.row }, at };
    case 'suppliers': {
      const { name, phone, archived, openingBalanceMinor } = record.row;
      return { command: { type: 'supplier.save', payload: { id, name, phone, archived, openingBalanceMinor } }, at };
    }
  }
}

export interface BackupDetail extends Backup {
  /** Records of each kind that were added or changed after the backup. */
  changedSince: Record<CountedCollection, number>;
}
