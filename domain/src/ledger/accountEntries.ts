import type { Draft } from '../books/draft';
import { STANDING, type CustomerEntry, type LedgerEntry, type Stamp, type SupplierEntry } from '../models';
import type { Totals } from './totals';

type EntryDetails = Stamp & Partial<Pick<LedgerEntry, 'refId' | 'method' | 'shiftId'>>;

export function ledgerEntry(id: string, changeMinor: number, details: EntryDetails): LedgerEntry {
  const { createdBy, createdAt, day, refId = null, method = null, shiftId = null } = details;
  const amountMinor = Math.abs(changeMinor);
  return { id, amountMinor, changeMinor, refId, date: day, method, shiftId, ...STANDING, createdBy, createdAt, day };
}

export interface EntryKinds {
  supplier: SupplierEntry['kind'];
  customer: CustomerEntry['kind'];
}

/** Puts a line in each account whose balance a record changed, so that an account's lines add up to its balance. */
export function listInAccounts(draft: Draft, totals: Totals, kinds: EntryKinds, details: EntryDetails): void {
  const entryOf = (changeMinor: number): LedgerEntry => ledgerEntry(draft.circumstances.newId(), changeMinor, details);
  for (const [supplierId, { balanceMinor = 0 }] of totals.suppliers.changes())
    draft.put('supplierEntries', { ...entryOf(balanceMinor), supplierId, kind: kinds.supplier });
  for (const [customerId, { balanceMinor = 0 }] of totals.customers.changes())
    draft.put('customerEntries', { ...entryOf(balanceMinor), customerId, kind: kinds.customer });
}
