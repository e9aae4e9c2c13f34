import { z } from 'zod';
import type { RowKey } from '../books/collections';
import type { Draft } from '../books/draft';
import { fields, keptUnlessGiven } from '../books/fields';
import { LIMITS } from '../books/limits';
import { required, requireDistinct } from '../books/refusal';
import { defineRule } from '../books/rule';
import { retiredOfCustomer, retireTerms } from '../catalog/retiredTerms';
import { ledgerEntry } from '../ledger/accountEntries';
import { enterRecord } from '../ledger/records';
import type { Customer, Party } from '../models';

const partySchema = z.object({
  id: fields.id,
  name: fields.name.optional(),
  phone: fields.phone.nullish(),
  archived: z.boolean().optional(),
  openingBalanceMinor: fields.signedMoney.optional(),
  /** Why the opening balance is corrected. */
  reason: fields.note.nullish(),
});

const customerSchema = partySchema.extend({
  creditLimitMinor: fields.money.nullish(),
  prices: z
    .array(z.object({ productId: fields.id, priceMinor: fields.money }))
    .max(LIMITS.products)
    .optional(),
});

type CustomerTerms = Omit<Customer, keyof Party>;

function termsOf(draft: Draft, { id, creditLimitMinor, prices }: z.output<typeof customerSchema>): CustomerTerms {
  const before = draft.get('customers', id);
  if (creditLimitMinor != null || prices?.length) draft.demand('manageAccounts');
  const terms = {
    creditLimitMinor: keptUnlessGiven(creditLimitMinor, before?.creditLimitMinor),
    prices: prices ?? before?.prices ?? [],
    owingSince: before?.owingSince ?? null,
  };
  if (!prices) return terms;

  const productIds = prices.map(({ productId }) => productId);
  requireDistinct('prices', productIds);
  draft.books.willRead(productIds.map((productId): RowKey => ['products', productId]));
  for (const productId of productIds) draft.require('products', productId);
  if (before) retireTerms(draft, retiredOfCustomer(draft.books, before, terms), draft.circumstances.arrivedAt);
  return terms;
}

function saveParty(
  draft: Draft,
  collection: 'suppliers' | 'customers',
  given: z.output<typeof partySchema>,
  terms?: CustomerTerms,
): void {
  const { id, name, phone, archived, reason } = given;
  const before = draft.get(collection, id);
  if (before || given.openingBalanceMinor) draft.demand('manageAccounts');

  const openedWithMinor = before?.openingBalanceMinor ?? 0;
  const { openingBalanceMinor = openedWithMinor } = given;
  const openingDay = before?.openingDay ?? draft.stamp.day;
  draft.put(collection, {
    ...terms,
    id,
    name: required('name', name ?? before?.name),
    phone: keptUnlessGiven(phone, before?.phone) || null,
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
  schema: customerSchema,
  needs: 'sell',
  saves: 'customers',
  apply: (draft, customer) => saveParty(draft, 'customers', customer, termsOf(draft, customer)),
});
