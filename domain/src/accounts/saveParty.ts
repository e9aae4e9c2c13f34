import { z } from 'zod';
import type { Draft } from '../books/draft';
import { fields } from '../books/fields';
import { required } from '../books/refusal';
import { defineRule } from '../books/rule';
import { ledgerEntry } from '../ledger/accountEntries';
import { enterRecord } from '../ledger/records';

const partySchema = z.object({
  id: fields.id,
  name: fields.name.optional(),
  phone: fields.phone.nullish(),
  archived: z.boolean().optional(),
  openingBalanceMinor: fields.signedMoney.optional(),
  /** Why the opening balance is corrected. */
  reason: fields.note.nullish(),
});

function saveParty(draft: Draft, collection: 'suppliers' | 'customers', given: z.output<typeof partySchema>): void {
  const { id, name, phone, archived, reason } = given;
  const before = draft.get(collection, id);
  if (before || given.openingBalanceMinor) draft.demand('manageAccounts');

  const openedWithMinor = before?.openingBalanceMinor ?? 0;
  const { openingBalanceMinor = openedWithMinor } = given;
  const openingDay = before?.openingDay ?? draft.stamp.day;
  draft.put(collection, {
    id,
    name: required('name', name ?? before?.name),
    phone: (phone === undefined ? before?.phone : phone) || null,
    balanceMinor: before?.balanceMinor ?? 0,
    openingBalanceMinor,
    openingDay,
    archived: archived ?? before?.archived ?? false,
  });
  if (openingBalanceMinor === openedWithMinor) return;

  // A correction is a second line beside the first, so both stay on view.
  const details = { ...draft.stamp, day: openingDay, note: reason || null };
  const changeMinor = openingBalanceMinor - openedWithMinor;
  const entry = { ...ledgerEntry(draft.circumstances.newId(), changeMinor, details), kind: 'opening' } as const;
  if (collection === 'suppliers')
    enterRecord(draft, { collection: 'supplierEntries', row: { ...entry, supplierId: id } });
  else enterRecord(draft, { collection: 'customerEntries', row: { ...entry, customerId: id } });
}

export const saveSupplier = defineRule({
  schema: partySchema,
  needs: 'manageAccounts',
  saves: 'suppliers',
  apply: (draft, supplier) => saveParty(draft, 'suppliers', supplier),
});

export const saveCustomer = defineRule({
  schema: partySchema,
  needs: 'sell',
  saves: 'customers',
  apply: (draft, customer) => saveParty(draft, 'customers', customer),
});
