import type { Draft } from '../books/draft';
import type { CustomerEntry, LedgerEntry, Party, SupplierEntry } from '../models';

type EntryDetails = Partial<Pick<LedgerEntry, 'id' | 'refId' | 'date' | 'method' | 'shiftId'>>;

function entryOf(draft: Draft, changeMinor: number, details: EntryDetails): LedgerEntry {
  const {
    id = draft.circumstances.newId(),
    refId = null,
    date = draft.stamp.day,
    method = null,
    shiftId = null,
  } = details;
  return {
    id,
    amountMinor: Math.abs(changeMinor),
    changeMinor,
    refId,
    date,
    method,
    shiftId,
    voidReason: null,
    ...draft.stamp,
  };
}

function changeBalance(draft: Draft, collection: 'suppliers' | 'customers', id: string, changeMinor: number): Party {
  const party = draft.require(collection, id);
  draft.put(collection, { ...party, balanceMinor: party.balanceMinor + changeMinor });
  return party;
}

export function postToSupplier(
  draft: Draft,
  supplierId: string,
  kind: SupplierEntry['kind'],
  changeMinor: number,
  details: EntryDetails,
): Party {
  draft.put('supplierEntries', { ...entryOf(draft, changeMinor, details), supplierId, kind });
  return changeBalance(draft, 'suppliers', supplierId, changeMinor);
}

export function postToCustomer(
  draft: Draft,
  customerId: string,
  kind: CustomerEntry['kind'],
  changeMinor: number,
  details: EntryDetails,
): Party {
  draft.put('customerEntries', { ...entryOf(draft, changeMinor, details), customerId, kind });
  return changeBalance(draft, 'customers', customerId, changeMinor);
}
