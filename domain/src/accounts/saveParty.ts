import { z } from 'zod';
import type { Draft } from '../books/draft';
import { fields } from '../books/fields';
import { refuse, refuseField } from '../books/refusal';
import { defineRule } from '../books/rule';
import { ledgerEntry } from '../ledger/accountEntries';
import { enterRecord } from '../ledger/records';

const partySchema = z.object({
  id: fields.id,
  name: fields.name,
  phone: fields.phone.nullish(),
  openingBalanceMinor: fields.signedMoney.optional(),
});

function saveParty(draft: Draft, collection: 'suppliers' | 'customers', party: z.output<typeof partySchema>): void {
  const { id, name, phone, openingBalanceMinor } = party;
  const before = draft.get(collection, id);
  if (!draft.byOwner && (before || openingBalanceMinor)) refuse('FORBIDDEN');
  if (before && openingBalanceMinor) refuseField('openingBalanceMinor', 'onlyWhenCreating');

  const keptPhone = phone === undefined ? before?.phone : phone;
  draft.put(collection, { id, name, phone: keptPhone || null, balanceMinor: before?.balanceMinor ?? 0 });
  if (!openingBalanceMinor) return;
  const entry = {
    ...ledgerEntry(draft.circumstances.newId(), openingBalanceMinor, draft.stamp),
    kind: 'opening',
  } as const;
  if (collection === 'suppliers')
    enterRecord(draft, { collection: 'supplierEntries', row: { ...entry, supplierId: id } });
  else enterRecord(draft, { collection: 'customerEntries', row: { ...entry, customerId: id } });
}

export const saveSupplier = defineRule({
  schema: partySchema,
  apply: (draft, supplier) => saveParty(draft, 'suppliers', supplier),
});

export const saveCustomer = defineRule({
  schema: partySchema,
  cashierMay: true,
  apply: (draft, customer) => saveParty(draft, 'customers', customer),
});
