import type { SetAside } from '../models';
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
  supplierEntries: 'counted',
  customerEntries: 'counted',
  products: 'counted',
  suppliers: 'counted',
  customers: 'counted',
  branches: 'counted',
  settings: 'counted',
  alerts: 'counted',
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
export const SET_ASIDE_BY_RESTORE = ['shifts', 'customers', 'suppliers', 'products', 'branches'] as const;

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
      const { name, unit, priceMinor, lowStockQty, plu, archived, deleted } = record.row;
      const free = books.products().every((other) => other.plu !== plu);
      const payload = {
        id,
        name,
        unit,
        priceMinor,
        lowStockQty,
        plu: free ? plu : null,
        archived: archived || deleted,
      };
      return { command: { type: 'product.save', payload }, at };
    }
    case 'branches':
      return { command: { type: 'branch.save', payload: record.row }, at };
    default: {
      const { name, phone, archived, openingBalanceMinor } = record.row;
      const type = record.collection === 'customers' ? 'customer.save' : 'supplier.save';
      return { command: { type, payload: { id, name, phone, archived, openingBalanceMinor } }, at };
    }
  }
}
