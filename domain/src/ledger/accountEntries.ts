import type { Draft } from '../books/draft';
import { STANDING, type LedgerEntry, type Stamp } from '../models';
import type { Totals } from './totals';

type EntryDetails = Stamp & Partial<Pick<LedgerEntry, 'refId' | 'method' | 'shiftId' | 'note'>>;

export function ledgerEntry(id: string, changeMinor: number, details: EntryDetails): LedgerEntry {
  const { createdBy, createdAt, day, refId = null, method = null, shiftId = null, note = null } = details;
  const amountMinor = Math.abs(changeMinor);
  return {
    id,
    amountMinor,
    changeMinor,
    refId,
    date: day,
    method,
    shiftId,
    note,
    ...STANDING,
    createdBy,
    createdAt,
    day,
  };
}

/** Puts a line in each account whose balance a record changed, so that an account's lines add up to its balance. */
export function listInAccounts(
  draft: Draft,
  totals: Totals,
  record: 'entered' | 'deposit' | 'changed' | 'undone',
  details: EntryDetails,
): void {
  const undone = record === 'undone';
  const entryOf = (changeMinor: number): LedgerEntry => ledgerEntry(draft.circumstances.newId(), changeMinor, details);
  const ofBill = undone ? 'reversal' : record === 'changed' ? 'correction' : 'purchase';
  for (const [supplierId, { balanceMinor = 0 }] of totals.suppliers.changes())
    draft.put('supplierEntries', { ...entryOf(balanceMinor), supplierId, kind: ofBill });
  for (const [customerId, { balanceMinor = 0 }] of totals.customers.changes()) {
    const ofSale = balanceMinor > 0 && !undone ? 'credit' : record === 'entered' ? 'refund' : 'reversal';
    const kind = record === 'deposit' ? record : ofSale;
    draft.put('customerEntries', { ...entryOf(balanceMinor), customerId, kind });
  }
}
